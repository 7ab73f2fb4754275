import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/app/components/ui/Text';
import { sumTimerMinutes } from '@/app/domain/routines';
import { type ActiveRun, getElapsedMinutes } from '@/app/domain/runs';
import { useRemainingSeconds } from '@/app/hooks/useRemainingSeconds';

/** The whole routine as a bar with one segment a step, each as wide as its timer is long. */
export function TimeProgress({ run }: { run: ActiveRun }) {
  const { t } = useTranslation();
  const { steps, stepIndex, timer } = run;
  const remainingSeconds = useRemainingSeconds(timer);
  const totalMinutes = sumTimerMinutes(steps);
  const elapsedMinutes = Math.floor(getElapsedMinutes(run, remainingSeconds));

  const getFilledFraction = (index: number) => {
    if (index < stepIndex) return 1;
    return index === stepIndex && timer ? 1 - (remainingSeconds * 1000) / timer.durationMs : 0;
  };

  return (
    <View className="gap-1">
      <View className="flex-row gap-[3px]">
        {steps.map((step, index) => (
          <View
            key={step.id}
            className={`h-2 w-2 overflow-hidden rounded-full ${index === stepIndex ? 'bg-textSecondary/60' : 'bg-textSecondary/25'}`}
            style={{ flexGrow: step.timerMinutes ?? 1 }}
          >
            <View
              className="h-full bg-primary"
              style={{ width: `${getFilledFraction(index) * 100}%` }}
            />
          </View>
        ))}
      </View>
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Text variant="caption" tone="secondary">
          {t('routines.stepPosition', { position: stepIndex + 1, total: steps.length })}
        </Text>
        {totalMinutes > 0 && (
          <Text variant="caption" tone="secondary">
            {t('run.elapsedMinutes', { elapsed: elapsedMinutes, total: totalMinutes })}
          </Text>
        )}
      </View>
    </View>
  );
}
