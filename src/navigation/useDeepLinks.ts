import type { NavigationAction } from '@react-navigation/native';
import { useCallback, useEffect, useState } from 'react';
import { usePlatform } from '../platform';
import { parseDeepLink } from './deepLinks';

/**
 * Receives every link, notification press, shortcut and widget press, and holds
 * the latest of each kind until it is cleared: through sign-in and the lock.
 */
export function useDeepLinks() {
  const { links } = usePlatform();
  const [signInToken, setSignInToken] = useState<string | null>(null);
  const [linkAction, setLinkAction] = useState<NavigationAction | null>(null);

  useEffect(
    () =>
      links.subscribe(url => {
        const link = parseDeepLink(url);
        if (link?.kind === 'signIn') {
          setSignInToken(link.token);
        } else if (link) {
          setLinkAction(link.action);
        }
      }),
    [links],
  );

  return {
    signInToken,
    clearSignInToken: useCallback(() => setSignInToken(null), []),
    linkAction,
    clearLinkAction: useCallback(() => setLinkAction(null), []),
  };
}

export type DeepLinks = ReturnType<typeof useDeepLinks>;
