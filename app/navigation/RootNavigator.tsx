import { AccountProvider } from '@/app/context/AccountContext';
import { SelectedChildContext } from '@/app/context/SelectedChildContext';
import { useSession } from '@/app/context/SessionContext';
import { useChildSelection } from '@/app/hooks/useChildSelection';
import { useStoredEntitlement } from '@/app/hooks/useEntitlement';
import { useReminderCleanup } from '@/app/hooks/useReminderSchedule';
import { useHasCompletedFirstPull } from '@/app/hooks/useSyncStatus';
import { FirstPullScreen } from '@/app/screens/onboarding/FirstPullScreen';

import { OnboardingNavigator } from './OnboardingNavigator';
import { SignedInNavigator } from './SignedInNavigator';
import { SignedOutNavigator } from './SignedOutNavigator';

function AccountNavigator() {
  const childSelection = useChildSelection();
  const entitlement = useStoredEntitlement();
  const hasCompletedFirstPull = useHasCompletedFirstPull();
  useReminderCleanup(childSelection === null);
  if ([childSelection, entitlement, hasCompletedFirstPull].includes(undefined)) return null;

  if (!hasCompletedFirstPull) return <FirstPullScreen />;
  if (!childSelection) return <OnboardingNavigator />;
  return (
    <SelectedChildContext value={childSelection}>
      <SignedInNavigator />
    </SelectedChildContext>
  );
}

export function RootNavigator() {
  const { session } = useSession();
  useReminderCleanup(!session);
  if (!session) return <SignedOutNavigator />;
  return (
    <AccountProvider key={session.refresh} session={session}>
      <AccountNavigator />
    </AccountProvider>
  );
}
