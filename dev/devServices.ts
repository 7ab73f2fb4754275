import { createNativeServices, type Services } from '@/app/services/services';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { browserDateTimePicker } from './browser/dateTimePicker';
import { browserDocuments } from './browser/documents';
import { browserNotifications } from './browser/notifications';
import { browserSecureStore } from './browser/secureStore';
import { fakeAppleSignIn } from './fakes/appleSignIn';
import { fakeBilling } from './fakes/billing';

const isBrowser = Platform.OS === 'web';

/** The server runs on the computer that serves the bundle. `?apiPort=` selects another one. */
function getApiUrl(): string {
  const bundleUrl = new URL(
    isBrowser ? window.location.href : `http://${Constants.expoConfig?.hostUri}`,
  );
  const port = bundleUrl.searchParams.get('apiPort') ?? Constants.expoConfig?.extra?.apiPort;
  return `http://${bundleUrl.hostname}:${port}`;
}

/** Fakes of the native modules that have no web build. */
const browserServices: Partial<Services> = {
  dateTimePicker: browserDateTimePicker,
  documents: browserDocuments,
  // A browser downloads documents, and keeps no copy.
  fileCache: { deleteDocuments: async () => undefined },
  notifications: browserNotifications,
  secureStore: browserSecureStore,
};

export const devServices: Services = {
  ...createNativeServices(getApiUrl()),
  appleSignIn: fakeAppleSignIn,
  billing: fakeBilling,
  ...(isBrowser && browserServices),
};
