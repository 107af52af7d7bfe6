import type { LimitKind, Pomodoro } from '../api';
import { getToday } from '../domain/calendarDate';
import { getAllowance, isExhausted } from '../domain/planLimits';
import { IDLE_TIMER } from '../domain/pomodoro';
import { useRecord, useTableSelector } from './recordHooks';
import { SINGLETON_ID } from './recordTypes';
import { useWorkspace } from './StoreProvider';

const IDLE_POMODORO: Pomodoro = {
  ...IDLE_TIMER,
  updatedAt: new Date(0).toISOString(),
};

export function useUser() {
  return useTableSelector('user', useWorkspace().getUser);
}

/** Undefined before the first pull. */
export function useUsage() {
  return useRecord('usage', SINGLETON_ID);
}

export function usePomodoro(): Pomodoro {
  return useRecord('pomodoro', SINGLETON_ID) ?? IDLE_POMODORO;
}

export function useIsLimitReached(kind: LimitKind): boolean {
  const usage = useUsage();
  return !!usage && isExhausted(getAllowance(usage, kind, getToday()));
}
