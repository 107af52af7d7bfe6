import type { PageConfiguration } from '../src/components/richText/bridgeProtocol';
import { themes } from '../src/theme/theme';
import {
  durationsMs,
  noteTypography,
  radii,
  sizes,
  spacing,
  typography,
} from '../src/theme/tokens';

const BELL_PATH = 'M6 10a6 6 0 0 1 12 0v4l2 3H4l2-3zM10 21h4';
const WARNING_PATH = 'M12 3l10 17H2zM12 10v4M12 17v.1';
const CLOCK_PATH = 'M12 3a9 9 0 1 0 .1 0M12 7v5l3 2';

function createIconUrl(path: string, color: string): string {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 24 24"><path d="${path}" fill="none" stroke="${color}" stroke-width="2.2" stroke-linecap="round" stroke-linejoin="round"/></svg>`;
  return `url("data:image/svg+xml,${encodeURIComponent(svg)}")`;
}

/** A heading grows by as many points as the body, as the system's titles do; doubled, one word would fill a line. */
function scaleFontSize(size: number, fontScale: number): number {
  return size + Math.min(size, noteTypography.body) * (fontScale - 1);
}

/** Publishes the theme tokens as the custom properties that styles.css reads. */
export function applyAppearance({ scheme, fontScale }: PageConfiguration) {
  const { style } = document.documentElement;
  function setProperties<Value>(
    prefix: string,
    values: Record<string, Value>,
    format: (value: Value) => string,
  ) {
    for (const [name, value] of Object.entries(values)) {
      style.setProperty(`--${prefix}-${name}`, format(value));
    }
  }
  const formatPixels = (value: number) => `${value}px`;
  const { lineHeightRatio, ...fontSizes } = noteTypography;
  const { colors } = themes[scheme];

  setProperties('color', colors, String);
  style.setProperty('--icon-bell', createIconUrl(BELL_PATH, colors.link));
  style.setProperty(
    '--icon-warning',
    createIconUrl(WARNING_PATH, colors.warning),
  );
  style.setProperty(
    '--icon-clock',
    createIconUrl(CLOCK_PATH, colors.secondary),
  );
  setProperties('space', spacing, formatPixels);
  setProperties('radius', radii, formatPixels);
  setProperties('size', sizes, formatPixels);
  setProperties(
    'font',
    { ...fontSizes, chip: typography.metadata.fontSize },
    size => formatPixels(scaleFontSize(size, fontScale)),
  );
  style.setProperty('--line-height', String(lineHeightRatio));
  style.colorScheme = scheme;
}

/** Scrolls `element` to the middle of the page and highlights it briefly. */
export function flashElement(element: Element) {
  const color =
    document.documentElement.style.getPropertyValue('--color-highlight');
  const highlighted = {
    backgroundColor: color,
    boxShadow: `0 0 0 ${spacing.xs}px ${color}`,
  };
  element.scrollIntoView({ block: 'center' });
  element.animate(
    [
      { ...highlighted, offset: 0 },
      { ...highlighted, offset: 0.6 },
    ],
    durationsMs.pulse * 3,
  );
}
