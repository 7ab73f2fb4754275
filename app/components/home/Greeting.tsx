import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '@/app/components/ui/Text';
import type { Child, Routine } from '@/app/domain/records';
import { sumTimerMinutes } from '@/app/domain/routines';
import { shiftClockTime } from '@/app/domain/time';
import { useFormatters } from '@/app/hooks/useFormatters';
import { useNow } from '@/app/hooks/useNow';

function getDayPeriod(hour: number): 'morning' | 'afternoon' | 'evening' {
  if (hour >= 17 || hour < 4) return 'evening';
  return hour < 12 ? 'morning' : 'afternoon';
}

export function Greeting({ child, routine }: { child: Child; routine: Routine | null }) {
  const { t } = useTranslation();
  const { formatClockTime } = useFormatters();
  const now = useNow();
  const minutes = sumTimerMinutes(routine?.steps ?? []);
  const bedtime = formatClockTime(child.targetBedtime);
  const start = formatClockTime(shiftClockTime(child.targetBedtime, -minutes));
  return (
    <View>
      <Text role="heading" variant="title">
        {t(`home.greeting.${getDayPeriod(now.getHours())}`)}
      </Text>
      <Text tone="secondary">
        {minutes > 0
          ? t('home.startTime', { start, bedtime })
          : t('home.bedtime', { name: child.name, bedtime })}
      </Text>
    </View>
  );
}
