/** The Store's two actions, from the store's dialog to the server's confirmation. */

import type { ApiClient } from '@/app/api/client';
import { getAccountState } from '@/app/db/accountStateRepository';
import type { Database } from '@/app/db/database';
import { savePendingReceipts } from '@/app/db/receiptRepository';
import type { Billing, ProductId, Receipt } from '@/app/services/billing';

import { type ReceiptResult, sendReceipt } from './syncReceipts';

export type StoreOutcome =
  | 'purchased'
  | 'restored'
  | 'unconfirmed'
  | 'cancelled'
  | 'pending'
  | 'failed'
  | 'nothingToRestore'
  | 'alreadyUsed'
  | 'invalid';

interface PurchaseContext {
  billing: Billing;
  database: Database;
  api: ApiClient;
}

/** Stores `receipts` before sending them. Resolves to null if one of them stays pending. */
async function submitReceipts(
  { database, api }: PurchaseContext,
  receipts: Receipt[],
): Promise<ReceiptResult[] | null> {
  await database.write((db) => savePendingReceipts(db, receipts));
  const results: ReceiptResult[] = [];
  try {
    for (const receipt of receipts) results.push(await sendReceipt(database, api, receipt));
  } catch {
    return null;
  }
  return results;
}

export async function purchaseProduct(
  context: PurchaseContext,
  productId: ProductId,
): Promise<StoreOutcome> {
  const purchase = await context.billing.purchase(productId);
  if (purchase.status !== 'purchased') return purchase.status;
  const [result] = (await submitReceipts(context, [purchase.receipt])) ?? [];
  if (!result) return 'unconfirmed';
  return result === 'accepted' ? 'purchased' : result;
}

export async function restorePurchases(context: PurchaseContext): Promise<StoreOutcome> {
  const results = await submitReceipts(context, await context.billing.restore());
  if (!results) return 'unconfirmed';
  const entitlement = await context.database.read((db) => getAccountState(db, 'entitlement'));
  // The server also accepts the receipt of a period that has ended.
  if (results.includes('accepted') && entitlement?.tier === 'pro') return 'restored';
  return results.find((result) => result !== 'accepted') ?? 'nothingToRestore';
}
