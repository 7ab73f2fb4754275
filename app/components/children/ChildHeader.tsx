import type { PropsWithChildren } from 'react';
import { View } from 'react-native';

import { ChildSwitcher } from './ChildSwitcher';

/** The header of a tab that shows one child. `children` are its trailing buttons. */
export function ChildHeader({ children }: PropsWithChildren) {
  return (
    <View className="flex-row items-center justify-between gap-3">
      <ChildSwitcher />
      <View className="flex-row items-center gap-2">{children}</View>
    </View>
  );
}
