import { SignInScreen } from '@/app/screens/auth/SignInScreen';
import { SignUpScreen } from '@/app/screens/auth/SignUpScreen';
import { WelcomeScreen } from '@/app/screens/auth/WelcomeScreen';

import { Stack, STACK_OPTIONS } from './stack';
import { ThemedNavigationContainer } from './ThemedNavigationContainer';

export function SignedOutNavigator() {
  return (
    <ThemedNavigationContainer>
      <Stack.Navigator screenOptions={STACK_OPTIONS}>
        <Stack.Screen name="Welcome" component={WelcomeScreen} />
        <Stack.Screen name="SignIn" component={SignInScreen} />
        <Stack.Screen name="SignUp" component={SignUpScreen} />
      </Stack.Navigator>
    </ThemedNavigationContainer>
  );
}
