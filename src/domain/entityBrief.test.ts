import { buildEntity, buildMeeting, buildMention } from '../../test/builders';
import {
  createTimeline,
  findLatestMentions,
  findRecentAgreements,
  findRelatedEntityIds,
} from './entityBrief';

test('the timeline is newest first', () => {
  const mentions = ['2027-01-04', '2027-01-11', '2026-12-30'].map(sourceDate =>
    buildMention({ sourceDate }),
  );

  expect(createTimeline(mentions).map(mention => mention.sourceDate)).toEqual([
    '2027-01-11',
    '2027-01-04',
    '2026-12-30',
  ]);
});

test('the latest mentions have one past mention for each entity', () => {
  const mentions = [
    buildMention({ entityId: 'ana', sourceDate: '2027-01-04' }),
    buildMention({ entityId: 'ana', sourceDate: '2027-01-08' }),
    buildMention({ entityId: 'ana', sourceDate: '2027-01-20' }),
    buildMention({ entityId: 'harbor', sourceDate: '2027-01-10' }),
  ];

  expect(findLatestMentions(mentions, '2027-01-11')).toEqual([
    mentions[3],
    mentions[1],
  ]);
});

test('a sentence that names the entity twice is one timeline entry', () => {
  const mentions = ['Ana', 'Ruiz'].map(matchedText =>
    buildMention({ sourceId: 'note', matchedText }),
  );

  expect(createTimeline(mentions)).toHaveLength(1);
});

test('agreements that name the entity come before the others of their meeting', () => {
  const texts = ['Keep the banana stand.', 'Ana owns the budget.'];
  const meeting = buildMeeting({
    agreements: texts.map(text => ({ text, offsetMs: 0, blockId: null })),
  });
  const timeline = [
    buildMention({
      sourceType: 'meeting',
      sourceId: meeting.id,
      matchedText: 'Ana',
    }),
  ];

  const agreements = findRecentAgreements(
    buildEntity(),
    timeline,
    () => meeting,
  );

  expect(agreements.map(({ point }) => point.text)).toEqual([
    texts[1],
    texts[0],
  ]);
});

test('related entities share a note block or a meeting, most frequent first', () => {
  const meetingFields = { sourceType: 'meeting', sourceId: 'meeting' } as const;
  const mentions = [
    buildMention({ entityId: 'ana', sourceId: 'note', sourceBlockId: 'a' }),
    buildMention({ entityId: 'ana', ...meetingFields }),
    buildMention({
      entityId: 'other block',
      sourceId: 'note',
      sourceBlockId: 'b',
    }),
    buildMention({ entityId: 'once', sourceId: 'note', sourceBlockId: 'a' }),
    buildMention({ entityId: 'twice', sourceId: 'note', sourceBlockId: 'a' }),
    buildMention({ entityId: 'twice', ...meetingFields, sourceBlockId: 'z' }),
  ];

  const relatedIds = findRelatedEntityIds(mentions.slice(0, 2), sourceId =>
    mentions.filter(mention => mention.sourceId === sourceId),
  );

  expect(relatedIds).toEqual(['twice', 'once']);
});
