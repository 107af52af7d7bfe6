import { createContext } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FocusPill } from '../screens/focus/FocusPill';
import { RecordingPill } from '../screens/meetings/RecordingPill';
import { SyncIndicator } from '../screens/sync/SyncIndicator';
import { createStyleHook, spacing as spacingTokens } from '../theme';

/** The height that the pills cover; 0 while none is shown. */
export const StatusPillsHeightContext = createContext(0);

type Props = {
  routeName: string;
  bottomOffset: number;
  onHeightChange: (height: number) => void;
};

export function StatusPills({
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
      {routeName !== 'Recorder' && (
        <>
          <RecordingPill />
          {routeName !== 'Focus' && <FocusPill />}
          <SyncIndicator />
        </>
      )}
    </View>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  pills: {
    position: 'absolute',
    left: spacing.gutter,
    right: spacing.gutter,
    pointerEvents: 'box-none',
    flexDirection: 'row',
    justifyContent: 'center',
    gap: spacing.sm,
  },
}));
