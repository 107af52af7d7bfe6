import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Banner, Button, IconDisc, Text, TextField } from '../../components';
import {
  normalizeSignInCode,
  SIGN_IN_CODE_LENGTH,
} from '../../domain/signInInput';
import { useBackButton } from '../../hooks/useBackButton';
import { useAppStore } from '../../store';
import { createStyleHook } from '../../theme';
import type { SignInRequest } from './useSignInRequest';

type Props = { email: string; request: SignInRequest; onBack: () => void };

export function CodeStep({ email, request, onBack }: Props) {
  const styles = useStyles();
  const { t } = useTranslation('signIn');
  const { session } = useAppStore();
  const { pendingCredential, errorKey, setErrorKey, runRequest } = request;
  const [code, setCode] = useState('');
  const [isResent, setIsResent] = useState(false);
  const isCodeError = errorKey === 'code' || errorKey === 'codeLength';
  useBackButton(true, onBack);

  const verifyCode = (digits: string) => {
    if (digits.length < SIGN_IN_CODE_LENGTH) {
      setErrorKey('codeLength');
    } else if (!pendingCredential) {
      runRequest('code', () => session.verifyCode(email, digits));
    }
  };
  const handleChange = (text: string) => {
    const digits = normalizeSignInCode(text);
    if (digits !== code) {
      setCode(digits);
      setErrorKey(null);
      if (digits.length === SIGN_IN_CODE_LENGTH) {
        verifyCode(digits);
      }
    }
  };
  const resendCode = async () => {
    setCode('');
    setIsResent(await runRequest('email', () => session.sendLink(email)));
  };

  return (
    <>
      <View style={styles.introduction}>
        <IconDisc icon="email-outline" size="lg" />
        <Text role="heading" variant="title" color="heading" align="center">
          {t('codeTitle')}
        </Text>
        <Text
          variant="callout"
          color="muted"
          align="center"
          style={styles.help}
        >
          {t('codeHelp', { email })}
        </Text>
      </View>
      <View style={styles.form}>
        {errorKey && !isCodeError && (
          <Banner tone="danger" message={t(`errors.${errorKey}`)} />
        )}
        {isResent && !errorKey && (
          <Banner
            tone="success"
            icon="check-circle-outline"
            message={t('resent')}
          />
        )}
        <TextField
          autoFocus
          label={t('code')}
          variant="title"
          inputMode="numeric"
          autoComplete="one-time-code"
          value={code}
          error={isCodeError ? t(`errors.${errorKey}`) : null}
          onChangeText={handleChange}
          onSubmitEditing={() => verifyCode(code)}
          style={styles.code}
        />
        <Button
          label={t('signIn')}
          isLoading={pendingCredential === 'code'}
          onPress={() => verifyCode(code)}
        />
        <View style={styles.alternatives}>
          <Button
            variant="plain"
            isCompact
            label={t('resend')}
            isDisabled={!!pendingCredential}
            onPress={resendCode}
          />
          <Button
            variant="plain"
            isCompact
            label={t('changeEmail')}
            onPress={onBack}
          />
        </View>
      </View>
    </>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  introduction: { alignItems: 'center', gap: spacing.sm },
  help: { maxWidth: '100%' },
  form: { gap: spacing.md },
  code: {
    textAlign: 'center',
    letterSpacing: spacing.sm,
    fontVariant: ['tabular-nums'],
  },
  alternatives: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
  },
}));
