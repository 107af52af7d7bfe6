import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Image, View } from 'react-native';
import { GestureDetector, usePinchGesture } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import type { Document } from '../../api';
import { Banner } from '../../components';
import { useDownload } from '../../store';
import { createStyleHook, useTheme } from '../../theme';
import { documentSizes } from '../../theme/documentTokens';

const DEFAULT_ASPECT_RATIO = 4 / 3;
const MAX_ZOOM = 5;

function useAspectRatio(uri?: string) {
  const [aspectRatio, setAspectRatio] = useState(DEFAULT_ASPECT_RATIO);
  useEffect(() => {
    if (uri) {
      Image.getSize(
        uri,
        (width, height) => setAspectRatio(width / height),
        error => console.warn('Reading the image size failed', error),
      );
    }
  }, [uri]);
  return aspectRatio;
}

/** Magnifies around the fingers during a pinch, and returns afterwards. */
function usePinchZoom() {
  const scale = useSharedValue(1);
  const origin = useSharedValue([0, 0, 0]);
  const gesture = usePinchGesture({
    onUpdate(event) {
      'worklet';
      scale.value = Math.min(MAX_ZOOM, Math.max(1, event.scale));
      origin.value = [event.focalX, event.focalY, 0];
    },
    onFinalize() {
      'worklet';
      scale.value = withTiming(1);
    },
  });
  const style = useAnimatedStyle(() => ({
    transformOrigin: origin.value,
    transform: [{ scale: scale.value }],
  }));
  return { gesture, style };
}

/** A photo in full, or the thumbnail of another file, such as a PDF's first page. */
export function DocumentImage({
  record,
  isPhoto,
}: {
  record: Document;
  isPhoto: boolean;
}) {
  const styles = useStyles();
  const { t } = useTranslation(['documents', 'common']);
  const { colors } = useTheme();
  const { uri, hasFailed, retry } = useDownload(
    isPhoto ? 'documentFile' : 'documentThumbnail',
    record.id,
  );
  const aspectRatio = useAspectRatio(uri);
  const zoom = usePinchZoom();

  if (hasFailed) {
    return (
      <Banner
        icon="image-off-outline"
        message={t('imageUnavailable')}
        action={{ label: t('common:retry'), onPress: retry }}
      />
    );
  }
  const maxWidth = documentSizes.maxImageHeight * aspectRatio;
  return (
    <GestureDetector gesture={zoom.gesture} touchAction="pan-y">
      <View
        collapsable={false}
        style={[styles.frame, { aspectRatio, maxWidth }]}
      >
        {uri ? (
          <Animated.Image
            source={{ uri }}
            accessible
            aria-label={record.title}
            style={[styles.image, zoom.style]}
          />
        ) : (
          <ActivityIndicator
            aria-label={t('common:loading')}
            color={colors.muted}
          />
        )}
      </View>
    </GestureDetector>
  );
}

const useStyles = createStyleHook(({ colors, radii, sizes }) => ({
  frame: {
    alignSelf: 'center',
    justifyContent: 'center',
    width: '100%',
    overflow: 'hidden',
    borderRadius: radii.dialog,
    borderWidth: sizes.border,
    borderColor: colors.hairline,
    backgroundColor: colors.surfaceMuted,
  },
  image: { width: '100%', height: '100%' },
}));
