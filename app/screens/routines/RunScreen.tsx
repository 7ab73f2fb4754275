import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Celebration } from '@/app/components/run/Celebration';
import { RunInProgress } from '@/app/components/run/RunInProgress';
import { EmptyState } from '@/app/components/ui/EmptyState';
import { Header } from '@/app/components/ui/Header';
import { Screen } from '@/app/components/ui/Screen';
import { useSelectedChild } from '@/app/context/SelectedChildContext';
import { type ActiveRun, isRunFinished } from '@/app/domain/runs';
import { useActiveRun, useEndActiveRun, useSaveActiveRun } from '@/app/hooks/useActiveRun';

export function RunScreen() {
  const { t } = useTranslation();
  const { child: selectedChild, allChildren } = useSelectedChild();
  const storedRun = useActiveRun(selectedChild.id);
  const saveRun = useSaveActiveRun();
  const endRun = useEndActiveRun();
  // Only this screen changes the run, so it keeps its own copy and a tap waits for no write.
  const [run, setRun] = useState<ActiveRun | null>(null);
  if (!run && storedRun) setRun(storedRun);

  const updateRun = (nextRun: ActiveRun) => {
    setRun(nextRun);
    (isRunFinished(nextRun) ? endRun : saveRun).mutate(nextRun);
  };

  const child = allChildren.find(({ id }) => id === run?.childId);
  if (!run || !child) {
    return (
      <Screen header={<Header dismissal="close" />}>
        {storedRun !== undefined && (
          <EmptyState title={t('run.missing.title')} message={t('run.missing.message')} />
        )}
      </Screen>
    );
  }
  if (isRunFinished(run)) return <Celebration child={child} stepCount={run.steps.length} />;
  return <RunInProgress run={run} onChange={updateRun} />;
}
