import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStyleHook } from '../theme';
import { RowPressable } from './RowPressable';
import { Text } from './Text';

type Props = {
  title: ReactNode;
  subtitle?: ReactNode;
  /** Up to two lines of preview text below the subtitle. */
  excerpt?: ReactNode;
  leading?: ReactNode;
  /** Not interactive: the whole row is one button. */
  trailing?: ReactNode;
  isSelected?: boolean;
  onPress: () => void;
  testID?: string;
};

export function ListRow({
  title,
  subtitle,
  excerpt,
  leading,
  trailing,
  ...pressableProps
}: Props) {
  const styles = useStyles();
  return (
    <RowPressable
      {...pressableProps}
      style={[styles.row, !!excerpt && styles.topAligned]}
    >
      {leading}
      <View style={styles.body}>
        <Text numberOfLines={2}>{title}</Text>
        {subtitle ? (
          <Text variant="metadata" color="muted" numberOfLines={2}>
            {subtitle}
          </Text>
        ) : null}
        {excerpt ? (
          <Text variant="callout" color="muted" numberOfLines={2}>
            {excerpt}
          </Text>
        ) : null}
      </View>
      {trailing}
    </RowPressable>
  );
}

const useStyles = createStyleHook(({ radii, sizes, spacing }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.rowHeight,
    marginHorizontal: spacing.sm,
    paddingHorizontal: sizes.rowPaddingHorizontal - spacing.sm,
    paddingVertical: spacing.md,
    borderRadius: radii.group,
  },
  topAligned: { alignItems: 'flex-start' },
  body: { flex: 1, gap: spacing.xxs },
}));
