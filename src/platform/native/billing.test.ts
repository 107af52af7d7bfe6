import { emitEvent } from '../../../test/nativeLibraries/emitEvent';
import { createBilling } from './billing';
import NativeBilling from './specs/NativeDaymarkBilling';

jest.mock('./specs/NativeDaymarkBilling', () => ({
  getProducts: jest.fn(),
  purchase: jest.fn(),
  observeTransactions: jest.fn(),
  onTransaction: jest.fn(),
}));

const native = jest.mocked(NativeBilling);
const billing = createBilling('google');

test("plans come in the app's order, whatever the store's", async () => {
  native.getProducts.mockResolvedValue([
    { productId: 'app.daymark.unlimited.monthly', price: '€14,99' },
    { productId: 'app.daymark.pro.monthly', price: '€7,99' },
  ]);

  expect(await billing.getPlans()).toEqual([
    { plan: 'pro', price: '€7,99' },
    { plan: 'unlimited', price: '€14,99' },
  ]);
});

test('a purchase is bound to the user and returns its receipt', async () => {
  native.purchase.mockResolvedValue({ status: 'purchased', token: 'token' });

  expect(await billing.purchase('pro', 'user')).toEqual({
    status: 'purchased',
    receipt: { store: 'google', token: 'token' },
  });
  expect(native.purchase).toHaveBeenCalledWith(
    'app.daymark.pro.monthly',
    'user',
  );
});

test.each(['pending', 'cancelled'])(
  'a %s purchase has no receipt',
  async status => {
    native.purchase.mockResolvedValue({ status, token: '' });

    expect(await billing.purchase('pro', 'user')).toEqual({ status });
  },
);

test('a subscriber receives the transactions that were left unfinished', () => {
  native.observeTransactions.mockImplementation(() =>
    emitEvent(native.onTransaction, 'token'),
  );
  const listener = jest.fn();

  billing.subscribe(listener);

  expect(listener).toHaveBeenCalledWith({ store: 'google', token: 'token' });
});
