import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { createStyleHook, useTheme, type ColorName } from '../../theme';
import { focusSizes } from '../../theme/focusTokens';

const { ringDiameter, ringStroke } = focusSizes;
const CENTER = ringDiameter / 2;
const RADIUS = CENTER - ringStroke / 2;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;
const CIRCLE = {
  cx: CENTER,
  cy: CENTER,
  r: RADIUS,
  strokeWidth: ringStroke,
  fill: 'none',
};

type Props = {
  /** The part of the ring that is drawn, 0 to 1, clockwise from the top. */
  fraction: number;
  color: ColorName;
  children: ReactNode;
};

export function CountdownRing({ fraction, color, children }: Props) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View style={styles.ring}>
      <View aria-hidden style={[StyleSheet.absoluteFill, styles.rotated]}>
        <Svg width={ringDiameter} height={ringDiameter}>
          <Circle {...CIRCLE} stroke={colors.track} />
          <Circle
            {...CIRCLE}
            stroke={colors[color]}
            strokeLinecap="round"
            strokeDasharray={[CIRCUMFERENCE * fraction, CIRCUMFERENCE]}
          />
        </Svg>
      </View>
      {children}
    </View>
  );
}

const useStyles = createStyleHook(() => ({
  ring: {
    alignItems: 'center',
    justifyContent: 'center',
    width: ringDiameter,
    height: ringDiameter,
  },
  rotated: { transform: [{ rotate: '-90deg' }] },
}));
