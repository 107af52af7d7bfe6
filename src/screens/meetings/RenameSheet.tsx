import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Meeting } from '../../api';
import { Sheet, SheetHeader, TextField } from '../../components';
import { MAX_MEETING_TITLE_LENGTH } from '../../domain/meeting';
import { useActions } from '../../store';

type FormProps = { title: string; onSave: (title: string) => void };
type Props = { meeting: Meeting; isOpen: boolean; onClose: () => void };

export function RenameSheet({ meeting, isOpen, onClose }: Props) {
  const actions = useActions();
  return (
    <Sheet isOpen={isOpen} onClose={onClose}>
      <RenameForm
        title={meeting.title}
        onSave={title => {
          actions.updateMeeting(meeting.id, { title });
          onClose();
        }}
      />
    </Sheet>
  );
}

function RenameForm({ title, onSave }: FormProps) {
  const { t } = useTranslation(['meetings', 'common']);
  const [text, setText] = useState(title);
  const isEmpty = text.trim() === '';
  function saveTitle() {
    if (!isEmpty) {
      onSave(text.trim());
    }
  }
  return (
    <>
      <SheetHeader
        title={t('rename.title')}
        doneLabel={t('common:save')}
        isDoneDisabled={isEmpty}
        onDone={saveTitle}
      />
      <TextField
        autoFocus
        selectTextOnFocus
        label={t('rename.label')}
        error={isEmpty ? t('rename.empty') : null}
        maxLength={MAX_MEETING_TITLE_LENGTH}
        returnKeyType="done"
        value={text}
        onChangeText={setText}
        onSubmitEditing={saveTitle}
      />
    </>
  );
}
