import type { Entity, EntityPatch } from '../api/schema.gen';
import { collapseWhitespace } from './collapseWhitespace';
import { foldText } from './foldText';

export type EntityDraft = Pick<Entity, 'kind' | 'name' | 'aliases'>;

/** Appends `additions` to `aliases`, without blanks, repeats or `name` itself, ignoring case. */
export function addAliases(
  name: string,
  aliases: readonly string[],
  additions: readonly string[],
): string[] {
  const seenNames = new Set(['', name.toLowerCase()]);
  return [...aliases, ...additions].map(collapseWhitespace).filter(alias => {
    const isNew = !seenNames.has(alias.toLowerCase());
    seenNames.add(alias.toLowerCase());
    return isNew;
  });
}

/** Only the fields that differ, so that another device's edit of the others survives. A rename keeps the old name as an alias. */
export function getEntityChanges(
  entity: EntityDraft,
  draft: EntityDraft,
): Omit<EntityPatch, 'updatedAt'> {
  const aliases = addAliases(draft.name, draft.aliases, [entity.name]);
  return {
    ...(draft.name !== entity.name && { name: draft.name }),
    ...(draft.kind !== entity.kind && { kind: draft.kind }),
    ...(aliases.join('\n') !== entity.aliases.join('\n') && {
      aliases,
      baseAliases: entity.aliases,
    }),
  };
}

export function findNamesake(
  entities: readonly Entity[],
  { kind, name }: EntityDraft,
  ownId?: string,
): Entity | undefined {
  const foldedName = foldText(name);
  return entities.find(
    entity =>
      entity.id !== ownId &&
      entity.kind === kind &&
      foldText(entity.name) === foldedName,
  );
}
