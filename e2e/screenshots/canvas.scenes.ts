import { openDestination, signIn, test, viewports } from '../support';
import { chooseAddAction, drawStroke } from '../support/documents';
import { captureScene, isTablet } from './scene';

function createCurve(getPoint: (angle: number) => number[]) {
  return Array.from({ length: 33 }, (_, step) =>
    getPoint((step * Math.PI) / 16),
  );
}

test('canvas', async ({ page, account }) => {
  await page.setViewportSize(viewports.tabletLandscape);
  await signIn(page, account);
  await openDestination(page, 'Documents');
  await chooseAddAction(page, 'New canvas');
  await page.getByRole('dialog').waitFor({ state: 'detached' });
  if (isTablet()) {
    await captureScene(page, 'canvas-empty');
  }
  await drawStroke(
    page,
    createCurve(angle => [
      180 + 100 * Math.cos(angle),
      170 + 70 * Math.sin(angle),
      0.2 + angle / 8,
    ]),
  );
  await page.getByRole('radio', { name: 'Blue' }).click();
  await drawStroke(
    page,
    createCurve(angle => [320 + angle * 50, 170 + 40 * Math.sin(angle * 2)]),
  );
  await page.getByRole('radio', { name: 'Highlighter' }).click();
  await drawStroke(
    page,
    createCurve(angle => [320 + angle * 50, 172]),
  );
  await captureScene(page, 'canvas-drawing');
});
