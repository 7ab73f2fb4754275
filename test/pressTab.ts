import { Platform } from 'react-native';

import { pressControl } from './renderApp';

/** On iOS, React Navigation renders a tab as a button named "<label>, tab, 1 of 5". */
export function pressTab(label: string): Promise<void> {
  return Platform.OS === 'ios'
    ? pressControl(new RegExp(`^${label}`))
    : pressControl(new RegExp(label), 'tab');
}
