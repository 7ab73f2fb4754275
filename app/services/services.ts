import axios, { type AxiosAdapter } from 'axios';

import { type Billing, unavailableBilling } from './billing';
import { type Cues, nativeCues } from './cues';
import { type DateTimePicker, nativeDateTimePicker } from './dateTimePicker';
import { type Documents, nativeDocuments } from './documents';
import { nativeSecureStore, type SecureStore } from './secureStore';
import { nativeSqlite, type Sqlite } from './sqlite';

/** What the app takes from outside, so that an entry point or a test can pass a fake. */
export interface Services {
  apiUrl: string;
  billing: Billing;
  cues: Cues;
  dateTimePicker: DateTimePicker;
  documents: Documents;
  httpAdapter: AxiosAdapter;
  secureStore: SecureStore;
  sqlite: Sqlite;
}

export function createNativeServices(apiUrl: string): Services {
  return {
    apiUrl,
    billing: unavailableBilling,
    cues: nativeCues,
    dateTimePicker: nativeDateTimePicker,
    documents: nativeDocuments,
    httpAdapter: axios.getAdapter('xhr'),
    secureStore: nativeSecureStore,
    sqlite: nativeSqlite,
  };
}
