import { useTranslation } from 'react-i18next';
import type { Document } from '../../api';
import { ListRow, Text } from '../../components';
import { toCalendarDate } from '../../domain/calendarDate';
import { collapseWhitespace } from '../../domain/collapseWhitespace';
import { findWebLink, getTitleFromText } from '../../domain/documents';
import { formatRelativeDay } from '../../i18n/formatDate';
import { DocumentThumbnail } from './DocumentThumbnail';
import { useDocumentState } from './useDocumentState';

const EXCERPT_LENGTH = 240;

const STATUS_COLORS = {
  waiting: 'warning',
  uploading: 'link',
  reading: 'link',
  uploadFailed: 'danger',
  unread: 'warning',
} as const;

interface Props {
  record: Document;
  today: string;
  isSelected: boolean;
  onOpen: (id: string) => void;
}

/** The start of the text, without what the title repeats. */
function getExcerpt({ title, text }: Document) {
  const start = collapseWhitespace(text.slice(0, EXCERPT_LENGTH));
  if (findWebLink(start) === start && getTitleFromText(start) === title) {
    return '';
  }
  return start.startsWith(title) ? start.slice(title.length).trim() : start;
}

export function DocumentRow({ record, today, isSelected, onOpen }: Props) {
  const { t } = useTranslation('documents');
  const state = useDocumentState(record);
  const { form, status } = state;
  const day = formatRelativeDay(toCalendarDate(record.createdAt), today);
  return (
    <ListRow
      title={record.title}
      subtitle={
        status ? (
          <Text
            variant="metadataStrong"
            color={isSelected ? 'secondary' : STATUS_COLORS[status]}
          >
            {t(`statuses.${status}`)}
          </Text>
        ) : (
          `${t(`kinds.${form}`)} · ${day}`
        )
      }
      excerpt={getExcerpt(record)}
      leading={<DocumentThumbnail record={record} state={state} />}
      isSelected={isSelected}
      onPress={() => onOpen(record.id)}
    />
  );
}
