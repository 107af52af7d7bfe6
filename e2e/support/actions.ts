import { expect, type Locator, type Page } from '@playwright/test';
import type { DeviceState } from '../../dev/standIns/controls';

const TABS = ['Today', 'Tasks', 'Meetings', 'Atlas'] as const;

type Destination =
  | (typeof TABS)[number]
  | 'Search'
  | 'Calendar'
  | 'Focus'
  | 'Digests'
  | 'Documents'
  | 'Settings';

export function getButton(
  scope: Page | Locator,
  name: string | RegExp,
): Locator {
  return scope.getByRole('button', { name, exact: true });
}

/** Goes to a top-level screen from a tab: through the sidebar, the tab bar, the header or the menu. */
export async function openDestination(
  page: Page,
  name: Destination,
): Promise<void> {
  const hasSidebar = await page
    .getByRole('tab', { name: 'Digests' })
    .isVisible();
  if (TABS.some(tab => tab === name) || (hasSidebar && name !== 'Settings')) {
    await page.getByRole('tab', { name, exact: true }).last().click();
  } else if (hasSidebar || name === 'Search') {
    await getButton(page, name).click();
  } else {
    await getButton(page, 'Menu').click();
    const destination = getButton(page.getByRole('dialog'), name);
    // A click before the sheet has slid in lands in the editor's frame, where Playwright cannot retry it.
    await expect(destination).toBeInViewport({ ratio: 0.99 });
    await destination.click();
    await page.getByRole('dialog').waitFor({ state: 'detached' });
  }
}

/** Delivers a `daymark://` URL to the running app, as a notification, shortcut or widget does. */
export function openLink(page: Page, url: string): Promise<void> {
  return page.evaluate(link => window.daymarkDevice.sendLink(link), url);
}

export function setDeviceState(page: Page, state: Partial<DeviceState>) {
  return page.evaluate(value => window.daymarkDevice.setState(value), state);
}

/** Drags a row sideways with the pointer, by `widthFraction` of its width; negative is to the left. */
export async function dragRow(
  row: Locator,
  widthFraction: number,
  { isReleased = true } = {},
): Promise<void> {
  await row.hover();
  const box = await row.boundingBox();
  if (!box) {
    throw new Error(`${row} is not visible`);
  }
  const { mouse } = row.page();
  const startX = box.x + box.width * (widthFraction > 0 ? 0.2 : 0.85);
  const y = box.y + box.height / 2;
  await mouse.move(startX, y);
  await mouse.down();
  await mouse.move(startX + box.width * widthFraction, y, { steps: 12 });
  if (isReleased) {
    await mouse.up();
  }
}
