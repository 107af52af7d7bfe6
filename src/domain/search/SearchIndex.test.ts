import {
  buildDocument,
  buildEntity,
  buildMeeting,
  buildNote,
  buildTask,
} from '../../../test/builders';
import { SearchIndex } from './SearchIndex';
import type { SearchRecord } from './searchRecords';

const note: SearchRecord = {
  kind: 'note',
  record: buildNote({
    contentHtml:
      '<p data-id="a">Café with <strong>Zoë</strong> about Harbor, invoice 2041 東京都</p>',
  }),
};
const task: SearchRecord = {
  kind: 'task',
  record: buildTask({ title: 'Send Harbor budget' }),
};
const entity: SearchRecord = {
  kind: 'entity',
  record: buildEntity({
    kind: 'project',
    name: 'Harbor',
    aliases: ['Dockside'],
  }),
};
const meeting: SearchRecord = {
  kind: 'meeting',
  record: buildMeeting(),
  transcript: {
    id: 'm',
    segments: [{ startMs: 0, endMs: 1, text: 'The launch moves.' }],
  },
};
const document: SearchRecord = {
  kind: 'document',
  record: buildDocument({ text: 'Monthly rent' }),
};

function createIndex(
  records: SearchRecord[] = [note, task, entity, meeting, document],
) {
  const index = new SearchIndex();
  index.setRecords(records);
  index.indexPending(Infinity);
  return index;
}

test.each([
  ['a prefix', 'budg', 'task'],
  ['a wrong letter', 'budjet', 'task'],
  ['a missing letter', 'bdget', 'task'],
  ['swapped letters', 'budegt', 'task'],
  ['another case without accents', 'CAFE zoe', 'note'],
  ['Japanese without spaces', '東京', 'note'],
  ['an alias', 'dockside', 'entity'],
  ['a transcript', 'launch', 'meeting'],
  ['document text', 'rent', 'document'],
  ['two letters of a title word', 'bu', 'task'],
  ['a last word that is still being typed', 'monthly re', 'document'],
])('matches %s', (_description, query, expectedKind) => {
  expect(
    createIndex()
      .search(query)
      .map(hit => hit.kind),
  ).toEqual([expectedKind]);
});

test.each(['', ' ?! ', 'strong', 'budget rent', '2042'])(
  '%j matches nothing',
  query => {
    expect(createIndex().search(query)).toEqual([]);
  },
);

test('an entity ranks above the records that mention it', () => {
  expect(
    createIndex()
      .search('harbor')
      .map(hit => hit.kind),
  ).toEqual(['entity', 'task', 'note']);
});

test.each(['harbor', 'harb', 'harbro'])(
  'a kind filters the matches of %s',
  query => {
    expect(
      createIndex()
        .search(query, 'note')
        .map(hit => hit.kind),
    ).toEqual(['note']);
  },
);

test('an edited record is found by its new text only', () => {
  const index = createIndex([task]);

  index.setRecords([
    { kind: 'task', record: { ...task.record, title: 'Book flights' } },
  ]);
  index.indexPending(Infinity);

  expect([
    index.search('flights').length,
    index.search('budget').length,
  ]).toEqual([1, 0]);
});

test('a deleted record is no longer found', () => {
  const index = createIndex([task]);

  index.setRecords([]);

  expect(index.search('budget')).toEqual([]);
});

test('unchanged records are not indexed again', () => {
  const index = createIndex([task, note]);

  index.setRecords([{ ...task }, { ...note }]);

  expect(index.isComplete).toBe(true);
});

test('indexing stops when its time budget is spent', () => {
  const index = new SearchIndex();
  index.setRecords([task, note]);

  index.indexPending(0);

  expect(index.search('harbor').map(hit => hit.kind)).toEqual(['task']);
});
