import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Task } from '../../api';
import { Icon, Text } from '../../components';
import { toCalendarDate } from '../../domain/calendarDate';
import { useIsLargeText } from '../../hooks/useFontScale';
import { useToday } from '../../hooks/useToday';
import { formatDate, formatRelativeDay } from '../../i18n/formatDate';
import { sourceIcons } from '../../navigation';
import { useEntities, useEntity } from '../../store';
import { createStyleHook, type ColorName } from '../../theme';

export type TaskMetadataProps = {
  task: Task;
  /** Each of these omits what the surrounding screen or heading already says. */
  isDateHidden?: boolean;
  isOriginHidden?: boolean;
  hiddenEntityId?: string;
};

/** The date, project, people and origin icon; nothing when the task has none. */
export function TaskMetadata({
  task,
  isDateHidden,
  isOriginHidden,
  hiddenEntityId,
}: TaskMetadataProps) {
  const styles = useStyles();
  const { t } = useTranslation('tasks');
  const project = useEntity(task.projectId);
  const people = useEntities(task.personIds).filter(
    person => person.id !== hiddenEntityId,
  );
  const isLargeText = useIsLargeText();
  const today = useToday();

  const parts: { text: string; color: ColorName }[] = [];
  if (task.completedAt && !isDateHidden) {
    const date = formatRelativeDay(toCalendarDate(task.completedAt), today);
    parts.push({ text: t('completedOn', { date }), color: 'muted' });
  } else if (task.dueDate && !isDateHidden) {
    const isOverdue = task.status === 'open' && task.dueDate < today;
    parts.push({
      text: formatRelativeDay(task.dueDate, today),
      color: isOverdue ? 'danger' : 'muted',
    });
  }
  if (project && project.id !== hiddenEntityId) {
    parts.push({ text: project.name, color: 'project' });
  }
  if (people.length > 0) {
    parts.push({
      text: people.map(person => person.name).join(', '),
      color: 'muted',
    });
  }
  const hasOrigin = task.sourceType !== 'manual' && !isOriginHidden;
  if (parts.length === 0 && hasOrigin && task.sourceDate) {
    parts.push({
      text:
        task.sourceDate === today
          ? t('notedToday')
          : t('notedOn', { date: formatDate(task.sourceDate, 'dayMonth') }),
      color: 'muted',
    });
  }
  if (parts.length === 0) {
    return null;
  }

  return (
    <View style={styles.line}>
      <Text
        variant="metadata"
        color="muted"
        numberOfLines={isLargeText ? 2 : 1}
        style={styles.text}
      >
        {parts.map(({ text, color }, index) => (
          <Fragment key={index}>
            {index > 0 && ' · '}
            <Text variant="metadata" color={color}>
              {text}
            </Text>
          </Fragment>
        ))}
      </Text>
      {hasOrigin && (
        <Icon name={sourceIcons[task.sourceType]} size="xs" color="muted" />
      )}
    </View>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  text: { flexShrink: 1 },
}));
