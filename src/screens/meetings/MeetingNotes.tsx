import type { Ref } from 'react';
import { useTranslation } from 'react-i18next';
import type { Meeting } from '../../api';
import {
  RichTextEditor,
  type RichTextEditorHandle,
} from '../../components/richText/RichTextEditor';
import { useActions } from '../../store';

type Props = { meeting: Meeting; ref: Ref<RichTextEditorHandle> };

export function MeetingNotes({ meeting: { id, notesHtml }, ref }: Props) {
  const { t } = useTranslation('meetings');
  const actions = useActions();
  return (
    <RichTextEditor
      ref={ref}
      label={t('notes.label')}
      placeholder={t('notes.placeholder')}
      document={{
        id,
        html: notesHtml,
        onSave: change => actions.saveMeetingNotes(id, change),
      }}
    />
  );
}
