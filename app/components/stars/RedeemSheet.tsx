import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/app/components/ui/Button';
import { Sheet } from '@/app/components/ui/Sheet';
import { Text } from '@/app/components/ui/Text';
import { useShowToast } from '@/app/context/ToastContext';
import type { Reward } from '@/app/domain/records';
import { useRedeemReward } from '@/app/hooks/useStarPlan';

import { PlanIcon } from './PlanIcon';

interface RedeemSheetProps {
  name: string;
  reward: Reward;
  balance: number;
  onClose: () => void;
}

/** Asks for confirmation, or refuses when `balance` does not cover the cost. */
export function RedeemSheet({ name, reward, balance, onClose }: RedeemSheetProps) {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const redeemReward = useRedeemReward();
  const [eventId] = useState(() => randomUUID());
  const remainingStars = balance - reward.cost;
  const isCovered = remainingStars >= 0;

  const confirmRedemption = () =>
    redeemReward.mutate(
      { eventId, reward },
      {
        onSuccess: (result) => {
          // After a refusal, the sheet stays open and shows the lower balance.
          if (result === 'notEnoughStars') return;
          showToast({ message: t('stars.redeem.done', { name }), tone: 'success' });
          onClose();
        },
      },
    );

  return (
    <Sheet
      title={reward.title}
      onClose={onClose}
      footer={
        <>
          {isCovered && <Button label={t('stars.redeem.confirm')} onPress={confirmRedemption} />}
          <Button variant="secondary" label={t('stars.redeem.keepCollecting')} onPress={onClose} />
        </>
      }
    >
      <View className="items-center gap-1 pb-1">
        <View className="mb-2 rounded-full bg-surfaceInset p-3">
          <PlanIcon icon={reward.icon} size={88} />
        </View>
        <Text variant="label" className="text-center">
          {isCovered ? t('stars.redeem.question', { count: reward.cost }) : t('stars.notEnough')}
        </Text>
        <Text tone="secondary" className="text-center">
          {isCovered
            ? t('stars.redeem.remaining', { name, count: remainingStars })
            : t('stars.redeem.missing', { name, count: -remainingStars })}
        </Text>
      </View>
    </Sheet>
  );
}
