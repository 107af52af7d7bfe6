import type { Mention } from '../src/api/schema.gen';
import { addDays, type CalendarDate } from '../src/domain/calendarDate';
import {
  buildEntity,
  buildMeeting,
  buildMention,
  buildNote,
  buildTask,
} from './builders';
import { createSeededRandom, type SeededRandom } from './seededRandom';

const NOTE_COUNT = 1826;
const TASK_COUNT = 10_000;
const ENTITY_COUNT = 2000;
const MEETING_COUNT = 500;
const VOCABULARY_SIZE = 20_000;
const BLOCKS_PER_NOTE = 12;
const SEGMENTS_PER_MEETING = 150;
const WORDS_PER_SENTENCE = 16;
const OPEN_TASK_SHARE = 0.1;

function createWord(random: SeededRandom, syllableCount: number): string {
  return Array.from(
    { length: syllableCount },
    () =>
      random.pickItem([...'bcdfghklmnprstvw']) + random.pickItem([...'aeiou']),
  ).join('');
}

/**
 * Five years of daily use that end on `today`. The text is made of invented words
 * with Zipf's frequencies, so an index sees as many common and rare words as in prose.
 */
export function buildFiveYearWorkspace(today: CalendarDate) {
  const random = createSeededRandom(1);
  const vocabulary = Array.from({ length: VOCABULARY_SIZE }, (_, rank) =>
    createWord(random, rank < 30 ? 1 : 2 + random.getIndex(3)),
  );
  const createText = (wordCount: number) =>
    Array.from(
      { length: wordCount },
      () => vocabulary[Math.floor(VOCABULARY_SIZE ** random.getFraction()) - 1],
    ).join(' ');
  const createName = () =>
    createWord(random, 3).replace(/^./, letter => letter.toUpperCase());
  const dates = Array.from({ length: NOTE_COUNT }, (_, index) =>
    addDays(today, -index),
  );

  const entities = Array.from({ length: ENTITY_COUNT }, (_, index) =>
    index % 4 === 0
      ? buildEntity({
          kind: index % 8 === 0 ? 'project' : 'organization',
          name: createName(),
        })
      : buildEntity({ name: `${createName()} ${createName()}` }),
  );
  const people = entities.filter(entity => entity.kind === 'person');
  const projects = entities.filter(entity => entity.kind === 'project');

  const mentions: Mention[] = [];
  const notes = dates.map(date => {
    const note = buildNote({ date, processState: 'done' });
    const blocks = Array.from({ length: BLOCKS_PER_NOTE }, (_, index) => {
      let text = createText(WORDS_PER_SENTENCE);
      if (index % 2 === 0) {
        const { id: entityId, name } = random.pickItem(entities);
        text = `${name} ${text}`;
        mentions.push(
          buildMention({
            entityId,
            sourceId: note.id,
            sourceDate: date,
            sourceBlockId: `b${index}`,
            matchedText: name,
            snippet: text,
          }),
        );
      }
      return `<p data-id="b${index}">${text}</p>`;
    });
    return { ...note, contentHtml: blocks.join('') };
  });

  const tasks = Array.from({ length: TASK_COUNT }, () => {
    const fields = {
      title: createText(6),
      projectId: random.pickItem(projects).id,
      personIds: [random.pickItem(people).id],
    };
    return random.getFraction() < OPEN_TASK_SHARE
      ? buildTask({
          ...fields,
          dueDate: addDays(today, random.getIndex(90) - 10),
        })
      : buildTask({
          ...fields,
          status: 'done',
          completedAt: `${random.pickItem(dates)}T12:00:00.000Z`,
        });
  });

  const meetings = Array.from({ length: MEETING_COUNT }, () =>
    buildMeeting({
      title: createText(3),
      startedAt: `${random.pickItem(dates)}T10:00:00.000Z`,
    }),
  );
  const transcripts = meetings.map(({ id }) => ({
    id,
    segments: Array.from({ length: SEGMENTS_PER_MEETING }, (_, index) => ({
      startMs: index * 8000,
      endMs: (index + 1) * 8000,
      text: createText(WORDS_PER_SENTENCE),
    })),
  }));

  return { notes, tasks, entities, mentions, meetings, transcripts };
}
