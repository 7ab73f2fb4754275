import { useCalendars } from 'expo-localization';
import { useTranslation } from 'react-i18next';

import { getStepAppearance, type StepAppearance } from '@/app/components/routines/stepAppearance';
import type { Child, Routine } from '@/app/domain/records';
import { shiftIsoDate } from '@/app/domain/time';
import { useFormatters } from '@/app/hooks/useFormatters';

/** expo-localization numbers the weekdays from 1, for Sunday. */
const MONDAY = 2;
const REFERENCE_SUNDAY = '2023-01-01';

/** The text and icons of a board, in the app's language. */
export interface BoardContent {
  language: string;
  title: string;
  subtitle: string;
  weekdays: string[];
  steps: StepAppearance[];
  footer: string;
  appName: string;
}

export function useBoardContent(child: Child, routine: Routine): BoardContent {
  const { t, i18n } = useTranslation();
  const { formatClockTime, formatDateWith } = useFormatters();
  const [{ firstWeekday }] = useCalendars();
  const firstDate = shiftIsoDate(REFERENCE_SUNDAY, (firstWeekday ?? MONDAY) - 1);
  return {
    language: i18n.language,
    title: t('documents.board.heading', { name: child.name }),
    subtitle: t('documents.board.subheading', {
      routine: routine.name,
      time: formatClockTime(child.targetBedtime),
    }),
    weekdays: Array.from({ length: 7 }, (_, index) =>
      formatDateWith(shiftIsoDate(firstDate, index), { weekday: 'short' }),
    ),
    steps: routine.steps.map((step) => getStepAppearance(step, t)),
    footer: t('documents.board.footer'),
    appName: t('common.appName'),
  };
}
