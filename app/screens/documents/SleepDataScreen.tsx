import { Header } from '@/app/components/ui/Header';
import { Screen } from '@/app/components/ui/Screen';

export function SleepDataScreen() {
  return <Screen header={<Header />} />;
}
