import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button } from '@/app/components/ui/Button';

export function AddNightButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      icon="plus"
      label={t('sleep.addNight')}
      onPress={() => navigation.navigate('NightForm', {})}
    />
  );
}
