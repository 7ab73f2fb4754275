import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { ProExpiredBanner } from '@/app/components/store/ProExpiredBanner';
import { Button } from '@/app/components/ui/Button';
import { Card } from '@/app/components/ui/Card';
import { LinkCard } from '@/app/components/ui/LinkCard';
import { Text } from '@/app/components/ui/Text';
import { findNextReward, type StarPlan } from '@/app/domain/stars';
import { useEntitlement } from '@/app/hooks/useEntitlement';

import { AwardRow } from './AwardRow';
import { BalanceStar } from './BalanceStar';
import { RedeemSheet } from './RedeemSheet';
import { RewardCard } from './RewardCard';

interface StarPlanOverviewProps {
  name: string;
  plan: StarPlan;
  balance: number;
}

export function StarPlanOverview({ name, plan, balance }: StarPlanOverviewProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isPro, requirePro } = useEntitlement();
  const [openRewardId, setOpenRewardId] = useState<string | null>(null);
  const { tasks, rewards } = plan;
  const openReward = rewards.find((reward) => reward.id === openRewardId);
  const nextReward = findNextReward(rewards, balance);

  return (
    <>
      <View>
        <BalanceStar name={name} balance={balance} />
        {isPro && rewards.length > 0 && (
          <Text variant="heading" className="text-center">
            {nextReward
              ? t('stars.nextReward', { title: nextReward.title, count: nextReward.cost - balance })
              : t('stars.rewardReady')}
          </Text>
        )}
      </View>
      <ProExpiredBanner message={t('stars.expired')} />
      <Card className="gap-2 p-3 pt-1">
        <View className="-mb-1.5 flex-row items-center px-1.5">
          <Text role="heading" variant="overline" tone="secondary" className="flex-1">
            {t('stars.earn')}
          </Text>
          <Pressable
            role="button"
            aria-label={t('stars.plan.edit')}
            onPress={() => requirePro(() => navigation.navigate('StarPlan'))}
            className="min-h-11 justify-center pl-6 active:opacity-70"
          >
            <Text variant="label" tone={isPro ? 'primary' : 'secondary'} className="text-[15px]">
              {t('common.edit')}
            </Text>
          </Pressable>
        </View>
        {tasks.map((task) => (
          <AwardRow key={task.id} task={task} />
        ))}
        {tasks.length === 0 && (
          <Button
            variant="secondary"
            icon="plus"
            label={t('stars.task.add')}
            onPress={() => requirePro(() => navigation.navigate('StarTaskForm', {}))}
          />
        )}
      </Card>
      {rewards.length === 0 ? (
        <LinkCard
          icon="gift"
          title={t('stars.reward.add')}
          subtitle={t('stars.reward.hint')}
          isLocked={!isPro}
          onPress={() => requirePro(() => navigation.navigate('RewardForm', {}))}
        />
      ) : (
        <View className="flex-row flex-wrap gap-3">
          {rewards.map((reward) => (
            <RewardCard
              key={reward.id}
              reward={reward}
              balance={balance}
              isLocked={!isPro}
              onPress={() => requirePro(() => setOpenRewardId(reward.id))}
            />
          ))}
        </View>
      )}
      {openReward && (
        <RedeemSheet
          name={name}
          reward={openReward}
          balance={balance}
          onClose={() => setOpenRewardId(null)}
        />
      )}
    </>
  );
}
