import { addHours } from 'date-fns/addHours';
import { addMinutes } from 'date-fns/addMinutes';

import { ApiClient, type Transport } from '@/app/api/client';
import { NetworkError } from '@/app/api/errors';
import { saveAccountState } from '@/app/db/accountStateRepository';
import { listArticleItems, listQuizzes, markArticleRead } from '@/app/db/contentRepository';
import { buildArticle, buildQuiz } from '@/test/content';
import { openTestDatabase } from '@/test/memorySqlite';

import { syncContent } from '../syncContent';

const NOW = new Date('2027-01-10T18:00:00.000Z');
const NEXT_DAY = addHours(NOW, 24);

async function createDevice(expiresAt = '2100-01-01T00:00:00.000Z') {
  const database = await openTestDatabase();
  await database.write((db) =>
    saveAccountState(db, { entitlement: { tier: 'pro', source: 'subscription', expiresAt } }),
  );
  const responses: Record<string, object> = {
    '/articles': { articles: [buildArticle()], withdrawnIds: [], version: 7 },
    '/quizzes': { quizzes: [buildQuiz()] },
  };
  const transport: jest.MockedFunction<Transport> = jest.fn(async ({ url = '' }) => responses[url]);
  return {
    database,
    responses,
    transport,
    runSync: (now: Date) => syncContent(database, new ApiClient(transport), now),
    listCachedArticles: () => database.read((db) => listArticleItems(db, 'en')),
    listCachedQuizzes: () => database.read((db) => listQuizzes(db, 'en')),
  };
}

test('fills the cache of a Pro account', async () => {
  const device = await createDevice();

  await device.runSync(NOW);

  expect(await device.listCachedArticles()).toMatchObject([{ title: 'A calm evening' }]);
  expect(await device.listCachedQuizzes()).toEqual([buildQuiz()]);
});

test('sends no request without Pro', async () => {
  const device = await createDevice('2027-01-01T00:00:00.000Z');

  await device.runSync(NOW);

  expect(device.transport).not.toHaveBeenCalled();
});

test('sends no request within a day of a download', async () => {
  const device = await createDevice();
  await device.runSync(NOW);
  device.transport.mockClear();

  await device.runSync(addHours(NOW, 23));

  expect(device.transport).not.toHaveBeenCalled();
});

test('asks for the changes since the stored version', async () => {
  const device = await createDevice();
  await device.runSync(NOW);

  await device.runSync(NEXT_DAY);

  expect(device.transport).toHaveBeenCalledWith(expect.objectContaining({ params: { since: 7 } }));
});

test('removes withdrawn content', async () => {
  const device = await createDevice();
  await device.runSync(NOW);
  device.responses['/articles'] = { articles: [], withdrawnIds: ['calm-evening'], version: 8 };
  device.responses['/quizzes'] = { quizzes: [] };

  await device.runSync(NEXT_DAY);

  expect([await device.listCachedArticles(), await device.listCachedQuizzes()]).toEqual([[], []]);
});

test('keeps the read mark of a changed article', async () => {
  const device = await createDevice();
  await device.runSync(NOW);
  await device.database.write((db) => markArticleRead(db, 'calm-evening'));

  await device.runSync(NEXT_DAY);

  expect(await device.listCachedArticles()).toMatchObject([{ isRead: true }]);
});

test('keeps the cache when a response is not from the API', async () => {
  const device = await createDevice();
  await device.runSync(NOW);
  device.responses['/quizzes'] = { portal: 'Please sign in' };

  await device.runSync(NEXT_DAY);

  expect(await device.listCachedQuizzes()).toHaveLength(1);
});

test('does not repeat a failed download in the next sync', async () => {
  const device = await createDevice();
  device.transport.mockRejectedValue(new NetworkError());

  await device.runSync(NOW);
  await device.runSync(NOW);

  expect(device.transport).toHaveBeenCalledTimes(1);
});

test('repeats a failed download after a minute', async () => {
  const device = await createDevice();
  device.transport.mockRejectedValueOnce(new NetworkError());
  await device.runSync(NOW);

  await device.runSync(addMinutes(NOW, 1));

  expect(await device.listCachedArticles()).toHaveLength(1);
});
