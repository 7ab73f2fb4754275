import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/app/components/ui/Card';
import { ProgressBar } from '@/app/components/ui/ProgressBar';
import { Text } from '@/app/components/ui/Text';
import { colors } from '@/app/constants/theme';
import type { Reward } from '@/app/domain/records';

import { PlanIcon } from './PlanIcon';

interface RewardCardProps {
  reward: Pick<Reward, 'title' | 'icon' | 'cost'>;
  balance: number;
  isLocked: boolean;
  onPress: () => void;
}

/** One cell of a wrapping row with two columns. */
export function RewardCard({ reward, balance, isLocked, onPress }: RewardCardProps) {
  const { t } = useTranslation();
  const count = reward.cost;
  const isReady = !isLocked && balance >= count;
  const status = isReady
    ? t('stars.readyFor', { count })
    : t('stars.progress', { balance: Math.min(balance, count), count });

  return (
    <Card
      label={`${reward.title}, ${status}`}
      onPress={onPress}
      className={`min-w-[45%] flex-1 gap-1.5 border-2 p-3.5 ${isReady ? 'border-accent1' : 'border-transparent'}`}
    >
      <View className={`items-center ${isLocked ? 'opacity-50' : ''}`}>
        <PlanIcon icon={reward.icon} size={56} />
      </View>
      <Text variant="label" className="mb-1 grow text-center text-[16px]">
        {reward.title}
      </Text>
      <ProgressBar fraction={balance / count} color={isReady ? colors.accent1 : colors.primary} />
      <Text variant="caption" tone={isReady ? 'success' : 'secondary'} className="text-center">
        {status}
      </Text>
    </Card>
  );
}
