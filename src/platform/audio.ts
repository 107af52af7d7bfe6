import type { Unsubscribe } from './subscription';

/** AAC in ADTS framing, which stays decodable when the process is killed. */
export const RECORDING_EXTENSION = 'aac';
export const RECORDING_MIME_TYPE = 'audio/aac';

export interface RecorderStatus {
  /**
   * `interrupted`: a call or another app took the microphone. Recording
   * resumes by itself when that ends or the app is next active.
   */
  state: 'idle' | 'recording' | 'paused' | 'interrupted';
  /** Recorded audio, excluding pauses. */
  durationMs: number;
  /** Input level from 0 to 1. */
  level: number;
}

export interface RecordingOptions {
  /** A `Files` path that ends in RECORDING_EXTENSION. */
  path: string;
  /** Text of Android's foreground service notification. */
  notificationTitle: string;
  notificationBody: string;
}

export interface Recorder {
  /** Needs the `microphone` permission and the app in the foreground. */
  start(options: RecordingOptions): Promise<void>;
  pause(): Promise<void>;
  resume(): Promise<void>;
  stop(): Promise<{ durationMs: number }>;
  getStatus(): RecorderStatus;
  subscribe(listener: (status: RecorderStatus) => void): Unsubscribe;
}

export type AudioSource =
  | { path: string }
  | { url: string; headers: Record<string, string> };

export interface PlayerStatus {
  /** Returns to `idle` at the end of the audio. */
  state: 'idle' | 'playing' | 'paused';
  positionMs: number;
  /** 0 until known. */
  durationMs: number;
}

export interface Player {
  /** Replaces the current source. Rejects during a recording, or when `source` cannot be played. */
  play(source: AudioSource, positionMs: number): Promise<void>;
  pause(): Promise<void>;
  resume(): Promise<void>;
  seek(positionMs: number): Promise<void>;
  stop(): Promise<void>;
  getStatus(): PlayerStatus;
  subscribe(listener: (status: PlayerStatus) => void): Unsubscribe;
}

export const IDLE_RECORDER: RecorderStatus = {
  state: 'idle',
  durationMs: 0,
  level: 0,
};

export const IDLE_PLAYER: PlayerStatus = {
  state: 'idle',
  positionMs: 0,
  durationMs: 0,
};
