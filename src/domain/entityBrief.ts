import type {
  Entity,
  Meeting,
  MeetingPoint,
  Mention,
  Task,
} from '../api/schema.gen';
import type { CalendarDate } from './calendarDate';
import { compareText } from './compareText';
import { containsPhrase } from './words';

const MAX_AGREEMENT_COUNT = 3;
const MAX_RELATED_COUNT = 6;
const MAX_LATEST_COUNT = 20;

function compareNewestMentionFirst(left: Mention, right: Mention): number {
  return (
    compareText(right.sourceDate, left.sourceDate) ||
    compareText(right.occurredAt, left.occurredAt) ||
    (right.sourceOffsetMs ?? 0) - (left.sourceOffsetMs ?? 0) ||
    compareText(left.id, right.id)
  );
}

/** Newest first, with one entry for a sentence that names the entity several times. */
export function createTimeline(mentions: readonly Mention[]): Mention[] {
  const mentionsBySentence = new Map(
    mentions.map(mention => [
      `${mention.sourceId} ${mention.snippet}`,
      mention,
    ]),
  );
  return [...mentionsBySentence.values()].sort(compareNewestMentionFirst);
}

/** The latest mention of each of the most recently mentioned entities, up to `today`. */
export function findLatestMentions(
  mentions: readonly Mention[],
  today: CalendarDate,
): Mention[] {
  const latestByEntityId = new Map<string, Mention>();
  for (const mention of mentions) {
    const latest = latestByEntityId.get(mention.entityId);
    if (
      mention.sourceDate <= today &&
      (!latest || compareNewestMentionFirst(mention, latest) < 0)
    ) {
      latestByEntityId.set(mention.entityId, mention);
    }
  }
  return [...latestByEntityId.values()]
    .sort(compareNewestMentionFirst)
    .slice(0, MAX_LATEST_COUNT);
}

/** Returns a test of whether a text has the entity's name, an alias, or a form in which it was mentioned. */
function createNameTest(
  entity: Entity,
  timeline: readonly Mention[],
): (text: string) => boolean {
  const names = [
    ...new Set([
      entity.name,
      ...entity.aliases,
      ...timeline.map(mention => mention.matchedText),
    ]),
  ];
  return text => names.some(name => containsPhrase(text, name));
}

/** The tasks whose title names `entity`. A task has no field that links an organisation. */
export function findTasksNaming(
  entity: Entity,
  timeline: readonly Mention[],
  tasks: readonly Task[],
): Task[] {
  const hasName = createNameTest(entity, timeline);
  return tasks.filter(task => hasName(task.title));
}

export type Agreement = { meeting: Meeting; point: MeetingPoint };

/** The agreements of the latest meetings in `timeline`. Within a meeting, those that name the entity come first. */
export function findRecentAgreements(
  entity: Entity,
  timeline: readonly Mention[],
  findMeeting: (id: string) => Meeting | undefined,
): Agreement[] {
  const meetingIds = new Set(
    timeline
      .filter(mention => mention.sourceType === 'meeting')
      .map(mention => mention.sourceId),
  );
  const hasName = createNameTest(entity, timeline);
  const countName = (point: MeetingPoint) => Number(hasName(point.text));
  const agreements: Agreement[] = [];
  for (const meetingId of meetingIds) {
    const meeting = findMeeting(meetingId);
    if (meeting && agreements.length < MAX_AGREEMENT_COUNT) {
      const points = [...meeting.agreements].sort(
        (left, right) => countName(right) - countName(left),
      );
      agreements.push(...points.map(point => ({ meeting, point })));
    }
  }
  return agreements.slice(0, MAX_AGREEMENT_COUNT);
}

/** A daily note covers unrelated subjects, so its context is one block; a meeting or document is one context. */
function getContextKey(mention: Mention): string {
  return mention.sourceType === 'note'
    ? `${mention.sourceId} ${mention.sourceBlockId}`
    : mention.sourceId;
}

/** The ids of the entities that share the most contexts with `mentions`, which belong to one entity. */
export function findRelatedEntityIds(
  mentions: readonly Mention[],
  getSourceMentions: (sourceId: string) => readonly Mention[],
): string[] {
  const mentionIds = new Set(mentions.map(mention => mention.id));
  const contextKeys = new Set(mentions.map(getContextKey));
  const contextsByEntityId = new Map<string, Set<string>>();
  for (const sourceId of new Set(mentions.map(mention => mention.sourceId))) {
    for (const other of getSourceMentions(sourceId)) {
      const contextKey = getContextKey(other);
      if (!mentionIds.has(other.id) && contextKeys.has(contextKey)) {
        contextsByEntityId.set(
          other.entityId,
          (contextsByEntityId.get(other.entityId) ?? new Set<string>()).add(
            contextKey,
          ),
        );
      }
    }
  }
  return [...contextsByEntityId]
    .sort(([, left], [, right]) => right.size - left.size)
    .slice(0, MAX_RELATED_COUNT)
    .map(([entityId]) => entityId);
}
