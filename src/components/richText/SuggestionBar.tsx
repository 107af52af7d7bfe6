import { useEffect, useLayoutEffect, useMemo, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useStore } from 'zustand';
import { useEntity } from '../../store';
import { createStyleHook, spacing as spacingTokens } from '../../theme';
import { Avatar } from '../Avatar';
import { IconDisc } from '../IconDisc';
import { Pill } from '../Pill';
import type { Suggestion, SuggestionList } from './bridgeProtocol';
import type { EditorBridge, PageRequest } from './EditorBridge';

/** Keeps the end of the previous suggestion in view. */
const SCROLL_MARGIN = spacingTokens.xxxl * 2;

type Props = {
  bridge: EditorBridge;
  listSuggestions: (textBeforeCursor: string) => SuggestionList | null;
  onRequest: (request: PageRequest) => void;
};

function SuggestionPill({
  suggestion: { name, kind, isNew },
  onPress,
}: {
  suggestion: Suggestion;
  onPress: () => void;
}) {
  const { t } = useTranslation('note');
  const action = t(`suggestions.create.${kind}`);
  return isNew ? (
    <Pill
      leading={<IconDisc icon="plus" tone={kind} size="sm" />}
      label={action}
      accessibilityLabel={t('suggestions.createLabel', { action, name })}
      onPress={onPress}
    />
  ) : (
    <Pill
      leading={<Avatar name={name} kind={kind} size="sm" />}
      label={name}
      onPress={onPress}
    />
  );
}

/** Completions, or a way to open the link at the cursor. The page gets the list too, for keyboard control. */
export function SuggestionBar({ bridge, listSuggestions, onRequest }: Props) {
  const styles = useStyles();
  const { t } = useTranslation('note');
  const {
    textBeforeCursor,
    entityId,
    href,
    suggestionIndex,
    isSuggestionDismissed,
  } = useStore(bridge.status);
  const entity = useEntity(entityId);
  const isOnLink = entity !== undefined || href !== null;
  const list = useMemo(
    () => (isOnLink ? null : listSuggestions(textBeforeCursor)),
    [isOnLink, listSuggestions, textBeforeCursor],
  );
  const scrollRef = useRef<ScrollView>(null);
  const offsetsRef = useRef<number[]>([]);

  useLayoutEffect(() => bridge.send({ type: 'suggest', list }), [bridge, list]);

  useEffect(() => {
    const offset = suggestionIndex ? offsetsRef.current[suggestionIndex] : 0;
    scrollRef.current?.scrollTo({ x: Math.max(0, offset - SCROLL_MARGIN) });
  }, [suggestionIndex]);

  const selectSuggestion = (suggestion: Suggestion, replacedText: string) => {
    const { entityId: id, name } = suggestion;
    onRequest({ type: 'suggestionSelected', suggestion });
    bridge.send({ type: 'insertMention', entityId: id, name, replacedText });
  };

  if (!isOnLink && (!list || isSuggestionDismissed)) {
    return null;
  }
  return (
    <ScrollView
      key={list?.replacedText}
      ref={scrollRef}
      horizontal
      role="group"
      aria-label={t('suggestions.label')}
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      style={styles.bar}
      contentContainerStyle={styles.pills}
    >
      {entity && (
        <Pill
          leading={<Avatar name={entity.name} kind={entity.kind} size="sm" />}
          label={t('suggestions.open', { name: entity.name })}
          onPress={() => onRequest({ type: 'openEntity', entityId: entity.id })}
        />
      )}
      {href && (
        <Pill
          leading={<IconDisc icon="open-in-new" tone="info" size="sm" />}
          label={t('link.open')}
          onPress={() => onRequest({ type: 'openLink', href })}
        />
      )}
      {list?.suggestions.map((suggestion, index) => (
        <View
          key={index}
          onLayout={({ nativeEvent }) => {
            offsetsRef.current[index] = nativeEvent.layout.x;
          }}
          testID={
            index === suggestionIndex ? 'highlighted-suggestion' : undefined
          }
        >
          <SuggestionPill
            suggestion={suggestion}
            onPress={() => selectSuggestion(suggestion, list.replacedText)}
          />
          {index === suggestionIndex && <View style={styles.highlight} />}
        </View>
      ))}
    </ScrollView>
  );
}

const useStyles = createStyleHook(({ colors, radii, sizes, spacing }) => ({
  bar: { position: 'absolute', left: 0, bottom: 0, maxWidth: '100%' },
  pills: {
    gap: spacing.sm,
    paddingHorizontal: spacing.gutter,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
  },
  highlight: {
    position: 'absolute',
    inset: 0,
    borderRadius: radii.full,
    borderWidth: sizes.borderThick,
    borderColor: colors.primary,
    pointerEvents: 'none',
  },
}));
