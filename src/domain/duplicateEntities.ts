import type { Entity } from '../api/schema.gen';
import { splitFoldedWords } from './words';

/** Merging the pair keeps `survivor`, which has the fuller name. */
export type DuplicatePair = { duplicate: Entity; survivor: Entity };

/** A short name that fits more entities than this identifies none of them. */
const MAX_CANDIDATE_COUNT = 3;
const MIN_LENGTH_WITHOUT_VOWELS = 6;

/** Equal for the spellings of one spoken word: Ann and Anna, Jon and John, Kathryn and Catherine. */
function getPhoneticKey(word: string): string {
  if (/\d/.test(word)) {
    return word;
  }
  const key = word
    .replace(/ph/g, 'f')
    .replace(/c(?=[eiy])|z/g, 's')
    .replace(/[cq]/g, 'k')
    .replace(/y/g, 'i')
    .replace(/(.)h/g, '$1')
    .replace(/(.)\1+/g, '$1')
    .replace(/(..)[ae]$/, '$1');
  return key.length >= MIN_LENGTH_WITHOUT_VOWELS
    ? key[0] + key.slice(1).replace(/[aeiou]/g, '')
    : key;
}

function getNameKeys(name: string): string[] {
  return splitFoldedWords(name).map(getPhoneticKey);
}

/** The names that someone might use for `entity`: each of its names, their first words, and a surname. */
function getReferenceKeys(entity: Entity): Set<string> {
  const keys = new Set<string>();
  for (const name of [entity.name, ...entity.aliases]) {
    const words = getNameKeys(name);
    words.forEach((_, index) => keys.add(words.slice(0, index + 1).join(' ')));
    if (entity.kind === 'person' && words.length > 1) {
      keys.add(words[words.length - 1]);
    }
  }
  return keys;
}

function isMarkedDistinct(entity: Entity, other: Entity): boolean {
  return [other.id, ...other.mergedIds].some(id =>
    entity.distinctIds.includes(id),
  );
}

function orderPair(left: Entity, right: Entity): DuplicatePair {
  const isLeftFuller =
    left.name.length === right.name.length
      ? left.createdAt < right.createdAt
      : left.name.length > right.name.length;
  return isLeftFuller
    ? { duplicate: right, survivor: left }
    : { duplicate: left, survivor: right };
}

/** Returns the likely duplicates of the same kind that the user has not marked as distinct. */
export function findDuplicatePairs(
  entities: readonly Entity[],
): DuplicatePair[] {
  const entitiesByKey = new Map<string, Entity[]>();
  for (const entity of entities) {
    for (const referenceKey of getReferenceKeys(entity)) {
      const key = `${entity.kind} ${referenceKey}`;
      entitiesByKey.set(key, [...(entitiesByKey.get(key) ?? []), entity]);
    }
  }

  const pairsByIds = new Map<string, DuplicatePair>();
  for (const entity of entities) {
    const key = `${entity.kind} ${getNameKeys(entity.name).join(' ')}`;
    const candidates = (entitiesByKey.get(key) ?? []).filter(
      other => other !== entity,
    );
    if (candidates.length > MAX_CANDIDATE_COUNT) {
      continue;
    }
    for (const other of candidates) {
      if (
        !isMarkedDistinct(entity, other) &&
        !isMarkedDistinct(other, entity)
      ) {
        pairsByIds.set(
          [entity.id, other.id].sort().join(),
          orderPair(entity, other),
        );
      }
    }
  }
  return [...pairsByIds.values()];
}
