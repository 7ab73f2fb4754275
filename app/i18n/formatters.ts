import { parseISO } from 'date-fns/parseISO';
import type { TFunction } from 'i18next';

import type { ClockTime, Instant, IsoDate } from '@/app/domain/records';
import { toMinutesOfDay } from '@/app/domain/time';

export type Formatters = ReturnType<typeof createFormatters>;

// Constructing an Intl.DateTimeFormat is slow on Hermes.
const dateFormats = new Map<string, Intl.DateTimeFormat>();

export function createFormatters(t: TFunction, locale: string, uses24HourClock: boolean) {
  const formatDateWith = (date: IsoDate | Instant, options: Intl.DateTimeFormatOptions): string => {
    const key = locale + JSON.stringify(options);
    const format = dateFormats.get(key) ?? new Intl.DateTimeFormat(locale, options);
    dateFormats.set(key, format);
    return format.format(parseISO(date));
  };

  return {
    locale,
    uses24HourClock,
    formatDateWith,

    /** "10 Jan 2027" */
    formatDate: (date: IsoDate | Instant) =>
      formatDateWith(date, { day: 'numeric', month: 'short', year: 'numeric' }),

    /** "Sun 10 Jan" */
    formatWeekdayDate: (date: IsoDate | Instant) =>
      formatDateWith(date, { weekday: 'short', day: 'numeric', month: 'short' }),

    /** "19:30" or "7:30 PM" */
    formatClockTime: (time: ClockTime): string => {
      if (uses24HourClock) return time;
      const hour = Math.floor(toMinutesOfDay(time) / 60);
      return `${hour % 12 || 12}${time.slice(2)}\u00A0${hour < 12 ? 'AM' : 'PM'}`;
    },

    /** "25 min" or "10 h 05 min" */
    formatDuration: (totalMinutes: number): string => {
      const minutes = Math.round(totalMinutes);
      if (minutes < 60) return t('common.minutes', { minutes });
      return t('common.hoursAndMinutes', {
        hours: Math.floor(minutes / 60),
        minutes: String(minutes % 60).padStart(2, '0'),
      });
    },
  };
}
