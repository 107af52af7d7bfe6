import { useState } from 'react';
import { ApiError, isRejection, type Plan } from '../../api';
import { usePlatform, type PaidPlan, type Receipt } from '../../platform';
import { useWorkspace } from '../../store';
import { verifyReceipt } from './verifyReceipt';

export type PurchaseNotice =
  | 'pending'
  | 'cancelled'
  | 'storeFailed'
  | 'unverified'
  | 'refused'
  | 'nothingToRestore';

type Operation = 'purchase' | 'restore';
type Outcome = { plan: PaidPlan } | { notice: PurchaseNotice };

export function usePurchase(onSubscribed: (plan: PaidPlan) => void) {
  const { billing } = usePlatform();
  const workspace = useWorkspace();
  const [operation, setOperation] = useState<Operation | null>(null);
  const [notice, setNotice] = useState<PurchaseNotice | null>(null);

  /** One refused receipt, such as an expired one, does not hide a valid one. */
  async function verifyReceipts(receipts: Receipt[]): Promise<Outcome> {
    let plan: Plan = 'free';
    for (const receipt of receipts) {
      try {
        ({ plan } = await verifyReceipt(workspace, billing, receipt));
      } catch (error) {
        if (!isRejection(error)) {
          throw error;
        }
      }
    }
    if (plan !== 'free') {
      return { plan };
    }
    return { notice: receipts.length > 0 ? 'refused' : 'nothingToRestore' };
  }

  async function runOperation(
    name: Operation,
    getOutcome: () => Promise<Outcome>,
  ) {
    setOperation(name);
    setNotice(null);
    const outcome = await getOutcome().catch(
      (error): Outcome => ({
        notice: error instanceof ApiError ? 'unverified' : 'storeFailed',
      }),
    );
    setOperation(null);
    if ('plan' in outcome) {
      onSubscribed(outcome.plan);
    } else {
      setNotice(outcome.notice);
    }
  }

  return {
    operation,
    notice,
    purchase: (plan: PaidPlan) =>
      runOperation('purchase', async () => {
        const result = await billing.purchase(plan, workspace.userId);
        return result.status === 'purchased'
          ? verifyReceipts([result.receipt])
          : { notice: result.status };
      }),
    restore: () =>
      runOperation('restore', async () =>
        verifyReceipts(await billing.restore()),
      ),
  };
}
