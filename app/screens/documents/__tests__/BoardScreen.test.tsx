import { act, screen } from '@testing-library/react-native';

import { deleteRecord } from '@/app/db/localWrites';
import { createFakeDocuments } from '@/test/fakeDocuments';
import { buildRoutine } from '@/test/records';
import { pressControl, renderApp } from '@/test/renderApp';

const ROUTINE = buildRoutine();

async function openBoard() {
  const documents = createFakeDocuments();
  const records = { routine: [ROUTINE] };
  const { database } = await renderApp({ accessLevel: 'pro', records, services: { documents } });
  await pressControl('Edit routine');
  await pressControl('Print the board');
  return { database, documents };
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

test('says when its routine has been deleted', async () => {
  const { database } = await openBoard();

  await act(() => database.write((db) => deleteRecord(db, 'routine', ROUTINE.id, new Date())));

  expect(await screen.findByText('This routine was deleted')).toBeOnTheScreen();
});
