import { useEffect, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import { usePlatform } from '../../platform';
import { useUser, useWorkspace } from '../../store';
import { createStyleHook } from '../../theme';
import { LockScreen } from './LockScreen';
import { useIsLocked } from './useIsLocked';

/**
 * Mounts `children` at the first unlock. Later locks only hide them, so that
 * a recording and unsaved input continue behind the lock screen.
 */
export function LockGate({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const { biometrics, lifecycle } = usePlatform();
  const { lock } = useWorkspace();
  const isEnabled = useUser().biometricLock;
  const isLocked = useIsLocked();
  const [wasUnlocked, setWasUnlocked] = useState(!isLocked);
  if (!isLocked && !wasUnlocked) {
    setWasUnlocked(true);
  }

  useEffect(() => {
    if (!isEnabled) {
      return;
    }
    biometrics.setPrivacyScreenEnabled(true);
    const unsubscribe = lifecycle.subscribe(status => {
      if (status === 'background') {
        lock.setState({ isLocked: true });
        KeyboardController.dismiss();
      }
    });
    return () => {
      unsubscribe();
      biometrics.setPrivacyScreenEnabled(false);
    };
  }, [biometrics, isEnabled, lifecycle, lock]);

  return (
    <View style={styles.fill}>
      <View
        // Toggling a flattened view would re-parent every native screen in it.
        collapsable={false}
        aria-hidden={isLocked}
        style={[styles.fill, isLocked && styles.hidden]}
      >
        {wasUnlocked && children}
      </View>
      {isLocked && <LockScreen />}
    </View>
  );
}

const useStyles = createStyleHook(() => ({
  fill: { flex: 1 },
  hidden: { opacity: 0, pointerEvents: 'none' },
}));
