import { createContext } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FocusPill } from '../screens/focus/FocusPill';
import { RecordingPill } from '../screens/meetings/RecordingPill';
import { SyncIndicator } from '../screens/sync/SyncIndicator';
import { createStyleHook, spacing as spacingTokens } from '../theme';

/** The height that the floating pills cover; 0 while none is shown. */
export const StatusPillsHeightContext = createContext(0);

/** A pill for each thing in progress, except the one that the screen `routeName` shows. */
export function StatusPills({ routeName }: { routeName: string }) {
  return routeName === 'Recorder' ? null : (
    <>
      <RecordingPill />
      {routeName !== 'Focus' && <FocusPill />}
      <SyncIndicator />
    </>
  );
}

type Props = {
  routeName: string;
  bottomOffset: number;
  onHeightChange: (height: number) => void;
};

export function FloatingStatusPills({
  routeName,
  bottomOffset,
  onHeightChange,
}: Props) {
  const styles = useStyles();
  const safeArea = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.pills,
        { bottom: safeArea.bottom + bottomOffset + spacingTokens.sm },
      ]}
      onLayout={({ nativeEvent: { layout } }) =>
        onHeightChange(layout.height > 0 ? layout.height + spacingTokens.sm : 0)
      }
    >
      <StatusPills routeName={routeName} />
    </View>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  pills: {
    position: 'absolute',
    left: spacing.sm,
    right: spacing.sm,
    pointerEvents: 'box-none',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: spacing.xs,
  },
}));
