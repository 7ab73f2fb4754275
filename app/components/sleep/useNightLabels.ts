import { useTranslation } from 'react-i18next';

import { getLatencyMinutes, getNightClockTimes } from '@/app/domain/nights';
import type { IsoDate, SleepEntry } from '@/app/domain/records';
import type { EveningRun } from '@/app/domain/sleepHistory';
import { toIsoDate } from '@/app/domain/time';
import { useFormatters } from '@/app/hooks/useFormatters';

/** The texts that describe a night in the diary, its detail sheet and the analysis. */
export function useNightLabels() {
  const { t } = useTranslation();
  const { formatClockTime, formatDateWith, formatDuration, formatWeekdayDate } = useFormatters();

  /** "20:00 – 06:30" */
  const formatTimeRange = (entry: SleepEntry): string => {
    const { bedtime, onset, wake } = getNightClockTimes(entry);
    return `${formatClockTime(bedtime ?? onset)} – ${formatClockTime(wake)}`;
  };

  return {
    formatTimeRange,

    /** "Sun 10 Jan", with the year unless it is the current one. */
    formatNight: (night: IsoDate): string =>
      night.slice(0, 4) === toIsoDate(new Date()).slice(0, 4)
        ? formatWeekdayDate(night)
        : formatDateWith(night, {
            weekday: 'short',
            day: 'numeric',
            month: 'short',
            year: 'numeric',
          }),

    /** "20:00 – 06:30 · asleep in 25 min · woke once" */
    summarizeNight: (entry: SleepEntry): string => {
      const latency = getLatencyMinutes(entry);
      const parts = [
        formatTimeRange(entry),
        latency !== null && t('sleep.asleepInInline', { duration: formatDuration(latency) }),
        t('sleep.wakingCount', { count: entry.wakings }),
      ];
      return parts.filter(Boolean).join(' · ');
    },

    describeRun: (run: EveningRun | null): string => {
      if (!run) return t('sleep.run.none');
      const name = run.routineName ?? t('sleep.run.deleted');
      return run.status === 'completed' ? name : t('sleep.run.aborted', { name });
    },
  };
}
