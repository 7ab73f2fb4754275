import { fireEvent, screen } from '@testing-library/react-native';

import type { AccessLevel } from '@/app/domain/entitlement';
import type { SleepEntry } from '@/app/domain/records';
import type { PickedFile } from '@/app/services/documents';
import { buildPickedFile, createFakeDocuments } from '@/test/fakeDocuments';
import { buildChild, buildSleepEntry } from '@/test/records';
import { pressControl, renderApp } from '@/test/renderApp';
import { buildTrackerCsv } from '@/test/sleepCsvFixtures';

async function openSleepData(accessLevel: AccessLevel, sleepEntry: SleepEntry[] = []) {
  const documents = createFakeDocuments();
  await renderApp({ accessLevel, records: { sleepEntry }, services: { documents } });
  fireEvent.press(await screen.findByText('Sleep'));
  await pressControl('Report, export and import');
  return documents;
}

async function chooseFile(file: PickedFile | null): Promise<void> {
  const documents = await openSleepData('basic');
  documents.pickCsvFile.mockResolvedValue(file);
  await pressControl(/Import nights/);
  await pressControl('Choose a file');
}

describe('the report', () => {
  test('averages only the logged nights of its period', async () => {
    const documents = await openSleepData('pro', [
      buildSleepEntry({ night: '2026-12-26', onset: '20:00', wake: '02:00' }),
      buildSleepEntry({ night: '2026-12-27', onset: '20:00', wake: '06:00' }),
      buildSleepEntry({ night: '2027-01-09', onset: '20:00', wake: '08:00' }),
    ]);

    await pressControl('Share');

    expect(documents.shareHtmlAsPdf.mock.calls[0]?.[0]).toMatch(/>11\sh\s00\smin</);
  });

  test('stays available after Pro has ended', async () => {
    await openSleepData('expired', [buildSleepEntry()]);

    expect(screen.getByRole('button', { name: 'Share' })).toBeEnabled();
  });

  test('needs a logged night', async () => {
    await openSleepData('pro');

    expect(screen.getByRole('button', { name: 'Share' })).toBeDisabled();
  });

  test('is locked in the Basic tier', async () => {
    await openSleepData('basic', [buildSleepEntry()]);

    expect(screen.queryByRole('button', { name: 'Share' })).toBeNull();
  });
});

test('the JSON export holds the records and the format version', async () => {
  const entry = buildSleepEntry();
  const documents = await openSleepData('basic', [entry]);

  await pressControl(/All family data/);

  expect(JSON.parse(String(documents.shareFile.mock.calls[0]?.[0].content))).toMatchObject({
    formatVersion: 1,
    records: { child: [buildChild()], sleepEntry: [entry], routine: [] },
  });
});

describe('the import', () => {
  test('refuses a file over 10 MB without reading it', async () => {
    const readBytes = jest.fn();

    await chooseFile({ name: 'export.csv', byteCount: 10 * 1024 * 1024 + 1, readBytes });

    expect(screen.getByText(/^It is larger than 10 MB/)).toBeOnTheScreen();
    expect(readBytes).not.toHaveBeenCalled();
  });

  test('refuses a file that is not UTF-8', async () => {
    await chooseFile(buildPickedFile(Buffer.from('Ömer', 'latin1')));

    expect(screen.getByText(/^It isn’t UTF-8 text/)).toBeOnTheScreen();
  });

  test('stays on its first step when the picker is dismissed', async () => {
    await chooseFile(null);

    expect(screen.getByRole('button', { name: 'Choose a file' })).toBeOnTheScreen();
  });

  test('reads an ambiguous date as the parent answers', async () => {
    await chooseFile(buildPickedFile(buildTrackerCsv([['02/11/26 19:30', '03/11/26 06:30']])));

    await pressControl(/2 November 2026/);

    expect(await screen.findByText('2 Nov 2026')).toBeOnTheScreen();
  });
});
