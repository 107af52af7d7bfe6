import { Text as NativeText } from 'react-native';
import { highlightTerms } from '../domain/search/snippet';
import { createStyleHook } from '../theme';

type Props = {
  text: string;
  /** Folded words. */
  terms: readonly string[];
  isMarked?: boolean;
};

/** Goes inside a Text, and emphasises the words in `terms`. */
export function HighlightedText({ text, terms, isMarked }: Props) {
  const styles = useStyles();
  return highlightTerms(text, terms).map((segment, index) =>
    segment.isMatch ? (
      <NativeText key={index} style={[styles.match, isMarked && styles.marked]}>
        {segment.text}
      </NativeText>
    ) : (
      segment.text
    ),
  );
}

const useStyles = createStyleHook(({ colors, typography }) => ({
  match: { color: colors.heading, fontWeight: typography.rowStrong.fontWeight },
  marked: { backgroundColor: colors.highlight },
}));
