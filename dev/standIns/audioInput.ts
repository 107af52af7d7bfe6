import type { AudioInput } from '../../test/device/simulatedRecorder';
import { decodeBase64, type BlobStore } from './blobStore';

const FLUSH_INTERVAL_MS = 1000;

/** Records the browser's microphone, or silence on a machine without one. */
function startCapture(onAudio: (audio: Blob) => Promise<void>) {
  const context = new AudioContext();
  const destination = context.createMediaStreamDestination();
  const silence = new ConstantSourceNode(context, { offset: 0 });
  silence.connect(destination);
  silence.start();

  let microphone: MediaStream | undefined;
  navigator.mediaDevices.getUserMedia({ audio: true }).then(
    stream => {
      microphone = stream;
      context.createMediaStreamSource(stream).connect(destination);
    },
    error => console.info('Recording silence: no microphone.', error),
  );

  const chunks: Blob[] = [];
  let lastWrite = Promise.resolve();
  const recorder = new MediaRecorder(destination.stream);
  recorder.ondataavailable = ({ data }) => {
    chunks.push(data);
    lastWrite = onAudio(new Blob(chunks));
  };
  recorder.start(FLUSH_INTERVAL_MS);

  return {
    setPaused: (isPaused: boolean) =>
      isPaused ? recorder.pause() : recorder.resume(),
    async stop() {
      await new Promise(resolve => {
        recorder.onstop = resolve;
        recorder.stop();
      });
      microphone?.getTracks().forEach(track => track.stop());
      await Promise.all([lastWrite, context.close()]);
    },
  };
}

export function createPreviewAudioInput(blobs: BlobStore) {
  let suppliedAudio: Blob | null = null;
  let capture: ReturnType<typeof startCapture> | null = null;

  const audioInput: AudioInput = {
    async open(path) {
      if (suppliedAudio) {
        await blobs.write(path, suppliedAudio);
        suppliedAudio = null;
      } else {
        capture = startCapture(audio => blobs.write(path, audio));
      }
    },
    setPaused: isPaused => capture?.setPaused(isPaused),
    async close() {
      await capture?.stop();
      capture = null;
    },
  };

  function setRecordingAudio(base64: string) {
    suppliedAudio = new Blob([decodeBase64(base64)]);
  }

  return { audioInput, setRecordingAudio };
}
