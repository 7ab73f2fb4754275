import { asc } from 'drizzle-orm';

import type { Child } from '@/app/domain/records';

import type { Executor } from './database';
import { children } from './schema/records';

export function listChildren(db: Executor): Promise<Child[]> {
  return db.select().from(children).orderBy(asc(children.createdAt), asc(children.id));
}
