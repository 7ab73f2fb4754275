import { useMutation, useQuery } from '@tanstack/react-query';

import { useAccount } from '@/app/context/AccountContext';
import { useServices } from '@/app/context/ServicesContext';
import { listPendingReceipts } from '@/app/db/receiptRepository';
import { pendingReceipts } from '@/app/db/schema/receipts';
import type { ProductId } from '@/app/services/billing';
import { purchaseProduct, restorePurchases, type StoreOutcome } from '@/app/sync/purchases';

import { useDatabaseQuery } from './useDatabaseQuery';

const STORE_ACTION_KEY = ['storeAction'];

/** Loads the store's prices and the course's certification each time the Store opens. */
export function useStoreOffer() {
  const { billing } = useServices();
  const { api } = useAccount();
  return useQuery({
    queryKey: ['storeOffer'],
    gcTime: 0,
    queryFn: async () => {
      const products = await billing.getProducts();
      const courseOffer = products.length > 0 ? await api.get('/course/offer') : null;
      return { products, certification: courseOffer?.certification ?? null };
    },
  });
}

export function useHasPendingReceipt(): boolean {
  const receipts = useDatabaseQuery({
    key: ['pendingReceipts'],
    tables: [pendingReceipts],
    read: listPendingReceipts,
  });
  return Boolean(receipts?.length);
}

/** Runs one purchase or restore at a time, and holds the outcome of the last one. */
export function useStoreActions() {
  const { billing } = useServices();
  const { api, database, queryClient, syncScheduler } = useAccount();
  const context = { billing, database, api };
  const mutation = useMutation({
    mutationKey: STORE_ACTION_KEY,
    mutationFn: (action: ProductId | 'restore') =>
      action === 'restore' ? restorePurchases(context) : purchaseProduct(context, action),
    // Downloads what the purchase unlocked, or retries its receipt with backoff.
    onSettled: syncScheduler.requestSync,
  });
  const outcome: StoreOutcome | undefined = mutation.isError ? 'failed' : mutation.data;

  return {
    outcome,
    action: mutation.variables,
    isBusy: mutation.isPending,
    clearOutcome: mutation.reset,
    runAction: (action: ProductId | 'restore') => {
      if (queryClient.isMutating({ mutationKey: STORE_ACTION_KEY }) === 0) mutation.mutate(action);
    },
  };
}
