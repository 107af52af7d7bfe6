import type { User } from '../../api';
import type { Billing, Receipt } from '../../platform';
import type { Workspace } from '../../store';

/** The store redelivers `receipt` until the server has accepted it. */
export async function verifyReceipt(
  workspace: Workspace,
  billing: Billing,
  receipt: Receipt,
): Promise<User> {
  const user = await workspace.api.send({
    route: 'POST /billing/verify',
    body: { store: receipt.store, receipt: receipt.token },
  });
  await Promise.all([billing.finish(receipt), workspace.pullChanges()]);
  return user;
}
