import axios from 'axios';
import { IDLE_PLAYER, type AudioSource, type Player } from '../../src/platform';
import { createStatusStore } from '../../src/platform/statusStore';
import type { BlobStore } from './blobStore';

export function createPreviewPlayer(blobs: BlobStore): Player {
  const { getStatus, subscribe, update } = createStatusStore(IDLE_PLAYER);
  const audio = new Audio();

  audio.onended = () => update(IDLE_PLAYER);
  audio.ontimeupdate = () => {
    if (getStatus().state !== 'idle') {
      update({
        positionMs: audio.currentTime * 1000,
        durationMs: Number.isFinite(audio.duration) ? audio.duration * 1000 : 0,
      });
    }
  };

  // An audio element cannot send headers, so a remote source is downloaded whole.
  async function readSource(source: AudioSource) {
    if ('path' in source) {
      return blobs.read(source.path);
    }
    const { url, headers } = source;
    return (await axios<Blob>({ url, headers, responseType: 'blob' })).data;
  }

  return {
    async play(source, positionMs) {
      const blob = await readSource(source);
      URL.revokeObjectURL(audio.src);
      audio.src = URL.createObjectURL(blob);
      audio.currentTime = positionMs / 1000;
      await audio.play();
      update({ state: 'playing', positionMs });
    },
    async pause() {
      audio.pause();
      update({ state: 'paused' });
    },
    async resume() {
      await audio.play();
      update({ state: 'playing' });
    },
    async seek(positionMs) {
      audio.currentTime = positionMs / 1000;
      update({ positionMs });
    },
    async stop() {
      audio.pause();
      update(IDLE_PLAYER);
    },
    getStatus,
    subscribe,
  };
}
