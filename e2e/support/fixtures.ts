import {
  test as base,
  expect,
  type BrowserContext,
  type Page,
  type ViewportSize,
} from '@playwright/test';
import { randomUUID } from 'node:crypto';
import {
  DEVICE_STATE_KEY,
  type DeviceState,
} from '../../dev/standIns/controls';
import {
  openTestAccount,
  requestSignInLink,
  type TestAccount,
} from '../../dev/testAccount';
import { serverUrl, viewports } from './environment';

export function createEmail(): string {
  return `sam.${randomUUID().slice(0, 8)}@daymark.example`;
}

export function createAccount(): Promise<TestAccount> {
  return openTestAccount(serverUrl, createEmail());
}

/** Sets the simulated device's state for the first page load; a reload keeps later changes. */
async function seedDeviceState(
  page: Page,
  state: Partial<DeviceState>,
): Promise<void> {
  await page.addInitScript(
    ([key, json]) => {
      if (window === window.top && localStorage.getItem(key) === null) {
        localStorage.setItem(key, json);
      }
    },
    [DEVICE_STATE_KEY, JSON.stringify(state)],
  );
}

/** Starts the app from the account's sign-in link, and waits for the workspace. */
export async function signIn(
  page: Page,
  account: { email: string },
  deviceState: Partial<DeviceState> = {},
): Promise<void> {
  await seedDeviceState(page, deviceState);
  const link = await requestSignInLink(serverUrl, account.email);
  await page.goto(`/?link=${encodeURIComponent(link)}`);
  await expect(page.getByRole('tab', { name: 'Atlas' })).toBeVisible();
  await expect(
    page.getByRole('navigation', { name: 'Test logins' }),
  ).toBeHidden();
}

type Fixtures = {
  /** A new, empty account with an API client. */
  account: TestAccount;
  /** Opens another device, with its own storage, signed in to `account`. */
  openDevice: (account: TestAccount, viewport?: ViewportSize) => Promise<Page>;
  /** Uncaught errors of every device. Any entry fails the test. */
  pageErrors: Error[];
};

export const test = base.extend<Fixtures>({
  // Playwright requires a destructuring pattern as the first parameter.
  account: async ({}, provide) => provide(await createAccount()),
  pageErrors: [
    async ({ context }, provide) => {
      const errors: Error[] = [];
      context.on('weberror', webError => errors.push(webError.error()));
      await provide(errors);
      expect(errors).toEqual([]);
    },
    { auto: true },
  ],
  openDevice: async ({ browser, pageErrors }, provide) => {
    const contexts: BrowserContext[] = [];
    await provide(async (account, viewport = viewports.phone) => {
      const context = await browser.newContext({ viewport });
      contexts.push(context);
      context.on('weberror', webError => pageErrors.push(webError.error()));
      const page = await context.newPage();
      await signIn(page, account);
      return page;
    });
    await Promise.all(contexts.map(context => context.close()));
  },
});
