import { useEffect } from 'react';
import { AppState } from 'react-native';

import { useAccount } from '@/app/context/AccountContext';
import { useServices } from '@/app/context/ServicesContext';
import { queueChangedReceipts } from '@/app/sync/syncReceipts';

/** Sends the store's new receipts at launch and on each return to the foreground. */
export function useRenewalCheck(): void {
  const { billing } = useServices();
  const { database, syncScheduler } = useAccount();

  useEffect(() => {
    const checkRenewals = () =>
      queueChangedReceipts(database, billing).then(
        (receiptCount) => receiptCount > 0 && syncScheduler.requestSync(),
        // The store is unreachable. The next check repeats the comparison.
        () => undefined,
      );
    void checkRenewals();
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') void checkRenewals();
    });
    return () => subscription.remove();
  }, [billing, database, syncScheduler]);
}
