import { useEffect } from 'react';
import { isRejection } from '../../api';
import { usePlatform, type Receipt } from '../../platform';
import { useWorkspace } from '../../store';
import { createRetryLoop } from '../../sync/retryLoop';
import { verifyReceipt } from './verifyReceipt';

/** Verifies renewals, approved pending purchases and interrupted verifications. */
export function useReceiptDelivery() {
  const { billing } = usePlatform();
  const workspace = useWorkspace();

  useEffect(() => {
    const receipts: Receipt[] = [];
    const loop = createRetryLoop({
      async run() {
        while (receipts.length > 0) {
          await verifyReceipt(workspace, billing, receipts[0]).catch(error => {
            // A refused receipt stays unfinished: it may belong to another account.
            if (!isRejection(error)) {
              throw error;
            }
          });
          receipts.shift();
        }
      },
      onError: error => console.warn('Verifying a receipt failed', error),
    });
    const unsubscribe = billing.subscribe(receipt => {
      receipts.push(receipt);
      loop.runNow();
    });
    return () => {
      unsubscribe();
      loop.stop();
    };
  }, [billing, workspace]);
}
