import { createFakePlatform } from '../../../test/fakePlatform';
import { setOperatingSystem } from '../../../test/nativeLibraries/operatingSystem';
import { emitEvent } from '../../../test/nativeLibraries/emitEvent';
import { sound } from '../../../test/nativeLibraries/sound';
import { createRecorder } from './recorder';
import RecordingSession from './specs/NativeDaymarkRecordingSession';

jest.mock('react-native-blob-util', () =>
  require('../../../test/nativeLibraries/blobUtil'),
);
jest.mock('react-native-nitro-sound', () =>
  require('../../../test/nativeLibraries/sound'),
);
jest.mock('./specs/NativeDaymarkRecordingSession', () => ({
  begin: jest.fn(),
  end: jest.fn(),
  reclaimMicrophone: jest.fn(async () => true),
  onInterruption: jest.fn(),
}));

const OPTIONS = {
  path: 'recordings/1.aac',
  notificationTitle: 'Recording',
  notificationBody: 'Stand-up',
};

async function startRecorder(system: 'ios' | 'android') {
  setOperatingSystem(system);
  const { platform, controls } = createFakePlatform();
  const recorder = createRecorder(platform.lifecycle);
  await recorder.start(OPTIONS);
  return { recorder, controls };
}

const emitProgress = (currentPosition: number, currentMetering = -160) =>
  emitEvent(sound.addRecordBackListener, { currentPosition, currentMetering });

const emitInterruption = (hasBegun: boolean) =>
  emitEvent(RecordingSession.onInterruption, hasBegun);

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers();
});

test('records mono ADTS under a foreground session', async () => {
  await startRecorder('android');

  expect(sound.startRecorder).toHaveBeenCalledWith(
    '/documents/workspace/recordings/1.aac',
    expect.objectContaining({
      AudioChannels: 1,
      OutputFormatAndroid: 'AAC_ADTS',
    }),
    true,
  );
  expect(RecordingSession.begin).toHaveBeenCalledWith('Recording', 'Stand-up');
});

test('releases the microphone when the session cannot begin', async () => {
  jest
    .mocked(RecordingSession.begin)
    .mockRejectedValueOnce(new Error('background'));

  await expect(startRecorder('android')).rejects.toThrow('background');
  expect(sound.stopRecorder).toHaveBeenCalled();
});

test.each([
  [-160, 0],
  [-30, 0.5],
  [3, 1],
])('%d dB is level %d', async (decibels, level) => {
  const { recorder } = await startRecorder('ios');

  emitProgress(200, decibels);

  expect(recorder.getStatus()).toEqual({
    state: 'recording',
    durationMs: 200,
    level,
  });
});

test.each([
  ['android', 1],
  ['ios', 0],
] as const)(
  'a call on %s pauses the library %d times',
  async (system, pauseCount) => {
    const { recorder } = await startRecorder(system);

    await emitInterruption(true);

    expect(recorder.getStatus().state).toBe('interrupted');
    expect(sound.pauseRecorder).toHaveBeenCalledTimes(pauseCount);
  },
);

test('resumes when the call ends', async () => {
  const { recorder } = await startRecorder('android');
  await emitInterruption(true);

  await emitInterruption(false);

  expect(recorder.getStatus().state).toBe('recording');
});

test('resumes on return when it could not in the background', async () => {
  const { recorder, controls } = await startRecorder('ios');
  await emitInterruption(true);
  jest.mocked(RecordingSession.reclaimMicrophone).mockResolvedValueOnce(false);
  await emitInterruption(false);
  expect(recorder.getStatus().state).toBe('interrupted');

  controls.setAppStatus('active');
  await jest.advanceTimersByTimeAsync(200);
  emitProgress(400);
  await jest.advanceTimersByTimeAsync(5000);

  expect(recorder.getStatus().state).toBe('recording');
});

test('a resume that iOS reports but does not perform stays interrupted', async () => {
  const { recorder } = await startRecorder('ios');
  await emitInterruption(true);

  await emitInterruption(false);
  await jest.advanceTimersByTimeAsync(5000);

  expect(recorder.getStatus().state).toBe('interrupted');
});

test("the end of a call does not undo the user's pause", async () => {
  const { recorder } = await startRecorder('ios');
  await emitInterruption(true);
  await recorder.pause();

  await emitInterruption(false);

  expect(recorder.getStatus().state).toBe('paused');
});

test('a failed stop still ends the session and returns the duration', async () => {
  const { recorder } = await startRecorder('android');
  emitProgress(600_000);
  sound.stopRecorder.mockRejectedValueOnce(new Error('stop failed'));
  jest.spyOn(console, 'warn').mockImplementationOnce(() => {});

  expect(await recorder.stop()).toEqual({ durationMs: 600_000 });
  expect(RecordingSession.end).toHaveBeenCalled();
  expect(recorder.getStatus().state).toBe('idle');
});
