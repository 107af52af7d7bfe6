import type { ComponentType } from 'react';

/** `none`: the device has no screen lock, so it cannot authenticate anyone. */
export type UnlockMethod =
  | 'faceId'
  | 'touchId'
  | 'biometrics'
  | 'passcode'
  | 'none';

export type UnlockResult = 'success' | 'cancelled' | 'failed' | 'unavailable';

export interface Biometrics {
  getMethod(): Promise<UnlockMethod>;
  /**
   * Prompts for biometrics with the device passcode as fallback, and never
   * rejects. The prompt itself can make the app `inactive` or `background`.
   */
  authenticate(promptMessage: string): Promise<UnlockResult>;
  /** Hides the app's content in the app switcher. */
  setPrivacyScreenEnabled(isEnabled: boolean): void;
}

export interface AppleCredential {
  identityToken: string;
  authorizationCode: string;
  /** The raw nonce; the token's `nonce` claim is its SHA-256 in hex. */
  nonce: string;
}

export interface AppleButtonProps {
  colorScheme: 'light' | 'dark';
  height: number;
  cornerRadius: number;
  onPress: () => void;
}

export interface AppleSignIn {
  isSupported: boolean;
  /** Null when the user cancels. */
  signIn(): Promise<AppleCredential | null>;
  Button: ComponentType<AppleButtonProps>;
}
