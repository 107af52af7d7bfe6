import type { Page } from '@playwright/test';

type Fiber = {
  return: Fiber | null;
  memoizedProps?: {
    allowFontScaling?: boolean;
    maxFontSizeMultiplier?: number;
  } | null;
};

/** Sets the `fontScale` that `useWindowDimensions` reports. */
function setReportedFontScale(page: Page, fontScale: number): Promise<void> {
  return page.evaluate(scale => {
    document.documentElement.dataset.fontScale = String(scale);
    window.visualViewport?.dispatchEvent(new Event('resize'));
  }, fontScale);
}

/**
 * Imitates the system font scale, which react-native-web ignores. Each text's
 * limit is read from its React props. Returns a function that undoes the scaling.
 */
export async function scaleText(
  page: Page,
  fontScale: number,
): Promise<() => Promise<void>> {
  await setReportedFontScale(page, fontScale);
  const styleSheet = await page.evaluateHandle(scale => {
    const texts = [
      ...document.querySelectorAll<HTMLElement>(
        '#root [dir="auto"], #root [dir="auto"] span, input, textarea',
      ),
    ];
    const rules = texts.map((element, index) => {
      let fiber: Fiber | null = Object.entries(element).find(([key]) =>
        key.startsWith('__reactFiber'),
      )?.[1];
      while (
        fiber &&
        fiber.memoizedProps?.allowFontScaling !== false &&
        !fiber.memoizedProps?.maxFontSizeMultiplier
      ) {
        fiber = fiber.return;
      }
      const props = fiber?.memoizedProps;
      const factor =
        props?.allowFontScaling === false
          ? 1
          : Math.min(scale, props?.maxFontSizeMultiplier ?? scale);
      const { fontSize, lineHeight } = getComputedStyle(element);
      element.dataset.scaled = String(index);
      return `[data-scaled="${index}"] { font-size: calc(${fontSize} * ${factor}) !important; line-height: calc(${lineHeight} * ${factor}) !important }`;
    });
    return document.head.appendChild(
      Object.assign(document.createElement('style'), {
        textContent: rules.join('\n'),
      }),
    );
  }, fontScale);
  return async () => {
    await styleSheet.evaluate(element => element.remove());
    await setReportedFontScale(page, 1);
  };
}
