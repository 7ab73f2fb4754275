import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { TopicId } from './topics';

export type TabRoutes = {
  Home: undefined;
  Sleep: undefined;
  Learn: undefined;
  Stars: undefined;
  Profile: undefined;
};

export type StackRoutes = {
  // Accounts
  Welcome: undefined;
  SignIn: undefined;
  SignUp: undefined;
  PasswordReset: { email: string };
  PasswordCode: { email: string };
  PasswordChange: undefined;
  PartnerAccess: undefined;
  Onboarding: undefined;
  Privacy: undefined;
  Terms: undefined;
  ChildForm: { childId?: string };

  Tabs: NavigatorScreenParams<TabRoutes> | undefined;

  // Routines
  RoutineEditor: { routineId?: string };
  Routines: undefined;
  Run: undefined;
  RunHistory: undefined;
  Timer: undefined;

  // Sleep
  NightForm: { night?: string };

  // Stars and reminders
  StarPlan: undefined;
  StarTaskForm: { taskId?: string };
  RewardForm: { rewardId?: string };
  StarHistory: undefined;
  Reminders: undefined;

  // Documents
  Board: { routineId: string };
  SleepData: undefined;
  SleepImport: undefined;

  // Learn
  Article: { slug: string };
  ArticleSearch: undefined;
  Quiz: { quizId: string };
  SafeSleep: undefined;
  Topic: { topicId: TopicId };

  // Store and course
  Store: { plan: 'course' } | undefined;
  Course: undefined;
  CertificateForm: undefined;
};

export type ScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation's extension point.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackRoutes {}
  }
}
