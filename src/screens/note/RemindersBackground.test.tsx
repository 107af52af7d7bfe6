import { act, waitFor } from '@testing-library/react-native';
import { buildDailyNote } from '../../../test/accountBuilders';
import type { DeviceState } from '../../../test/device/deviceState';
import { renderWithStore } from '../../../test/renderWithStore';
import { addDays, getToday } from '../../domain/calendarDate';
import { MAX_SCHEDULED_NOTIFICATIONS } from '../../platform';
import { RemindersBackground } from './RemindersBackground';

const DATE = addDays(getToday(), 3);
const REMINDER_HTML = '<p data-id="a">⏰ 17:00 call the studio</p>';

async function renderReminders(
  contentHtml = REMINDER_HTML,
  device: Partial<DeviceState> = {},
) {
  const result = await renderWithStore(<RemindersBackground />, {
    records: { notes: [buildDailyNote(DATE, { contentHtml })] },
    device,
  });
  const getTriggers = () => result.controls.getState().scheduledNotifications;
  await waitFor(() => expect(getTriggers()).not.toEqual([]));
  const returnToApp = () =>
    act(async () => {
      result.controls.setAppStatus('background');
      result.controls.setAppStatus('active');
    });
  const saveNote = (html: string) =>
    act(async () =>
      result.workspace.actions.saveNote(DATE, {
        contentHtml: html,
        baseHtml: contentHtml,
      }),
    );
  return { ...result, getTriggers, returnToApp, saveNote };
}

function setDeviceTimeZone(timeZone: string) {
  const options = Intl.DateTimeFormat().resolvedOptions();
  jest
    .spyOn(Intl.DateTimeFormat.prototype, 'resolvedOptions')
    .mockReturnValue({ ...options, timeZone });
}

afterEach(() => jest.restoreAllMocks());

test('deleting the line cancels its trigger', async () => {
  const { getTriggers, saveNote } = await renderReminders();

  await saveNote('');

  expect(getTriggers()).toEqual([]);
});

test('an edit to another line makes no native call', async () => {
  const { platform, saveNote } = await renderReminders();
  const listScheduled = jest.spyOn(platform.notifications, 'listScheduled');

  await saveNote(`${REMINDER_HTML}<p data-id="b">More</p>`);

  expect(listScheduled).not.toHaveBeenCalled();
});

test('after a flight the reminder rings at the same local time', async () => {
  setDeviceTimeZone('Europe/Madrid');
  const { getTriggers, returnToApp } = await renderReminders();

  setDeviceTimeZone('America/Lima');
  await returnToApp();

  expect(getTriggers()).toMatchObject([
    { timestamp: Date.parse(`${DATE}T17:00-05:00`) },
  ]);
});

test('schedules only as many as the system holds', async () => {
  const lines = Array.from(
    { length: 50 },
    (_, index) => `<p>⏰ 10:${10 + index} x</p>`,
  );

  const { getTriggers } = await renderReminders(lines.join(''));

  await waitFor(() =>
    expect(getTriggers()).toHaveLength(MAX_SCHEDULED_NOTIFICATIONS),
  );
});

test("turning reminders off cancels them and leaves the timer's alarm", async () => {
  const { getTriggers, platform, store } = await renderReminders();
  const alarm = {
    ...getTriggers()[0],
    id: 'alarm',
    channel: 'pomodoro',
  } as const;
  await platform.notifications.schedule(alarm);

  await act(async () => store.preferences.update({ notifyReminders: false }));

  expect(getTriggers()).toEqual([alarm]);
});

test('allowing exact alarms schedules the trigger again', async () => {
  const { controls, platform, returnToApp } = await renderReminders(
    REMINDER_HTML,
    { canScheduleExactAlarms: false },
  );
  const schedule = jest.spyOn(platform.notifications, 'schedule');

  controls.setState({ canScheduleExactAlarms: true });
  await returnToApp();

  expect(schedule).toHaveBeenCalledTimes(1);
});

test('the first reminder asks for permission to notify', async () => {
  const { controls } = await renderReminders(REMINDER_HTML, {
    permissions: { notifications: 'undetermined' },
  });

  expect(controls.getState().permissions.notifications).toBe('granted');
});

test('closing the app right after an edit keeps the reminders', async () => {
  const { getTriggers, unmount, workspace } = await renderReminders();
  const contentHtml = `${REMINDER_HTML}<p data-id="b">⏰ 18:00 leave</p>`;

  workspace.actions.saveNote(DATE, { contentHtml, baseHtml: REMINDER_HTML });
  unmount();

  await waitFor(() => expect(getTriggers()).toHaveLength(2));
});
