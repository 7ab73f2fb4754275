import { PasswordCodeScreen } from '@/app/screens/auth/PasswordCodeScreen';
import { PasswordResetScreen } from '@/app/screens/auth/PasswordResetScreen';
import { SignInScreen } from '@/app/screens/auth/SignInScreen';
import { SignUpScreen } from '@/app/screens/auth/SignUpScreen';
import { WelcomeScreen } from '@/app/screens/auth/WelcomeScreen';
import { PrivacyScreen } from '@/app/screens/profile/PrivacyScreen';
import { TermsScreen } from '@/app/screens/profile/TermsScreen';

import { Stack, STACK_OPTIONS } from './stack';
import { ThemedNavigationContainer } from './ThemedNavigationContainer';

export function SignedOutNavigator() {
  return (
    <ThemedNavigationContainer>
      <Stack.Navigator screenOptions={STACK_OPTIONS}>
        <Stack.Screen name="Welcome" component={WelcomeScreen} />
        <Stack.Screen name="SignIn" component={SignInScreen} />
        <Stack.Screen name="SignUp" component={SignUpScreen} />
        <Stack.Screen name="PasswordReset" component={PasswordResetScreen} />
        <Stack.Screen name="PasswordCode" component={PasswordCodeScreen} />
        <Stack.Screen name="Privacy" component={PrivacyScreen} />
        <Stack.Screen name="Terms" component={TermsScreen} />
      </Stack.Navigator>
    </ThemedNavigationContainer>
  );
}
