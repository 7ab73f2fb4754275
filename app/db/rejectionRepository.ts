import { replaceRows } from './bulk';
import type { Executor } from './database';
import { rejections } from './schema/sync';

export type Rejection = typeof rejections.$inferSelect;

export function listRejections(db: Executor): Promise<Rejection[]> {
  return db.select().from(rejections);
}

export function addRejections(db: Executor, newRejections: Rejection[]): Promise<void> {
  return replaceRows(db, rejections, newRejections);
}

export async function clearRejections(db: Executor): Promise<void> {
  await db.delete(rejections);
}
