import { ApiClient, createTransport } from '@/app/api/client';
import { getAccountState, saveAccountState } from '@/app/db/accountStateRepository';
import type { Database } from '@/app/db/database';
import { countOps } from '@/app/db/opQueue';
import { listLocalPasses, saveQuizAttempt } from '@/app/db/quizAttemptRepository';
import { listRejections } from '@/app/db/rejectionRepository';
import type { Course } from '@/app/domain/course';
import { createFakeAdapter, type FakeServer } from '@/test/fakeHttp';
import { openTestDatabase } from '@/test/memorySqlite';

import { sendQuizAttempts } from '../sendQuizAttempts';

const ATTEMPT = {
  id: 'attempt-1',
  quizId: 'routines',
  quizVersion: 2,
  answers: [0, 0, 0, 0, 0],
  at: '2027-01-10T17:00:00.000Z',
};
const GRADE = { correctCount: 5, scorePct: 100, passed: true };
const ERROR_BODY = { code: 'quiz_not_found', message: 'No such version.' };

const acceptAttempt: FakeServer = ({ body }) => ({ body: { id: body.id } });

let database: Database;

beforeEach(async () => {
  database = await openTestDatabase();
  await database.write((db) => saveQuizAttempt(db, ATTEMPT, GRADE));
});

function sendAttempts(server: FakeServer): Promise<void> {
  return sendQuizAttempts(database, new ApiClient(createTransport('', createFakeAdapter(server))));
}

test('sends the answers with the version that was shown', async () => {
  const server = jest.fn(acceptAttempt);

  await sendAttempts(server);

  expect(server.mock.calls).toMatchObject([[{ url: '/quiz-attempts', body: ATTEMPT }]]);
});

test('removes an accepted attempt from the queue and keeps its pass', async () => {
  await sendAttempts(acceptAttempt);

  expect(await database.read(listLocalPasses)).toMatchObject([{ isQueued: false }]);
});

test('queues an attempt once when it is saved twice', async () => {
  await database.write((db) => saveQuizAttempt(db, ATTEMPT, GRADE));

  expect(await database.read(countOps)).toBe(1);
});

test('stores the course that the attempt changed', async () => {
  await database.write((db) => saveAccountState(db, { course: { quizzesPassed: 0 } as Course }));

  await sendAttempts((request) =>
    request.url === '/course' ? { body: { quizzesPassed: 1 } } : acceptAttempt(request),
  );

  expect(await database.read((db) => getAccountState(db, 'course'))).toEqual({ quizzesPassed: 1 });
});

test.each([
  ['no connection', null],
  ['401', { status: 401, body: ERROR_BODY }],
  ['408', { status: 408, body: ERROR_BODY }],
  ['429', { status: 429, body: ERROR_BODY }],
  ['500', { status: 500, body: ERROR_BODY }],
  ['a 403 from a captive portal', { status: 403, body: '<html>' }],
  ['a 200 from a captive portal', { body: { portal: true } }],
])('keeps the attempt after %s', async (_, response) => {
  await expect(sendAttempts(() => response)).rejects.toThrow();

  expect(await database.read(countOps)).toBe(1);
});

test('replaces a refused attempt with a rejection', async () => {
  await sendAttempts(() => ({ status: 404, body: ERROR_BODY }));

  expect(await database.read(listLocalPasses)).toEqual([]);
  expect(await database.read(listRejections)).toMatchObject([ERROR_BODY]);
});

test('a refused attempt does not block the next one', async () => {
  await database.write((db) => saveQuizAttempt(db, { ...ATTEMPT, id: 'attempt-2' }, GRADE));

  await sendAttempts((request) =>
    request.body.id === ATTEMPT.id ? { status: 404, body: ERROR_BODY } : acceptAttempt(request),
  );

  expect(await database.read(countOps)).toBe(0);
});
