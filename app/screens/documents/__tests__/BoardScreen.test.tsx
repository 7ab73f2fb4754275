import { screen } from '@testing-library/react-native';

import { createFakeDocuments } from '@/test/fakeDocuments';
import { createFakeAdapter, type FakeServer } from '@/test/fakeHttp';
import { buildRoutine, UPDATED_AT } from '@/test/records';
import { advanceTime, pressControl, renderApp } from '@/test/renderApp';

const ROUTINE = buildRoutine();
const SYNC_RETRY_WAIT_MS = 60_000;

async function openBoard(server: FakeServer = () => null) {
  const documents = createFakeDocuments();
  const services = { documents, httpAdapter: createFakeAdapter(server) };
  await renderApp({ accessLevel: 'pro', records: { routine: [ROUTINE] }, services });
  await pressControl('Edit routine');
  await pressControl('Print the board');
  return { documents };
}

test('opens no print dialog while the share sheet is open', async () => {
  const { documents } = await openBoard();
  documents.shareHtmlAsPdf.mockReturnValue(new Promise(() => undefined));

  await pressControl('Share');
  await pressControl('Print');

  expect(documents.printHtml).not.toHaveBeenCalled();
});

test('says when the PDF cannot be created', async () => {
  const { documents } = await openBoard();
  documents.printHtml.mockRejectedValue(new Error('The disk is full.'));

  await pressControl('Print');

  expect(screen.getByText(/^The file could not be created/)).toBeOnTheScreen();
});

test('says when sync deletes its routine', async () => {
  const payload = { updatedAt: UPDATED_AT };
  const changes = [{ entity: 'routine', recordId: ROUTINE.id, op: 'delete', payload }];
  const body = { results: [], changes, epoch: 'epoch-1', cursor: 1, hasMore: false };
  let isOnline = false;
  await openBoard(({ url }) => (isOnline && url.endsWith('/sync') ? { body } : null));

  isOnline = true;
  await advanceTime(SYNC_RETRY_WAIT_MS);

  expect(await screen.findByText('This routine was deleted')).toBeOnTheScreen();
});
