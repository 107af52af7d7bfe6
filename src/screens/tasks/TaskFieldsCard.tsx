import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Task } from '../../api';
import {
  CardSection,
  DetailCard,
  SegmentedControl,
  SettingsRow,
} from '../../components';
import { URGENCIES } from '../../domain/taskGroups';
import { useToday } from '../../hooks/useToday';
import { formatRelativeDay } from '../../i18n/formatDate';
import { useEntities, useEntity } from '../../store';
import { EntityPickerSheet } from '../atlas/EntityPickerSheet';
import { DueDateSheet } from './DueDateSheet';

export type TaskFields = Pick<
  Task,
  'dueDate' | 'urgency' | 'projectId' | 'personIds'
>;

type Props = {
  fields: TaskFields;
  isDone?: boolean;
  /** Replaces "None" as the value of an absent due date. */
  noDateLabel?: string;
  onChange: (changes: Partial<TaskFields>) => void;
};

/** The due date, project, people and urgency of a new or an existing task. */
export function TaskFieldsCard({
  fields,
  isDone,
  noDateLabel,
  onChange,
}: Props) {
  const { t } = useTranslation(['tasks', 'common']);
  const today = useToday();
  const project = useEntity(fields.projectId);
  const people = useEntities(fields.personIds);
  const personIds = people.map(person => person.id);
  const isOverdue =
    !isDone && fields.dueDate !== null && fields.dueDate < today;
  const dateColor = isOverdue ? 'danger' : 'text';
  const [openPicker, setOpenPicker] = useState<
    'date' | 'project' | 'people' | null
  >(null);
  const closePicker = () => setOpenPicker(null);

  const toggleProject = (id: string) => {
    closePicker();
    onChange({ projectId: id === project?.id ? null : id });
  };
  const togglePerson = (id: string) =>
    onChange({
      personIds: personIds.includes(id)
        ? personIds.filter(other => other !== id)
        : [...personIds, id],
    });

  return (
    <>
      <DetailCard>
        <SettingsRow
          icon="calendar-blank-outline"
          label={t('dueDate')}
          value={
            fields.dueDate
              ? formatRelativeDay(fields.dueDate, today)
              : noDateLabel ?? t('common:none')
          }
          valueColor={fields.dueDate ? dateColor : 'muted'}
          onPress={() => setOpenPicker('date')}
        />
        <SettingsRow
          icon="flag-outline"
          label={t('project')}
          value={project?.name ?? t('common:none')}
          valueColor={project ? 'project' : 'muted'}
          onPress={() => setOpenPicker('project')}
        />
        <SettingsRow
          icon="account-multiple-outline"
          label={t('people')}
          value={
            people.map(person => person.name).join(', ') || t('common:none')
          }
          valueColor={people.length > 0 ? 'person' : 'muted'}
          onPress={() => setOpenPicker('people')}
        />
        <>
          <SettingsRow icon="alert-circle-outline" label={t('urgency')} />
          <CardSection isAttached>
            <SegmentedControl
              options={URGENCIES.map(value => ({
                value,
                label: t(`urgencies.${value}`),
              })).reverse()}
              value={fields.urgency}
              onChange={urgency => onChange({ urgency })}
            />
          </CardSection>
        </>
      </DetailCard>
      <DueDateSheet
        isOpen={openPicker === 'date'}
        title={t('dueDate')}
        dueDate={fields.dueDate}
        onSelect={dueDate => onChange({ dueDate })}
        onClose={closePicker}
      />
      <EntityPickerSheet
        isOpen={openPicker === 'project'}
        title={t('project')}
        kind="project"
        selectedIds={project ? [project.id] : []}
        onSelect={toggleProject}
        onClose={closePicker}
      />
      <EntityPickerSheet
        isOpen={openPicker === 'people'}
        title={t('people')}
        kind="person"
        selectedIds={personIds}
        onSelect={togglePerson}
        onClose={closePicker}
      />
    </>
  );
}
