import { PasswordCodeScreen } from '@/app/screens/auth/PasswordCodeScreen';
import { PasswordResetScreen } from '@/app/screens/auth/PasswordResetScreen';
import { ChildFormScreen } from '@/app/screens/children/ChildFormScreen';
import { PartnerAccessScreen } from '@/app/screens/profile/PartnerAccessScreen';
import { PasswordChangeScreen } from '@/app/screens/profile/PasswordChangeScreen';
import { useRenewalCheck } from '@/app/hooks/useRenewalCheck';
import { ChildFormScreen } from '@/app/screens/children/ChildFormScreen';
import { CertificateFormScreen } from '@/app/screens/course/CertificateFormScreen';
import { CourseScreen } from '@/app/screens/course/CourseScreen';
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
        <Stack.Screen name="Run" component={RunScreen} />
        <Stack.Screen name="NightForm" component={NightFormScreen} />
        <Stack.Screen name="Store" component={StoreScreen} />
        <Stack.Screen name="Course" component={CourseScreen} />
        <Stack.Screen name="CertificateForm" component={CertificateFormScreen} />
      </Stack.Navigator>
    </ThemedNavigationContainer>
  );
}
