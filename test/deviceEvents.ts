import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { AppState, type AppStateStatus } from 'react-native';

/** Calls every listener that was added since the last `jest.clearAllMocks`. */
export function emitAppState(state: AppStateStatus): void {
  jest.mocked(AppState.addEventListener).mock.calls.forEach(([, listener]) => listener(state));
}

export function emitNetworkType(type: 'none' | 'wifi' | 'cellular'): void {
  const state = { type, isConnected: type !== 'none' } as NetInfoState;
  jest.mocked(NetInfo.addEventListener).mock.calls.forEach(([listener]) => listener(state));
}
