import { useTranslation } from 'react-i18next';
import type { Task } from '../../api';
import { BareTextInput } from '../../components';
import { collapseWhitespace } from '../../domain/collapseWhitespace';
import { MAX_TASK_TITLE_LENGTH } from '../../domain/taskGroups';
import { useAutosavedText } from '../../hooks/useAutosavedText';
import { useWorkspace } from '../../store';
import { createStyleHook } from '../../theme';

/** An emptied title keeps the last saved one. */
export function TaskTitleInput({ task }: { task: Task }) {
  const styles = useStyles();
  const { t } = useTranslation('tasks');
  const { actions, tables } = useWorkspace();
  const inputProps = useAutosavedText(task.title, text => {
    const title = collapseWhitespace(text);
    const storedTask = tables.tasks.get(task.id);
    if (title !== '' && storedTask && storedTask.title !== title) {
      actions.updateTask(task.id, { title });
    }
  });

  return (
    <BareTextInput
      multiline
      scrollEnabled={false}
      submitBehavior="blurAndSubmit"
      returnKeyType="done"
      variant="heading"
      aria-label={t('titleLabel')}
      placeholder={t('titlePlaceholder')}
      maxLength={MAX_TASK_TITLE_LENGTH}
      {...inputProps}
      style={[styles.title, task.status === 'done' && styles.done]}
    />
  );
}

const useStyles = createStyleHook(({ colors, sizes, typography }) => {
  const padding = (sizes.touchTarget - typography.heading.lineHeight) / 2;
  return {
    title: {
      flex: 1,
      paddingTop: padding,
      paddingBottom: padding,
      lineHeight: typography.heading.lineHeight,
      color: colors.heading,
    },
    done: { color: colors.muted, textDecorationLine: 'line-through' },
  };
});
