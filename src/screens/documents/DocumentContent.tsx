import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Document } from '../../api';
import { DetailCard, SettingsRow, showToast } from '../../components';
import { findWebLink } from '../../domain/documents';
import { usePlatform } from '../../platform';
import { createStyleHook } from '../../theme';
import { CanvasPreview } from '../canvas/CanvasPreview';
import { DocumentImage } from './DocumentImage';
import type { DocumentState } from './useDocumentState';

const PREVIEW_STROKE_COUNT = 600;
const BYTES_PER_KILOBYTE = 1024;

function CanvasCard({ documentId }: { documentId: string }) {
  const styles = useStyles();
  const { t } = useTranslation('canvas');
  const navigation = useNavigation();
  return (
    <DetailCard>
      <View aria-hidden style={styles.canvas}>
        <CanvasPreview
          documentId={documentId}
          maxStrokeCount={PREVIEW_STROKE_COUNT}
        />
      </View>
      <SettingsRow
        icon="draw"
        label={t('open')}
        onPress={() => navigation.navigate('Canvas', { documentId })}
      />
    </DetailCard>
  );
}

function LinkCard({ url }: { url: string }) {
  const { t } = useTranslation('documents');
  const { links } = usePlatform();
  const openLink = () =>
    links
      .openUrl(url)
      .catch(() => showToast({ message: t('openLinkFailed'), isError: true }));
  return (
    <DetailCard>
      <SettingsRow
        icon="open-in-new"
        label={t('openLink')}
        description={url.split('/')[2]}
        onPress={openLink}
      />
    </DetailCard>
  );
}

function FileCard({ name, byteCount }: { name: string; byteCount: number }) {
  const { t } = useTranslation('documents');
  const kilobytes = Math.ceil(byteCount / BYTES_PER_KILOBYTE);
  const size =
    kilobytes < BYTES_PER_KILOBYTE
      ? t('kilobytes', { value: kilobytes })
      : t('megabytes', { value: (kilobytes / BYTES_PER_KILOBYTE).toFixed(1) });
  return (
    <DetailCard>
      <SettingsRow
        icon="file-document-outline"
        label={name}
        description={size}
      />
    </DetailCard>
  );
}

interface Props {
  record: Document;
  state: DocumentState;
}

/** The thing that the document was made from. */
export function DocumentContent({ record, state: { form, file } }: Props) {
  if (form === 'canvas') {
    return <CanvasCard documentId={record.id} />;
  }
  if (!file) {
    const url = findWebLink(record.text);
    return url ? <LinkCard url={url} /> : null;
  }
  if (form === 'photo') {
    return <DocumentImage record={record} isPhoto />;
  }
  return (
    <>
      {record.file?.hasThumbnail && (
        <DocumentImage record={record} isPhoto={false} />
      )}
      <FileCard name={file.name} byteCount={file.byteCount} />
    </>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  canvas: { aspectRatio: 4 / 3, padding: spacing.md },
}));
