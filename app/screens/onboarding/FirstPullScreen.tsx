import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';

import { SignOutSheet } from '@/app/components/profile/SignOutSheet';
import { Button } from '@/app/components/ui/Button';
import { EmptyState } from '@/app/components/ui/EmptyState';
import { Screen } from '@/app/components/ui/Screen';
import { colors } from '@/app/constants/theme';
import { useAccount } from '@/app/context/AccountContext';
import { useHasSyncFailed } from '@/app/hooks/useSyncStatus';

/** Shown after sign-in until it is known whether the account has a child. */
export function FirstPullScreen() {
  const { t } = useTranslation();
  const { syncScheduler } = useAccount();
  const hasFailed = useHasSyncFailed();
  const [isSigningOut, setIsSigningOut] = useState(false);
  const state = hasFailed ? 'firstPullFailed' : 'firstPull';
  return (
    <Screen>
      <View className="flex-1 justify-center">
        <EmptyState title={t(`sync.${state}.title`)} message={t(`sync.${state}.message`)}>
          {hasFailed ? (
            <Button label={t('common.retry')} onPress={syncScheduler.requestSync} />
          ) : (
            <ActivityIndicator aria-hidden color={colors.primary} />
          )}
          <Button
            variant="plain"
            size="compact"
            label={t('auth.signOut')}
            onPress={() => setIsSigningOut(true)}
          />
        </EmptyState>
      </View>
      {isSigningOut && <SignOutSheet onClose={() => setIsSigningOut(false)} />}
    </Screen>
  );
}
