import { formatDigestText } from './formatDigest';

const range = { from: '2020-01-06', to: '2020-01-12' };
const emptyBody = {
  noteCount: 0,
  doneCount: 0,
  meetingCount: 0,
  openCount: 0,
  days: [],
  doneTasks: [],
  meetings: [],
  keyEntities: [],
  openTasks: [],
};

test('shared text lists agreements under their meeting and omits empty sections', () => {
  const meeting = {
    title: 'R&D sync',
    date: '2020-01-07',
    durationSec: 600,
    agreements: [{ text: 'Launch in March' }],
  };

  const text = formatDigestText(range, {
    ...emptyBody,
    meetingCount: 1,
    meetings: [meeting],
  });

  expect(text).toBe(
    [
      'Digest: 6 Jan 2020 – 12 Jan 2020',
      '0 tasks done · 1 meeting · 0 notes',
      '',
      'Meetings',
      '• R&D sync (Tue 7 Jan · 10 min)',
      '   – Launch in March',
    ].join('\n'),
  );
});

test('shared text says how many tasks a shortened list leaves out', () => {
  const text = formatDigestText(range, {
    ...emptyBody,
    doneCount: 3,
    doneTasks: [{ title: 'Send budget' }],
  });

  expect(text).toContain('• Send budget\nAnd 2 more');
});
