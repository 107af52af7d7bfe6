import { useId } from 'react';
import { View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { createStyleHook, useTheme } from '../theme';

type Props = {
  edge: 'top' | 'bottom';
  height: number;
  /** The opaque part of `height`. */
  solidHeight: number;
};

/** A canvas-coloured gradient, under which scrolling content fades out. */
export function EdgeFade({ edge, height, solidHeight }: Props) {
  const styles = useStyles();
  const { colors } = useTheme();
  const gradientId = useId();
  const isTop = edge === 'top';
  return (
    <View aria-hidden style={[styles.fade, styles[edge], { height }]}>
      <Svg width="100%" height={height}>
        <Defs>
          <LinearGradient
            id={gradientId}
            x1="0"
            x2="0"
            y1={isTop ? '0' : '1'}
            y2={isTop ? '1' : '0'}
          >
            <Stop
              offset={solidHeight / height}
              stopColor={colors.canvas}
              stopOpacity={1}
            />
            <Stop offset={1} stopColor={colors.canvas} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height={height} fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}

const useStyles = createStyleHook(() => ({
  fade: { position: 'absolute', left: 0, right: 0, pointerEvents: 'none' },
  top: { top: 0 },
  bottom: { bottom: 0 },
}));
