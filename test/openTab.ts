import { Platform } from 'react-native';

import { pressControl } from './renderApp';

/** React Navigation gives a tab the role `button` on iOS. */
export function openTab(title: string): Promise<void> {
  if (Platform.OS === 'ios') return pressControl(new RegExp(`^${title}, tab`));
  return pressControl(new RegExp(`${title}$`), 'tab');
}
