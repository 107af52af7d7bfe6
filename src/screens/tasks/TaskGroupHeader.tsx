import { useTranslation } from 'react-i18next';
import { SectionHeader, TextLink } from '../../components';
import { countDaysBetween, type CalendarDate } from '../../domain/calendarDate';
import type { TaskGroup } from '../../domain/taskGroups';
import { formatDate, formatRelativeDay } from '../../i18n/formatDate';
import { useTaskCommands } from './useTaskCommands';

export function TaskGroupHeader({
  group: { heading, tasks },
  today,
}: {
  group: TaskGroup;
  today: CalendarDate;
}) {
  const { t } = useTranslation('tasks');
  const { rescheduleTasks } = useTaskCommands();
  const taskCount = String(tasks.length);

  switch (heading.kind) {
    case 'overdue':
      return (
        <SectionHeader
          title={t('headings.overdue')}
          color="danger"
          trailing={
            <TextLink
              label={t('moveToToday')}
              onPress={() => rescheduleTasks(tasks, today)}
            />
          }
        />
      );
    case 'day': {
      const isRelative = Math.abs(countDaysBetween(today, heading.date)) <= 1;
      return (
        <SectionHeader
          title={formatRelativeDay(heading.date, today)}
          detail={
            isRelative ? formatDate(heading.date, 'weekdayDayMonth') : undefined
          }
        />
      );
    }
    case 'urgency':
      return (
        <SectionHeader
          title={t(`urgencyHeadings.${heading.urgency}`)}
          color={heading.urgency === 'high' ? 'danger' : 'heading'}
          detail={taskCount}
        />
      );
    case 'project':
      return (
        <SectionHeader
          title={heading.name}
          color="project"
          detail={taskCount}
        />
      );
    default:
      return <SectionHeader title={t(`headings.${heading.kind}`)} />;
  }
}
