import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';
import type { Document } from '../../api';
import { DetailCard, Icon, SettingsRow, showToast } from '../../components';
import { findWebLink } from '../../domain/documents';
import { usePlatform } from '../../platform';
import { createStyleHook } from '../../theme';
import { CanvasPreview } from '../canvas/CanvasPreview';
import { DocumentImage } from './DocumentImage';
import type { DocumentState } from './useDocumentState';
import { useSaveCopy } from './useSaveCopy';

const PREVIEW_STROKE_COUNT = 600;
const BYTES_PER_KILOBYTE = 1024;

function CanvasCard({ documentId }: { documentId: string }) {
  const styles = useStyles();
  const { t } = useTranslation('canvas');
  const navigation = useNavigation();
  const openCanvas = () => navigation.navigate('Canvas', { documentId });
  return (
    <DetailCard>
      <Pressable aria-hidden onPress={openCanvas} style={styles.canvas}>
        <CanvasPreview
          documentId={documentId}
          maxStrokeCount={PREVIEW_STROKE_COUNT}
        />
      </Pressable>
      <SettingsRow icon="draw" label={t('open')} onPress={openCanvas} />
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

type FileCardProps = {
  documentId: string;
  file: NonNullable<DocumentState['file']>;
};

function FileCard({ documentId, file }: FileCardProps) {
  const { t } = useTranslation('documents');
  const saveCopy = useSaveCopy(documentId);
  const kilobytes = Math.ceil(file.byteCount / BYTES_PER_KILOBYTE);
  const size =
    kilobytes < BYTES_PER_KILOBYTE
      ? t('kilobytes', { value: kilobytes })
      : t('megabytes', { value: (kilobytes / BYTES_PER_KILOBYTE).toFixed(1) });
  return (
    <DetailCard>
      <SettingsRow
        icon="file-document-outline"
        label={file.name}
        description={size}
        trailing={<Icon name="tray-arrow-down" color="link" />}
        accessory="none"
        onPress={() => saveCopy(file)}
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
      <FileCard documentId={record.id} file={file} />
    </>
  );
}

const useStyles = createStyleHook(({ spacing }) => ({
  canvas: { aspectRatio: 4 / 3, padding: spacing.md },
}));
