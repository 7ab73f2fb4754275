import { useTranslation } from 'react-i18next';

import { RoutineBoard } from '@/app/components/documents/RoutineBoard';
import { Button } from '@/app/components/ui/Button';
import { EmptyState } from '@/app/components/ui/EmptyState';
import { Header } from '@/app/components/ui/Header';
import { Screen } from '@/app/components/ui/Screen';
import type { ScreenProps } from '@/app/constants/routes';
import { useSelectedChild } from '@/app/context/SelectedChildContext';
import { useRoutines } from '@/app/hooks/useRoutines';

export function BoardScreen({ route, navigation }: ScreenProps<'Board'>) {
  const { t } = useTranslation();
  const { child } = useSelectedChild();
  const routines = useRoutines(child.id);
  const routine = routines?.find(({ id }) => id === route.params.routineId);
  if (routine) return <RoutineBoard child={child} routine={routine} />;
  return (
    <Screen header={<Header title={t('documents.board.title')} />}>
      {routines && (
        <EmptyState
          title={t('documents.board.deleted.title')}
          message={t('documents.board.deleted.message')}
        >
          <Button label={t('common.close')} onPress={navigation.goBack} />
        </EmptyState>
      )}
    </Screen>
  );
}
