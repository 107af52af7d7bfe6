import type { ReactNode } from 'react';
import { View } from 'react-native';
import { createStyleHook, type ColorName } from '../theme';
import { Text } from './Text';

type Props = {
  title: string;
  detail?: string;
  color?: ColorName;
  trailing?: ReactNode;
};

/** A heading above list rows, aligned with their content. */
export function SectionHeader({
  title,
  detail,
  color = 'heading',
  trailing,
}: Props) {
  const styles = useStyles();
  return (
    <View style={styles.header}>
      <Text
        role="heading"
        variant="section"
        color={color}
        numberOfLines={2}
        style={styles.title}
      >
        {title}
      </Text>
      <Text
        variant="metadata"
        color="muted"
        numberOfLines={1}
        style={styles.detail}
      >
        {detail}
      </Text>
      {trailing}
    </View>
  );
}

const useStyles = createStyleHook(({ sizes, spacing }) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: sizes.rowPaddingHorizontal,
    paddingTop: spacing.xl,
    paddingBottom: spacing.xs,
  },
  title: { flexShrink: 1 },
  detail: { flexGrow: 1 },
}));
