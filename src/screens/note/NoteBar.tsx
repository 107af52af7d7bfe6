import type { ReactNode } from 'react';
import { View } from 'react-native';
import { FadingScrollRow } from '../../components/FadingScrollRow';
import { createStyleHook } from '../../theme';

type Props = { children: ReactNode; action: ReactNode };

/** The row above the note: chips that scroll, then one action. Its height is fixed, so the text never shifts. */
export function NoteBar({ children, action }: Props) {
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
      {action}
    </View>
  );
}

const useStyles = createStyleHook(({ sizes, spacing }) => ({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    height: sizes.headerButton,
    paddingRight: spacing.gutter,
  },
  scroller: { flex: 1, alignSelf: 'stretch' },
  chips: { gap: spacing.sm, paddingLeft: spacing.gutter },
}));
