import type { RefObject } from 'react';
import { useTranslation } from 'react-i18next';
import {
  BareTextInput,
  CardSection,
  Chip,
  ChipGroup,
  DetailCard,
  SheetHeader,
} from '../../components';
import { collapseWhitespace } from '../../domain/collapseWhitespace';
import {
  getDateShortcuts,
  MAX_TASK_TITLE_LENGTH,
} from '../../domain/taskGroups';
import { useRetainedDraft } from '../../hooks/useRetainedDraft';
import { useToday } from '../../hooks/useToday';
import { createStyleHook } from '../../theme';
import { TaskFieldsCard, type TaskFields } from './TaskFieldsCard';

export type TaskDraft = TaskFields & { title: string };

export const EMPTY_TASK_DRAFT: TaskDraft = {
  title: '',
  dueDate: null,
  urgency: 'normal',
  projectId: null,
  personIds: [],
};

type Props = {
  draftRef: RefObject<TaskDraft | null>;
  onSubmit: (draft: TaskDraft) => void;
};

export function NewTaskForm({ draftRef, onSubmit }: Props) {
  const { t } = useTranslation(['tasks', 'common']);
  const styles = useStyles();
  const today = useToday();
  const [draft, updateDraft] = useRetainedDraft(draftRef, EMPTY_TASK_DRAFT);
  const title = collapseWhitespace(draft.title);
  const submit = () => {
    if (title !== '') {
      onSubmit({ ...draft, title });
    }
  };

  return (
    <>
      <SheetHeader
        title={t('newTask')}
        doneLabel={t('common:add')}
        isDoneDisabled={title === ''}
        onDone={submit}
      />
      <DetailCard>
        <CardSection>
          <BareTextInput
            autoFocus
            aria-label={t('titleLabel')}
            placeholder={t('titlePlaceholder')}
            value={draft.title}
            maxLength={MAX_TASK_TITLE_LENGTH}
            returnKeyType="done"
            onChangeText={text => updateDraft({ title: text })}
            onSubmitEditing={submit}
            style={styles.title}
          />
          <ChipGroup>
            {getDateShortcuts(today).map(({ name, date }) => (
              <Chip
                key={name}
                label={t(`shortcuts.${name}`)}
                isSelected={date === draft.dueDate}
                onPress={() =>
                  updateDraft({ dueDate: date === draft.dueDate ? null : date })
                }
              />
            ))}
          </ChipGroup>
        </CardSection>
      </DetailCard>
      <TaskFieldsCard fields={draft} onChange={updateDraft} />
    </>
  );
}

const useStyles = createStyleHook(({ sizes, spacing }) => ({
  title: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.xs },
}));
