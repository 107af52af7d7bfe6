import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import {
  Banner,
  BrandMark,
  Button,
  Text,
  TextField,
  Wordmark,
} from '../../components';
import { parseEmail } from '../../domain/signInInput';
import { usePlatform } from '../../platform';
import { useAppStore } from '../../store';
import { breakpoints, createStyleHook, useTheme } from '../../theme';
import { SignInExample } from './SignInExample';
import type { SignInRequest } from './useSignInRequest';

type Props = {
  emailInput: string;
  /** Why the previous session ended. */
  notice: string | null;
  request: SignInRequest;
  onChangeEmail: (text: string) => void;
  onSent: (email: string) => void;
};

export function EmailStep({
  emailInput,
  notice,
  request,
  onChangeEmail,
  onSent,
}: Props) {
  const styles = useStyles();
  const { t } = useTranslation('signIn');
  const { scheme, sizes, radii } = useTheme();
  const { height, fontScale } = useWindowDimensions();
  const hasRoomForExample = height / fontScale >= breakpoints.shortHeight;
  const { appleSignIn } = usePlatform();
  const { session } = useAppStore();
  const { pendingCredential, errorKey, setErrorKey, runRequest } = request;

  const sendLink = async () => {
    const email = parseEmail(emailInput);
    if (!email) {
      setErrorKey('email');
    } else if (
      !pendingCredential &&
      (await runRequest('email', () => session.sendLink(email)))
    ) {
      onSent(email);
    }
  };
  const signInWithApple = () =>
    runRequest('apple', async () => {
      const credential = await appleSignIn.signIn();
      if (credential) {
        await session.signInWithApple(credential);
      }
    });

  return (
    <>
      <View style={styles.introduction}>
        <BrandMark size="lg" />
        <Wordmark />
        <Text variant="callout" color="muted" align="center">
          {t('tagline')}
        </Text>
      </View>
      {notice ? <Banner tone="info" message={notice} /> : null}
      {!notice && hasRoomForExample && <SignInExample />}
      <View style={styles.form}>
        {errorKey && errorKey !== 'email' && (
          <Banner tone="danger" message={t(`errors.${errorKey}`)} />
        )}
        <TextField
          label={t('email')}
          placeholder={t('emailPlaceholder')}
          inputMode="email"
          autoComplete="email"
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="go"
          value={emailInput}
          error={errorKey === 'email' ? t('errors.email') : null}
          onSubmitEditing={sendLink}
          onChangeText={text => {
            setErrorKey(null);
            onChangeEmail(text);
          }}
        />
        <Button
          label={t('continue')}
          isLoading={pendingCredential === 'email'}
          isDisabled={pendingCredential === 'apple'}
          onPress={sendLink}
        />
        {appleSignIn.isSupported && (
          <>
            <View style={styles.divider}>
              <View style={styles.rule} />
              <Text variant="metadata" color="muted">
                {t('or')}
              </Text>
              <View style={styles.rule} />
            </View>
            <appleSignIn.Button
              colorScheme={scheme}
              height={sizes.buttonHeight}
              cornerRadius={radii.button}
              onPress={() => !pendingCredential && signInWithApple()}
            />
          </>
        )}
      </View>
      <Text variant="metadata" color="muted" align="center">
        {t('footnote')}
      </Text>
    </>
  );
}

const useStyles = createStyleHook(({ colors, spacing }) => ({
  introduction: {
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
  },
  form: { gap: spacing.md },
  divider: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  rule: {
    flex: 1,
    height: StyleSheet.hairlineWidth,
    backgroundColor: colors.border,
  },
}));
