import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Pill } from '../../components';
import { formatDuration } from '../../domain/formatDuration';
import {
  useRecordedMs,
  useRecorderState,
  useRecordingMeetingId,
} from './useRecording';

export function RecordingPill() {
  const { t } = useTranslation('meetings');
  const navigation = useNavigation();
  const state = useRecorderState();
  const duration = formatDuration(useRecordedMs());
  if (useRecordingMeetingId() === null) {
    return null;
  }
  return (
    <Pill
      icon={state === 'recording' ? 'record-circle' : 'pause-circle-outline'}
      iconColor={state === 'recording' ? 'danger' : 'warning'}
      label={duration}
      accessibilityLabel={t('recorder.pill', {
        state: t(`recorder.states.${state}`),
        duration,
      })}
      onPress={() => navigation.navigate('Recorder')}
    />
  );
}
