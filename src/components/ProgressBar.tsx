import { View } from 'react-native';
import { createStyleHook, useTheme, type ColorName } from '../theme';

type Props = {
  /** From 0 to 1; other values are clamped. */
  progress: number;
  label: string;
  color?: ColorName;
};

export function ProgressBar({ progress, label, color = 'primary' }: Props) {
  const styles = useStyles();
  const { colors } = useTheme();
  const percent = Math.min(1, Math.max(0, progress)) * 100;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(percent)}
      style={styles.track}
    >
      <View
        style={[
          styles.fill,
          { width: `${percent}%`, backgroundColor: colors[color] },
        ]}
      />
    </View>
  );
}

const useStyles = createStyleHook(({ colors, radii, sizes }) => ({
  track: {
    alignSelf: 'stretch',
    height: sizes.progressHeight,
    borderRadius: radii.full,
    backgroundColor: colors.border,
  },
  fill: { height: '100%', borderRadius: radii.full },
}));
