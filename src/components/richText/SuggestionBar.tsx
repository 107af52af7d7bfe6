import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useStore } from 'zustand';
import { ENTITY_KINDS } from '../../domain/entityList';
import { useActions, useEntity } from '../../store';
import { createStyleHook } from '../../theme';
import { Avatar } from '../Avatar';
import { IconDisc } from '../IconDisc';
import { Pill } from '../Pill';
import type { EditorBridge, PageRequest } from './EditorBridge';
import type { EntityCompletion } from './entityCompletion';

type Props = {
  bridge: EditorBridge;
  entityCompletion: EntityCompletion;
  onInsert: (entityId: string) => void;
  onOpen: (request: PageRequest) => void;
};

/** Completions, or a way to open the link at the cursor. Only a press selects one: no key is taken from the text. */
export function SuggestionBar({
  bridge,
  entityCompletion,
  onInsert,
  onOpen,
}: Props) {
  const styles = useStyles();
  const { t } = useTranslation('note');
  const actions = useActions();
  const { textBeforeCursor, entityId, href } = useStore(bridge.status);
  const entityAtCursor = useEntity(entityId);
  const completion = useMemo(
    () =>
      entityAtCursor || href
        ? null
        : entityCompletion.complete(textBeforeCursor),
    [entityAtCursor, entityCompletion, href, textBeforeCursor],
  );
  const newName = completion?.newName;

  const insertEntity = (id: string, name: string) => {
    if (completion) {
      entityCompletion.recordSelection(id);
      onInsert(id);
      bridge.send({
        type: 'insertMention',
        entityId: id,
        name,
        replacedText: completion.replacedText,
      });
    }
  };

  if (!entityAtCursor && !href && !newName && !completion?.entities.length) {
    return null;
  }
  return (
    <ScrollView
      key={completion?.replacedText}
      horizontal
      role="group"
      aria-label={t('suggestions.label')}
      keyboardShouldPersistTaps="always"
      showsHorizontalScrollIndicator={false}
      style={styles.bar}
      contentContainerStyle={styles.chips}
    >
      {entityAtCursor && (
        <Pill
          leading={
            <Avatar
              name={entityAtCursor.name}
              kind={entityAtCursor.kind}
              size="sm"
            />
          }
          label={t('suggestions.open', { name: entityAtCursor.name })}
          onPress={() =>
            onOpen({ type: 'openEntity', entityId: entityAtCursor.id })
          }
        />
      )}
      {href && (
        <Pill
          leading={<IconDisc icon="open-in-new" tone="info" size="sm" />}
          label={t('link.open')}
          onPress={() => onOpen({ type: 'openLink', href })}
        />
      )}
      {completion?.entities.map(({ id, name, kind }) => (
        <Pill
          key={id}
          leading={<Avatar name={name} kind={kind} size="sm" />}
          label={name}
          onPress={() => insertEntity(id, name)}
        />
      ))}
      {newName &&
        ENTITY_KINDS.map(kind => (
          <Pill
            key={kind}
            leading={<IconDisc icon="plus" tone={kind} size="sm" />}
            label={t(`suggestions.create.${kind}`)}
            accessibilityLabel={t('suggestions.createLabel', {
              action: t(`suggestions.create.${kind}`),
              name: newName,
            })}
            onPress={() =>
              insertEntity(
                actions.createEntity({ kind, name: newName }),
                newName,
              )
            }
          />
        ))}
    </ScrollView>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  bar: { position: 'absolute', left: 0, bottom: 0, maxWidth: '100%' },
  chips: {
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
  },
}));
