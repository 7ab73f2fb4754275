import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { StaleRunCard } from '@/app/components/run/StaleRunCard';
import { Button } from '@/app/components/ui/Button';
import { type ActiveRun, isRunStale } from '@/app/domain/runs';
import { useEndActiveRun } from '@/app/hooks/useActiveRun';
import { useNow } from '@/app/hooks/useNow';

import { RoutineCard } from './RoutineCard';

/** Offers to continue an interrupted run, or asks how a stale one ended. */
export function ActiveRunCard({ run }: { run: ActiveRun }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const endRun = useEndActiveRun();
  const now = useNow();
  if (isRunStale(run, now)) return <StaleRunCard run={run} onEnd={endRun.mutate} />;
  return (
    <RoutineCard
      overline={t('run.doneCount', { done: run.completedStepIds.length, total: run.steps.length })}
      name={run.routineName}
      steps={run.steps}
    >
      <Button icon="play" label={t('routines.resume')} onPress={() => navigation.navigate('Run')} />
    </RoutineCard>
  );
}
