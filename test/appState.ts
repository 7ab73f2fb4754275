import { act } from '@testing-library/react-native';
import { AppState, type AppStateStatus } from 'react-native';

import { advanceTime } from './renderApp';

/** Calls the listeners that are still subscribed to React Native's Jest mock of `AppState`. */
function emitAppState(appState: AppStateStatus): void {
  const { calls, results } = jest.mocked(AppState.addEventListener).mock;
  const listeners = calls
    .filter(([type], index) => {
      const isRemoved = jest.mocked(results[index]?.value.remove).mock.calls.length > 0;
      return type === 'change' && !isRemoved;
    })
    .map(([, listener]) => listener);
  act(() => listeners.forEach((listener) => listener(appState)));
}

/** Moves the app to the background for `durationMs`, during which no JavaScript timer runs. */
export async function suspendApp(durationMs: number): Promise<void> {
  emitAppState('background');
  jest.setSystemTime(Date.now() + durationMs);
  emitAppState('active');
  await advanceTime();
}
