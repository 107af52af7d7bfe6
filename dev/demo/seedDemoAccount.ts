import dayjs from 'dayjs';
import { marked } from 'marked';
import { randomUUID } from 'node:crypto';
import type { Meeting, Task } from '../../src/api/schema.gen';
import {
  addDays,
  getToday,
  type CalendarDate,
} from '../../src/domain/calendarDate';
import { getPresetRange } from '../../src/domain/digestRange';
import type { TestAccount } from '../testAccount';
import { waitUntil } from '../waitUntil';
import { demoDocuments } from './demoDocuments';
import { demoMeetings, type DemoMeeting } from './demoMeetings';
import { demoNotes } from './demoNotes';
import { speakTurns } from './speakTurns';

/** Tasks from the last days stay open; earlier ones are completed. */
const OPEN_DAY_COUNT = 4;

/** Writes six weeks of work into an empty account, through the public API. */
export async function seedDemoAccount(account: TestAccount): Promise<void> {
  const dates = listWorkingDays(demoNotes.length);
  for (const [index, date] of dates.entries()) {
    await account.saveNote(date, convertMarkdown(demoNotes[index]));
    await account.processNote(date);
  }
  for (const { dayIndex, title, text } of demoDocuments) {
    await account.request('PUT', `/documents/${randomUUID()}`, {
      title,
      text,
      kind: 'shared',
      updatedAt: getInstant(dates[dayIndex], 11),
    });
  }
  for (const meeting of demoMeetings) {
    await recordMeeting(account, dates[meeting.dayIndex], meeting);
  }
  await completeEarlierTasks(account, dates);
  await account.request('POST', '/digests', {
    id: randomUUID(),
    ...getPresetRange('lastWeek', getToday()),
  });
}

/** Returns today and the weekdays before it, oldest first. */
function listWorkingDays(dayCount: number): CalendarDate[] {
  const dates = [getToday()];
  for (
    let date = addDays(getToday(), -1);
    dates.length < dayCount;
    date = addDays(date, -1)
  ) {
    if (![0, 6].includes(dayjs(date).day())) {
      dates.unshift(date);
    }
  }
  return dates;
}

function getInstant(date: CalendarDate, hour: number): string {
  return dayjs(date).hour(hour).toISOString();
}

function convertMarkdown(markdown: string): string {
  return marked.parse(markdown, { async: false });
}

async function recordMeeting(
  { request }: TestAccount,
  date: CalendarDate,
  { title, hour, notes, turns }: DemoMeeting,
): Promise<void> {
  const audio = await speakTurns(turns).catch(error => {
    console.warn(
      `Skipped the demo meeting "${title}", which needs ffmpeg with the flite filter: ${error.code}`,
    );
  });
  if (!audio) {
    return;
  }
  const path = `/meetings/${randomUUID()}`;
  const startedAt = getInstant(date, hour);
  await request('PUT', path, { title, startedAt, updatedAt: startedAt });
  await request('PUT', `${path}/notes`, {
    contentHtml: convertMarkdown(notes),
    baseHtml: '',
    updatedAt: startedAt,
    writerId: randomUUID(),
    sequence: 1,
  });
  const form = new FormData();
  form.append('file', new Blob([new Uint8Array(audio)]), 'recording.aac');
  await request('PUT', `${path}/audio`, form);
  await waitUntil(`the meeting "${title}" is processed`, async () =>
    (
      await request<Meeting[]>('GET', '/meetings')
    ).every(meeting => meeting.status !== 'processing'),
  );
}

async function completeEarlierTasks(
  { request }: TestAccount,
  dates: CalendarDate[],
): Promise<void> {
  const tasks = await request<Task[]>('GET', '/tasks?limit=200');
  for (const [taskIndex, task] of tasks.entries()) {
    const dayIndex = dates.indexOf(task.sourceDate ?? '');
    if (task.urgency !== 'low' && dayIndex < dates.length - OPEN_DAY_COUNT) {
      const completionDate =
        dates[dayIndex + 1 + (taskIndex % (OPEN_DAY_COUNT - 1))];
      await request('PATCH', `/tasks/${task.id}`, {
        status: 'done',
        updatedAt: getInstant(completionDate, 16),
      });
    }
  }
}
