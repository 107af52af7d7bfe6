import { IDLE_RECORDER, type Recorder } from '../../src/platform/audio';
import {
  subscribeToForeground,
  type AppLifecycle,
} from '../../src/platform/lifecycle';
import { createStatusStore } from '../../src/platform/statusStore';

const PROGRESS_INTERVAL_MS = 200;

/** Writes a recording's audio to a file. */
export interface AudioInput {
  open(path: string): Promise<void>;
  setPaused(isPaused: boolean): void;
  close(): Promise<void>;
}

/** Times the recording by `Date.now`, so that a test's clock controls it. */
export function createSimulatedRecorder(
  input: AudioInput,
  lifecycle: AppLifecycle,
) {
  const { getStatus, subscribe, update } = createStatusStore(IDLE_RECORDER);
  let timer: ReturnType<typeof setInterval> | undefined;
  let startedAt = 0;

  const getDurationMs = () =>
    getStatus().state === 'recording'
      ? Date.now() - startedAt
      : getStatus().durationMs;

  function startTimer() {
    clearInterval(timer);
    startedAt = Date.now() - getDurationMs();
    timer = setInterval(() => {
      const durationMs = getDurationMs();
      update({ durationMs, level: Math.abs(Math.sin(durationMs / 700)) * 0.7 });
    }, PROGRESS_INTERVAL_MS);
    update({ state: 'recording' });
  }

  function suspend(state: 'paused' | 'interrupted') {
    clearInterval(timer);
    input.setPaused(true);
    update({ state, durationMs: getDurationMs(), level: 0 });
  }

  function resume() {
    input.setPaused(false);
    startTimer();
  }

  subscribeToForeground(lifecycle, () => {
    if (getStatus().state === 'interrupted') {
      resume();
    }
  });

  const recorder: Recorder = {
    async start({ path }) {
      if (getStatus().state !== 'idle') {
        throw new Error(`Cannot start in state ${getStatus().state}`);
      }
      await input.open(path);
      startTimer();
    },
    pause: async () => suspend('paused'),
    resume: async () => resume(),
    async stop() {
      const durationMs = getDurationMs();
      clearInterval(timer);
      await input.close();
      update(IDLE_RECORDER);
      return { durationMs };
    },
    getStatus,
    subscribe,
  };

  return { recorder, interruptRecording: () => suspend('interrupted') };
}
