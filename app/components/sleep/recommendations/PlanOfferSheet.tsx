import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/app/components/ui/Button';
import { IconDisc } from '@/app/components/ui/IconDisc';
import { Sheet } from '@/app/components/ui/Sheet';
import { Text } from '@/app/components/ui/Text';
import { colors } from '@/app/constants/theme';
import {
  acceptPlanStep,
  MAX_GOOD_LATENCY_MINUTES,
  type PlanProposal,
  REQUIRED_STREAK_LENGTH,
  STEP_MINUTES,
} from '@/app/domain/recommendations/bedtimePlan';
import type { Child } from '@/app/domain/records';
import { useFormatters } from '@/app/hooks/useFormatters';
import { useSaveRecord } from '@/app/hooks/useRecordMutations';

const PLAN_RULES = [
  { key: 'start', icon: 'bed', color: colors.accent5 },
  { key: 'wake', icon: 'weather-sunset-up', color: colors.primary },
  { key: 'step', icon: 'stairs', color: colors.accent2 },
] as const;

interface PlanOfferSheetProps {
  child: Child;
  proposal: PlanProposal;
  onClose: () => void;
}

function PlanRules({ child, proposal }: Omit<PlanOfferSheetProps, 'onClose'>) {
  const { t } = useTranslation();
  const { formatClockTime } = useFormatters();
  const figures = {
    name: child.name,
    bedtime: formatClockTime(proposal.startBedtime),
    wake: formatClockTime(proposal.medianWake),
    goal: formatClockTime(child.targetBedtime),
    stepMinutes: STEP_MINUTES,
    requiredLength: REQUIRED_STREAK_LENGTH,
    limit: MAX_GOOD_LATENCY_MINUTES,
  };
  return PLAN_RULES.map(({ key, icon, color }) => (
    <View key={key} className="flex-row gap-3 rounded-control bg-surfaceInset p-3">
      <IconDisc icon={icon} color={color} size={34} />
      <View className="flex-1">
        <Text variant="label">{t(`recommendations.plan.${key}Title`, figures)}</Text>
        <Text variant="caption" tone="secondary">
          {t(`recommendations.plan.${key}Message`, figures)}
        </Text>
      </View>
    </View>
  ));
}

/** Asks about late naps, then explains the plan and starts it. */
export function PlanOfferSheet({ child, proposal, onClose }: PlanOfferSheetProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatClockTime } = useFormatters();
  const saveChild = useSaveRecord('child');
  const [page, setPage] = useState<'napQuestion' | 'napAdvice' | 'plan'>('napQuestion');
  const { name } = child;

  if (page === 'napQuestion') {
    return (
      <Sheet
        title={t('recommendations.naps.title')}
        onClose={onClose}
        footer={
          <>
            <Button
              variant="secondary"
              label={t('recommendations.naps.yes')}
              onPress={() => setPage('napAdvice')}
            />
            <Button
              variant="secondary"
              label={t('recommendations.naps.no')}
              onPress={() => setPage('plan')}
            />
          </>
        }
      >
        <Text variant="label">{t('recommendations.naps.question', { name })}</Text>
        <Text tone="secondary">{t('recommendations.naps.explanation')}</Text>
      </Sheet>
    );
  }

  if (page === 'napAdvice') {
    const openArticle = () => {
      onClose();
      navigation.navigate('Article', { slug: 'naps-and-daytime' });
    };
    return (
      <Sheet
        title={t('recommendations.naps.adviceTitle')}
        onClose={onClose}
        footer={
          <>
            <Button label={t('recommendations.naps.article')} onPress={openArticle} />
            <Button
              variant="secondary"
              label={t('recommendations.naps.proceed')}
              onPress={() => setPage('plan')}
            />
          </>
        }
      >
        <Text tone="secondary">{t('recommendations.naps.advice', { name })}</Text>
      </Sheet>
    );
  }

  return (
    <Sheet
      title={t('recommendations.plan.title')}
      onClose={onClose}
      footer={
        <Button
          label={t('recommendations.actions.start', {
            bedtime: formatClockTime(proposal.startBedtime),
          })}
          isLoading={saveChild.isPending || saveChild.isSuccess}
          onPress={() => saveChild.mutate(acceptPlanStep(child, proposal.startBedtime, new Date()))}
        />
      }
    >
      <PlanRules child={child} proposal={proposal} />
    </Sheet>
  );
}
