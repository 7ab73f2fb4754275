import axios, { type AxiosInstance } from 'axios';

import type { Schemas } from '@/app/api/types';

/** One account on the real server, reached without faults and without the app's code. */
export class ServerAccount {
  private constructor(private readonly http: AxiosInstance) {}

  static async create(apiUrl: string, seed: number): Promise<ServerAccount> {
    const http = axios.create({ baseURL: apiUrl, proxy: false });
    const body = { template: 'empty', timeZone: 'UTC', email: `seed-${seed}@moonstep.test` };
    const { data } = await http.post<Schemas['TokenPair']>('/dev/accounts', body);
    http.defaults.headers.common.Authorization = `Bearer ${data.access}`;
    return new ServerAccount(http);
  }

  async postSync(body: object): Promise<Schemas['SyncResponse']> {
    return (await this.http.post<Schemas['SyncResponse']>('/sync', body)).data;
  }

  /** Returns every record and tombstone, in the order of their revisions. */
  async listChanges(cursor = 0): Promise<Schemas['Change'][]> {
    const page = await this.postSync({ epoch: null, cursor, ops: [] });
    return page.hasMore ? page.changes.concat(await this.listChanges(page.cursor)) : page.changes;
  }

  async createBackup(): Promise<object> {
    return (await this.http.post<object>('/simulation/backup')).data;
  }

  async restoreBackup(backup: object): Promise<void> {
    await this.http.post('/simulation/restore', backup);
  }
}
