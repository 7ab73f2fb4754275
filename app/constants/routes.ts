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
  Onboarding: undefined;
  Privacy: undefined;
  Terms: undefined;
  ChildForm: { childId?: string };

  Tabs: NavigatorScreenParams<TabRoutes> | undefined;

  // Routines
  RoutineEditor: { routineId?: string };
  Run: undefined;

  // Sleep
  NightForm: { night?: string };

  // Learn
  Article: { slug: string };
  ArticleSearch: undefined;
  Quiz: { quizId: string };
  SafeSleep: undefined;
  Topic: { topicId: TopicId };

  // Store and course
  Store: undefined;
};

export type ScreenProps<Name extends keyof StackRoutes> = NativeStackScreenProps<StackRoutes, Name>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation's extension point.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StackRoutes {}
  }
}
