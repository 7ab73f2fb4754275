import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ChildrenCard } from '@/app/components/profile/ChildrenCard';
import { DeleteAccountSheet } from '@/app/components/profile/DeleteAccountSheet';
import { LanguageSheet } from '@/app/components/profile/LanguageSheet';
import { PlanCard } from '@/app/components/profile/PlanCard';
import { SettingsRow, SettingsSection } from '@/app/components/profile/SettingsSection';
import { SignOutSheet } from '@/app/components/profile/SignOutSheet';
import { SyncStatus } from '@/app/components/sync/SyncStatus';
import { Button } from '@/app/components/ui/Button';
import { Card } from '@/app/components/ui/Card';
import { Screen } from '@/app/components/ui/Screen';
import { Text } from '@/app/components/ui/Text';
import { colors } from '@/app/constants/theme';
import { useAccount } from '@/app/context/AccountContext';
import { useLanguage } from '@/app/hooks/useLanguage';

export function ProfileScreen() {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const { email, isPasswordless } = useAccount();
  const { preference } = useLanguage();
  const [openSheet, setOpenSheet] = useState<'language' | 'signOut' | 'deleteAccount'>();
  const closeSheet = () => setOpenSheet(undefined);

  return (
    <Screen>
      <View>
        <Text role="heading" variant="title">
          {t('common.tabs.Profile')}
        </Text>
        <Text tone="secondary">{email}</Text>
      </View>
      <PlanCard />
      <ChildrenCard />
      <SettingsSection title={t('profile.settings')}>
        <SettingsRow
          icon="bell"
          color={colors.accent5}
          title={t('profile.reminders')}
          onPress={() => navigate('Reminders')}
        />
        <SettingsRow
          icon="file-chart"
          color={colors.accent1}
          title={t('profile.sleepData')}
          subtitle={t('profile.sleepDataHint')}
          onPress={() => navigate('SleepData')}
        />
        <SettingsRow
          icon="translate"
          color={colors.accent3}
          title={t('profile.language.title')}
          subtitle={t(`profile.language.${preference}`)}
          onPress={() => setOpenSheet('language')}
        />
      </SettingsSection>
      <SettingsSection title={t('profile.account')}>
        <SettingsRow
          icon="account-multiple"
          color={colors.accent4}
          title={t('profile.partner.link')}
          onPress={() => navigate('PartnerAccess')}
        />
        <SettingsRow
          icon="key"
          color={colors.accent2}
          title={t(isPasswordless ? 'profile.password.set' : 'profile.password.change')}
          onPress={() =>
            isPasswordless ? navigate('PasswordReset', { email }) : navigate('PasswordChange')
          }
        />
        <SettingsRow
          icon="shield-check"
          color={colors.accent1}
          title={t('legal.privacy.link')}
          onPress={() => navigate('Privacy')}
        />
        <SettingsRow
          icon="text-box"
          color={colors.accent3}
          title={t('legal.terms.title')}
          onPress={() => navigate('Terms')}
        />
      </SettingsSection>
      <Card className="gap-2 pb-2">
        <Button
          variant="secondary"
          icon="logout"
          label={t('auth.signOut')}
          onPress={() => setOpenSheet('signOut')}
        />
        <Button
          variant="plainDanger"
          size="compact"
          label={t('profile.deleteAccount.link')}
          onPress={() => setOpenSheet('deleteAccount')}
        />
      </Card>
      <SyncStatus />
      {openSheet === 'language' && <LanguageSheet onClose={closeSheet} />}
      {openSheet === 'signOut' && <SignOutSheet onClose={closeSheet} />}
      {openSheet === 'deleteAccount' && <DeleteAccountSheet onClose={closeSheet} />}
    </Screen>
  );
}
