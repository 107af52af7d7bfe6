import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../components';
import {
  MAX_AUDIO_BYTE_COUNT,
  MAX_MEETING_TITLE_LENGTH,
} from '../../domain/meeting';
import { usePermission, usePlatform } from '../../platform';
import { useIsLimitReached, useWorkspace } from '../../store';
import { useRecordingController, useRecordingMeetingId } from './useRecording';

/** The two ways to add a meeting. Past the plan's limit, each opens the paywall instead. */
export function useNewMeeting() {
  const { t } = useTranslation('meetings');
  const navigation = useNavigation();
  const { pickers, files, haptics } = usePlatform();
  const { actions, clock } = useWorkspace();
  const controller = useRecordingController();
  const isRecording = useRecordingMeetingId() !== null;
  const isLimitReached = useIsLimitReached('meetingMinutes');
  const microphone = usePermission('microphone');
  const openPaywall = () =>
    navigation.navigate('Paywall', { limit: 'meetingMinutes' });

  async function startRecording() {
    if (isRecording) {
      navigation.navigate('Recorder');
    } else if (isLimitReached) {
      openPaywall();
    } else if ((await microphone.request()) === 'granted') {
      await controller.start();
      haptics.trigger('medium');
      navigation.navigate('Recorder');
    }
  }

  async function importAudio() {
    if (isLimitReached) {
      openPaywall();
      return;
    }
    const file = await pickers.pickFile('audio');
    if (file && file.byteCount > MAX_AUDIO_BYTE_COUNT) {
      showToast({ message: t('import.tooLarge'), isError: true });
      await files.remove(file.path);
    } else if (file) {
      const baseName = file.name.replace(/\.\w{1,5}$/, '').trim();
      const meetingId = actions.createMeeting({
        title:
          baseName.slice(0, MAX_MEETING_TITLE_LENGTH) || t('importedTitle'),
        startedAt: new Date(clock.getNow()).toISOString(),
      });
      actions.updateMeeting(meetingId, { durationSec: 0 });
      actions.uploadMeetingAudio(meetingId, file);
      navigation.navigate('MeetingDetail', { meetingId });
    }
  }

  return {
    isRecording,
    isMicrophoneDenied: microphone.status === 'denied',
    openSettings: microphone.openSettings,
    openPaywall,
    startRecording: () =>
      startRecording().catch(() =>
        showToast({ message: t('recorder.startFailed'), isError: true }),
      ),
    importAudio: () =>
      importAudio().catch(() =>
        showToast({ message: t('import.failed'), isError: true }),
      ),
  };
}
