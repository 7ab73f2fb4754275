import { useTranslation } from 'react-i18next';

import { Button } from '@/app/components/ui/Button';
import { EmptyState } from '@/app/components/ui/EmptyState';
import { type ActiveRun, completeAllSteps } from '@/app/domain/runs';
import { toClockTime } from '@/app/domain/time';
import { useFormatters } from '@/app/hooks/useFormatters';

interface StaleRunCardProps {
  run: ActiveRun;
  /** Receives `run` as the parent reports it: with every step completed, or unchanged. */
  onEnd: (run: ActiveRun) => void;
}

export function StaleRunCard({ run, onEnd }: StaleRunCardProps) {
  const { t } = useTranslation();
  const { formatWeekdayDate, formatClockTime } = useFormatters();
  const message = t('run.stale.message', {
    name: run.routineName,
    date: formatWeekdayDate(run.startedAt),
    time: formatClockTime(toClockTime(new Date(run.startedAt))),
    done: run.completedStepIds.length,
    total: run.steps.length,
  });
  return (
    <EmptyState icon="sleep" title={t('run.stale.title')} message={message}>
      <Button label={t('run.stale.finished')} onPress={() => onEnd(completeAllSteps(run))} />
      <Button variant="secondary" label={t('run.stale.stopped')} onPress={() => onEnd(run)} />
    </EmptyState>
  );
}
