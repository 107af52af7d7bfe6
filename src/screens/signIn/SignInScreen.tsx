import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { BrandMark, ScrollContent, Text } from '../../components';
import { useAppStore } from '../../store';
import { createStyleHook, useTheme } from '../../theme';
import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';
import { useSignInRequest } from './useSignInRequest';

type Props = {
  /** The account whose session the server ended. */
  expiredEmail: string | null;
  isAccountDeleted?: boolean;
  /** The token of a sign-in link that opened the app. */
  linkToken: string | null;
  onLinkHandled: () => void;
};

export function SignInScreen({
  expiredEmail,
  isAccountDeleted,
  linkToken,
  onLinkHandled,
}: Props) {
  const styles = useStyles();
  const { t } = useTranslation('signIn');
  const { colors, spacing } = useTheme();
  const safeArea = useSafeAreaInsets();
  const { session } = useAppStore();
  const request = useSignInRequest();
  const [emailInput, setEmailInput] = useState(expiredEmail ?? '');
  const [sentEmail, setSentEmail] = useState<string | null>(null);

  const verifyLink = useEffectEvent((token: string) => {
    onLinkHandled();
    request.runRequest('link', () => session.verifyToken(token));
  });
  useEffect(() => {
    if (linkToken) {
      verifyLink(linkToken);
    }
  }, [linkToken]);

  const returnToEmail = () => {
    request.setErrorKey(null);
    setSentEmail(null);
  };

  const renderStep = () => {
    if (linkToken || request.pendingCredential === 'link') {
      return (
        <>
          <View style={styles.mark}>
            <BrandMark size="lg" />
          </View>
          <ActivityIndicator aria-hidden color={colors.muted} />
          <Text role="status" variant="callout" color="muted" align="center">
            {t('signingIn')}
          </Text>
        </>
      );
    }
    return sentEmail ? (
      <CodeStep email={sentEmail} request={request} onBack={returnToEmail} />
    ) : (
      <EmailStep
        emailInput={emailInput}
        notice={
          isAccountDeleted ? t('accountDeleted') : expiredEmail && t('expired')
        }
        request={request}
        onChangeEmail={setEmailInput}
        onSent={setSentEmail}
      />
    );
  };

  return (
    <ScrollContent
      contentContainerStyle={[
        styles.content,
        { paddingTop: safeArea.top + spacing.xxxl },
      ]}
    >
      {renderStep()}
    </ScrollContent>
  );
}

const useStyles = createStyleHook(({ sizes, spacing }) => ({
  mark: { alignItems: 'center' },
  content: {
    justifyContent: 'center',
    gap: spacing.xxl,
    maxWidth: sizes.formWidth,
    paddingHorizontal: spacing.xxl,
  },
}));
