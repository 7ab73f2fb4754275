import type { ImportAnswers } from '@/app/domain/sleepCsv/types';
import { type ParsedSleepCsv, parseSleepCsv } from '@/app/domain/sleepImport';
import { getClockTimeAtOffset } from '@/app/domain/time';

/** Like `parseSleepCsv`, but throws on an error or a question. */
export function parseValidCsv(csvText: string, answers?: ImportAnswers): ParsedSleepCsv {
  const result = parseSleepCsv(csvText, answers);
  if (result.status !== 'parsed') throw new Error(`csvText gave ${JSON.stringify(result)}`);
  return result;
}

/** Returns text such as "2026-11-02 19:40-06:45 wakings=1" for each night. */
export function summarizeNights(csvText: string, answers?: ImportAnswers): string[] {
  return parseValidCsv(csvText, answers).nights.map((night) => {
    const onset = getClockTimeAtOffset(night.onsetAt, night.onsetUtcOffset);
    const wake = getClockTimeAtOffset(night.wakeAt, night.wakeUtcOffset);
    return `${night.night} ${onset}-${wake} wakings=${night.wakings}`;
  });
}

export function listSkipReasons(csvText: string, answers?: ImportAnswers): string[] {
  return parseValidCsv(csvText, answers).skippedRows.map((row) => row.reason);
}
