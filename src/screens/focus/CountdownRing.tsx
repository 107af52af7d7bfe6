import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { createStyleHook, useTheme, type ColorName } from '../../theme';
import { focusSizes } from '../../theme/focusTokens';

type Props = {
  diameter: number;
  /** The part of the ring that is drawn, 0 to 1, clockwise from the top. */
  fraction: number;
  color: ColorName;
  children: ReactNode;
};

export function CountdownRing({ diameter, fraction, color, children }: Props) {
  const styles = useStyles();
  const { colors } = useTheme();
  const center = diameter / 2;
  const radius = center - focusSizes.ringStroke / 2;
  const circumference = 2 * Math.PI * radius;
  const circle = {
    cx: center,
    cy: center,
    r: radius,
    strokeWidth: focusSizes.ringStroke,
    fill: 'none',
  };
  const size = { width: diameter, height: diameter };
  return (
    <View style={[styles.ring, size]}>
      <View aria-hidden style={[StyleSheet.absoluteFill, styles.rotated]}>
        <Svg {...size}>
          <Circle {...circle} stroke={colors.track} />
          <Circle
            {...circle}
            stroke={colors[color]}
            strokeLinecap="round"
            strokeDasharray={[circumference * fraction, circumference]}
          />
        </Svg>
      </View>
      {children}
    </View>
  );
}

const useStyles = createStyleHook(() => ({
  ring: { alignItems: 'center', justifyContent: 'center' },
  rotated: { transform: [{ rotate: '-90deg' }] },
}));
