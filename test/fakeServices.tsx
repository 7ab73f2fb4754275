import { TextInput } from 'react-native';

import { combineDateAndTime, toIsoDate } from '@/app/domain/time';
import { unavailableBilling } from '@/app/services/billing';
import type { PickerOptions } from '@/app/services/dateTimePicker';
import type { SecureStore } from '@/app/services/secureStore';
import type { Services } from '@/app/services/services';

import { createFakeDocuments } from './fakeDocuments';
import { createFakeAdapter } from './fakeHttp';
import { FakeNotifications } from './fakeNotifications';
import { createMemorySqlite } from './memorySqlite';

function FakePicker({ mode, value, onChange }: PickerOptions) {
  const parseInput = (text: string) =>
    mode === 'date'
      ? combineDateAndTime(text, '12:00')
      : combineDateAndTime(toIsoDate(value), text);
  return <TextInput testID="picker" onChangeText={(text) => onChange(parseInput(text))} />;
}

function createMemorySecureStore(): SecureStore {
  const values = new Map<string, string>();
  return {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    deleteItem: async (key) => void values.delete(key),
  };
}

/** The services of a device that is offline. */
export function createFakeServices(): Services {
  return {
    apiUrl: 'http://api.invalid',
    appleSignIn: null,
    billing: unavailableBilling,
    cues: { playChime: jest.fn(), vibrate: jest.fn(), speakText: jest.fn(), stopSpeech: jest.fn() },
    dateTimePicker: { presentation: 'inline', Picker: FakePicker },
    documents: createFakeDocuments(),
    fileCache: { deleteDocuments: jest.fn() },
    httpAdapter: createFakeAdapter(() => null),
    openWebSocket: () => ({ send: jest.fn(), close: jest.fn() }),
    notifications: new FakeNotifications(),
    secureStore: createMemorySecureStore(),
    sqlite: createMemorySqlite(),
  };
}
