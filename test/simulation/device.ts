import assert from 'node:assert/strict';
import type { Database as SqlJsDatabase } from 'sql.js';

import type { ApiClient } from '@/app/api/client';
import { NetworkError } from '@/app/api/errors';
import { Database } from '@/app/db/database';
import { ENTITY_NAMES, listAllRecords, listTombstones } from '@/app/db/recordStore';
import type { Sqlite } from '@/app/services/sqlite';
import { syncRecords } from '@/app/sync/syncRecords';
import { createMemorySqlite } from '@/test/memorySqlite';

import type { AnyRecord } from './writes';

class CrashError extends Error {}

function isCrash(error: unknown): boolean {
  return error instanceof CrashError || (error instanceof Error && isCrash(error.cause));
}

/** One phone: the app's database and sync code on its own SQLite file, with its own clock. */
export class Device {
  database!: Database;
  private readonly files = new Map<string, SqlJsDatabase>();
  private statementsUntilCrash = Infinity;
  private readonly deletedIds = new Set<string>();

  constructor(
    readonly name: string,
    readonly clockOffsetMs: number,
  ) {}

  /** Starts or restarts the app. Only the SQLite file persists. */
  async launchApp(): Promise<void> {
    this.statementsUntilCrash = Infinity;
    this.database = await Database.open(this.createCrashingSqlite(), 'account.db');
  }

  /** Makes the statement after the next `statementCount` ones fail, which ends its transaction. */
  scheduleCrash(statementCount: number): void {
    this.statementsUntilCrash = statementCount;
  }

  /** Runs one sync attempt. An injected fault ends it; any other error is a finding. */
  async attemptSync(api: ApiClient): Promise<void> {
    try {
      await syncRecords(this.database, api);
    } catch (error) {
      if (!isCrash(error) && !(error instanceof NetworkError)) throw error;
    }
    await this.launchApp();
    await this.assertNoDeletedRecordReturned();
  }

  listRecords(): Promise<AnyRecord[]> {
    return this.database.read(async (db) => {
      const records: AnyRecord[] = [];
      for (const entity of ENTITY_NAMES) records.push(...(await listAllRecords(db, entity)));
      return records;
    });
  }

  releaseMemory(): void {
    this.files.forEach((file) => file.close());
  }

  private async assertNoDeletedRecordReturned(): Promise<void> {
    for (const { entity, recordId } of await this.database.read(listTombstones)) {
      if (entity !== 'sleepEntry') this.deletedIds.add(recordId);
    }
    const returnedRecords = (await this.listRecords()).filter(({ id }) => this.deletedIds.has(id));
    assert.deepEqual(returnedRecords, [], `A deleted record returned on device ${this.name}.`);
  }

  private createCrashingSqlite(): Sqlite {
    const sqlite = createMemorySqlite(this.files);
    return {
      ...sqlite,
      openConnection: async (fileName) => {
        const connection = await sqlite.openConnection(fileName);
        return {
          ...connection,
          execute: (statement, parameters) => {
            this.statementsUntilCrash -= 1;
            if (this.statementsUntilCrash === -1) throw new CrashError();
            return connection.execute(statement, parameters);
          },
        };
      },
    };
  }
}
