import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Text } from '../../components';
import { formatDuration } from '../../domain/formatDuration';
import type { TextVariant } from '../../theme';
import { useRecordedMs, useRecorderState } from './useRecording';

/** The elapsed time above the recorder's state. */
export function RecorderStatus({ timeVariant }: { timeVariant: TextVariant }) {
  const { t } = useTranslation('meetings');
  const state = useRecorderState();
  const recordedMs = useRecordedMs();
  return (
    <>
      <Text
        role="timer"
        variant={timeVariant}
        color="heading"
        isFixedSize
        style={styles.time}
      >
        {formatDuration(recordedMs)}
      </Text>
      <Text
        aria-live="polite"
        variant="section"
        color={state === 'recording' ? 'danger' : 'warning'}
        numberOfLines={1}
        isFixedSize
      >
        {t(`recorder.states.${state}`)}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({ time: { fontVariant: ['tabular-nums'] } });
