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

/** Opens the board offline, then lets a sync receive `replyFields`. */
async function openBoardThenPull(replyFields: object): Promise<void> {
  const reply = { results: [], changes: [], epoch: 'epoch-1', cursor: 1, hasMore: false };
  const body = { ...reply, ...replyFields };
  let isOnline = false;
  await openBoard(({ url }) => (isOnline && url.endsWith('/sync') ? { body } : null));
  isOnline = true;
  await advanceTime(SYNC_RETRY_WAIT_MS);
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

  await openBoardThenPull({
    changes: [{ entity: 'routine', recordId: ROUTINE.id, op: 'delete', payload }],
  });

  expect(await screen.findByText('This routine was deleted')).toBeOnTheScreen();
});

test('locks when Pro ends while it is open', async () => {
  await openBoardThenPull({
    entitlement: { tier: 'basic', source: 'none', expiresAt: UPDATED_AT },
  });

  expect(await screen.findByText('Print it with Pro')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Share' })).toBeNull();
});
