import { createNativeStackNavigator } from '@react-navigation/native-stack';

import type { StackRoutes } from '@/app/constants/routes';

export const Stack = createNativeStackNavigator<StackRoutes>();

/** Screens draw their own header. */
export const STACK_OPTIONS = { headerShown: false } as const;
