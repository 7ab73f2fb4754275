import { Platform } from 'react-native';

import { pressControl } from './renderApp';

/** React Navigation gives a tab the role `button` on iOS. */
export function openProfile(): Promise<void> {
  return pressControl(/Profile/, Platform.OS === 'ios' ? 'button' : 'tab');
}
