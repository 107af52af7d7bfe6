import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { buildMeeting } from '../../../test/builders';
import { renderScreen } from '../../../test/renderScreen';
import { getToday } from '../../domain/calendarDate';
import { MAX_AUDIO_BYTE_COUNT } from '../../domain/meeting';
import { MeetingsScreen } from './MeetingsScreen';

const audioFile = {
  path: 'picked/1.m4a',
  name: 'Board call.m4a',
  mimeType: 'audio/mp4',
  byteCount: 1000,
};

const pressButton = (name: string) =>
  act(async () => fireEvent.press(screen.getByRole('button', { name })));

it('opens the recorder once recording has begun', async () => {
  const { platform, getCurrentRoute } = await renderScreen(<MeetingsScreen />);

  await pressButton('Start recording');

  await waitFor(() => expect(getCurrentRoute()?.name).toBe('Recorder'));
  expect(platform.recorder.getStatus().state).toBe('recording');
  await act(platform.recorder.stop);
});

it.each(['Start recording', 'Import audio'])(
  'opens the paywall instead of "%s" at the limit',
  async name => {
    const { workspace, getCurrentRoute } = await renderScreen(
      <MeetingsScreen />,
      {
        usage: { month: getToday().slice(0, 7), meetingMinutes: 120 },
      },
    );

    await pressButton(name);

    expect(getCurrentRoute()).toMatchObject({
      name: 'Paywall',
      params: { limit: 'meetingMinutes' },
    });
    expect(workspace.tables.meetings.getAll()).toEqual([]);
  },
);

it('links to the settings when the microphone is denied', async () => {
  const { controls } = await renderScreen(<MeetingsScreen />);
  const { permissions } = controls.getState();
  controls.setState({ permissions: { ...permissions, microphone: 'denied' } });

  await act(async () => controls.setAppStatus('active'));

  expect(screen.getByRole('button', { name: 'Open Settings' })).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Start recording' })).toBeNull();
});

it('imports a file as a meeting named after it', async () => {
  const { controls, workspace } = await renderScreen(<MeetingsScreen />);
  controls.setPickedFile(audioFile);

  await pressButton('Import audio');

  const [meeting] = workspace.tables.meetings.getAll();
  expect(meeting.title).toBe('Board call');
  expect(workspace.sync.uploads.getUpload(meeting.id)?.file).toEqual(audioFile);
});

it('refuses an oversized file before uploading it', async () => {
  const { controls, platform, workspace } = await renderScreen(
    <MeetingsScreen />,
  );
  controls.setPickedFile({ ...audioFile, byteCount: MAX_AUDIO_BYTE_COUNT + 1 });

  await pressButton('Import audio');

  expect(workspace.tables.meetings.getAll()).toEqual([]);
  expect(await platform.files.getByteCount(audioFile.path)).toBeNull();
});

it('shows the status of each meeting', async () => {
  const meetings = [
    buildMeeting({ startedAt: new Date(2030, 0, 1).toISOString() }),
    buildMeeting({ status: 'processing', progress: 0.4 }),
    buildMeeting({ hasSpeech: false }),
    buildMeeting({ status: 'failed', failure: 'engine_unavailable' }),
  ];

  await renderScreen(<MeetingsScreen />, { records: { meetings } });

  expect(await screen.findByText('Processing 40%')).toBeVisible();
  expect(screen.getByText('No speech found')).toBeVisible();
  expect(screen.getByText('Transcription is unavailable')).toBeVisible();
});
