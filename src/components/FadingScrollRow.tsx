import { useId, type ReactNode } from 'react';
import { ScrollView, View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { createStyleHook, useTheme, type ColorName } from '../theme';

type Props = {
  /** The colour behind the row, into which its end fades. */
  background: ColorName;
  style?: StyleProp<ViewStyle>;
  contentStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
};

/** A horizontal row of controls whose end fades out, to show that it scrolls. A press leaves the keyboard open. */
export function FadingScrollRow({
  background,
  style,
  contentStyle,
  children,
}: Props) {
  const styles = useStyles();
  const color = useTheme().colors[background];
  const gradientId = useId();
  return (
    <View style={style}>
      <ScrollView
        horizontal
        keyboardShouldPersistTaps="always"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={[styles.content, contentStyle]}
      >
        {children}
      </ScrollView>
      <View aria-hidden style={styles.fade}>
        <Svg width="100%" height="100%">
          <Defs>
            <LinearGradient id={gradientId} x1="0" x2="1" y1="0" y2="0">
              <Stop offset={0} stopColor={color} stopOpacity={0} />
              <Stop offset={1} stopColor={color} stopOpacity={1} />
            </LinearGradient>
          </Defs>
          <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
        </Svg>
      </View>
    </View>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  content: { alignItems: 'center', paddingRight: spacing.lg },
  fade: {
    position: 'absolute',
    top: 0,
    right: 0,
    bottom: 0,
    width: spacing.xxl,
    pointerEvents: 'none',
  },
}));
