import { addYears } from 'date-fns/addYears';
import { parseISO } from 'date-fns/parseISO';

import type { IsoDate } from './records';

/** The safe-sleep guidance applies until the first birthday. */
export function isInfant(birthDate: IsoDate, now: Date): boolean {
  return now < addYears(parseISO(birthDate), 1);
}
