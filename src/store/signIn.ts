import type { ApiClient, SignInResult, SignInVerification } from '../api';
import type { AppleCredential } from '../platform/authentication';

const MAX_DEVICE_NAME_LENGTH = 100;

interface Options {
  /** A client without a token. */
  api: ApiClient;
  deviceName: string;
  getTimeZone: () => string;
  onSignIn: (result: SignInResult) => Promise<void>;
}

/** The requests that exchange a proof of identity for a session. */
export function createSignInMethods(options: Options) {
  const { api, deviceName, getTimeZone, onSignIn } = options;
  const describeDevice = () => ({
    timeZone: getTimeZone(),
    deviceName: deviceName.slice(0, MAX_DEVICE_NAME_LENGTH),
  });

  async function verifySignIn(proof: SignInVerification) {
    const body = { ...proof, ...describeDevice() };
    await onSignIn(await api.send({ route: 'POST /auth/verify', body }));
  }

  return {
    sendLink: (email: string) =>
      api.send({ route: 'POST /auth/link', body: { email } }),
    verifyCode: (email: string, code: string) => verifySignIn({ email, code }),
    verifyToken: (token: string) => verifySignIn({ token }),
    async signInWithApple(credential: AppleCredential) {
      const body = { ...credential, ...describeDevice() };
      await onSignIn(await api.send({ route: 'POST /auth/apple', body }));
    },
  };
}
