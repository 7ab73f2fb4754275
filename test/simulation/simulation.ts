import assert from 'node:assert/strict';

import { ApiClient, type Transport } from '@/app/api/client';
import { ApiError, NetworkError } from '@/app/api/errors';
import type { Schemas } from '@/app/api/types';
import { countOps } from '@/app/db/opQueue';

import { Device } from './device';
import { assertNoNegativeBalance, History, toRecords } from './history';
import { Random } from './random';
import type { ServerAccount } from './serverAccount';
import { type AnyRecord, performRandomWrite } from './writes';

const STEP_COUNT = 30;
const START_TIME_MS = Date.parse('2027-01-10T12:00:00Z');
const MS_PER_DAY = 24 * 60 * 60 * 1000;
const FAULT_PERCENT = 35;
const REQUEST_FAULTS = [
  'lost request',
  'lost reply',
  'duplicate request',
  'refused batch',
  'write in flight',
  'crash',
] as const;

type SyncRequest = Schemas['SyncRequest'];

function indexRecords(records: AnyRecord[]): Map<string, AnyRecord> {
  return new Map(records.map((record) => [record.id, record]));
}

/** Three devices of one account, under writes and faults that `seed` determines. */
export class Simulation {
  private readonly random: Random;
  private readonly devices: Device[];
  private readonly history = new History();
  private readonly delayedRequests: SyncRequest[] = [];
  private backup: object | undefined;
  private timeMs = START_TIME_MS;

  constructor(
    seed: number,
    private readonly account: ServerAccount,
    private readonly logEvent: (name: string, detail?: unknown) => void,
  ) {
    this.random = new Random(seed);
    this.devices = ['A', 'B', 'C'].map(
      (name) => new Device(name, this.random.drawInteger(-1, 1) * MS_PER_DAY),
    );
  }

  /** Rejects if an invariant is violated. */
  async run(): Promise<void> {
    try {
      for (const device of this.devices) await device.launchApp();
      await this.performWrite(this.devices[0] as Device);
      await this.syncDevices(this.devices);
      for (let stepIndex = 0; stepIndex < STEP_COUNT; stepIndex += 1) await this.performStep();
      // After every device has pushed, the earlier ones pull what the later ones added.
      await this.syncDevices([...this.devices, ...this.devices.slice(0, -1)]);
      await this.assertFinalState();
    } finally {
      this.devices.forEach((device) => device.releaseMemory());
    }
  }

  private async performStep(): Promise<void> {
    const device = this.random.drawItem(this.devices) as Device;
    const percentile = this.random.drawInteger(1, 100);
    if (percentile <= 62) return this.performWrite(device);
    if (percentile <= 91) return device.attemptSync(this.createFaultyApi(device));
    if (percentile <= 94) return this.deliverDelayedRequest();
    return this.backUpOrRestore();
  }

  private async performWrite(device: Device): Promise<void> {
    // A clock that stands still produces equal `updatedAt` values on different devices.
    this.timeMs += this.random.drawInteger(0, 1) * 60_000;
    const now = new Date(this.timeMs + device.clockOffsetMs);
    const write = await device.database.write((db) => performRandomWrite(db, this.random, now));
    this.history.addWrite(write);
    this.logEvent(write.record ? 'upsert' : 'delete', { device: device.name, ...write });
  }

  private async backUpOrRestore(): Promise<void> {
    if (!this.backup) {
      this.logEvent('backup');
      this.backup = await this.account.createBackup();
      return;
    }
    this.logEvent('restore');
    await this.account.restoreBackup(this.backup);
    this.history.addRestore();
    if (this.random.drawBoolean(50)) this.backup = undefined;
  }

  private async deliverRequest(request: SyncRequest): Promise<Schemas['SyncResponse']> {
    const response = await this.account.postSync(request);
    this.history.addResults(request.ops, response.results);
    this.logEvent('request', { request, response });
    return response;
  }

  private async deliverDelayedRequest(): Promise<void> {
    const request = this.delayedRequests.shift();
    if (!request) return;
    this.logEvent('late duplicate');
    await this.deliverRequest(request);
  }

  private createFaultyApi(device: Device): ApiClient {
    const sendRequest: Transport = async ({ data }) => {
      const request = data as SyncRequest;
      const hasFault = this.random.drawBoolean(FAULT_PERCENT);
      const fault = hasFault ? this.random.drawItem(REQUEST_FAULTS) : undefined;
      this.logEvent(fault ?? 'no fault', { device: device.name });

      if (fault === 'lost request') throw new NetworkError(fault);
      if (fault === 'refused batch' && request.ops.length > 1) {
        throw new ApiError(413, { code: 'too_many_ops', message: fault });
      }
      if (fault === 'duplicate request') await this.deliverRequest(request);
      const response = await this.deliverRequest(request);
      if (hasFault) this.delayedRequests.push(request);
      if (fault === 'lost reply') throw new NetworkError(fault);
      if (fault === 'write in flight') await this.performWrite(device);
      if (fault === 'crash') device.scheduleCrash(this.random.drawInteger(1, 6));
      return response;
    };
    return new ApiClient(sendRequest);
  }

  private async syncDevices(devices: Device[]): Promise<void> {
    const api = new ApiClient(({ data }) => this.deliverRequest(data as SyncRequest));
    for (const device of devices) {
      this.logEvent('no fault', { device: device.name });
      await device.attemptSync(api);
    }
  }

  private async assertFinalState(): Promise<void> {
    const serverRecords = toRecords(await this.account.listChanges());
    for (const device of this.devices) {
      assert.equal(await device.database.read(countOps), 0);
      assert.deepEqual(indexRecords(await device.listRecords()), indexRecords(serverRecords));
    }
    assertNoNegativeBalance(serverRecords);
    this.history.assertWritesSurvived(serverRecords);
  }
}
