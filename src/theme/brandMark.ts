import { lightPalette } from './palette';

/** Daymark's mark: a sun rising over the lines of a note, in a 48 × 48 box. */
export const brandMark = {
  size: 48,
  sunPath:
    'M9 24.5a15 15 0 0 1 30 0a1.5 1.5 0 0 1-1.5 1.5h-27A1.5 1.5 0 0 1 9 24.5z',
  linesPath:
    'M5.25 29.5h37.5a2.25 2.25 0 0 1 0 4.5H5.25a2.25 2.25 0 0 1 0-4.5z' +
    'M5.25 37.5h21.5a2.25 2.25 0 0 1 0 4.5H5.25a2.25 2.25 0 0 1 0-4.5z',
  sunColor: '#f5a524',
  linesColor: lightPalette.onPrimary,
  backgroundColor: lightPalette.primary,
};
