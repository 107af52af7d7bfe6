import { v4 as createUuid } from 'uuid';
import { createStore } from 'zustand';
import { compareText } from '../../domain/compareText';
import { MAX_AUDIO_HOURS } from '../../domain/meeting';
import { createTaskQueue } from '../../domain/taskQueue';
import { i18n } from '../../i18n';
import type { Platform } from '../../platform';
import { RECORDING_EXTENSION, RECORDING_MIME_TYPE } from '../../platform/audio';
import type { Workspace } from '../../store';
import { suggestMeetingTitle } from './suggestMeetingTitle';

/** A minute under the server's limit, so that the recording is never refused. */
export const MAX_RECORDING_MS = (MAX_AUDIO_HOURS * 60 - 1) * 60_000;

/**
 * Ties the device's recorder to meetings. A recording's file is named after its
 * meeting, so the files alone are enough to recover from a crash.
 */
export function createRecordingController(
  workspace: Workspace,
  platform: Platform,
) {
  const { actions, clock, tables, sync, userId } = workspace;
  const { recorder, player, files } = platform;
  const store = createStore<{ meetingId: string | null }>(() => ({
    meetingId: null,
  }));
  const enqueue = createTaskQueue();
  const directory = `recordings/${userId}`;
  const getPath = (id: string) => `${directory}/${id}.${RECORDING_EXTENSION}`;
  const getTimestamp = () => new Date(clock.getNow()).toISOString();

  /** Gives a finished file to the upload queue, under a new meeting if its own is gone. Resolves to that meeting's id. */
  async function submitRecording(recordedId: string, durationMs: number) {
    const path = getPath(recordedId);
    const byteCount = (await files.getByteCount(path)) ?? 0;
    const meetingId = tables.meetings.get(recordedId)
      ? recordedId
      : actions.createMeeting({
          title: i18n.t('meetings:recoveredTitle'),
          startedAt: getTimestamp(),
        });
    actions.updateMeeting(meetingId, {
      durationSec: Math.round(durationMs / 1000),
    });
    actions.uploadMeetingAudio(meetingId, {
      path,
      name: `recording.${RECORDING_EXTENSION}`,
      mimeType: RECORDING_MIME_TYPE,
      byteCount,
    });
    return meetingId;
  }

  async function start() {
    const { meetingId: activeId } = store.getState();
    if (activeId !== null) {
      return;
    }
    const meetingId = createUuid();
    const [title] = await Promise.all([
      suggestMeetingTitle(platform),
      player.stop(),
    ]);
    await recorder.start({
      path: getPath(meetingId),
      notificationTitle: i18n.t('meetings:recorder.notificationTitle'),
      notificationBody: i18n.t('meetings:recorder.notificationBody'),
    });
    actions.createMeeting({ title, startedAt: getTimestamp() }, meetingId);
    store.setState({ meetingId });
  }

  async function finish(
    handleFile: (meetingId: string, durationMs: number) => Promise<unknown>,
  ) {
    const { meetingId } = store.getState();
    if (meetingId !== null) {
      const { durationMs } = await recorder.stop();
      await handleFile(meetingId, durationMs).finally(() =>
        store.setState({ meetingId: null }),
      );
    }
  }

  async function deleteRecording(meetingId: string) {
    await files.remove(getPath(meetingId));
    actions.deleteMeeting(meetingId);
  }

  /** The ids in the names of the files that no upload owns. */
  async function listUnclaimedIds() {
    const paths = await files.list(directory);
    const claimedPaths = sync.uploads.getUploads().map(({ file }) => file.path);
    return paths
      .filter(path => !claimedPaths.includes(path))
      .map(path =>
        path.slice(`${directory}/`.length, -`.${RECORDING_EXTENSION}`.length),
      );
  }

  async function recover(): Promise<string[]> {
    const activeId = store.getState().meetingId;
    const ids = (await listUnclaimedIds()).filter(id => id !== activeId);
    if (ids.length === 0) {
      return [];
    }
    await tables.meetings.whenHydrated();
    // Android can destroy the activity while its service goes on recording.
    if (activeId === null && recorder.getStatus().state !== 'idle') {
      const getStart = (id: string) => tables.meetings.get(id)?.startedAt ?? '';
      ids.sort((left, right) => compareText(getStart(left), getStart(right)));
      store.setState({ meetingId: ids.pop() });
    }
    const recoveredIds = [];
    for (const id of ids) {
      const isEmpty = !(await files.getByteCount(getPath(id)));
      const meeting = tables.meetings.get(id);
      if (meeting ? meeting.hasAudio : isEmpty) {
        await files.remove(getPath(id));
      } else {
        recoveredIds.push(await submitRecording(id, 0));
      }
    }
    return recoveredIds;
  }

  return {
    store,
    /** Does nothing while a recording is under way. */
    start: () => enqueue(start),
    stop: () => enqueue(() => finish(submitRecording)),
    discard: () => enqueue(() => finish(deleteRecording)),
    /** Uploads what a killed app left behind, and resolves to the ids of their meetings. */
    recover: () => enqueue(recover),
  };
}

export type RecordingController = ReturnType<typeof createRecordingController>;
