import { darkPalette, lightPalette, tones, type ColorName } from './palette';

const MIN_TEXT_CONTRAST = 4.5;

/** WCAG 2 relative luminance. */
function getLuminance(hexColor: string): number {
  const [red, green, blue] = [1, 3, 5].map(offset => {
    const channel = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045
      ? channel / 12.92
      : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(left: string, right: string): number {
  const values = [getLuminance(left) + 0.05, getLuminance(right) + 0.05];
  return Math.max(...values) / Math.min(...values);
}

const textColors: ColorName[] = [
  'heading',
  'text',
  'muted',
  ...Object.values(tones).map(tone => tone.foreground),
];
const grounds: ColorName[] = ['canvas', 'surface', 'sheet', 'surfaceMuted'];
const selectedRowColors: ColorName[] = ['text', 'muted', 'danger', 'project'];

const pairs: [ColorName, ColorName][] = [
  ...textColors.flatMap(text =>
    grounds.map((ground): [ColorName, ColorName] => [text, ground]),
  ),
  ...selectedRowColors.map((text): [ColorName, ColorName] => [
    text,
    'activeTab',
  ]),
  ...Object.values(tones).map(
    ({ foreground, fill }): [ColorName, ColorName] => [foreground, fill],
  ),
  ['onPrimary', 'primary'],
  ['onPrimary', 'success'],
  ['onPrimary', 'link'],
  ['onRecording', 'recording'],
  ['heading', 'highlight'],
  ['muted', 'track'],
  ['link', 'track'],
];

test.each([
  ['light', lightPalette],
  ['dark', darkPalette],
])('every text pair of the %s palette reaches WCAG AA', (_scheme, palette) => {
  expect(
    pairs.filter(
      ([text, ground]) =>
        getContrast(palette[text], palette[ground]) < MIN_TEXT_CONTRAST,
    ),
  ).toEqual([]);
});
