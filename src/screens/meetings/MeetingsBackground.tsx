import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../components';
import { MAX_AUDIO_HOURS } from '../../domain/meeting';
import { usePlatform } from '../../platform';
import { useAppStore } from '../../store';
import { MAX_RECORDING_MS } from './recordingController';
import { useRecordingController } from './useRecording';

/** Recovers interrupted recordings, and ends one that is too long or has lost its account. */
export function MeetingsBackground() {
  const { t } = useTranslation('meetings');
  const { recorder } = usePlatform();
  const { session } = useAppStore();
  const controller = useRecordingController();

  useEffect(() => {
    controller.recover().then(count => {
      if (count > 0) {
        showToast({ message: t('recorder.recovered', { count }) });
      }
    }, console.error);
  }, [controller, t]);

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
