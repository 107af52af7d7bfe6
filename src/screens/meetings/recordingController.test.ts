import {
  createTestStore,
  type TestStoreOptions,
} from '../../../test/testStore';
import { createRecordingController } from './recordingController';

async function createDevice(options?: TestStoreOptions) {
  const device = await createTestStore(options);
  const { workspace, platform } = device;
  return {
    ...device,
    controller: createRecordingController(workspace, platform),
    /** A controller without the first one's memory, as after a new launch. */
    relaunch: () => createRecordingController(workspace, platform),
    getMeetings: () => workspace.tables.meetings.getAll(),
    getUploadIds: () => workspace.sync.uploads.getUploads().map(({ id }) => id),
  };
}

const TEN_MINUTES_MS = 600_000;

beforeEach(() => {
  jest.useFakeTimers({
    now: new Date(2027, 0, 11, 10, 5),
    advanceTimers: true,
  });
});
afterEach(() => {
  jest.clearAllTimers();
  jest.useRealTimers();
});

it('queues the file and reports the duration on stop', async () => {
  const { controller, getMeetings, getUploadIds } = await createDevice();
  await controller.start();
  jest.advanceTimersByTime(120_000);

  await controller.stop();

  expect(getMeetings()).toMatchObject([
    { title: 'Meeting at 10:05', status: 'uploading', durationSec: 120 },
  ]);
  expect(getUploadIds()).toEqual([getMeetings()[0].id]);
});

it('names the meeting after the calendar event under way', async () => {
  const event = {
    id: '1',
    title: 'Harbor sync',
    location: null,
    color: null,
    isAllDay: false as const,
    startsAt: new Date(2027, 0, 11, 10).toISOString(),
    endsAt: new Date(2027, 0, 11, 11).toISOString(),
  };
  const { controller, getMeetings } = await createDevice({
    device: { calendarEvents: [event] },
  });

  await controller.start();

  expect(getMeetings()[0].title).toBe('Harbor sync');
});

it('starts one recording for a double press', async () => {
  const { controller, getMeetings } = await createDevice();

  await Promise.all([controller.start(), controller.start()]);

  expect(getMeetings()).toHaveLength(1);
});

it('creates no meeting when the recorder fails to start', async () => {
  const { controller, platform, getMeetings } = await createDevice();
  jest.spyOn(platform.recorder, 'start').mockRejectedValue(new Error('busy'));

  await expect(controller.start()).rejects.toThrow('busy');

  expect(getMeetings()).toEqual([]);
});

it('keeps what was recorded before another app took the microphone', async () => {
  const { controller, controls, getMeetings, getUploadIds } =
    await createDevice();
  await controller.start();
  jest.advanceTimersByTime(TEN_MINUTES_MS);
  controls.interruptRecording();
  jest.advanceTimersByTime(TEN_MINUTES_MS);

  await controller.stop();

  expect(getMeetings()[0].durationSec).toBe(600);
  expect(getUploadIds()).toHaveLength(1);
});

it('uploads the recording of a killed app once', async () => {
  const { controller, platform, relaunch, getMeetings, getUploadIds } =
    await createDevice();
  await controller.start();
  jest.advanceTimersByTime(TEN_MINUTES_MS);
  await platform.recorder.stop();

  const results = [await relaunch().recover(), await relaunch().recover()];

  expect(results).toEqual([[getMeetings()[0].id], []]);
  expect(getUploadIds()).toEqual([getMeetings()[0].id]);
});

it('recovers an earlier recording when a shortcut has already begun the next', async () => {
  const { controller, platform, relaunch } = await createDevice();
  await controller.start();
  await platform.recorder.stop();
  const nextController = relaunch();
  await nextController.start();

  expect(await nextController.recover()).toHaveLength(1);
});

it('takes over a recording that outlived the screen', async () => {
  const { controller, relaunch, getMeetings, getUploadIds } =
    await createDevice();
  await controller.start();
  const nextController = relaunch();

  await nextController.recover();

  expect(nextController.store.getState().meetingId).toBe(getMeetings()[0].id);
  expect(getUploadIds()).toEqual([]);
});

it('keeps the audio when another device deletes the meeting under way', async () => {
  const { controller, workspace, getMeetings, getUploadIds } =
    await createDevice();
  await controller.start();
  workspace.actions.deleteMeeting(getMeetings()[0].id);

  await controller.stop();

  expect(getMeetings()).toMatchObject([{ title: 'Recovered recording' }]);
  expect(getUploadIds()).toEqual([getMeetings()[0].id]);
});

it('leaves nothing to recover after a discard', async () => {
  const { controller, relaunch, getMeetings } = await createDevice();
  await controller.start();

  await controller.discard();

  expect(await relaunch().recover()).toEqual([]);
  expect(getMeetings()).toEqual([]);
});
