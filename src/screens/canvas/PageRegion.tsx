import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg from 'react-native-svg';
import type { Bounds } from '../../domain/canvas/stroke';

interface Props {
  bounds: Bounds;
  /** Dp per page unit. */
  scale: number;
  children: ReactNode;
}

/** Draws SVG elements, given in page units, within `bounds` of the page. */
export function PageRegion({ bounds, scale, children }: Props) {
  // Whole dp, so that adjacent regions meet without a seam.
  const [left, top, right, bottom] = [
    bounds.left,
    bounds.top,
    bounds.right,
    bounds.bottom,
  ].map(edge => Math.round(edge * scale));
  const [width, height] = [right - left, bottom - top];
  const viewBox = [left, top, width, height].map(value => value / scale);
  return (
    <View style={[styles.region, { left, top }]}>
      <Svg width={width} height={height} viewBox={viewBox.join(' ')}>
        {children}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  region: { position: 'absolute', pointerEvents: 'none' },
});
