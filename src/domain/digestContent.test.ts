import {
  buildDocument,
  buildMeeting,
  buildNote,
  buildTask,
} from '../../test/builders';
import { hasDigestContent, type DigestSources } from './digestContent';

const RANGE = { from: '2027-01-04', to: '2027-01-10' };
const BEFORE = new Date(2027, 0, 3, 23).toISOString();
const INSIDE = new Date(2027, 0, 10, 23).toISOString();
const AFTER = new Date(2027, 0, 11, 1).toISOString();
const NO_SOURCES = { notes: [], tasks: [], meetings: [], documents: [] };

test.each<[string, boolean, Partial<DigestSources>]>([
  ['nothing', false, {}],
  [
    'a note',
    true,
    { notes: [buildNote({ date: RANGE.from, contentHtml: '<p>Plan</p>' })] },
  ],
  ['an emptied note', false, { notes: [buildNote({ date: RANGE.from })] }],
  ['a meeting', true, { meetings: [buildMeeting({ startedAt: INSIDE })] }],
  [
    'a later meeting',
    false,
    { meetings: [buildMeeting({ startedAt: AFTER })] },
  ],
  ['a document', true, { documents: [buildDocument({ createdAt: INSIDE })] }],
  ['a finished task', true, { tasks: [buildTask({ completedAt: INSIDE })] }],
  [
    'a task finished earlier',
    false,
    { tasks: [buildTask({ createdAt: BEFORE, completedAt: BEFORE })] },
  ],
  ['an older open task', true, { tasks: [buildTask({ createdAt: BEFORE })] }],
  ['a later open task', false, { tasks: [buildTask({ createdAt: AFTER })] }],
])('a week with %s has content: %s', (_name, expected, sources) => {
  expect(hasDigestContent(RANGE, { ...NO_SOURCES, ...sources })).toBe(expected);
});
