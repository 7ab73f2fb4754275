/** Decides between day-first and month-first dates from a file's own values. It never guesses. */

import { classifyDateOrder, parseDate } from './dates';
import type { CsvRow, DateOrder, Field, ImportError, ImportQuestion } from './types';

const DATE_FIELDS: Field[] = ['night', 'bedtime', 'start', 'end'];

/** A date cell that either proves an order or is valid in both. */
export interface DateEvidence {
  order: DateOrder | 'ambiguous';
  rowNumber: number;
  value: string;
}

export function listDateEvidence({ rowNumber, getCell }: CsvRow): DateEvidence[] {
  return DATE_FIELDS.flatMap((field) => {
    const value = getCell(field);
    const order = classifyDateOrder(value);
    return order ? { order, rowNumber, value } : [];
  });
}

/** `dateOrder` is undefined when no date of the file depends on it. */
export function resolveDateOrder(
  evidence: DateEvidence[],
  answer: DateOrder | undefined,
): { dateOrder: DateOrder | undefined } | ImportQuestion | ImportError {
  const dayFirst = evidence.find(({ order }) => order === 'dayFirst');
  const monthFirst = evidence.find(({ order }) => order === 'monthFirst');
  if (dayFirst && monthFirst) {
    return {
      code: 'mixedDateOrder',
      dayFirstValue: dayFirst.value,
      monthFirstValue: monthFirst.value,
    };
  }
  if (dayFirst) return { dateOrder: 'dayFirst' };
  if (monthFirst) return { dateOrder: 'monthFirst' };

  const [ambiguous] = evidence;
  if (!ambiguous || answer) return { dateOrder: answer };
  const { rowNumber, value } = ambiguous;
  // An ambiguous date is valid in both orders, so neither reading is null.
  const readings = {
    dayFirst: parseDate(value, 'dayFirst')!,
    monthFirst: parseDate(value, 'monthFirst')!,
  };
  return { topic: 'dateOrder', rowNumber, value, readings };
}
