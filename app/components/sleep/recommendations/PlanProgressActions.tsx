import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/app/components/ui/Button';
import { ConfirmSheet } from '@/app/components/ui/ConfirmSheet';
import {
  acceptPlanStep,
  finishPlan,
  type PlanProgress,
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
          variant={progress.kind === 'planStepReady' ? 'plain' : 'secondary'}
          size="compact"
          label={t('recommendations.actions.stop')}
          onPress={() => setIsConfirmingStop(true)}
        />
      )}
      {isConfirmingStop && (
        <ConfirmSheet
          title={t('recommendations.stop.title')}
          message={t('recommendations.stop.message', {
            goal: formatClockTime(progress.goalBedtime),
          })}
          confirmLabel={t('recommendations.actions.stop')}
          isLoading={saveChild.isPending}
          onConfirm={() => saveChild.mutate(stopPlan(child))}
          onCancel={() => setIsConfirmingStop(false)}
        />
      )}
    </View>
  );
}
