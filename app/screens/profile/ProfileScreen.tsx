import { useTranslation } from 'react-i18next';

import { Button } from '@/app/components/ui/Button';
import { Card } from '@/app/components/ui/Card';
import { Screen } from '@/app/components/ui/Screen';
import { Text } from '@/app/components/ui/Text';
import { useAccount } from '@/app/context/AccountContext';
import { useSession } from '@/app/context/SessionContext';

export function ProfileScreen() {
  const { t } = useTranslation();
  const { email } = useAccount();
  const { endSession } = useSession();
  return (
    <Screen>
      <Text role="heading" variant="title">
        {t('common.tabs.Profile')}
      </Text>
      <Card>
        <Text variant="label">{email}</Text>
        <Button variant="secondary" label={t('auth.signOut')} onPress={endSession} />
      </Card>
    </Screen>
  );
}
