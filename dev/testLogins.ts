import { saveSession } from '@/app/api/sessionStore';
import type { Schemas } from '@/app/api/types';
import axios from 'axios';
import { getCalendars } from 'expo-localization';

import { devServices } from './devServices';

/** Titles by the name of the server's account template. */
export const TEST_LOGINS = {
  empty: 'Empty Basic account',
  'pro-family': 'Pro family with 90 days of history',
  'expired-pro-family': 'Family whose Pro has expired',
  'active-course': 'Course in progress',
  'completed-course': 'Completed course',
  'expired-course': 'Expired course with 6 of 10 routines',
};

/** Stores the session of a test login. The dev server creates the account on first use. */
export async function storeTestSession(template: string): Promise<void> {
  const email = `${template}@moonstep.test`;
  const { data: tokens } = await axios.post<Schemas['TokenPair']>(
    `${devServices.apiUrl}/dev/accounts`,
    { template, email, timeZone: getCalendars()[0].timeZone },
  );
  await saveSession(devServices.secureStore, { ...tokens, email });
}
