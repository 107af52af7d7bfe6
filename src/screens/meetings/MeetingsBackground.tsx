import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast, useConfirm } from '../../components';
import { MAX_AUDIO_HOURS } from '../../domain/meeting';
import { usePlatform } from '../../platform';
import { useAppStore } from '../../store';
import { MAX_RECORDING_MS } from './recordingController';
import { useRecordingController } from './useRecording';

/** Recovers interrupted recordings, and ends one that is too long or has lost its account. */
export function MeetingsBackground() {
  const { t } = useTranslation(['meetings', 'common']);
  const navigation = useNavigation();
  const confirm = useConfirm();
  const { recorder } = usePlatform();
  const { session } = useAppStore();
  const controller = useRecordingController();

  // A dialog, because a user who misses a toast believes that the recording goes on.
  const reportRecovery = useEffectEvent(async ([meetingId]: string[]) => {
    if (
      meetingId &&
      (await confirm({
        title: t('recovered.title'),
        message: t('recovered.message'),
        confirmLabel: t('recovered.open'),
        cancelLabel: t('common:dismiss'),
      }))
    ) {
      navigation.navigate('MeetingDetail', { meetingId });
    }
  });
  useEffect(() => {
    controller.recover().then(ids => reportRecovery(ids), console.error);
  }, [controller]);

  useEffect(
    () =>
      recorder.subscribe(({ durationMs }) => {
        if (durationMs >= MAX_RECORDING_MS) {
          controller.stop().catch(console.error);
          showToast({
            message: t('recorder.reachedMaximum', { hours: MAX_AUDIO_HOURS }),
          });
        }
      }),
    [controller, recorder, t],
  );

  // The file stays, and is recovered when an expired session signs in again.
  useEffect(
    () => () => {
      const isSignedIn = session.store.getState().status === 'signedIn';
      if (!isSignedIn && recorder.getStatus().state !== 'idle') {
        recorder.stop().catch(console.error);
      }
    },
    [recorder, session],
  );

  return null;
}
