import { useEffect, useReducer } from 'react';
import { getCountdown, type Countdown } from '../../domain/pomodoro';
import { formatDuration } from '../../domain/formatDuration';
import { usePomodoro, useWorkspace } from '../../store';

/** Returns the shared timer's countdown, and renders again as each second passes. */
export function useCountdown(): Countdown & { remainingText: string } {
  const { clock } = useWorkspace();
  const [, requestRender] = useReducer((count: number) => count + 1, 0);
  const countdown = getCountdown(usePomodoro(), clock.getNow());

  useEffect(() => {
    if (countdown.status === 'running') {
      const timeout = setTimeout(
        requestRender,
        countdown.remainingMs % 1000 || 1000,
      );
      return () => clearTimeout(timeout);
    }
  }, [countdown]);

  const remainingText = formatDuration(
    Math.ceil(countdown.remainingMs / 1000) * 1000,
  );
  return { ...countdown, remainingText };
}
