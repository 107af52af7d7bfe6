import { useTranslation } from 'react-i18next';
import type { Document } from '../../api';
import type { NewStroke } from '../../api/schema.gen';
import { showToast } from '../../components';
import { getCropRectangle, getSvgPath } from '../../domain/canvas/stroke';
import { compareDrawingOrder } from '../../domain/canvas/tiles';
import { usePlatform } from '../../platform';
import { useWorkspace } from '../../store';
import { lightPalette } from '../../theme';
import { getStrokeFill } from './strokeFill';

/** Dark ink on white in either theme, so that the image prints. */
function formatSvg(strokes: readonly NewStroke[]): string {
  const { x, y, width, height } = getCropRectangle(strokes);
  const paths = [...strokes].sort(compareDrawingOrder).map(stroke => {
    const { fill, fillOpacity } = getStrokeFill(stroke, lightPalette);
    const path = getSvgPath(stroke);
    return `<path d="${path}" fill="${fill}" fill-opacity="${fillOpacity}"/>`;
  });
  const size = `width="${width}" height="${height}"`;
  return [
    `<svg xmlns="http://www.w3.org/2000/svg" ${size} viewBox="${x} ${y} ${width} ${height}">`,
    `<rect x="${x}" y="${y}" ${size} fill="${lightPalette.surface}"/>`,
    ...paths,
    '</svg>',
  ].join('\n');
}

/** Returns a function that offers the canvas to the system's save dialog, as an SVG file. */
export function useSaveCanvasImage({ id, title }: Document) {
  const { t } = useTranslation('canvas');
  const { files } = usePlatform();
  const { strokes: strokeTable } = useWorkspace().tables;
  return async () => {
    await strokeTable.whenHydrated();
    const strokes = strokeTable.list('documentId', id);
    if (strokes.length === 0) {
      showToast({ message: t('nothingToSave') });
      return;
    }
    const path = `exports/${id}.svg`;
    try {
      await files.writeText(path, formatSvg(strokes));
      await files
        .saveCopy({ path, name: `${title}.svg`, mimeType: 'image/svg+xml' })
        .finally(() => files.remove(path));
    } catch (error) {
      console.warn(`Saving canvas ${id} as an image failed`, error);
      showToast({ message: t('saveImageFailed'), isError: true });
    }
  };
}
