import { Platform } from 'react-native';
import {
  AudioEncoderAndroidType,
  AudioSourceAndroidType,
  createSound,
  OutputFormatAndroidType,
  type AudioSet,
} from 'react-native-nitro-sound';
import { IDLE_RECORDER, type Recorder } from '../audio';
import { subscribeToForeground, type AppLifecycle } from '../lifecycle';
import { createStatusStore } from '../statusStore';
import { createParentDirectory, resolvePath } from './fileSystem';
import { createTaskQueue } from '../../domain/taskQueue';
import RecordingSession from './specs/NativeDaymarkRecordingSession';

/** Mono speech, 14 MB an hour. iOS picks ADTS framing from the path's extension. */
const SPEECH_SETTINGS: AudioSet = {
  AudioSamplingRate: 16_000,
  AudioChannels: 1,
  AudioEncodingBitRate: 32_000,
  AudioSourceAndroid: AudioSourceAndroidType.MIC,
  OutputFormatAndroid: OutputFormatAndroidType.AAC_ADTS,
  AudioEncoderAndroid: AudioEncoderAndroidType.AAC,
  AVFormatIDKeyIOS: 'aac',
};
const PROGRESS_INTERVAL_SECONDS = 0.2;
const RESUME_TIMEOUT_MS = 1500;
const SILENCE_DECIBELS = -60;

const toLevel = (decibels = SILENCE_DECIBELS) =>
  Math.min(1, Math.max(0, 1 - decibels / SILENCE_DECIBELS));

export function createRecorder(lifecycle: AppLifecycle): Recorder {
  const sound = createSound();
  const enqueue = createTaskQueue();
  const { getStatus, subscribe, update } = createStatusStore(IDLE_RECORDER);

  sound.setSubscriptionDuration(PROGRESS_INTERVAL_SECONDS);
  sound.addRecordBackListener(({ currentPosition, currentMetering }) => {
    if (getStatus().state === 'recording') {
      update({ durationMs: currentPosition, level: toLevel(currentMetering) });
    }
  });

  /** On iOS resumeRecorder resolves even when recording did not restart. */
  function verifyProgress() {
    const resumedStatus = getStatus();
    setTimeout(() => {
      if (getStatus() === resumedStatus) {
        update({ state: 'interrupted' });
      }
    }, RESUME_TIMEOUT_MS);
  }

  async function resume() {
    if (!(await RecordingSession.reclaimMicrophone())) {
      update({ state: 'interrupted' });
      return;
    }
    await sound.resumeRecorder();
    update({ state: 'recording' });
    if (Platform.OS === 'ios') {
      verifyProgress();
    }
  }

  async function beginInterruption() {
    if (getStatus().state !== 'recording') {
      return;
    }
    // iOS has already paused the recorder; Android would record silence.
    if (Platform.OS === 'android') {
      await sound.pauseRecorder();
    }
    update({ state: 'interrupted', level: 0 });
  }

  async function endInterruption() {
    if (getStatus().state === 'interrupted') {
      await resume();
    }
  }

  RecordingSession.onInterruption(hasBegun =>
    enqueue(hasBegun ? beginInterruption : endInterruption).catch(console.warn),
  );
  subscribeToForeground(lifecycle, () =>
    enqueue(endInterruption).catch(console.warn),
  );

  return {
    start: ({ path, notificationTitle, notificationBody }) =>
      enqueue(async () => {
        if (getStatus().state !== 'idle') {
          throw new Error(`Cannot start in state ${getStatus().state}`);
        }
        await createParentDirectory(resolvePath(path));
        await sound.startRecorder(resolvePath(path), SPEECH_SETTINGS, true);
        try {
          await RecordingSession.begin(notificationTitle, notificationBody);
        } catch (error) {
          await sound.stopRecorder();
          throw error;
        }
        update({ state: 'recording' });
      }),
    pause: () =>
      enqueue(async () => {
        if (getStatus().state === 'recording') {
          await sound.pauseRecorder();
        }
        if (getStatus().state !== 'idle') {
          update({ state: 'paused', level: 0 });
        }
      }),
    resume: () =>
      enqueue(async () => {
        if (['paused', 'interrupted'].includes(getStatus().state)) {
          await resume();
        }
      }),
    stop: () =>
      enqueue(async () => {
        const { durationMs } = getStatus();
        // A failed stop still releases the recorder, and ADTS needs no trailer.
        await sound.stopRecorder().catch(console.warn);
        RecordingSession.end();
        update(IDLE_RECORDER);
        return { durationMs };
      }),
    getStatus,
    subscribe,
  };
}
