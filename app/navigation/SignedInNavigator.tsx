import { StandaloneTimerMonitor } from '@/app/components/timer/StandaloneTimerMonitor';
import { useRenewalCheck } from '@/app/hooks/useRenewalCheck';
import { PasswordCodeScreen } from '@/app/screens/auth/PasswordCodeScreen';
import { PasswordResetScreen } from '@/app/screens/auth/PasswordResetScreen';
import { ChildFormScreen } from '@/app/screens/children/ChildFormScreen';
import { CertificateFormScreen } from '@/app/screens/course/CertificateFormScreen';
import { CourseScreen } from '@/app/screens/course/CourseScreen';
import { BoardScreen } from '@/app/screens/documents/BoardScreen';
import { SleepDataScreen } from '@/app/screens/documents/SleepDataScreen';
import { SleepImportScreen } from '@/app/screens/documents/SleepImportScreen';
import { ArticleScreen } from '@/app/screens/learn/ArticleScreen';
import { ArticleSearchScreen } from '@/app/screens/learn/ArticleSearchScreen';
import { QuizScreen } from '@/app/screens/learn/QuizScreen';
import { SafeSleepScreen } from '@/app/screens/learn/SafeSleepScreen';
import { TopicScreen } from '@/app/screens/learn/TopicScreen';
import { PartnerAccessScreen } from '@/app/screens/profile/PartnerAccessScreen';
import { PasswordChangeScreen } from '@/app/screens/profile/PasswordChangeScreen';
import { PrivacyScreen } from '@/app/screens/profile/PrivacyScreen';
import { TermsScreen } from '@/app/screens/profile/TermsScreen';
import { RemindersScreen } from '@/app/screens/reminders/RemindersScreen';
import { RoutineEditorScreen } from '@/app/screens/routines/RoutineEditorScreen';
import { RoutinesScreen } from '@/app/screens/routines/RoutinesScreen';
import { RunHistoryScreen } from '@/app/screens/routines/RunHistoryScreen';
import { RunScreen } from '@/app/screens/routines/RunScreen';
import { TimerScreen } from '@/app/screens/routines/TimerScreen';
import { NightFormScreen } from '@/app/screens/sleep/NightFormScreen';
import { RewardFormScreen } from '@/app/screens/stars/RewardFormScreen';
import { StarHistoryScreen } from '@/app/screens/stars/StarHistoryScreen';
import { StarPlanScreen } from '@/app/screens/stars/StarPlanScreen';
import { StarTaskFormScreen } from '@/app/screens/stars/StarTaskFormScreen';
import { StoreScreen } from '@/app/screens/store/StoreScreen';

import { NotificationEffects } from './NotificationEffects';
import { Stack, STACK_OPTIONS } from './stack';
import { TabNavigator } from './TabNavigator';
import { ThemedNavigationContainer } from './ThemedNavigationContainer';

export function SignedInNavigator() {
  useRenewalCheck();
  return (
    <ThemedNavigationContainer>
      <Stack.Navigator screenOptions={STACK_OPTIONS}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        <Stack.Screen name="ChildForm" component={ChildFormScreen} />
        <Stack.Screen name="PasswordChange" component={PasswordChangeScreen} />
        <Stack.Screen name="PasswordReset" component={PasswordResetScreen} />
        <Stack.Screen name="PasswordCode" component={PasswordCodeScreen} />
        <Stack.Screen name="PartnerAccess" component={PartnerAccessScreen} />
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
        <Stack.Screen name="Reminders" component={RemindersScreen} />
        <Stack.Screen name="RewardForm" component={RewardFormScreen} />
        <Stack.Screen name="StarHistory" component={StarHistoryScreen} />
        <Stack.Screen name="StarPlan" component={StarPlanScreen} />
        <Stack.Screen name="StarTaskForm" component={StarTaskFormScreen} />
        <Stack.Screen name="SleepImport" component={SleepImportScreen} />
        <Stack.Screen name="Article" component={ArticleScreen} />
        <Stack.Screen name="ArticleSearch" component={ArticleSearchScreen} />
        <Stack.Screen name="Quiz" component={QuizScreen} />
        <Stack.Screen name="SafeSleep" component={SafeSleepScreen} />
        <Stack.Screen name="Topic" component={TopicScreen} />
        <Stack.Screen name="Store" component={StoreScreen} />
        <Stack.Screen name="Course" component={CourseScreen} />
        <Stack.Screen name="CertificateForm" component={CertificateFormScreen} />
      </Stack.Navigator>
      <NotificationEffects />
      <StandaloneTimerMonitor />
    </ThemedNavigationContainer>
  );
}
