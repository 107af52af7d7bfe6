import type { ReactNode } from 'react';
import { View } from 'react-native';
import { FadingScrollRow } from '../../components/FadingScrollRow';
import { createStyleHook } from '../../theme';

type Props = { children: ReactNode; action: ReactNode; hasDivider: boolean };

/** The row above the note: chips that scroll, then one action. Its height is fixed, so the text never shifts. */
export function NoteBar({ children, action, hasDivider }: Props) {
  const styles = useStyles();
  return (
    <View style={styles.bar}>
      <FadingScrollRow
        background="canvas"
        style={styles.scroller}
        contentStyle={styles.chips}
      >
        {children}
      </FadingScrollRow>
      {hasDivider && <View style={styles.divider} />}
      {action}
    </View>
  );
}

const useStyles = createStyleHook(({ colors, sizes, spacing }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    height: sizes.headerButton,
    paddingRight: spacing.gutter,
  },
  divider: {
    width: sizes.border,
    height: spacing.xxl,
    marginRight: spacing.md,
    backgroundColor: colors.border,
  },
  scroller: { flex: 1, alignSelf: 'stretch', marginRight: spacing.xs },
  chips: { gap: spacing.sm, paddingLeft: spacing.gutter },
}));
