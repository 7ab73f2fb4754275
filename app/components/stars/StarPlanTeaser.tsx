import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ProTeaser } from '@/app/components/store/ProTeaser';
import { REWARD_SUGGESTIONS } from '@/app/constants/starSuggestions';

import { RewardCard } from './RewardCard';

/** The locked Stars tab, with two suggested rewards as a dimmed preview. */
export function StarPlanTeaser() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <ProTeaser icon="star" title={t('stars.locked.title')} message={t('stars.locked.message')} />
      <View className="flex-row gap-3">
        {REWARD_SUGGESTIONS.slice(0, 2).map(({ key, icon, starCount }) => (
          <RewardCard
            key={key}
            isLocked
            reward={{ title: t(`stars.suggestions.${key}`), icon, cost: starCount }}
            balance={0}
            onPress={() => navigation.navigate('Store')}
          />
        ))}
      </View>
    </>
  );
}
