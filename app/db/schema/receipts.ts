import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

import type { ProductId } from '@/app/services/billing';

/** Receipts that the server has not yet accepted or refused. */
export const pendingReceipts = sqliteTable('pendingReceipts', {
  receipt: text().primaryKey(),
  store: text().notNull(),
  productId: text().$type<ProductId>().notNull(),
});
