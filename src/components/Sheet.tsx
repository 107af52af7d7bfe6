import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import {
  useEffect,
  useId,
  useMemo,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, useWindowDimensions, View } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useBackButton } from '../hooks/useBackButton';
import { useLatestRef } from '../hooks/useLatestRef';
import {
  createStyleHook,
  durationsMs,
  sizes as sizeTokens,
  spacing as spacingTokens,
} from '../theme';
import { SheetContext } from './SheetContext';
import { SheetHeader } from './SheetHeader';
import { hideToast } from './Toast';

type Props = {
  isOpen: boolean;
  onClose: () => void;
  /** Shows a header with a Done button. Without it, `children` can render their own SheetHeader. */
  title?: string;
  /** Rendered through a portal, so the state of a text input belongs in a component inside the sheet. */
  children: ReactNode;
};

const ANIMATION = { duration: durationsMs.sheet };

/** A modal sheet as high as its content. The content is mounted only while the sheet is visible. */
export function Sheet(props: Props) {
  const [isMounted, setIsMounted] = useState(false);
  if (props.isOpen && !isMounted) {
    setIsMounted(true);
  }
  return isMounted ? (
    <MountedSheet {...props} onHidden={() => setIsMounted(false)} />
  ) : null;
}

function MountedSheet({
  isOpen,
  onClose,
  onHidden,
  title,
  children,
}: Props & { onHidden: () => void }) {
  const styles = useStyles();
  const modalRef = useRef<BottomSheetModal>(null);
  const safeArea = useSafeAreaInsets();
  const { width } = useWindowDimensions();
  const titleId = useId();
  const context = useMemo(() => ({ titleId }), [titleId]);
  useBackButton(isOpen, onClose);
  useEffect(() => {
    if (isOpen) {
      // Unlike Keyboard.dismiss, this also closes the keyboard of a WebView.
      KeyboardController.dismiss();
      // A toast is drawn above sheets, where it would take their presses.
      hideToast();
      modalRef.current?.present();
    } else {
      Keyboard.dismiss();
      modalRef.current?.dismiss();
    }
  }, [isOpen]);

  // The modal calls the handler from when its animation began, so that handler reads the latest props.
  const latestProps = useLatestRef({ isOpen, onClose });
  const handleDismiss = () => {
    if (latestProps.current.isOpen) {
      latestProps.current.onClose();
    }
    onHidden();
  };

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      stackBehavior="push"
      keyboardBlurBehavior="restore"
      animationConfigs={ANIMATION}
      topInset={safeArea.top + spacingTokens.lg}
      containerComponent={SheetContainer}
      backdropComponent={SheetBackdrop}
      backgroundComponent={SheetBackground}
      handleComponent={SheetHandle}
      style={{
        marginHorizontal: Math.max(0, width - sizeTokens.sheetWidth) / 2,
      }}
      onDismiss={handleDismiss}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <View
          aria-modal
          role="dialog"
          aria-labelledby={titleId}
          style={[
            styles.content,
            { paddingBottom: safeArea.bottom + spacingTokens.lg },
          ]}
        >
          <SheetContext value={context}>
            {title !== undefined && (
              <SheetHeader title={title} isSubmit={false} onDone={onClose} />
            )}
            {children}
          </SheetContext>
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

/** Keeps VoiceOver inside the sheet. */
function SheetContainer({ children }: { children?: ReactNode }) {
  return (
    <View
      accessibilityViewIsModal
      style={[StyleSheet.absoluteFill, useStyles().container]}
    >
      {children}
    </View>
  );
}

function SheetBackdrop(props: BottomSheetBackdropProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  return (
    <BottomSheetBackdrop
      {...props}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={1}
      accessibilityLabel={t('close')}
      accessibilityHint={t('dismiss')}
      style={[props.style, styles.backdrop]}
    />
  );
}

function SheetBackground() {
  return <View style={useStyles().background} />;
}

function SheetHandle() {
  return <View style={useStyles().handle} />;
}

const useStyles = createStyleHook(
  ({ colors, radii, shadows, sizes, spacing }) => ({
    container: { pointerEvents: 'box-none' },
    backdrop: { backgroundColor: colors.backdrop },
    background: {
      position: 'absolute',
      top: 0,
      right: 0,
      bottom: 0,
      left: 0,
      pointerEvents: 'none',
      borderTopLeftRadius: radii.sheet,
      borderTopRightRadius: radii.sheet,
      backgroundColor: colors.sheet,
      boxShadow: shadows.sheet,
    },
    handle: {
      alignSelf: 'center',
      width: sizes.sheetHandleWidth,
      height: spacing.xs,
      marginVertical: spacing.sm,
      borderRadius: radii.full,
      backgroundColor: colors.border,
    },
    content: { gap: spacing.lg, paddingHorizontal: spacing.gutter },
  }),
);
