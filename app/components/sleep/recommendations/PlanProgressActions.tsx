import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/app/components/ui/Button';
import { ConfirmSheet } from '@/app/components/ui/ConfirmSheet';
import { ProgressBar } from '@/app/components/ui/ProgressBar';
import { colors } from '@/app/constants/theme';
import {
  acceptPlanStep,
  finishPlan,
  type PlanProgress,
  REQUIRED_STREAK_LENGTH,
  stopPlan,
} from '@/app/domain/recommendations/bedtimePlan';
import type { Child } from '@/app/domain/records';
import { useEntitlement } from '@/app/hooks/useEntitlement';
import { useFormatters } from '@/app/hooks/useFormatters';
import { useSaveRecord } from '@/app/hooks/useRecordMutations';

export function PlanProgressActions({ child, progress }: { child: Child; progress: PlanProgress }) {
  const { t } = useTranslation();
  const { formatClockTime } = useFormatters();
  const { requirePro } = useEntitlement();
  const saveChild = useSaveRecord('child');
  const [isConfirmingStop, setIsConfirmingStop] = useState(false);

  const acceptNextStep = () =>
    requirePro(() => saveChild.mutate(acceptPlanStep(child, progress.nextBedtime, new Date())));

  return (
    <View className="gap-2 pb-2.5">
      {progress.kind === 'planRunning' && (
        <ProgressBar
          fraction={progress.streakLength / REQUIRED_STREAK_LENGTH}
          color={colors.accent2}
        />
      )}
      {progress.kind === 'planStepReady' && (
        <Button
          variant="secondary"
          size="compact"
          label={t('recommendations.actions.acceptStep', {
            bedtime: formatClockTime(progress.nextBedtime),
          })}
          isLoading={saveChild.isPending}
          onPress={acceptNextStep}
        />
      )}
      {progress.kind === 'planComplete' ? (
        <Button
          variant="secondary"
          size="compact"
          label={t('recommendations.actions.finish')}
          isLoading={saveChild.isPending}
          onPress={() => saveChild.mutate(finishPlan(child))}
        />
      ) : (
        <Button
          variant={progress.kind === 'planStalled' ? 'secondary' : 'plain'}
          size="compact"
          label={t('recommendations.actions.stop')}
          onPress={() => setIsConfirmingStop(true)}
        />
      )}
      {isConfirmingStop && (
        <ConfirmSheet
          title={t('recommendations.stop.title')}
          message={t('recommendations.stop.message')}
          confirmLabel={t('recommendations.stop.confirm', {
            goal: formatClockTime(progress.goalBedtime),
          })}
          isLoading={saveChild.isPending}
          onConfirm={() => saveChild.mutate(stopPlan(child))}
          onCancel={() => setIsConfirmingStop(false)}
        />
      )}
    </View>
  );
}
