import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/app/components/ui/Button';
import { EmptyState } from '@/app/components/ui/EmptyState';
import { IconButton } from '@/app/components/ui/IconButton';
import type { Routine } from '@/app/domain/records';
import { canEditRoutine } from '@/app/domain/routines';
import { useActiveRun, useStartRun } from '@/app/hooks/useActiveRun';
import { useEntitlement } from '@/app/hooks/useEntitlement';
import { useRoutines } from '@/app/hooks/useRoutines';

import { ActiveRunCard } from './ActiveRunCard';
import { BoardRunButton } from './BoardRunButton';
import { NoRoutineCard } from './NoRoutineCard';
import { RoutineCard } from './RoutineCard';

export function TonightCard({ childId, routine }: { childId: string; routine: Routine | null }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isPro } = useEntitlement();
  const routines = useRoutines(childId);
  const activeRun = useActiveRun(childId);
  const startRun = useStartRun();

  if (!routines || activeRun === undefined) return null;
  if (activeRun) return <ActiveRunCard run={activeRun} />;
  if (routines.length === 0) return <NoRoutineCard />;
  if (!routine) {
    return (
      <EmptyState
        icon="archive"
        title={t('routines.allArchived.title')}
        message={t('routines.allArchived.message')}
      >
        <Button
          label={t('routines.allArchived.open')}
          onPress={() => navigation.navigate('Routines')}
        />
      </EmptyState>
    );
  }

  const isEditable = canEditRoutine(routine, routines, isPro);
  return (
    <RoutineCard
      overline={t('routines.tonight')}
      name={routine.name}
      steps={routine.steps}
      trailing={
        <IconButton
          icon={isEditable ? 'pencil' : 'eye'}
          label={t(isEditable ? 'routines.editTitle' : 'routines.viewTitle')}
          onPress={() => navigation.navigate('RoutineEditor', { routineId: routine.id })}
        />
      }
    >
      <View className="-mb-2.5 gap-1">
        <Button icon="play" label={t('routines.start')} onPress={() => startRun(routine)} />
        <BoardRunButton routine={routine} />
      </View>
    </RoutineCard>
  );
}
