import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { LinkCard } from '@/app/components/ui/LinkCard';
import { useRoutines } from '@/app/hooks/useRoutines';
import { useLatestRuns } from '@/app/hooks/useRuns';

/** Hidden while the child has neither a routine nor a past run. */
export function AllRoutinesLink({ childId }: { childId: string }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const routines = useRoutines(childId);
  const runs = useLatestRuns(childId, 1);
  if (!routines?.length && !runs?.length) return null;
  return (
    <LinkCard
      icon="format-list-checks"
      title={t('routines.all')}
      onPress={() => navigation.navigate('Routines')}
    />
  );
}
