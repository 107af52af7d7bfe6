import {
  createContext,
  useCallback,
  useContext,
  useState,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import { useBackButton } from '../hooks/useBackButton';
import { createStyleHook } from '../theme';
import { Button } from './Button';
import { Text } from './Text';

type ConfirmOptions = {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
};
type ConfirmRequest = ConfirmOptions & {
  resolve: (isConfirmed: boolean) => void;
};
type Confirm = (options: ConfirmOptions) => Promise<boolean>;

const ConfirmContext = createContext<Confirm | null>(null);

/** Returns a function that opens a dialog and resolves to whether the user confirmed. */
export function useConfirm(): Confirm {
  const confirm = useContext(ConfirmContext);
  if (!confirm) {
    throw new Error('useConfirm requires a ConfirmProvider ancestor');
  }
  return confirm;
}

/** Draws the dialog in the view tree, because a native modal would cover the lock screen. */
export function ConfirmProvider({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const [requests, setRequests] = useState<ConfirmRequest[]>([]);
  const confirm = useCallback<Confirm>(options => {
    KeyboardController.dismiss();
    return new Promise(resolve =>
      setRequests(queue => [...queue, { ...options, resolve }]),
    );
  }, []);
  const request = requests.at(0);
  const handleAnswer = (isConfirmed: boolean) => {
    setRequests(queue => queue.filter(queued => queued !== request));
    request?.resolve(isConfirmed);
  };
  return (
    <ConfirmContext value={confirm}>
      {/* Toggling aria-hidden on a flattened view would re-parent every screen. */}
      <View collapsable={false} aria-hidden={!!request} style={styles.fill}>
        {children}
      </View>
      {request && <ConfirmDialog {...request} onAnswer={handleAnswer} />}
    </ConfirmContext>
  );
}

function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive,
  onAnswer,
}: ConfirmOptions & { onAnswer: (isConfirmed: boolean) => void }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const cancel = () => onAnswer(false);
  useBackButton(true, cancel);
  return (
    <View style={[StyleSheet.absoluteFill, styles.backdrop]}>
      <Pressable
        accessible={false}
        tabIndex={-1}
        onPress={cancel}
        style={StyleSheet.absoluteFill}
      />
      <View
        role="alertdialog"
        aria-modal
        aria-label={title}
        style={styles.dialog}
      >
        <ScrollView contentContainerStyle={styles.content}>
          <Text
            role="heading"
            variant="bodyStrong"
            color="heading"
            align="center"
          >
            {title}
          </Text>
          <Text
            variant="callout"
            color="secondary"
            align="center"
            style={styles.message}
          >
            {message}
          </Text>
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            onPress={() => onAnswer(true)}
          />
          <Button
            label={cancelLabel ?? t('cancel')}
            variant="secondary"
            onPress={cancel}
          />
        </ScrollView>
      </View>
    </View>
  );
}

const useStyles = createStyleHook(
  ({ colors, radii, shadows, sizes, spacing }) => ({
    fill: { flex: 1 },
    backdrop: {
      alignItems: 'center',
      justifyContent: 'center',
      padding: spacing.xxl,
      backgroundColor: colors.backdrop,
    },
    dialog: {
      width: '100%',
      maxWidth: sizes.dialogWidth,
      maxHeight: '90%',
      borderRadius: radii.dialog,
      backgroundColor: colors.surface,
      boxShadow: shadows.menu,
    },
    content: { gap: spacing.sm, padding: spacing.xl },
    message: { marginBottom: spacing.md },
  }),
);
