import { fireEvent, screen } from '@testing-library/react-native';

import { advanceTime } from './renderApp';

/** Finds the tab by its text, because its role differs between iOS and Android. */
export async function openSleepTab(): Promise<void> {
  fireEvent.press(await screen.findByText('Sleep'));
  await advanceTime();
}
