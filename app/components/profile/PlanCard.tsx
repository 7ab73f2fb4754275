import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { LinkCard } from '@/app/components/ui/LinkCard';
import { useEntitlement, useStoredEntitlement } from '@/app/hooks/useEntitlement';
import { useFormatters } from '@/app/hooks/useFormatters';

export function PlanCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormatters();
  const { accessLevel } = useEntitlement();
  const expiresAt = useStoredEntitlement()?.expiresAt;
  return (
    <LinkCard
      icon="crown"
      title={t(`profile.plan.${accessLevel}.title`)}
      subtitle={t(`profile.plan.${accessLevel}.subtitle`, {
        date: expiresAt && formatDate(expiresAt),
      })}
      onPress={() => navigation.navigate('Store')}
    />
  );
}
