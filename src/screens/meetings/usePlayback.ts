import { useFocusEffect } from '@react-navigation/native';
import {
  useCallback,
  useMemo,
  useRef,
  useState,
  useSyncExternalStore,
} from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../components';
import { usePlatform } from '../../platform';
import type { PlayerStatus } from '../../platform/audio';
import { useWorkspace } from '../../store';

export interface Playback {
  /** The audio is being fetched. */
  isLoading: boolean;
  /** Starts or continues from `offsetMs`. */
  playFrom(offsetMs: number): void;
  toggle(): void;
}

/** Subscribes to one value of the player, so that a tick redraws only what it changes. */
export function usePlayerValue<Value>(
  select: (status: PlayerStatus) => Value,
): Value {
  const { player } = usePlatform();
  return useSyncExternalStore(player.subscribe, () =>
    select(player.getStatus()),
  );
}

/** Controls the device's one player for the focused screen, and stops it on leaving. */
export function usePlayback(meetingId: string): Playback {
  const { t } = useTranslation('meetings');
  const { player, recorder, connectivity } = usePlatform();
  const { downloads } = useWorkspace();
  const [isLoading, setIsLoading] = useState(false);
  const isFocusedRef = useRef(false);
  useFocusEffect(
    useCallback(() => {
      isFocusedRef.current = true;
      return () => {
        isFocusedRef.current = false;
        player.stop().catch(console.error);
      };
    }, [player]),
  );

  return useMemo(() => {
    function showFailure() {
      const reason = connectivity.isOnline() ? 'failed' : 'offline';
      showToast({ message: t(`player.${reason}`), isError: true });
    }

    async function startFrom(offsetMs: number) {
      if (isLoading) {
        return;
      }
      // Playing would take the audio session from the recorder.
      if (recorder.getStatus().state !== 'idle') {
        showToast({ message: t('player.recordingInProgress') });
      } else if (player.getStatus().state === 'idle') {
        setIsLoading(true);
        await player
          .play(downloads.getAudioSource(meetingId), offsetMs)
          .finally(() => setIsLoading(false));
        if (!isFocusedRef.current) {
          await player.stop();
        }
      } else {
        await player.seek(offsetMs);
        if (player.getStatus().state === 'paused') {
          await player.resume();
        }
      }
    }

    return {
      isLoading,
      playFrom(offsetMs) {
        startFrom(offsetMs).catch(showFailure);
      },
      toggle() {
        const { state, positionMs } = player.getStatus();
        const change =
          state === 'playing' ? player.pause() : startFrom(positionMs);
        change.catch(showFailure);
      },
    };
  }, [connectivity, downloads, isLoading, meetingId, player, recorder, t]);
}
