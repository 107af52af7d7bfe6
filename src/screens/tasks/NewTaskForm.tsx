import { useMemo, type RefObject } from 'react';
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
import { createNameIndex, findTitleEntities } from '../../domain/titleEntities';
import { useRetainedDraft } from '../../hooks/useRetainedDraft';
import { useToday } from '../../hooks/useToday';
import { useRecords } from '../../store';
import type { NewTaskFields } from '../../store/actions/taskMutations';
import { createStyleHook } from '../../theme';
import { TaskFieldsCard, type TaskFields } from './TaskFieldsCard';

/** A field is absent until the user chooses it; until then it follows the title. */
export type TaskDraft = Partial<TaskFields> & { title: string };

type Props = {
  draftRef: RefObject<TaskDraft | null>;
  onSubmit: (fields: NewTaskFields) => void;
};

export function NewTaskForm({ draftRef, onSubmit }: Props) {
  const { t } = useTranslation(['tasks', 'common']);
  const styles = useStyles();
  const today = useToday();
  const entities = useRecords('entities');
  const nameIndex = useMemo(() => createNameIndex(entities), [entities]);
  const [draft, updateDraft] = useRetainedDraft(draftRef, { title: '' });
  const title = collapseWhitespace(draft.title);
  const fields: TaskFields = {
    dueDate: null,
    urgency: 'normal',
    ...findTitleEntities(title, nameIndex),
    ...draft,
  };
  const isDateChosen = draft.dueDate !== undefined;
  const submit = () => {
    if (title !== '') {
      onSubmit({
        ...fields,
        title,
        readDateFromTitleOn: isDateChosen ? undefined : today,
      });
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
            placeholder={t('newTitlePlaceholder')}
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
      <TaskFieldsCard
        fields={fields}
        noDateLabel={isDateChosen ? undefined : t('dateFromTitle')}
        onChange={updateDraft}
      />
    </>
  );
}

const useStyles = createStyleHook(({ sizes, spacing }) => ({
  title: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.xs },
}));
