import type { Entity, Task } from '../api/schema.gen';
import { locateWords, splitFoldedWords } from './words';

const MAX_NAME_WORD_COUNT = 8;

type TitleEntities = Pick<Task, 'projectId' | 'personIds'>;

/** Maps folded words to the entity that they name, or to null when they name several. */
type NameIndex = Map<string, Entity | null>;

function indexNames(
  entities: readonly Entity[],
  listKeys: (entity: Entity) => string[],
): NameIndex {
  const index: NameIndex = new Map();
  for (const entity of entities) {
    for (const key of new Set(listKeys(entity))) {
      index.set(key, index.has(key) ? null : entity);
    }
  }
  return index;
}

/** Indexes names, aliases and people's first names; a name or alias takes precedence. */
export function createNameIndex(entities: readonly Entity[]): NameIndex {
  return new Map([
    ...indexNames(entities, ({ kind, name }) =>
      kind === 'person' ? splitFoldedWords(name).slice(0, 1) : [],
    ),
    ...indexNames(entities, ({ name, aliases }) =>
      [name, ...aliases].map(text => splitFoldedWords(text).join(' ')),
    ),
  ]);
}

/**
 * Returns the people and the first project that `title` names. A one-word name
 * needs a capital and must not be the first word, so "Mark the papers" and
 * "Pay the bill" name nobody.
 */
export function findTitleEntities(
  title: string,
  nameIndex: NameIndex,
): TitleEntities {
  const words = locateWords(title);
  const entities = new Set<Entity>();
  for (let start = 0; start < words.length; ) {
    const initial = title[words[start].start];
    const minWordCount = start > 0 && initial !== initial.toLowerCase() ? 1 : 2;
    const getKey = (wordCount: number) =>
      words
        .slice(start, start + wordCount)
        .map(({ word }) => word)
        .join(' ');
    let wordCount = Math.min(MAX_NAME_WORD_COUNT, words.length - start);
    while (wordCount > 1 && !nameIndex.has(getKey(wordCount))) {
      wordCount -= 1;
    }
    const entity = nameIndex.get(getKey(wordCount));
    if (entity && wordCount >= minWordCount) {
      entities.add(entity);
    }
    start += wordCount;
  }
  const listIds = (kind: Entity['kind']) =>
    [...entities].filter(entity => entity.kind === kind).map(({ id }) => id);
  return {
    projectId: listIds('project').at(0) ?? null,
    personIds: listIds('person'),
  };
}
