import { NightForm } from '@/app/components/sleep/form/NightForm';
import { Header } from '@/app/components/ui/Header';
import { Screen } from '@/app/components/ui/Screen';
import type { ScreenProps } from '@/app/constants/routes';
import { useSelectedChild } from '@/app/context/SelectedChildContext';
import { useInitialNightForm } from '@/app/hooks/useNightForm';

export function NightFormScreen({ route }: ScreenProps<'NightForm'>) {
  const { child } = useSelectedChild();
  const initial = useInitialNightForm(child, route.params.night);
  if (!initial) return <Screen header={<Header dismissal="close" />} />;
  return <NightForm key={child.id} child={child} initial={initial} />;
}
