import { getLastNight, getNightSpan } from './nights';
import type { IsoDate, SleepEntry } from './records';
import { shiftIsoDate } from './time';

export const REPORT_NIGHT_COUNTS = [14, 30] as const;

const DEFAULT_AXIS = { start: 18 * 60, end: (24 + 9) * 60 };
const TICK_INTERVALS = { short: 3 * 60, long: 6 * 60 };
const MAX_SHORT_AXIS_MINUTES = 15 * 60;

export interface ReportPeriod {
  firstNight: IsoDate;
  lastNight: IsoDate;
}

/** In the minutes of `NightSpan`. */
export interface TimeAxis {
  start: number;
  end: number;
  ticks: number[];
}

export function getReportPeriod(nightCount: number, now: Date): ReportPeriod {
  const lastNight = getLastNight(now);
  return { firstNight: shiftIsoDate(lastNight, 1 - nightCount), lastNight };
}

export function listReportNights({ firstNight, lastNight }: ReportPeriod): IsoDate[] {
  const nights: IsoDate[] = [];
  for (let night = firstNight; night <= lastNight; night = shiftIsoDate(night, 1)) {
    nights.push(night);
  }
  return nights;
}

/** Returns an axis from 18:00 to 09:00, extended to whole ticks where a night exceeds it. */
export function getTimeAxis(entries: SleepEntry[]): TimeAxis {
  const spans = entries.map(getNightSpan);
  const earliest = Math.min(DEFAULT_AXIS.start, ...spans.map((span) => span.bedtime ?? span.onset));
  const latest = Math.max(DEFAULT_AXIS.end, ...spans.map((span) => span.wake));
  const isShort = latest - earliest <= MAX_SHORT_AXIS_MINUTES;
  const interval = isShort ? TICK_INTERVALS.short : TICK_INTERVALS.long;
  const start = Math.floor(earliest / interval) * interval;
  const end = Math.ceil(latest / interval) * interval;
  const tickCount = (end - start) / interval + 1;
  return {
    start,
    end,
    ticks: Array.from({ length: tickCount }, (_, index) => start + index * interval),
  };
}
