import { StandaloneTimerMonitor } from '@/app/components/timer/StandaloneTimerMonitor';
import { BoardScreen } from '@/app/screens/documents/BoardScreen';
import { SleepDataScreen } from '@/app/screens/documents/SleepDataScreen';
import { SleepImportScreen } from '@/app/screens/documents/SleepImportScreen';
import { ChildFormScreen } from '@/app/screens/children/ChildFormScreen';
import { PrivacyScreen } from '@/app/screens/profile/PrivacyScreen';
import { TermsScreen } from '@/app/screens/profile/TermsScreen';
import { RoutineEditorScreen } from '@/app/screens/routines/RoutineEditorScreen';
import { RoutinesScreen } from '@/app/screens/routines/RoutinesScreen';
import { RunHistoryScreen } from '@/app/screens/routines/RunHistoryScreen';
import { RunScreen } from '@/app/screens/routines/RunScreen';
import { TimerScreen } from '@/app/screens/routines/TimerScreen';
import { NightFormScreen } from '@/app/screens/sleep/NightFormScreen';
import { StoreScreen } from '@/app/screens/store/StoreScreen';

import { Stack, STACK_OPTIONS } from './stack';
import { TabNavigator } from './TabNavigator';
import { ThemedNavigationContainer } from './ThemedNavigationContainer';

export function SignedInNavigator() {
  return (
    <ThemedNavigationContainer>
      <Stack.Navigator screenOptions={STACK_OPTIONS}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="ChildForm" component={ChildFormScreen} />
        <Stack.Screen name="Privacy" component={PrivacyScreen} />
        <Stack.Screen name="Terms" component={TermsScreen} />
        <Stack.Screen name="RoutineEditor" component={RoutineEditorScreen} />
        <Stack.Screen name="Routines" component={RoutinesScreen} />
        <Stack.Screen name="Run" component={RunScreen} />
        <Stack.Screen name="RunHistory" component={RunHistoryScreen} />
        <Stack.Screen name="Timer" component={TimerScreen} />
        <Stack.Screen name="NightForm" component={NightFormScreen} />
        <Stack.Screen name="Board" component={BoardScreen} />
        <Stack.Screen name="SleepData" component={SleepDataScreen} />
        <Stack.Screen name="SleepImport" component={SleepImportScreen} />
        <Stack.Screen name="Store" component={StoreScreen} />
      </Stack.Navigator>
      <StandaloneTimerMonitor />
    </ThemedNavigationContainer>
  );
}
