/** Replaces the native modules that jest-expo leaves without an implementation. */

import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure } from '@testing-library/react-native';
import { setUpTests } from 'react-native-reanimated';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));
jest.mock('expo-localization', () => {
  const locales = [{ languageCode: 'en', regionCode: 'GB' }];
  const calendars = [{ uses24hourClock: true, timeZone: 'Europe/Berlin' }];
  return {
    getLocales: () => locales,
    useLocales: () => locales,
    getCalendars: () => calendars,
    useCalendars: () => calendars,
  };
});

setUpTests();
configure({ asyncUtilTimeout: 5000 });

beforeEach(async () => {
  jest.setSystemTime(new Date('2027-01-10T18:00:00+01:00'));
  await AsyncStorage.clear();
});
