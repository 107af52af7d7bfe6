import { useCallback, useState } from 'react';
import { v4 as createUuid } from 'uuid';
import { ENTITY_KINDS } from '../../domain/entityList';
import { useActions, useWorkspace } from '../../store';
import type { Suggestion, SuggestionList } from './bridgeProtocol';
import { createEntityCompletion } from './entityCompletion';

/** Lists the suggestions for a text, and records one that the page has inserted. */
export function useEntitySuggestions() {
  const actions = useActions();
  const { tables } = useWorkspace();
  const [entityCompletion] = useState(() => createEntityCompletion(tables));
  const [insertedEntityIds, setInsertedEntityIds] = useState<string[]>([]);

  const listSuggestions = useCallback(
    (textBeforeCursor: string): SuggestionList | null => {
      const completion = entityCompletion.complete(textBeforeCursor);
      if (!completion) {
        return null;
      }
      const { entities, newName, replacedText } = completion;
      const suggestions: Suggestion[] = entities.map(({ id, name, kind }) => ({
        entityId: id,
        name,
        kind,
        isNew: false,
      }));
      if (newName) {
        // The id exists before its entity, so that the page can insert the link without a round trip.
        const entityId = createUuid();
        for (const kind of ENTITY_KINDS) {
          suggestions.push({ entityId, name: newName, kind, isNew: true });
        }
      }
      return suggestions.length > 0
        ? { textBeforeCursor, replacedText, suggestions }
        : null;
    },
    [entityCompletion],
  );

  const acceptSuggestion = ({ entityId, name, kind, isNew }: Suggestion) => {
    if (isNew) {
      actions.createEntity({ kind, name }, entityId);
    }
    entityCompletion.recordSelection(entityId);
    setInsertedEntityIds(ids => [...ids, entityId]);
  };

  return { listSuggestions, acceptSuggestion, insertedEntityIds };
}
