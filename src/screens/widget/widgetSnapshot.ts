import dayjs from 'dayjs';
import type { Digest, DigestBody, Task } from '../../api';
import { toCalendarDate } from '../../domain/calendarDate';
import { compareText } from '../../domain/compareText';
import { compareOpenTasks } from '../../domain/taskGroups';
import { i18n } from '../../i18n';
import { formatDate } from '../../i18n/formatDate';
import type {
  WidgetContent,
  WidgetEntry,
  WidgetSnapshot,
} from '../../platform';
import { widgetPalettes } from '../../theme/widgetTheme';

/** How long the widgets keep advancing without the app being opened. */
const ENTRY_COUNT = 7 * 24;
const HOUR_MS = 3_600_000;
const MEDIUM_LINE_COUNT = 4;
const KEY_ENTITY_COUNT = 3;
const TASKS_URL = 'daymark://tasks';

export interface WidgetData {
  openTasks: readonly Task[];
  digests: readonly Digest[];
  /** Widgets are visible outside the app's lock, so they then show counts only. */
  isLockEnabled: boolean;
}

function buildTaskContent(dueTasks: Task[], lineCount: number): WidgetContent {
  return {
    heading: i18n.t('widget:today'),
    count: String(dueTasks.length),
    lines: dueTasks.slice(0, lineCount).map(task => ({
      text: task.title,
      url: `daymark://task/${task.id}`,
      marker: task.urgency === 'high' ? 'urgentTask' : 'task',
    })),
    message: i18n.t('widget:nothingDue'),
    url: TASKS_URL,
  };
}

function buildDayContent(
  { openTasks, isLockEnabled }: WidgetData,
  date: string,
) {
  const dueTasks = openTasks.filter(
    task => task.dueDate && task.dueDate <= date,
  );
  const count = dueTasks.length;
  if (isLockEnabled && count > 0) {
    const content = buildTaskContent(dueTasks, 0);
    return {
      small: { ...content, message: i18n.t('widget:locked') },
      medium: { ...content, message: i18n.t('widget:tasksDue', { count }) },
    };
  }
  return {
    small: buildTaskContent(dueTasks, 1),
    medium: buildTaskContent(dueTasks, MEDIUM_LINE_COUNT),
  };
}

function listHighlights(body: DigestBody, isLockEnabled: boolean) {
  const names = body.keyEntities
    .slice(0, KEY_ENTITY_COUNT)
    .map(entity => entity.name);
  return [
    i18n.t('widget:doneCount', { count: body.doneCount }),
    i18n.t('widget:meetingCount', { count: body.meetingCount }),
    i18n.t('widget:openCount', { count: body.openCount }),
    ...(isLockEnabled || names.length === 0 ? [] : [names.join(', ')]),
  ];
}

function buildDigestContent({
  digests,
  isLockEnabled,
}: WidgetData): WidgetContent | null {
  const [latest] = digests
    .filter(digest => digest.body)
    .sort((left, right) => compareText(right.createdAt, left.createdAt));
  if (!latest?.body) {
    return null;
  }
  const url = `daymark://digest/${latest.id}`;
  return {
    heading: i18n.t('widget:digest'),
    count: i18n.t('widget:digestRange', {
      from: formatDate(latest.from, 'dayMonth'),
      to: formatDate(latest.to, 'dayMonth'),
    }),
    lines: listHighlights(latest.body, isLockEnabled).map(text => ({
      text,
      url,
      marker: 'highlight',
    })),
    message: '',
    url,
  };
}

/** One entry per hour from `now`. In odd hours the medium widget shows the latest digest. */
export function buildWidgetSnapshot(
  data: WidgetData,
  now: number,
): WidgetSnapshot {
  const sortedData = {
    ...data,
    openTasks: data.openTasks
      .filter(task => task.dueDate)
      .sort(compareOpenTasks),
  };
  const digestContent = buildDigestContent(data);
  const firstHour = dayjs(now).startOf('hour').valueOf();
  const contentByDate: Record<string, Omit<WidgetEntry, 'startsAt'>> = {};

  const entries = Array.from({ length: ENTRY_COUNT }, (_, index) => {
    const startsAt = firstHour + index * HOUR_MS;
    const date = toCalendarDate(startsAt);
    contentByDate[date] ??= buildDayContent(sortedData, date);
    const { small, medium } = contentByDate[date];
    const isDigestHour = dayjs(startsAt).hour() % 2 === 1;
    return {
      startsAt,
      small,
      medium: isDigestHour && digestContent ? digestContent : medium,
    };
  });
  return { ...widgetPalettes, entries };
}

export function buildSignedOutSnapshot(): WidgetSnapshot {
  const content: WidgetContent = {
    heading: i18n.t('appName'),
    count: '',
    lines: [],
    message: i18n.t('widget:signedOut'),
    url: TASKS_URL,
  };
  const entry = { startsAt: 0, small: content, medium: content };
  return { ...widgetPalettes, entries: [entry] };
}
