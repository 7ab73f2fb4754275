import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';

import type { Session } from '@/app/api/sessionStore';
import type { Child, EntityName, RoutineStep, SleepEntry } from '@/app/domain/records';
import { buildRoutine, buildSleepEntry } from '@/test/records';

import { createAccount, postJson } from './accounts';
import type { Device } from './device';

interface SyncReply {
  results: { status: string }[];
  changes: { entity: string; recordId: string; payload: Omit<Child, 'id'> }[];
}

interface FamilyOptions {
  childName?: string;
  routine?: { name: string; steps: RoutineStep[] };
  /** The entries of `nights` are built from these values. */
  nights?: (Partial<SleepEntry> & { night: string })[];
}

async function pushRecords(session: Session, records: [EntityName, { id: string }][]) {
  const updatedAt = new Date(Date.now() + 1000).toISOString();
  const ops = records.map(([entity, { id, ...payload }]) => ({
    id: randomUUID(),
    entity,
    recordId: id,
    op: 'upsert',
    payload: { ...payload, updatedAt },
    queuedAt: updatedAt,
  }));
  const reply = await postJson<SyncReply>('/sync', { epoch: null, cursor: 0, ops }, session);
  const refusal = reply.results.find(({ status }) => status !== 'applied');
  if (refusal) throw new Error(`An op was not applied: ${JSON.stringify(refusal)}`);
  return reply.changes;
}

/** Starts the app with a Pro account whose one child has the given name, routine and nights. */
export async function launchWithFamily(device: Device, options: FamilyOptions): Promise<void> {
  const session = await createAccount('pro');
  const change = (await pushRecords(session, [])).find(({ entity }) => entity === 'child');
  if (!change) throw new Error('The "pro" template has no child.');
  const childId = change.recordId;
  const child = { ...change.payload, id: childId, name: options.childName ?? change.payload.name };

  const records: [EntityName, { id: string }][] = [['child', child]];
  if (options.routine) records.push(['routine', buildRoutine({ ...options.routine, childId })]);
  for (const { night, ...values } of options.nights ?? []) {
    records.push(['sleepEntry', buildSleepEntry({ night }, { ...values, childId })]);
  }
  await pushRecords(session, records);
  await device.launchApp(session);
}

/** Starts on Home, and opens the board of tonight's routine. */
export async function openBoard(device: Device): Promise<void> {
  await device.pressControl(device.t('routines.editTitle'));
  await device.pressControl(device.t('routines.printBoard'));
}

export async function openSleepData(device: Device): Promise<void> {
  await device.openTab('Sleep');
  await device.pressControl(device.t('sleep.openData'));
}

export async function openImport(device: Device): Promise<void> {
  await openSleepData(device);
  await device.pressControl(new RegExp(device.t('sleepImport.teaser')));
}

/** Presses the import screen's button for choosing a file, and picks one that holds `text`. */
export async function chooseFile(device: Device, text: string): Promise<void> {
  const { t, page } = device;
  const fileChooser = page.waitForEvent('filechooser');
  await device
    .getControl(t('sleepImport.chooseFile'))
    .or(device.getControl(t('sleepImport.chooseAnotherFile')))
    .click();
  const file = { name: 'export.csv', mimeType: 'text/csv', buffer: Buffer.from(text) };
  await (await fileChooser).setFiles(file);
}

/** Presses the control `name`, and returns the file that it hands to the share sheet's fake. */
export async function receiveSharedFile(device: Device, name: string | RegExp) {
  const downloadEvent = device.page.waitForEvent('download');
  await device.pressControl(name);
  const download = await downloadEvent;
  const text = await readFile(await download.path(), 'utf8');
  return { fileName: download.suggestedFilename(), text };
}
