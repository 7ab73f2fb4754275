import { eq } from 'drizzle-orm';

import type { Receipt } from '@/app/services/billing';

import { replaceRows } from './bulk';
import type { Executor } from './database';
import { pendingReceipts } from './schema/receipts';

export function savePendingReceipts(db: Executor, receipts: Receipt[]): Promise<void> {
  return replaceRows(db, pendingReceipts, receipts);
}

export function listPendingReceipts(db: Executor): Promise<Receipt[]> {
  return db.select().from(pendingReceipts).all();
}

export async function removePendingReceipt(db: Executor, { receipt }: Receipt): Promise<void> {
  await db.delete(pendingReceipts).where(eq(pendingReceipts.receipt, receipt));
}
