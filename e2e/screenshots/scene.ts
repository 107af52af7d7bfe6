import AxeBuilder from '@axe-core/playwright';
import type { Page } from '@playwright/test';
import { expect, test, viewports } from '../support';
import { scaleText } from './scaleText';

const SCREENSHOT_DIRECTORY = 'build/screenshots';

const SETTLE_MS = 400;

type Variant = {
  name: string;
  viewport: keyof typeof viewports;
  colorScheme: 'light' | 'dark';
  isScanned?: boolean;
  fontScale?: number;
};

const phoneVariants: Variant[] = [
  {
    name: 'phone-light',
    viewport: 'phone',
    colorScheme: 'light',
    isScanned: true,
  },
  {
    name: 'phone-dark',
    viewport: 'phone',
    colorScheme: 'dark',
    isScanned: true,
  },
  { name: 'phone-small', viewport: 'smallPhone', colorScheme: 'light' },
  {
    name: 'phone-text200',
    viewport: 'phone',
    colorScheme: 'light',
    fontScale: 2,
  },
];

const tabletVariants: Variant[] = [
  {
    name: 'tablet-light',
    viewport: 'tabletLandscape',
    colorScheme: 'light',
    isScanned: true,
  },
  { name: 'tablet-dark', viewport: 'tabletLandscape', colorScheme: 'dark' },
  { name: 'tablet-portrait', viewport: 'tabletPortrait', colorScheme: 'light' },
];

export function isTablet(): boolean {
  return test.info().project.name === 'tablet';
}

async function findSeriousViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    // A web view's page treats every message as the app's, so axe must not message it.
    .options({ iframes: false })
    // Both rules concern a browser's keyboard focus, which the phone app does not have.
    .disableRules(['aria-hidden-focus', 'scrollable-region-focusable'])
    .setLegacyMode()
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(
        node =>
          `${id}: ${node.failureSummary} ${node.html.replace(
            / class="[^"]*"/g,
            '',
          )}`,
      ),
    );
}

/** Text outside a Text element: a browser draws it, but React Native rejects it. */
function findBareTexts(page: Page): Promise<string[]> {
  return page
    .locator(
      '#root :is(div, button)[class*="css-"]:not([dir="auto"], [dir="auto"] *)',
    )
    .evaluateAll(views =>
      views.flatMap(view =>
        [...view.childNodes]
          .filter(node => node.nodeType === Node.TEXT_NODE)
          .map(node => `"${node.textContent}" in "${view.textContent}"`),
      ),
    );
}

/** Saves the page as `<sceneName>.<variant>.png` in each size and scheme of this device, and scans its accessibility. */
export async function captureScene(
  page: Page,
  sceneName: string,
): Promise<void> {
  const variants = isTablet() ? tabletVariants : phoneVariants;
  const applyVariant = async ({ viewport, colorScheme }: Variant) => {
    await page.setViewportSize(viewports[viewport]);
    await page.emulateMedia({ colorScheme });
  };
  const hiddenTestLogins = await page.addStyleTag({
    content: '#test-logins { display: none !important }',
  });
  const variantFilter = new RegExp(process.env.SCREENSHOT_VARIANTS ?? '');

  for (const variant of variants.filter(({ name }) =>
    variantFilter.test(name),
  )) {
    await applyVariant(variant);
    const restoreText = variant.fontScale
      ? await scaleText(page, variant.fontScale)
      : undefined;
    await page.waitForTimeout(SETTLE_MS);
    await page.screenshot({
      path: `${SCREENSHOT_DIRECTORY}/${sceneName}.${variant.name}.png`,
    });
    if (variant.isScanned) {
      expect
        .soft(
          await findSeriousViolations(page),
          `accessibility of ${sceneName}.${variant.name}`,
        )
        .toEqual([]);
    }
    await restoreText?.();
  }
  expect
    .soft(await findBareTexts(page), `bare text in ${sceneName}`)
    .toEqual([]);
  await applyVariant(variants[0]);
  await hiddenTestLogins.evaluate(style => (style as Element).remove());
  await page.waitForTimeout(SETTLE_MS);
}
