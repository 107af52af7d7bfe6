import type { Entity, Mention } from '../../api';
import { Autocompleter } from '../../domain/autocomplete';
import type { Tables } from '../../store/tables';

/** Autocomplete over the Atlas, ranked by each entity's latest mention or selection. */
export function createEntityCompletion({
  entities,
  mentions,
}: Pick<Tables, 'entities' | 'mentions'>) {
  const selectedAtById = new Map<string, number>();
  // An index returns the same list until one of its mentions changes.
  const latestTimesByList = new WeakMap<readonly Mention[], number>();

  function getLastMentionedAt(entityId: string): number {
    const list = mentions.list('entityId', entityId);
    let latestTime = latestTimesByList.get(list);
    if (latestTime === undefined) {
      latestTime = list.reduce(
        (latest, mention) => Math.max(latest, Date.parse(mention.occurredAt)),
        0,
      );
      latestTimesByList.set(list, latestTime);
    }
    return latestTime;
  }

  const autocompleter = new Autocompleter<Entity>(
    entities.getAll,
    entityId => selectedAtById.get(entityId) ?? getLastMentionedAt(entityId),
  );
  return {
    complete: (textBeforeCursor: string) =>
      autocompleter.complete(textBeforeCursor),
    recordSelection: (entityId: string) =>
      selectedAtById.set(entityId, Date.now()),
  };
}
