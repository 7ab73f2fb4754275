import { ChildHeader } from '@/app/components/children/ChildHeader';
import { CourseProgressCard } from '@/app/components/course/CourseProgressCard';
import { Greeting } from '@/app/components/home/Greeting';
import { InfantSafeSleepCard } from '@/app/components/learn/InfantSafeSleepCard';
import { ReminderPrompt } from '@/app/components/reminders/ReminderPrompt';
import { AllRoutinesLink } from '@/app/components/routines/AllRoutinesLink';
import { TonightCard } from '@/app/components/routines/TonightCard';
import { LastNightCard } from '@/app/components/sleep/LastNightCard';
import { TopRecommendation } from '@/app/components/sleep/recommendations/TopRecommendation';
import { RejectionNotice } from '@/app/components/sync/RejectionNotice';
import { SyncStatus } from '@/app/components/sync/SyncStatus';
import { TimerButton } from '@/app/components/timer/TimerButton';
import { Screen } from '@/app/components/ui/Screen';
import { useSelectedChild } from '@/app/context/SelectedChildContext';
import { useTonightRoutine } from '@/app/hooks/useRoutines';

export function HomeScreen() {
  const { child } = useSelectedChild();
  const routine = useTonightRoutine(child.id);
  return (
    <Screen
      header={
        <ChildHeader>
          <TimerButton />
        </ChildHeader>
      }
    >
      {routine !== undefined && (
        <>
          <Greeting child={child} routine={routine} />
          <RejectionNotice />
          <TonightCard childId={child.id} routine={routine} />
          <LastNightCard childId={child.id} />
          <TopRecommendation child={child} />
          <CourseProgressCard />
          {routine && <ReminderPrompt child={child} />}
          <InfantSafeSleepCard child={child} />
          <AllRoutinesLink childId={child.id} />
          <SyncStatus />
        </>
      )}
    </Screen>
  );
}
