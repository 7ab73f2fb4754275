import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '@/app/components/ui/Button';
import { EmptyState } from '@/app/components/ui/EmptyState';

export function NoCourse() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState icon="school" title={t('course.none.title')} message={t('course.teaser')}>
      <Button
        label={t('course.none.action')}
        onPress={() => navigation.navigate('Store', { plan: 'course' })}
      />
    </EmptyState>
  );
}
