import type { Note, Usage, User } from '../src/api';
import { getToday, type CalendarDate } from '../src/domain/calendarDate';
import { DEFAULT_RUNTIME } from '../src/store/environment';
import { createNoteId } from '../src/store/workspace';
import { buildNote } from './builders';

export const TEST_USER_ID = '7b0e6f0a-3c55-4f4e-9a51-2f1d7c9e8b10';

export function buildUser(fields: Partial<User> = {}): User {
  return {
    id: TEST_USER_ID,
    email: 'sam@example.com',
    plan: 'free',
    planExpiresAt: null,
    biometricLock: false,
    timeZone: DEFAULT_RUNTIME.getTimeZone(),
    createdAt: '2027-01-04T09:00:00.000Z',
    ...fields,
  };
}

export function buildUsage(fields: Partial<Usage> = {}): Usage {
  return {
    month: getToday().slice(0, 'YYYY-MM'.length),
    meetingMinutes: 0,
    digests: 0,
    meetingMinuteLimit: 120,
    digestLimit: 2,
    ...fields,
  };
}

/** The test user's note for `date`, under the id that `useNote` looks up. */
export function buildDailyNote(
  date: CalendarDate,
  fields: Partial<Note> = {},
): Note {
  return buildNote({ id: createNoteId(TEST_USER_ID, date), date, ...fields });
}
