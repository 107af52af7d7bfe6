import {
  getCountdown,
  IDLE_TIMER,
  listPhaseEnds,
  pauseTimer,
  startTimer,
} from './pomodoro';

const MINUTE = 60_000;
const START = Date.parse('2027-01-11T09:00:00Z');
const runningTimer = startTimer(IDLE_TIMER, START);

test.each([
  [10, { phase: 'work', status: 'running', remainingMs: 15 * MINUTE }],
  [25, { phase: 'break', status: 'running', remainingMs: 5 * MINUTE }],
  [29, { phase: 'break', status: 'running', remainingMs: MINUTE }],
  [30, { phase: 'work', status: 'idle', remainingMs: 25 * MINUTE }],
])(
  'derives the countdown %i minutes after the start',
  (minuteCount, expected) => {
    expect(getCountdown(runningTimer, START + minuteCount * MINUTE)).toEqual(
      expected,
    );
  },
);

test('a resumed timer keeps the time that remained at the pause', () => {
  const pausedTimer = pauseTimer(runningTimer, START + 10 * MINUTE);

  const resumedTimer = startTimer(pausedTimer, START + 60 * MINUTE);

  expect(Date.parse(resumedTimer.endsAt)).toBe(START + 75 * MINUTE);
});

test('pausing after the work phase pauses the break', () => {
  expect(pauseTimer(runningTimer, START + 26 * MINUTE)).toEqual({
    phase: 'break',
    endsAt: null,
    pausedRemainingSec: 240,
  });
});

test('a paused timer has no phase end', () => {
  expect(listPhaseEnds(pauseTimer(runningTimer, START), START)).toEqual([]);
});

test('a device whose clock is behind never shows more than the phase duration', () => {
  expect(getCountdown(runningTimer, START - 500).remainingMs).toBe(25 * MINUTE);
});
