import { screen } from '@testing-library/react-native';

import { listAllRecords } from '@/app/db/recordStore';
import type { SleepEntry } from '@/app/domain/records';
import { createFakeAdapter } from '@/test/fakeHttp';
import { buildRun, buildSleepEntry } from '@/test/records';
import { advanceTime, enterText, pickValue, pressControl, renderApp } from '@/test/renderApp';
import { toImportedEntry } from '@/test/sleepHistories';
import { openSleepTab } from '@/test/sleepTab';

/** Longer than the backoff after the first failed syncs. */
const SYNC_RETRY_MS = 60_000;

async function openDiary(entry: SleepEntry) {
  // The device is offline while no response is queued.
  const responses: { body: object }[] = [];
  const httpAdapter = createFakeAdapter(({ url }) =>
    url === '/sync' ? (responses.shift() ?? null) : null,
  );
  const { database } = await renderApp({
    records: { sleepEntry: [entry] },
    services: { httpAdapter },
  });
  await openSleepTab();
  const listEntries = () => database.read((db) => listAllRecords(db, 'sleepEntry'));

  const deleteBySync = async () => {
    const payload = { updatedAt: new Date().toISOString() };
    const changes = [{ entity: 'sleepEntry', recordId: entry.id, op: 'delete', payload }];
    responses.push({ body: { results: [], changes, epoch: 'epoch', cursor: 1, hasMore: false } });
    await advanceTime(SYNC_RETRY_MS);
    expect(await listEntries()).toEqual([]);
  };
  return { listEntries, deleteBySync };
}

async function openEditForm(): Promise<void> {
  await pressControl(/^Sat,? 9 Jan/);
  await pressControl('Edit');
}

async function submitNewNight(): Promise<void> {
  await pressControl('Add night');
  await pressControl('Asleep in 15 min', 'radio');
  await pressControl('Great', 'radio');
  await pressControl('Save night');
}

test('a second entry for a night replaces the first after a question', async () => {
  const { listEntries } = await openDiary(buildSleepEntry());
  await submitNewNight();

  await pressControl('Replace');

  expect(await listEntries()).toMatchObject([{ quality: 5 }]);
});

test('declining the replacement keeps the form’s values', async () => {
  await openDiary(buildSleepEntry());
  await submitNewNight();

  await pressControl('Cancel');

  expect(screen.getByRole('radio', { name: 'Great' })).toBeChecked();
});

test('changing the night of an entry moves it', async () => {
  const { listEntries } = await openDiary(buildSleepEntry());
  await openEditForm();

  await pickValue('Choose another night', '2027-01-05');
  await pressControl('Save night');

  expect(await listEntries()).toMatchObject([{ night: '2027-01-05' }]);
});

test('choosing another night takes the bedtime from that evening’s run', async () => {
  const times = { startedAt: '2027-01-05T19:00:00.000Z', endedAt: '2027-01-05T19:20:00.000Z' };
  await renderApp({ records: { routineRun: [buildRun(times)] } });
  await pressControl(/How was last night/);

  await pickValue('Choose another night', '2027-01-05');

  expect(await screen.findByRole('button', { name: 'Went to bed, 20:20' })).toBeOnTheScreen();
});

test('an imported night saves without a bedtime or a quality', async () => {
  const { listEntries } = await openDiary(toImportedEntry(buildSleepEntry()));
  await openEditForm();

  await enterText('Note', 'Teething');
  await pressControl('Save night');

  expect(await listEntries()).toMatchObject([{ note: 'Teething', bedtime: null, quality: null }]);
});

test('an edit is saved although sync deleted its entry meanwhile', async () => {
  const { listEntries, deleteBySync } = await openDiary(buildSleepEntry());
  await openEditForm();
  await enterText('Note', 'Teething');

  await deleteBySync();
  await pressControl('Save night');

  expect(await listEntries()).toMatchObject([{ note: 'Teething' }]);
});

test('the detail sheet closes when sync deletes its entry', async () => {
  const { deleteBySync } = await openDiary(buildSleepEntry());
  await pressControl(/^Sat,? 9 Jan/);
  await screen.findByText('Delete night');

  await deleteBySync();

  expect(screen.queryByText('Delete night')).toBeNull();
});
