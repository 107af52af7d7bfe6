import { useEffect, useState } from 'react';
import { requestSignInLink, TEST_LOGINS } from './testAccount';

const POLL_INTERVAL_MS = 250;

function hasSession(): boolean {
  return Object.keys(window.daymarkDevice.getState().secrets).length > 0;
}

/** A bar above the sign-in screen that signs in as a test account through its real sign-in link. */
export function TestLogins({ serverUrl }: { serverUrl: string }) {
  const [isSignedIn, setIsSignedIn] = useState(hasSession);
  const [errorMessage, setErrorMessage] = useState('');
  useEffect(() => {
    const interval = setInterval(
      () => setIsSignedIn(hasSession()),
      POLL_INTERVAL_MS,
    );
    return () => clearInterval(interval);
  }, []);

  const signIn = (email: string) =>
    requestSignInLink(serverUrl, email).then(
      window.daymarkDevice.sendLink,
      error => setErrorMessage(String(error)),
    );

  return isSignedIn ? null : (
    <nav id="test-logins" aria-label="Test logins">
      <button onClick={() => signIn(TEST_LOGINS.demo)}>Demo account</button>
      <button onClick={() => signIn(TEST_LOGINS.empty)}>Empty account</button>
      <a href={`${serverUrl}/dev/inbox`} target="_blank" rel="noreferrer">
        Inbox
      </a>
      {errorMessage && <span role="alert">{errorMessage}</span>}
    </nav>
  );
}
