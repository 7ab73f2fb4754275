import { ChildHeader } from '@/app/components/children/ChildHeader';
import { Greeting } from '@/app/components/home/Greeting';
import { InfantSafeSleepCard } from '@/app/components/learn/InfantSafeSleepCard';
import { TonightCard } from '@/app/components/routines/TonightCard';
import { LastNightCard } from '@/app/components/sleep/LastNightCard';
import { RejectionNotice } from '@/app/components/sync/RejectionNotice';
import { Screen } from '@/app/components/ui/Screen';
import { useSelectedChild } from '@/app/context/SelectedChildContext';
import { useTonightRoutine } from '@/app/hooks/useRoutines';

export function HomeScreen() {
  const { child } = useSelectedChild();
  const routine = useTonightRoutine(child.id);
  return (
    <Screen header={<ChildHeader />}>
      {routine !== undefined && (
        <>
          <Greeting child={child} routine={routine} />
          <RejectionNotice />
          <TonightCard childId={child.id} routine={routine} />
          <LastNightCard childId={child.id} />
          <InfantSafeSleepCard child={child} />
        </>
      )}
    </Screen>
  );
}
