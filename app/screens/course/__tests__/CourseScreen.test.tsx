import { type NetInfoState, useNetInfo } from '@react-native-community/netinfo';
import { fireEvent, screen } from '@testing-library/react-native';

import { saveAccountState } from '@/app/db/accountStateRepository';
import type { Course } from '@/app/domain/course';
import { buildCourse } from '@/test/courses';
import { createFakeAdapter, type FakeServer } from '@/test/fakeHttp';
import { openTab } from '@/test/openTab';
import { advanceTime, enterText, pressControl, renderApp } from '@/test/renderApp';

const COMPLETED = buildCourse({ status: 'completed', quizzesPassed: 7, routinesCompleted: 12 });
const REQUESTED: Course = {
  ...COMPLETED,
  certificateRequestedAt: '2027-01-10T17:00:00.000Z',
  certificateName: 'Ada Lovelace',
  certificateEmail: 'ada@example.com',
  certificateDeliveryStatus: 'sent',
};

function setConnected(isConnected: boolean): void {
  jest.mocked(useNetInfo).mockReturnValue({ isConnected } as NetInfoState);
}

/** Returns the mock that receives the certificate requests. All other requests fail. */
async function openCourse(course: Course) {
  const certificateServer = jest.fn<ReturnType<FakeServer>, Parameters<FakeServer>>(() => null);
  const httpAdapter = createFakeAdapter((request) =>
    request.url.startsWith('/course/certificate') ? certificateServer(request) : null,
  );
  await renderApp({
    services: { httpAdapter },
    seedDatabase: (db) => saveAccountState(db, { course }),
  });
  await openTab('Learn');
  await pressControl(/^Sleep course: /);
  return certificateServer;
}

beforeEach(() => setConnected(true));

test('lists the remaining work of an active course', async () => {
  await openCourse(buildCourse({ routinesCompleted: 9 }));

  expect(await screen.findByText('Pass 4 more quizzes')).toBeOnTheScreen();
  expect(screen.getByText('Finish 1 more routine')).toBeOnTheScreen();
});

test('shows a course as expired when its deadline passes offline', async () => {
  await openCourse(buildCourse({ deadline: '2027-01-10T17:00:30.000Z' }));

  await advanceTime(61_000);

  expect(await screen.findByText('Course expired')).toBeOnTheScreen();
});

test('asks to connect in place of the request button when offline', async () => {
  setConnected(false);

  await openCourse(COMPLETED);

  expect(await screen.findByText('Connect to continue')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Request certificate' })).toBeNull();
});

test('keeps the typed name when the request gets no response', async () => {
  await openCourse(COMPLETED);
  await pressControl('Request certificate');
  await enterText('Your full name', 'Ada Lovelace');

  await pressControl('Send certificate');

  expect(await screen.findByText('Connect to continue')).toBeOnTheScreen();
  expect(screen.getByLabelText('Your full name')).toHaveDisplayValue('Ada Lovelace');
});

test('resends once on a double tap, with the corrected address', async () => {
  const certificateServer = await openCourse(REQUESTED);
  certificateServer.mockReturnValue({ body: { ...REQUESTED, certificateResendsLeft: 2 } });
  await pressControl('Resend');
  await enterText('Send it to', 'king@example.com');
  const button = screen.getByRole('button', { name: 'Send certificate' });

  fireEvent.press(button);
  fireEvent.press(button);
  await advanceTime();

  expect(await screen.findByText('You can resend it 2 more times.')).toBeOnTheScreen();
  expect(certificateServer.mock.calls.map(([{ url, body }]) => [url, body])).toEqual([
    [
      '/course/certificate/resend',
      { name: 'Ada Lovelace', email: 'king@example.com', language: 'en' },
    ],
  ]);
});

test('disables Resend after three resends, and still offers the PDF', async () => {
  await openCourse({ ...REQUESTED, certificateResendsLeft: 0 });

  expect(await screen.findByRole('button', { name: 'Resend' })).toBeDisabled();
  expect(screen.getByRole('button', { name: 'Open the PDF' })).toBeEnabled();
});

test('offers the certificate of an earlier course during a new one', async () => {
  await openCourse(buildCourse({ earlierCompletion: { ...COMPLETED, id: 'earlier' } }));

  expect(await screen.findByRole('button', { name: 'Request certificate' })).toBeEnabled();
});
