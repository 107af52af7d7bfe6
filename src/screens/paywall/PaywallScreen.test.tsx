import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import {
  HttpFailure,
  startMemoryServer,
  type MemoryServer,
} from '../../../dev/memoryServer';
import type { DeviceState } from '../../../test/device/deviceState';
import { renderWithStore } from '../../../test/renderWithStore';
import { ScreenFrameContext } from '../../components';
import { Paywall } from './PaywallScreen';
import { useReceiptDelivery } from './useReceiptDelivery';

const VERIFY_ROUTE = 'POST /billing/verify';
const WAIT = { timeout: 10_000 };

const frame = {
  leadingAction: null,
  close: jest.fn(),
  floatingControlsHeight: 0,
};

let server: MemoryServer;
let closeSession: () => Promise<void>;
beforeEach(async () => {
  frame.close.mockClear();
  server = await startMemoryServer();
});
afterEach(async () => {
  await act(closeSession);
  await server.close();
});

function PaywallWithDelivery() {
  useReceiptDelivery();
  return (
    <ScreenFrameContext value={frame}>
      <Paywall limit="digests" />
    </ScreenFrameContext>
  );
}

async function renderPaywall(device: Partial<DeviceState> = {}) {
  const rendered = await renderWithStore(<PaywallWithDelivery />, {
    device,
    serverUrl: server.url,
  });
  closeSession = rendered.store.session.close;
  await act(rendered.workspace.pullChanges);
  return rendered;
}

const press = (name: string) =>
  fireEvent.press(screen.getByRole('button', { name }));

test('it names the limit and shows store prices', async () => {
  await renderPaywall();

  expect(screen.getByText('You’ve used this month’s digests')).toBeTruthy();
  expect(screen.getByText('$7.99 a month')).toBeTruthy();
});

test('a verified purchase sets the plan and finishes the receipt', async () => {
  const { workspace, controls } = await renderPaywall();

  fireEvent.press(screen.getByRole('radio', { name: /14\.99/ }));
  press('Subscribe to Unlimited');

  await screen.findByText('You’re now on Unlimited', {}, WAIT);
  expect(workspace.getUser().plan).toBe('unlimited');
  expect(controls.getState().unfinishedReceipts).toEqual([]);
  expect(frame.close).toHaveBeenCalledTimes(1);
});

test('a purchase that ends after the paywall was left closes no screen', async () => {
  const { rerender } = await renderPaywall();

  press('Subscribe to Pro');
  rerender(<></>);

  await screen.findByText('You’re now on Pro', {}, WAIT);
  expect(frame.close).not.toHaveBeenCalled();
});

test.each([
  ['Terms of Use', 'termsUrl'],
  ['Privacy Policy', 'privacyUrl'],
] as const)('%s opens the configured address', async (label, urlName) => {
  const { controls, platform } = await renderPaywall();

  press(label);

  expect(controls.getState().openedUrls).toEqual([
    platform.configuration[urlName],
  ]);
});

test.each([
  ['pending', /waiting for approval/],
  ['cancelled', /haven’t been charged/],
  ['failed', /store couldn’t complete/],
] as const)('a %s purchase says so', async (purchaseOutcome, message) => {
  await renderPaywall({ purchaseOutcome });

  press('Subscribe to Pro');

  expect(await screen.findByText(message, {}, WAIT)).toBeTruthy();
  expect(server.listRequests(VERIFY_ROUTE)).toEqual([]);
});

test('a purchase that the server could not verify stays unfinished', async () => {
  const { controls } = await renderPaywall();
  server.failOnce(VERIFY_ROUTE, new HttpFailure(503, 'unavailable'));

  press('Subscribe to Pro');

  await screen.findByText(/couldn’t confirm your purchase/, {}, WAIT);
  expect(controls.getState().unfinishedReceipts).toHaveLength(1);
});

test('restore skips a refused receipt and applies the valid one', async () => {
  const tokens = ['expired', 'pro'];
  await renderPaywall({
    ownedReceipts: tokens.map(token => ({ store: 'apple', token })),
  });
  server.failOnce(VERIFY_ROUTE, new HttpFailure(400, 'invalid_receipt'));

  press('Restore purchases');

  expect(await screen.findByText('You’re now on Pro', {}, WAIT)).toBeTruthy();
});

test('a receipt left from an earlier launch is verified', async () => {
  const { workspace } = await renderPaywall({
    unfinishedReceipts: [{ store: 'apple', token: 'pro' }],
  });

  await waitFor(() => expect(workspace.getUser().plan).toBe('pro'), WAIT);
});
