import { DarkTheme, NavigationContainer } from '@react-navigation/native';
import type { PropsWithChildren } from 'react';

import { colors } from '@/app/constants/theme';

const THEME = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: colors.skyTop, primary: colors.primary },
};

export function ThemedNavigationContainer({ children }: PropsWithChildren) {
  return <NavigationContainer theme={THEME}>{children}</NavigationContainer>;
}
