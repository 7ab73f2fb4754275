import { useTranslation } from 'react-i18next';

import { KeepAwake } from '@/app/components/timer/KeepAwake';
import { ConfirmSheet } from '@/app/components/ui/ConfirmSheet';
import { Header } from '@/app/components/ui/Header';
import { Screen } from '@/app/components/ui/Screen';
import { type ActiveRun, isRunStale } from '@/app/domain/runs';
import { useEndActiveRun } from '@/app/hooks/useActiveRun';
import { useDiscardPrompt } from '@/app/hooks/useDiscardPrompt';
import { useNow } from '@/app/hooks/useNow';
import { useTimerAlarm } from '@/app/hooks/useTimerAlarm';

import { Checklist } from './Checklist';
import { PlayMode } from './PlayMode';
import { StaleRunCard } from './StaleRunCard';

interface RunInProgressProps {
  run: ActiveRun;
  onChange: (run: ActiveRun) => void;
}

/** What play mode and the checklist share: the alarm, keep-awake and the exit prompt. */
export function RunInProgress({ run, onChange }: RunInProgressProps) {
  const { t } = useTranslation();
  const endRun = useEndActiveRun();
  const isStale = isRunStale(run, useNow());
  const exitPrompt = useDiscardPrompt(!isStale, endRun.isSuccess);
  useTimerAlarm(run.timer);

  if (isStale) {
    return (
      <Screen header={<Header dismissal="close" />}>
        <StaleRunCard run={run} onEnd={endRun.mutate} />
      </Screen>
    );
  }

  const RunView = run.mode === 'play' ? PlayMode : Checklist;
  return (
    <>
      <KeepAwake />
      <RunView run={run} onChange={onChange} />
      {exitPrompt.isOpen && (
        <ConfirmSheet
          isDestructive
          title={t('run.exit.title')}
          message={t('run.exit.message')}
          confirmLabel={t('run.exit.confirm')}
          cancelLabel={t('run.exit.cancel')}
          onConfirm={() => {
            exitPrompt.onCancel();
            endRun.mutate(run);
          }}
          onCancel={exitPrompt.onCancel}
        />
      )}
    </>
  );
}
