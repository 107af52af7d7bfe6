import type { Meeting } from '../../api';
import { getMeetingState, type MeetingState } from '../../domain/meetingState';
import { useIsWaiting, useUpload } from '../../store';
import { useRecordingMeetingId } from './useRecording';

export function useMeetingState(meeting: Meeting): MeetingState {
  return getMeetingState(meeting, {
    isRecording: useRecordingMeetingId() === meeting.id,
    isWaiting: useIsWaiting('meetings', meeting.id),
    upload: useUpload(meeting.id),
  });
}
