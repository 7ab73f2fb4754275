import { OnboardingScreen } from '@/app/screens/onboarding/OnboardingScreen';

import { Stack, STACK_OPTIONS } from './stack';
import { ThemedNavigationContainer } from './ThemedNavigationContainer';

export function OnboardingNavigator() {
  return (
    <ThemedNavigationContainer>
      <Stack.Navigator screenOptions={STACK_OPTIONS}>
        <Stack.Screen name="Onboarding" component={OnboardingScreen} />
      </Stack.Navigator>
    </ThemedNavigationContainer>
  );
}
