import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon, List, Screen, SpringPressable, Text } from '../../components';
import { addDays, type CalendarDate } from '../../domain/calendarDate';
import { compareOpenTasks } from '../../domain/taskGroups';
import { useToday } from '../../hooks/useToday';
import { formatDate } from '../../i18n/formatDate';
import { useIndexedRecords } from '../../store';
import { createStyleHook } from '../../theme';
import { useTaskSheets } from './TaskSheetsProvider';

const DAY_COUNT = 14;
const MAX_TASKS_PER_DAY = 5;

type Props = { onOpenTask: (taskId: string) => void };

/** Every coming day with its open tasks, free days included. */
export function TaskTimeline({ onOpenTask }: Props) {
  const { t } = useTranslation('tasks');
  const today = useToday();
  return (
    <Screen title={t('timeline.title')} subtitle={t('timeline.subtitle')}>
      <List
        data={Array.from({ length: DAY_COUNT }, (_, index) =>
          addDays(today, index),
        )}
        keyExtractor={date => date}
        renderItem={({ item: date }) => (
          <TimelineDay
            date={date}
            isToday={date === today}
            onOpenTask={onOpenTask}
          />
        )}
      />
    </Screen>
  );
}

function TimelineDay({
  date,
  isToday,
  onOpenTask,
}: Props & { date: CalendarDate; isToday: boolean }) {
  const styles = useStyles();
  const { t } = useTranslation('tasks');
  const { openNewTask } = useTaskSheets();
  const tasks = useIndexedRecords('tasks', 'dueDate', date)
    .filter(task => task.status === 'open')
    .sort(compareOpenTasks);
  const dateColor = isToday ? 'onPrimary' : 'heading';

  return (
    <View style={styles.day}>
      <View style={styles.rail}>
        <SpringPressable
          aria-label={t('newTaskOn', { date: formatDate(date, 'long') })}
          onPress={() => openNewTask({ dueDate: date })}
          style={[styles.date, isToday && styles.today]}
        >
          <Text
            variant="badge"
            color={isToday ? dateColor : 'muted'}
            isFixedSize
          >
            {formatDate(date, 'weekdayShort')}
          </Text>
          <Text variant="bodyStrong" color={dateColor} isFixedSize>
            {formatDate(date, 'dayOfMonth')}
          </Text>
        </SpringPressable>
        <View style={styles.line} />
      </View>
      <View style={styles.tasks}>
        {tasks.slice(0, MAX_TASKS_PER_DAY).map(task => (
          <SpringPressable
            key={task.id}
            onPress={() => onOpenTask(task.id)}
            style={styles.card}
          >
            <Text variant="callout" numberOfLines={1} style={styles.title}>
              {task.title}
            </Text>
            {task.urgency === 'high' && (
              <Icon name="alert-circle-outline" size="sm" color="danger" />
            )}
          </SpringPressable>
        ))}
        {tasks.length > MAX_TASKS_PER_DAY && (
          <Text variant="metadata" color="muted" style={styles.note}>
            {t('timeline.more', { count: tasks.length - MAX_TASKS_PER_DAY })}
          </Text>
        )}
        {tasks.length === 0 && <View style={styles.emptyRule} />}
      </View>
    </View>
  );
}

const useStyles = createStyleHook(
  ({ colors, radii, shadows, sizes, spacing }) => ({
    day: {
      flexDirection: 'row',
      gap: spacing.md,
      paddingHorizontal: spacing.xxl,
      paddingTop: spacing.xs,
    },
    rail: { alignItems: 'center', gap: spacing.xs },
    date: {
      alignItems: 'center',
      justifyContent: 'center',
      width: sizes.headerButton,
      minHeight: sizes.headerButton,
      borderRadius: radii.group,
    },
    today: { backgroundColor: colors.primary },
    line: {
      flex: 1,
      width: sizes.borderThick,
      minHeight: spacing.sm,
      borderRadius: radii.full,
      backgroundColor: colors.hairline,
    },
    tasks: {
      flex: 1,
      gap: spacing.xs,
      paddingTop: spacing.xxs,
      paddingBottom: spacing.md,
    },
    card: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      minHeight: sizes.touchTarget,
      paddingHorizontal: spacing.md,
      borderRadius: radii.group,
      backgroundColor: colors.surface,
      boxShadow: shadows.card,
    },
    emptyRule: {
      height: sizes.border,
      marginTop: sizes.touchTarget / 2,
      backgroundColor: colors.hairline,
    },
    title: { flex: 1 },
    note: { padding: spacing.md },
  }),
);
