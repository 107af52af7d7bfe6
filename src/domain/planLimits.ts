import type { LimitKind, Usage } from '../api/schema.gen';
import type { CalendarDate } from './calendarDate';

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
