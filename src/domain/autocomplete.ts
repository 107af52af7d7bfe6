import { collapseWhitespace } from './collapseWhitespace';
import { foldText } from './foldText';

export interface NamedEntity {
  id: string;
  name: string;
  aliases: string[];
}

export interface Completion<Entity> {
  /** The text before the cursor that a selected entity replaces, `@` included. */
  replacedText: string;
  entities: Entity[];
  /** The name to create an entity with; only after `@`, and only when it is unused. */
  newName: string | null;
}

interface Candidate<Entity> {
  entity: Entity;
  isExact: boolean;
  lastUsedAt: number;
}

const MAX_SUGGESTION_COUNT = 6;
const MAX_QUERY_WORD_COUNT = 4;
const MIN_IMPLICIT_QUERY_LENGTH = 2;
const EXPLICIT_PATTERN = /(?:^|[\s(["“])@((?!\s)[^@,;:!?\n\ufffc]*)$/;
const TRAILING_PHRASE_PATTERN = /[^,;:!?([/"“—\n\ufffc]*$/;

/** Folds `text` and puts one space before each word, so that " " + query matches word starts. */
function createKey(text: string): string {
  return ` ${foldText(text).replace(/[\s-]+/g, ' ')}`;
}

/** Returns the phrases that end at the cursor and start with a capital, longest first. */
function listImplicitQueries(textBeforeCursor: string): string[] {
  const phrase = TRAILING_PHRASE_PATTERN.exec(textBeforeCursor)?.[0] ?? '';
  const words = phrase.match(/\S+\s*/g)?.slice(-MAX_QUERY_WORD_COUNT) ?? [];
  return words
    .map((_, index) => words.slice(index).join(''))
    .filter(query => query[0] !== query[0].toLowerCase())
    .filter(query => query.trim().length >= MIN_IMPLICIT_QUERY_LENGTH);
}

function isRankedBefore(
  left: Candidate<NamedEntity>,
  right: Candidate<NamedEntity>,
): boolean {
  if (left.isExact !== right.isExact) {
    return left.isExact;
  }
  if (left.lastUsedAt !== right.lastUsedAt) {
    return left.lastUsedAt > right.lastUsedAt;
  }
  return left.entity.name < right.entity.name;
}

/** Completes names and aliases at any word start, ignoring case and accents. */
export class Autocompleter<Entity extends NamedEntity> {
  private readonly keysByEntity = new WeakMap<Entity, string>();

  /** `getLastUsedAt` returns epoch milliseconds, or 0 for an unused entity. */
  constructor(
    private readonly listEntities: () => Iterable<Entity>,
    private readonly getLastUsedAt: (entityId: string) => number,
  ) {}

  complete(textBeforeCursor: string): Completion<Entity> | null {
    const explicitQuery = EXPLICIT_PATTERN.exec(textBeforeCursor)?.[1];
    if (explicitQuery !== undefined) {
      const completion = this.completeExplicit(explicitQuery);
      if (completion) {
        return completion;
      }
    }
    for (const query of listImplicitQueries(textBeforeCursor)) {
      const entities = this.rankMatches(query).map(match => match.entity);
      if (entities.length > 0) {
        return { replacedText: query, entities, newName: null };
      }
    }
    return null;
  }

  private completeExplicit(query: string): Completion<Entity> | null {
    const name = collapseWhitespace(query);
    if (name.split(' ').length > MAX_QUERY_WORD_COUNT) {
      return null;
    }
    const matches = this.rankMatches(name);
    return {
      replacedText: `@${query}`,
      entities: matches.map(match => match.entity),
      newName: name === '' || matches[0]?.isExact ? null : name,
    };
  }

  private getKeys(entity: Entity): string {
    let keys = this.keysByEntity.get(entity);
    if (keys === undefined) {
      keys = `\n${[entity.name, ...entity.aliases]
        .map(createKey)
        .join('\n')}\n`;
      this.keysByEntity.set(entity, keys);
    }
    return keys;
  }

  private rankMatches(query: string): Candidate<Entity>[] {
    const key = createKey(query);
    const exactKey = `\n${key}\n`;
    const ranked: Candidate<Entity>[] = [];
    for (const entity of this.listEntities()) {
      const keys = this.getKeys(entity);
      if (!keys.includes(key)) {
        continue;
      }
      const candidate = {
        entity,
        isExact: keys.includes(exactKey),
        lastUsedAt: this.getLastUsedAt(entity.id),
      };
      // Insertion into a bounded list avoids sorting every match of a short query.
      let index = ranked.length;
      while (index > 0 && isRankedBefore(candidate, ranked[index - 1])) {
        index -= 1;
      }
      if (index < MAX_SUGGESTION_COUNT) {
        ranked.splice(index, 0, candidate);
        ranked.splice(MAX_SUGGESTION_COUNT);
      }
    }
    return ranked;
  }
}
