import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { EdgeFade } from '../../components';
import { spacing } from '../../theme';

/** Fades its scrolling content out below the tabs and above the player. */
export function FadingPane({ children }: { children: ReactNode }) {
  return (
    <View style={styles.pane}>
      {children}
      <EdgeFade edge="top" height={spacing.sm} solidHeight={0} />
      <EdgeFade edge="bottom" height={spacing.lg} solidHeight={0} />
    </View>
  );
}

const styles = StyleSheet.create({ pane: { flex: 1, overflow: 'hidden' } });
