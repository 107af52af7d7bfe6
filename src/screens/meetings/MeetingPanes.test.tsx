import { act, fireEvent, screen } from '@testing-library/react-native';
import { buildMeeting, buildTask } from '../../../test/builders';
import { renderScreen } from '../../../test/renderScreen';
import type { Meeting } from '../../api';
import { formatMinutes } from './formatMeeting';
import { MeetingPanes } from './MeetingPanes';

const meeting = buildMeeting({
  title: 'Launch review',
  startedAt: new Date(2027, 0, 11, 10).toISOString(),
  summary: [
    {
      title: 'Launch date',
      points: [{ text: 'The beta is stable', offsetMs: 4000, blockId: null }],
    },
  ],
  agreements: [
    { text: 'Launch moves to March', offsetMs: 65_000, blockId: null },
  ],
});
const task = buildTask({
  title: 'Send the budget',
  dueDate: '2027-01-15',
  sourceType: 'meeting',
  sourceId: meeting.id,
  sourceOffsetMs: 90_000,
});
const segments = [{ startMs: 30_000, endMs: 33_000, text: 'Good morning.' }];

const renderMeeting = (shown: Meeting) =>
  renderScreen(<MeetingPanes meeting={shown} />, {
    records: {
      meetings: [shown],
      tasks: [task],
      transcripts: [{ id: shown.id, segments }],
    },
  });

const pressText = (text: string) =>
  act(async () => fireEvent.press(screen.getByText(text)));

it.each([
  ['The beta is stable', 4000],
  ['Launch moves to March', 65_000],
  ['Send the budget', 90_000],
  ['Good morning.', 30_000],
])('plays the moment of "%s"', async (text, positionMs) => {
  const { platform } = await renderMeeting(meeting);

  await pressText(text);

  expect(platform.player.getStatus()).toMatchObject({
    state: 'playing',
    positionMs,
  });
});

it('does not play over a recording', async () => {
  const { platform } = await renderMeeting(meeting);
  await platform.recorder.start({
    path: 'a.aac',
    notificationTitle: '',
    notificationBody: '',
  });

  await pressText('Launch moves to March');

  expect(platform.player.getStatus().state).toBe('idle');
  await platform.recorder.stop();
});

it('retries a failed meeting', async () => {
  const { workspace } = await renderMeeting({
    ...meeting,
    status: 'failed',
    failure: 'processing_error',
  });

  await pressText('Try again');

  expect(workspace.tables.meetings.get(meeting.id)?.status).toBe('processing');
});

it('says once why a meeting failed, and promises no transcript', async () => {
  const failed = buildMeeting({
    status: 'failed',
    failure: 'processing_error',
    hasSpeech: false,
  });

  await renderScreen(<MeetingPanes meeting={failed} />, {
    records: { meetings: [failed] },
  });

  expect(
    screen.getAllByRole('heading').map(({ props }) => props.children),
  ).toEqual(['Transcript', 'Processing didn’t finish', 'No summary']);
});

it('formats the minutes without empty sections', () => {
  expect(formatMinutes(meeting, [task], segments).split('\n\n')).toEqual([
    'Launch review\nMonday, 11 January 2027 · 10:00 · 10 min',
    'Launch date\n- The beta is stable',
    'Agreements\n- Launch moves to March',
    'Tasks\n- [ ] Send the budget (Fri 15 Jan)',
    'Transcript\n[00:30] Good morning.',
  ]);
});
