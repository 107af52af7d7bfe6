import type { Entity, EntityKind } from '../api/schema.gen';
import { compareText } from './compareText';
import { foldText } from './foldText';

export const ENTITY_KINDS = [
  'person',
  'project',
  'organization',
] as const satisfies EntityKind[];

export const MAX_ENTITY_NAME_LENGTH = 200;

export function sortEntitiesByName(entities: readonly Entity[]): Entity[] {
  return entities
    .map(entity => ({ entity, sortKey: foldText(entity.name) }))
    .sort((left, right) => compareText(left.sortKey, right.sortKey))
    .map(({ entity }) => entity);
}

/** Keeps the entities whose name or aliases contain every part of `query`, ignoring case and accents. */
export function filterEntities(entities: Entity[], query: string): Entity[] {
  const parts = foldText(query).split(/\s+/).filter(Boolean);
  if (parts.length === 0) {
    return entities;
  }
  return entities.filter(entity => {
    const names = foldText([entity.name, ...entity.aliases].join(' '));
    return parts.every(part => names.includes(part));
  });
}

function getCommonPrefixLength(left: string, right: string): number {
  let length = 0;
  while (length < left.length && left[length] === right[length]) {
    length += 1;
  }
  return length;
}

/** The entities other than `duplicate`: its own kind first, and within a kind those with a word that starts like its name. */
export function listMergeTargets(
  entities: readonly Entity[],
  duplicate: Entity,
): Entity[] {
  const foldedName = foldText(duplicate.name);
  return sortEntitiesByName(entities)
    .filter(entity => entity.id !== duplicate.id)
    .map(entity => ({
      entity,
      kindRank: Number(entity.kind === duplicate.kind),
      prefixLength: Math.max(
        ...foldText(entity.name)
          .split(' ')
          .map(word => getCommonPrefixLength(word, foldedName)),
      ),
    }))
    .sort(
      (left, right) =>
        right.kindRank - left.kindRank ||
        right.prefixLength - left.prefixLength,
    )
    .map(({ entity }) => entity);
}

/** Whether `name` is the entity's name or one of its aliases, ignoring case and accents. */
export function hasName(
  entity: Pick<Entity, 'name' | 'aliases'>,
  name: string,
): boolean {
  return [entity.name, ...entity.aliases]
    .map(foldText)
    .includes(foldText(name));
}
