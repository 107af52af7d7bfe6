import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import { createSound } from 'react-native-nitro-sound';
import {
  IDLE_PLAYER,
  type AudioSource,
  type Player,
  type Recorder,
} from '../audio';
import { createStatusStore } from '../statusStore';
import { getCacheDirectory, resolvePath } from './fileSystem';
import { createTaskQueue } from '../../domain/taskQueue';
import { downloadTo } from './transfer';

const PROGRESS_INTERVAL_SECONDS = 0.25;

export function createPlayer(recorder: Recorder): Player {
  const sound = createSound();
  const enqueue = createTaskQueue();
  const { getStatus, subscribe, update } = createStatusStore(IDLE_PLAYER);
  let cachedUrl: string | null = null;

  sound.setSubscriptionDuration(PROGRESS_INTERVAL_SECONDS);
  sound.addPlaybackEndListener(() => update(IDLE_PLAYER));
  sound.addPlayBackListener(({ currentPosition, duration }) => {
    if (getStatus().state === 'playing') {
      update({ positionMs: currentPosition, durationMs: duration });
    }
  });

  async function downloadAudio(url: string, headers: Record<string, string>) {
    const cachePath = `${getCacheDirectory()}/playback`;
    if (url !== cachedUrl || !(await BlobUtil.fs.exists(cachePath))) {
      const { status } = await downloadTo(cachePath, { url, headers });
      if (status >= 300) {
        throw new Error(`Downloading ${url} returned status ${status}`);
      }
      cachedUrl = url;
    }
    return cachePath;
  }

  async function startPlayer(source: AudioSource) {
    if ('path' in source) {
      return sound.startPlayer(resolvePath(source.path));
    }
    // On iOS the library ignores the headers and loads the whole response into memory.
    return Platform.OS === 'ios'
      ? sound.startPlayer(await downloadAudio(source.url, source.headers))
      : sound.startPlayer(source.url, source.headers);
  }

  async function stop() {
    await sound.stopPlayer();
    update(IDLE_PLAYER);
  }

  /** Runs `action` only with a loaded source, which the library requires. */
  const enqueueWhileLoaded = (action: () => Promise<void>) =>
    enqueue(async () => {
      if (getStatus().state !== 'idle') {
        await action();
      }
    });

  recorder.subscribe(({ state }) => {
    if (state === 'recording' && getStatus().state !== 'idle') {
      enqueue(stop).catch(console.warn);
    }
  });

  return {
    play: (source, positionMs) =>
      enqueue(async () => {
        // Playback switches iOS's audio session to a category that cannot record.
        if (recorder.getStatus().state !== 'idle') {
          throw new Error('Cannot play audio during a recording');
        }
        await stop();
        await startPlayer(source);
        await sound.seekToPlayer(positionMs);
        update({ state: 'playing', positionMs });
      }),
    pause: () =>
      enqueueWhileLoaded(async () => {
        await sound.pausePlayer();
        update({ state: 'paused' });
      }),
    resume: () =>
      enqueueWhileLoaded(async () => {
        await sound.resumePlayer();
        update({ state: 'playing' });
      }),
    seek: positionMs =>
      enqueueWhileLoaded(async () => {
        await sound.seekToPlayer(positionMs);
        update({ positionMs });
      }),
    stop: () => enqueue(stop),
    getStatus,
    subscribe,
  };
}
