import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useContentInsets } from '../../components';
import { createStyleHook, spacing as spacingTokens } from '../../theme';
import { noteSizes } from '../../theme/noteTokens';

/** A scrolling column to the right of a screen, on a tablet. */
export function SidePanel({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const { bottom } = useContentInsets();
  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      style={[styles.panel, { paddingTop: top }]}
      contentContainerStyle={{
        paddingTop: spacingTokens.md,
        paddingBottom: top + bottom + spacingTokens.xxl,
      }}
    >
      {children}
    </ScrollView>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  panel: {
    flexGrow: 0,
    flexShrink: 0,
    width: noteSizes.sidePanelWidth,
    borderLeftWidth: StyleSheet.hairlineWidth,
    borderLeftColor: colors.hairline,
    backgroundColor: colors.canvas,
  },
}));
