import {
  appleAuth,
  AppleButton,
} from '@invertase/react-native-apple-authentication';
import React from 'react';
import type { AppleButtonProps, AppleSignIn } from '../authentication';

function Button({
  colorScheme,
  height,
  cornerRadius,
  onPress,
}: AppleButtonProps) {
  const { WHITE, BLACK } = AppleButton.Style;
  return (
    <AppleButton
      buttonType={AppleButton.Type.SIGN_IN}
      buttonStyle={colorScheme === 'dark' ? WHITE : BLACK}
      cornerRadius={cornerRadius}
      style={{ height }}
      onPress={onPress}
    />
  );
}

const isCancellation = (error: unknown) =>
  error instanceof Object &&
  'code' in error &&
  error.code === appleAuth.Error.CANCELED;

async function signIn() {
  try {
    // The library generates the nonce, sends its SHA-256 and returns the raw value.
    const { identityToken, authorizationCode, nonce } =
      await appleAuth.performRequest({
        requestedOperation: appleAuth.Operation.LOGIN,
        requestedScopes: [appleAuth.Scope.EMAIL],
      });
    if (!identityToken || !authorizationCode) {
      throw new Error('Apple returned no identityToken or authorizationCode');
    }
    return { identityToken, authorizationCode, nonce };
  } catch (error) {
    if (isCancellation(error)) {
      return null;
    }
    throw error;
  }
}

export const appleSignIn: AppleSignIn = {
  isSupported: appleAuth.isSupported,
  signIn,
  Button,
};
