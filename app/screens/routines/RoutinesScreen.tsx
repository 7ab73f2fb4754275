import { useTranslation } from 'react-i18next';

import { ActiveRunCard } from '@/app/components/routines/ActiveRunCard';
import { NoRoutineCard } from '@/app/components/routines/NoRoutineCard';
import { RoutineListItem } from '@/app/components/routines/RoutineListItem';
import { ProExpiredBanner } from '@/app/components/store/ProExpiredBanner';
import { Header } from '@/app/components/ui/Header';
import { IconButton } from '@/app/components/ui/IconButton';
import { LinkCard } from '@/app/components/ui/LinkCard';
import { Screen } from '@/app/components/ui/Screen';
import type { ScreenProps } from '@/app/constants/routes';
import { useSelectedChild } from '@/app/context/SelectedChildContext';
import type { Routine } from '@/app/domain/records';
import { canEditRoutine } from '@/app/domain/routines';
import { useActiveRun } from '@/app/hooks/useActiveRun';
import { useEntitlement } from '@/app/hooks/useEntitlement';
import { useRoutines, useTonightRoutine } from '@/app/hooks/useRoutines';

export function RoutinesScreen({ navigation }: ScreenProps<'Routines'>) {
  const { t } = useTranslation();
  const { child } = useSelectedChild();
  const { isPro, requirePro } = useEntitlement();
  const routines = useRoutines(child.id);
  const tonightRoutine = useTonightRoutine(child.id);
  const activeRun = useActiveRun(child.id);

  const header = (
    <Header
      title={t('routines.listTitle', { name: child.name })}
      trailing={
        <IconButton
          icon="history"
          label={t('run.history.title')}
          onPress={() => navigation.navigate('RunHistory')}
        />
      }
    />
  );
  if (!routines) return <Screen header={header} />;

  const renderRoutine = (routine: Routine) => (
    <RoutineListItem
      key={routine.id}
      routine={routine}
      isTonight={routine.id === tonightRoutine?.id}
      isEditable={canEditRoutine(routine, routines, isPro)}
      canStart={!routine.isArchived && !activeRun}
    />
  );

  return (
    <Screen header={header}>
      {routines.length > 1 && <ProExpiredBanner message={t('routines.readOnly.listMessage')} />}
      {activeRun && <ActiveRunCard run={activeRun} />}
      {routines.filter((routine) => !routine.isArchived).map(renderRoutine)}
      {routines.length === 0 ? (
        <NoRoutineCard />
      ) : (
        <LinkCard
          icon="plus"
          title={t('routines.newTitle')}
          subtitle={t('routines.newHint')}
          isLocked={!isPro}
          onPress={() => requirePro(() => navigation.navigate('RoutineEditor', {}))}
        />
      )}
      {routines.filter((routine) => routine.isArchived).map(renderRoutine)}
    </Screen>
  );
}
