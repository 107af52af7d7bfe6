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

/** Whether `name` is the entity's name or one of its aliases, ignoring case and accents. */
export function hasName(
  entity: Pick<Entity, 'name' | 'aliases'>,
  name: string,
): boolean {
  return [entity.name, ...entity.aliases]
    .map(foldText)
    .includes(foldText(name));
}
