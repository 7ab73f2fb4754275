import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { LinkCard } from '@/app/components/ui/LinkCard';
import { colors } from '@/app/constants/theme';

export function SafeSleepCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <LinkCard
      icon="cradle"
      color={colors.accent1}
      title={t('safeSleep.title')}
      subtitle={t('safeSleep.subtitle')}
      onPress={() => navigation.navigate('SafeSleep')}
    />
  );
}
