import { useCalendars, useLocales } from 'expo-localization';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { createFormatters, type Formatters } from '@/app/i18n/formatters';

/** Words follow the app's language; the region and the 12- or 24-hour clock follow the device. */
export function useFormatters(): Formatters {
  const { t, i18n } = useTranslation();
  const [{ regionCode }] = useLocales();
  const [{ uses24hourClock }] = useCalendars();
  const locale = regionCode ? `${i18n.language}-${regionCode}` : i18n.language;
  return useMemo(
    () => createFormatters(t, locale, uses24hourClock ?? true),
    [t, locale, uses24hourClock],
  );
}
