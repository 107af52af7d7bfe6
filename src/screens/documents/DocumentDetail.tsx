import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Document } from '../../api';
import { Screen, ScrollContent } from '../../components';
import { formatDate } from '../../i18n/formatDate';
import { useRecord } from '../../store';
import { createStyleHook } from '../../theme';
import { DocumentContent } from './DocumentContent';
import { DocumentText, DocumentTitle } from './DocumentFields';
import { DocumentFindings } from './DocumentFindings';
import { DocumentMenu } from './DocumentMenu';
import { DocumentStatusBanner } from './DocumentStatusBanner';
import { MissingDocument } from './MissingDocument';
import { useDocumentState } from './useDocumentState';

function LoadedDocument({ record }: { record: Document }) {
  const styles = useStyles();
  const { t } = useTranslation(['documents', 'common']);
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const state = useDocumentState(record);
  const { form, file, upload, status } = state;
  // Text typed now would compete with the text that the server is about to read.
  const isTextPending =
    !record.text &&
    (upload?.failure === null || (file && status === 'reading'));

  return (
    <Screen
      title={t(`kinds.${form}`)}
      subtitle={formatDate(record.createdAt, 'dayMonthYear')}
      actions={[
        {
          icon: 'dots-horizontal',
          label: t('common:more'),
          onPress: () => setIsMenuOpen(true),
        },
      ]}
    >
      <ScrollContent>
        <View style={styles.title}>
          <DocumentTitle record={record} />
        </View>
        <DocumentStatusBanner record={record} state={state} />
        <DocumentContent record={record} state={state} />
        <DocumentFindings documentId={record.id} />
        {!isTextPending && <DocumentText record={record} />}
      </ScrollContent>
      <DocumentMenu
        record={record}
        file={file}
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
      />
    </Screen>
  );
}

export function DocumentDetail({ documentId }: { documentId: string }) {
  const record = useRecord('documents', documentId);
  return record ? (
    <LoadedDocument record={record} />
  ) : (
    <MissingDocument documentId={documentId} />
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  title: { marginBottom: -spacing.sm, paddingHorizontal: spacing.xs },
}));
