import { Image, StyleSheet, View } from 'react-native';
import type { Document } from '../../api';
import { Icon } from '../../components';
import { useDownload } from '../../store';
import { createStyleHook } from '../../theme';
import { documentSizes } from '../../theme/documentTokens';
import { CanvasPreview } from '../canvas/CanvasPreview';
import type { DocumentState } from './useDocumentState';

const THUMBNAIL_STROKE_COUNT = 80;

const ICONS = {
  photo: 'image-outline',
  file: 'file-document-outline',
  link: 'link-variant',
  text: 'text',
} as const;

interface Props {
  record: Document;
  state: DocumentState;
}

export function DocumentThumbnail({ record, state: { form, upload } }: Props) {
  const styles = useStyles();
  const hasImage = upload ? form === 'photo' : record.file?.hasThumbnail;
  const { uri } = useDownload('documentThumbnail', hasImage ? record.id : null);
  return (
    <View aria-hidden style={styles.frame}>
      {form === 'canvas' ? (
        <CanvasPreview
          documentId={record.id}
          maxStrokeCount={THUMBNAIL_STROKE_COUNT}
        />
      ) : (
        <Icon name={ICONS[form]} color="muted" />
      )}
      {uri && (
        <Image
          source={{ uri }}
          resizeMethod="resize"
          style={StyleSheet.absoluteFill}
        />
      )}
    </View>
  );
}

const useStyles = createStyleHook(({ colors, radii, sizes }) => ({
  frame: {
    alignItems: 'center',
    justifyContent: 'center',
    alignSelf: 'flex-start',
    overflow: 'hidden',
    width: documentSizes.thumbnail,
    height: documentSizes.thumbnail,
    borderRadius: radii.button,
    borderWidth: sizes.border,
    borderColor: colors.hairline,
    backgroundColor: colors.surface,
  },
}));
