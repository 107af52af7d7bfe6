import type { IconName } from '../../components';
import type { MeetingState } from '../../domain/meetingState';
import type { Tone } from '../../theme';

export const STATE_APPEARANCE: Record<
  MeetingState['kind'],
  { icon: IconName; tone: Tone }
> = {
  recording: { icon: 'microphone', tone: 'danger' },
  recordingElsewhere: { icon: 'microphone-outline', tone: 'danger' },
  waiting: { icon: 'cloud-off-outline', tone: 'warning' },
  uploading: { icon: 'cloud-upload-outline', tone: 'info' },
  uploadingElsewhere: { icon: 'cloud-upload-outline', tone: 'info' },
  processing: { icon: 'text-recognition', tone: 'info' },
  ready: { icon: 'waveform', tone: 'neutral' },
  noSpeech: { icon: 'volume-variant-off', tone: 'neutral' },
  failed: { icon: 'alert-circle-outline', tone: 'danger' },
};
