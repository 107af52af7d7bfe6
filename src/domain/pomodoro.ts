import type { Pomodoro, PomodoroPhase } from '../api/schema.gen';

/** The state that all devices share. Its times are on the server's clock. */
export type SharedTimer = Omit<Pomodoro, 'updatedAt'>;
export type TimedPhase = Exclude<PomodoroPhase, 'idle'>;

export const PHASE_DURATIONS_MS: Record<TimedPhase, number> = {
  work: 25 * 60_000,
  break: 5 * 60_000,
};

export const IDLE_TIMER: SharedTimer = {
  phase: 'idle',
  endsAt: null,
  pausedRemainingSec: null,
};

export interface Countdown {
  /** An idle timer shows the work phase that it would start. */
  phase: TimedPhase;
  status: 'idle' | 'running' | 'paused';
  remainingMs: number;
}

export interface PhaseEnd {
  phase: TimedPhase;
  timestamp: number;
}

/**
 * Lists the phase ends after `now`. A break follows work without any write,
 * so every device derives the same next phase, offline or closed.
 */
export function listPhaseEnds(
  { phase, endsAt }: SharedTimer,
  now: number,
): PhaseEnd[] {
  if (phase === 'idle' || endsAt === null) {
    return [];
  }
  const timestamp = Date.parse(endsAt);
  const phaseEnds: PhaseEnd[] = [{ phase, timestamp }];
  if (phase === 'work') {
    phaseEnds.push({
      phase: 'break',
      timestamp: timestamp + PHASE_DURATIONS_MS.break,
    });
  }
  return phaseEnds.filter(phaseEnd => phaseEnd.timestamp > now);
}

export function getCountdown(timer: SharedTimer, now: number): Countdown {
  if (timer.phase !== 'idle' && timer.pausedRemainingSec !== null) {
    return {
      phase: timer.phase,
      status: 'paused',
      remainingMs: timer.pausedRemainingSec * 1000,
    };
  }
  const [nextEnd] = listPhaseEnds(timer, now);
  if (!nextEnd) {
    return {
      phase: 'work',
      status: 'idle',
      remainingMs: PHASE_DURATIONS_MS.work,
    };
  }
  const remainingMs = Math.min(
    nextEnd.timestamp - now,
    PHASE_DURATIONS_MS[nextEnd.phase],
  );
  return { phase: nextEnd.phase, status: 'running', remainingMs };
}

/** Starts an idle timer, or resumes a paused one. */
export function startTimer(timer: SharedTimer, now: number): SharedTimer {
  const { phase, remainingMs } = getCountdown(timer, now);
  return {
    phase,
    endsAt: new Date(now + remainingMs).toISOString(),
    pausedRemainingSec: null,
  };
}

export function pauseTimer(timer: SharedTimer, now: number): SharedTimer {
  const { phase, status, remainingMs } = getCountdown(timer, now);
  return status === 'idle'
    ? IDLE_TIMER
    : {
        phase,
        endsAt: null,
        pausedRemainingSec: Math.ceil(remainingMs / 1000),
      };
}
