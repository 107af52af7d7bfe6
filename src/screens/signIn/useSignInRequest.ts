import { useState } from 'react';
import { ApiError } from '../../api';
import type { englishResources } from '../../i18n/resources';

export type SignInErrorKey = keyof typeof englishResources.signIn.errors;

/** What a request submits; also the error to show when the server refuses it. */
type Credential = 'email' | 'code' | 'link' | 'apple';

function getErrorKey(error: unknown, credential: Credential): SignInErrorKey {
  if (!(error instanceof ApiError)) {
    return credential === 'apple' ? 'apple' : 'other';
  }
  switch (error.code) {
    case 'unreachable':
      return 'unreachable';
    case 'rate_limited':
      return 'rateLimited';
    case 'invalid_request':
    case 'invalid_code':
    case 'unauthorized':
    case 'conflict':
      return credential;
    default:
      return 'other';
  }
}

/** The pending state and the error of the sign-in screen's one request at a time. */
export function useSignInRequest() {
  const [pendingCredential, setPendingCredential] = useState<Credential | null>(
    null,
  );
  const [errorKey, setErrorKey] = useState<SignInErrorKey | null>(null);

  /** Resolves to whether `send` succeeded. */
  const runRequest = async (
    credential: Credential,
    send: () => Promise<unknown>,
  ): Promise<boolean> => {
    setErrorKey(null);
    setPendingCredential(credential);
    try {
      await send();
      return true;
    } catch (error) {
      setErrorKey(getErrorKey(error, credential));
      return false;
    } finally {
      setPendingCredential(null);
    }
  };

  return { pendingCredential, errorKey, setErrorKey, runRequest };
}

export type SignInRequest = ReturnType<typeof useSignInRequest>;
