import { useEffect } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import ToastMessage, { type ToastConfig } from 'react-native-toast-message';
import { create } from 'zustand';
import {
  createStyleHook,
  durationsMs,
  spacing as spacingTokens,
} from '../theme';
import type { Action } from './action';
import { Icon } from './Icon';
import { SpringPressable } from './SpringPressable';
import { Text } from './Text';

type ToastOptions = {
  message: string;
  /** Usually Undo. */
  action?: Action;
  isError?: boolean;
};

/** Shows a short notice, replacing the current one. */
export function showToast(options: ToastOptions): void {
  AccessibilityInfo.announceForAccessibility(options.message);
  ToastMessage.show({ type: 'notice', props: options });
}

export function hideToast(): void {
  ToastMessage.hide();
}

/** The distances that keep a toast clear of the floating controls and the sidebar. */
type ToastInsets = { bottom: number; left: number };

const NO_INSETS: ToastInsets = { bottom: 0, left: 0 };
const useCurrentInsets = create(() => NO_INSETS);

/** Applies the insets to every toast while the caller is mounted. */
export function useToastInsets({ bottom, left }: ToastInsets): void {
  useEffect(() => {
    useCurrentInsets.setState({ bottom, left });
    return () => useCurrentInsets.setState(NO_INSETS);
  }, [bottom, left]);
}

function ToastCard({ message, action, isError }: ToastOptions) {
  const styles = useStyles();
  const { bottom: marginBottom, left: marginLeft } = useCurrentInsets();
  return (
    <View role="status" style={[styles.card, { marginBottom, marginLeft }]}>
      {isError && <Icon name="alert-circle-outline" color="onPrimary" />}
      <Text variant="callout" color="onPrimary" style={styles.message}>
        {message}
      </Text>
      {action && (
        <SpringPressable
          style={styles.action}
          onPress={() => {
            hideToast();
            action.onPress();
          }}
        >
          <Text variant="calloutStrong" color="onPrimary">
            {action.label}
          </Text>
        </SpringPressable>
      )}
    </View>
  );
}

const toastConfig: ToastConfig = {
  notice: ({ isVisible, props }) =>
    isVisible ? <ToastCard {...props} /> : null,
};

export function ToastHost() {
  const { bottom } = useSafeAreaInsets();
  return (
    <ToastMessage
      config={toastConfig}
      type="notice"
      position="bottom"
      bottomOffset={bottom + spacingTokens.md}
      visibilityTime={durationsMs.toast}
    />
  );
}

const useStyles = createStyleHook(
  ({ colors, radii, shadows, sizes, spacing }) => ({
    card: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.md,
      width: sizes.formWidth,
      maxWidth: '92%',
      paddingHorizontal: spacing.lg,
      borderRadius: radii.dialog,
      backgroundColor: colors.primary,
      boxShadow: shadows.menu,
    },
    message: { flex: 1, paddingVertical: sizes.rowPaddingVertical },
    action: {
      justifyContent: 'center',
      minHeight: sizes.touchTarget,
      minWidth: sizes.touchTarget,
      alignItems: 'flex-end',
    },
  }),
);
