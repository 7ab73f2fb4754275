import axios, { type AxiosAdapter } from 'axios';

import { type AppleSignIn, createAppleSignIn } from './appleSignIn';
import { type Billing, unavailableBilling } from './billing';
import { type Cues, nativeCues } from './cues';
import { type DateTimePicker, nativeDateTimePicker } from './dateTimePicker';
import { type Documents, nativeDocuments } from './documents';
import { type FileCache, nativeFileCache } from './fileCache';
import { createNativeNotifications } from './nativeNotifications';
import type { Notifications } from './notifications';
import { nativeSecureStore, type SecureStore } from './secureStore';
import { nativeSqlite, type Sqlite } from './sqlite';
import { openNativeWebSocket, type OpenWebSocket } from './webSocket';

/** What the app takes from outside, so that an entry point or a test can pass a fake. */
export interface Services {
  apiUrl: string;
  /** Null where Apple sign-in is not configured. */
  appleSignIn: AppleSignIn | null;
  billing: Billing;
  cues: Cues;
  dateTimePicker: DateTimePicker;
  documents: Documents;
  fileCache: FileCache;
  httpAdapter: AxiosAdapter;
  openWebSocket: OpenWebSocket;
  notifications: Notifications;
  secureStore: SecureStore;
  sqlite: Sqlite;
}

export function createNativeServices(apiUrl: string): Services {
  return {
    apiUrl,
    appleSignIn: createAppleSignIn(apiUrl, process.env.EXPO_PUBLIC_APPLE_CLIENT_ID),
    billing: unavailableBilling,
    cues: nativeCues,
    dateTimePicker: nativeDateTimePicker,
    documents: nativeDocuments,
    fileCache: nativeFileCache,
    httpAdapter: axios.getAdapter('xhr'),
    openWebSocket: openNativeWebSocket,
    notifications: createNativeNotifications(),
    secureStore: nativeSecureStore,
    sqlite: nativeSqlite,
  };
}
