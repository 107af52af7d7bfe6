import type { Entity, EntityPatch, Mention, NewEntity } from '../../api';
import type { NewMutation } from '../../sync/mutation';
import type { Effect } from '../recordTypes';

export type NewEntityFields = Omit<NewEntity, 'updatedAt'>;
export type EntityFields = Omit<EntityPatch, 'updatedAt'>;

const getTarget = (id: string) => ({ type: 'entities', id } as const);

export function removeMentions(mentions: readonly Mention[]): Effect[] {
  return mentions.map(({ id }) => ({ type: 'mentions', id, kind: 'remove' }));
}

export function createEntity(
  id: string,
  { kind, name }: NewEntityFields,
  updatedAt: string,
): NewMutation {
  const record: Entity = {
    id,
    kind,
    name,
    aliases: [],
    mergedIds: [],
    distinctIds: [],
    createdAt: updatedAt,
  };
  const body = { kind, name, updatedAt };
  return {
    request: { route: 'PUT /entities/{id}', id, body },
    target: getTarget(id),
    effects: [{ ...getTarget(id), kind: 'create', record }],
  };
}

export function updateEntity(
  id: string,
  { baseAliases, ...fields }: EntityFields,
  updatedAt: string,
): NewMutation {
  const body = { ...fields, baseAliases, updatedAt };
  return {
    request: { route: 'PATCH /entities/{id}', id, body },
    target: getTarget(id),
    effects: [{ ...getTarget(id), kind: 'patch', fields }],
  };
}

/** Tasks keep the id until the pull; it no longer resolves to an entity. */
export function deleteEntity(
  id: string,
  mentions: readonly Mention[],
): NewMutation {
  return {
    request: { route: 'DELETE /entities/{id}', id },
    target: getTarget(id),
    effects: [
      { ...getTarget(id), kind: 'remove' },
      ...removeMentions(mentions),
    ],
  };
}

/** Tasks and mentions reach `survivor` through its `mergedIds` until the pull. */
export function mergeEntity(merged: Entity, survivor: Entity): NewMutation {
  const { id } = merged;
  const names = new Set([...survivor.aliases, merged.name, ...merged.aliases]);
  names.delete(survivor.name);
  const fields = {
    aliases: [...names],
    mergedIds: [...survivor.mergedIds, id, ...merged.mergedIds],
  };
  const body = { targetId: survivor.id };
  return {
    request: { route: 'POST /entities/{id}/merge', id, body },
    target: getTarget(id),
    effects: [
      { ...getTarget(id), kind: 'remove' },
      { ...getTarget(survivor.id), kind: 'patch', fields },
    ],
  };
}
