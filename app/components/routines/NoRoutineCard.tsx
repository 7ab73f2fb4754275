import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '@/app/components/ui/Button';
import { EmptyState } from '@/app/components/ui/EmptyState';

export function NoRoutineCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState title={t('routines.empty.title')} message={t('routines.empty.message')}>
      <Button
        label={t('routines.empty.create')}
        onPress={() => navigation.navigate('RoutineEditor', {})}
      />
    </EmptyState>
  );
}
