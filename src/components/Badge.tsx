import { View } from 'react-native';
import { createStyleHook, tones, useTheme, type Tone } from '../theme';
import { Text } from './Text';

export function Badge({
  label,
  tone = 'neutral',
}: {
  label: string;
  tone?: Tone;
}) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { foreground, fill } = tones[tone];
  return (
    <View style={[styles.badge, { backgroundColor: colors[fill] }]}>
      <Text variant="badge" color={foreground} numberOfLines={1} isFixedSize>
        {label}
      </Text>
    </View>
  );
}

const useStyles = createStyleHook(({ radii, spacing }) => ({
  badge: {
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.badge,
  },
}));
