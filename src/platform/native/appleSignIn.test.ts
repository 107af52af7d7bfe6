import { appleAuth } from '@invertase/react-native-apple-authentication';
import { appleSignIn } from './appleSignIn';

jest.mock('@invertase/react-native-apple-authentication', () => ({
  appleAuth: {
    performRequest: jest.fn(),
    Error: { CANCELED: '1001' },
    Operation: { LOGIN: 1 },
    Scope: { EMAIL: 0 },
  },
}));

const performRequest = appleAuth.performRequest as jest.Mock;

test('returns the token, the code and the raw nonce', async () => {
  const credential = {
    identityToken: 'jwt',
    authorizationCode: 'code',
    nonce: 'raw',
  };
  performRequest.mockResolvedValue({ ...credential, email: null });

  expect(await appleSignIn.signIn()).toEqual(credential);
});

test('a cancellation gives null', async () => {
  performRequest.mockRejectedValue({ code: '1001' });

  expect(await appleSignIn.signIn()).toBeNull();
});

test('another error rejects', async () => {
  performRequest.mockRejectedValue({ code: '1000' });

  await expect(appleSignIn.signIn()).rejects.toEqual({ code: '1000' });
});

test('a response without a token rejects', async () => {
  performRequest.mockResolvedValue({ identityToken: null });

  await expect(appleSignIn.signIn()).rejects.toThrow('identityToken');
});
