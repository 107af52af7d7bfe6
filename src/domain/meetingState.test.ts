import { buildMeeting } from '../../test/builders';
import type { Meeting } from '../api/schema.gen';
import {
  getMeetingState,
  type DeviceActivity,
  type MeetingState,
} from './meetingState';

const upload = { progress: 0.4, failure: null };
const uploading = { status: 'uploading', hasAudio: false } as const;

it.each<[string, Partial<Meeting>, Partial<DeviceActivity>, MeetingState]>([
  [
    'recorded here',
    { status: 'recording' },
    { isRecording: true },
    { kind: 'recording' },
  ],
  [
    'recorded on another device',
    { status: 'recording' },
    {},
    { kind: 'recordingElsewhere' },
  ],
  [
    'being uploaded',
    uploading,
    { upload },
    { kind: 'uploading', progress: 0.4 },
  ],
  [
    'recorded offline',
    uploading,
    { upload, isWaiting: true },
    { kind: 'waiting' },
  ],
  [
    'refused at the limit',
    uploading,
    { upload: { progress: 0, failure: 'limit_reached' } },
    { kind: 'failed', problem: 'limit_reached' },
  ],
  [
    'renamed offline',
    { status: 'ready', hasSpeech: true },
    { isWaiting: true },
    { kind: 'ready' },
  ],
  [
    'without speech',
    { status: 'ready', hasSpeech: false },
    {},
    { kind: 'noSpeech' },
  ],
  [
    'that the server could not process',
    { status: 'failed', failure: 'engine_unavailable' },
    {},
    { kind: 'failed', problem: 'engine_unavailable' },
  ],
])('gives the state of a meeting %s', (_, fields, activity, expected) => {
  const state = getMeetingState(buildMeeting(fields), {
    isRecording: false,
    isWaiting: false,
    ...activity,
  });

  expect(state).toEqual(expected);
});
