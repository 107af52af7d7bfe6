import type { LimitKind, Plan, Usage } from '../api/schema.gen';
import type { CalendarDate } from './calendarDate';

export const LIMIT_KINDS: LimitKind[] = ['meetingMinutes', 'digests'];

/** Monthly caps, for describing a plan that the user does not have. Null means no cap. */
export const PLAN_LIMITS: Record<Plan, Record<LimitKind, number | null>> = {
  free: { meetingMinutes: 120, digests: 2 },
  pro: { meetingMinutes: 1200, digests: null },
  unlimited: { meetingMinutes: null, digests: null },
};

export interface Allowance {
  used: number;
  /** Null when the plan has no cap. */
  limit: number | null;
}

/** Usage stored in an earlier month counts as zero. */
export function getAllowance(
  usage: Usage,
  kind: LimitKind,
  today: CalendarDate,
): Allowance {
  return {
    used: usage.month < today.slice(0, 'YYYY-MM'.length) ? 0 : usage[kind],
    limit: kind === 'digests' ? usage.digestLimit : usage.meetingMinuteLimit,
  };
}

export function isExhausted({ used, limit }: Allowance): boolean {
  return limit !== null && used >= limit;
}
