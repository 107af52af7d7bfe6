import { useMemo } from 'react';
import type { CalendarDate } from '../../domain/calendarDate';
import { findLinkedEntityIds } from '../../domain/noteHtml';
import { getElapsedMinute } from '../../domain/reminders';
import { useCurrentMinute } from '../../hooks/useCurrentMinute';
import { useIndexedRecords, useTableSelector, useWorkspace } from '../../store';
import type { Annotations } from './bridgeProtocol';
import type { RichTextDocument } from './EditSession';

type Options = {
  document: RichTextDocument | null;
  /** Entities that were linked in the page, and may not be in the stored HTML yet. */
  insertedEntityIds: string[];
  reminderDate: CalendarDate | undefined;
};

/** Returns the page's underlines, the current names of its entity links, and the time for its reminder chips. */
export function useAnnotations({
  document,
  insertedEntityIds,
  reminderDate,
}: Options): Annotations {
  const { resolveEntity } = useWorkspace();
  const now = useCurrentMinute();
  const mentions = useIndexedRecords('mentions', 'sourceId', document?.id);
  const html = document?.html ?? '';
  const linkedIds = useMemo(
    () => [...findLinkedEntityIds(html), ...insertedEntityIds],
    [html, insertedEntityIds],
  );
  const mentionedEntities = useTableSelector('entities', () =>
    mentions.map(mention => resolveEntity(mention.entityId)),
  );
  const linkedEntities = useTableSelector('entities', () =>
    linkedIds.map(id => resolveEntity(id)),
  );
  const elapsedMinute = reminderDate
    ? getElapsedMinute(reminderDate, new Date(now))
    : null;

  return useMemo(() => {
    const annotations: Annotations = {
      underlines: [],
      linkedEntities: {},
      elapsedMinute,
    };
    mentions.forEach(({ sourceBlockId: blockId, matchedText: text }, index) => {
      const entity = mentionedEntities[index];
      if (entity && blockId && text) {
        annotations.underlines.push({
          blockId,
          text,
          entityId: entity.id,
          kind: entity.kind,
        });
      }
    });
    linkedEntities.forEach((entity, index) => {
      if (entity) {
        annotations.linkedEntities[linkedIds[index]] = {
          name: entity.name,
          kind: entity.kind,
        };
      }
    });
    return annotations;
  }, [elapsedMinute, linkedEntities, linkedIds, mentionedEntities, mentions]);
}
