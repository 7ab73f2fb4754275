import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '@/app/components/ui/Button';
import { EmptyState } from '@/app/components/ui/EmptyState';
import type { IconName } from '@/app/constants/icons';

interface ProTeaserProps {
  icon: IconName;
  title: string;
  message: string;
}

/** Takes the place of a Pro feature in the Basic tier, and leads to the Store. */
export function ProTeaser(props: ProTeaserProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState {...props}>
      <Button label={t('common.seePro')} onPress={() => navigation.navigate('Store')} />
    </EmptyState>
  );
}
