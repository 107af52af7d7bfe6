import type { Meeting, MeetingFailure } from '../api/schema.gen';

/** Why a meeting has no result. The server's failures, and those of an upload. */
export type MeetingProblem =
  | MeetingFailure
  | 'limit_reached'
  | 'missing_file'
  | 'upload_refused';

/** What a meeting is doing, seen from this device. */
export type MeetingState =
  | {
      kind:
        | 'recording'
        | 'recordingElsewhere'
        | 'waiting'
        | 'uploadingElsewhere'
        | 'ready'
        | 'noSpeech';
    }
  | { kind: 'uploading' | 'processing'; progress: number }
  | { kind: 'failed'; problem: MeetingProblem };

export interface DeviceActivity {
  isRecording: boolean;
  /** There is something to send and no connection. */
  isWaiting: boolean;
  upload?: { progress: number; failure: string | null };
}

const PROBLEMS_BY_UPLOAD_FAILURE: Record<string, MeetingProblem | undefined> = {
  limit_reached: 'limit_reached',
  missing_file: 'missing_file',
  too_large: 'too_long',
  unsupported_file: 'not_audio',
};

export function getMeetingState(
  meeting: Meeting,
  { isRecording, isWaiting, upload }: DeviceActivity,
): MeetingState {
  if (isRecording) {
    return { kind: 'recording' };
  }
  if (upload?.failure) {
    const problem = PROBLEMS_BY_UPLOAD_FAILURE[upload.failure];
    return { kind: 'failed', problem: problem ?? 'upload_refused' };
  }
  if (isWaiting && (upload || meeting.status === 'processing')) {
    return { kind: 'waiting' };
  }
  if (upload && !meeting.hasAudio) {
    return { kind: 'uploading', progress: upload.progress };
  }
  switch (meeting.status) {
    case 'recording':
      return { kind: 'recordingElsewhere' };
    case 'uploading':
      return { kind: 'uploadingElsewhere' };
    case 'processing':
      return { kind: 'processing', progress: meeting.progress };
    case 'failed':
      return { kind: 'failed', problem: meeting.failure ?? 'processing_error' };
    case 'ready':
      return { kind: meeting.hasSpeech ? 'ready' : 'noSpeech' };
  }
}
