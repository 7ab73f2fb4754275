import { ChildFormScreen } from '@/app/screens/children/ChildFormScreen';
import { ArticleScreen } from '@/app/screens/learn/ArticleScreen';
import { ArticleSearchScreen } from '@/app/screens/learn/ArticleSearchScreen';
import { QuizScreen } from '@/app/screens/learn/QuizScreen';
import { SafeSleepScreen } from '@/app/screens/learn/SafeSleepScreen';
import { TopicScreen } from '@/app/screens/learn/TopicScreen';
import { PrivacyScreen } from '@/app/screens/profile/PrivacyScreen';
import { TermsScreen } from '@/app/screens/profile/TermsScreen';
import { RoutineEditorScreen } from '@/app/screens/routines/RoutineEditorScreen';
import { RunScreen } from '@/app/screens/routines/RunScreen';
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
        <Stack.Screen name="Run" component={RunScreen} />
        <Stack.Screen name="NightForm" component={NightFormScreen} />
        <Stack.Screen name="Article" component={ArticleScreen} />
        <Stack.Screen name="ArticleSearch" component={ArticleSearchScreen} />
        <Stack.Screen name="Quiz" component={QuizScreen} />
        <Stack.Screen name="SafeSleep" component={SafeSleepScreen} />
        <Stack.Screen name="Topic" component={TopicScreen} />
        <Stack.Screen name="Store" component={StoreScreen} />
      </Stack.Navigator>
    </ThemedNavigationContainer>
  );
}
