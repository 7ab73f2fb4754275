/** The report's table of nights, with a bar for each night on a common time axis. */

import type { TFunction } from 'i18next';

import { inkColors } from '@/app/constants/paper';
import { html, type Markup } from '@/app/domain/html';
import { getNightSpan, getTotalSleepMinutes } from '@/app/domain/nights';
import type { IsoDate, SleepEntry } from '@/app/domain/records';
import { getTimeAxis, type TimeAxis } from '@/app/domain/sleepReport';
import { fromMinutesOfDay } from '@/app/domain/time';
import type { Formatters } from '@/app/i18n/formatters';

export const MISSING_VALUE = '–';

/** Widths in points. With the pattern they fill the page's width. */
const COLUMN_WIDTHS = { bedtime: 43, onset: 43, wake: 43, total: 66, wakings: 37, quality: 36 };
const NIGHT_WIDTH = 62;
const PATTERN_WIDTH = 193;
/** Leaves room for the outer labels of the axis. */
const PATTERN_INSET = 14;
const AXIS_HEIGHT = 10;
const ROW_HEIGHTS = { roomy: 20, compact: 14 };
const MAX_ROOMY_ROW_COUNT = 14;

type Column = keyof typeof COLUMN_WIDTHS;
const COLUMNS = Object.keys(COLUMN_WIDTHS) as Column[];

function getAxisX(minutes: number, axis: TimeAxis): number {
  const fraction = (minutes - axis.start) / (axis.end - axis.start);
  return PATTERN_INSET + fraction * (PATTERN_WIDTH - 2 * PATTERN_INSET);
}

function buildSvg(height: number, shapes: Markup[]): Markup {
  return html`<svg
    width="${PATTERN_WIDTH}pt"
    height="${height}pt"
    viewBox="0 0 ${PATTERN_WIDTH} ${height}"
  >
    ${shapes}
  </svg>`;
}

function buildAxisLabels(axis: TimeAxis, { formatClockTime }: Formatters): Markup {
  const labels = axis.ticks.map(
    (tick) =>
      html`<text
        x="${getAxisX(tick, axis)}"
        y="8"
        font-size="6.5"
        text-anchor="middle"
        fill="currentColor"
        >${formatClockTime(fromMinutesOfDay(tick))}</text
      >`,
  );
  return buildSvg(AXIS_HEIGHT, labels);
}

function buildPattern(entry: SleepEntry | undefined, axis: TimeAxis, height: number): Markup {
  const gridLines = axis.ticks.map(
    (tick) =>
      html`<path
        d="M${getAxisX(tick, axis)} 0v${height}"
        stroke="${inkColors.rule}"
        stroke-width="0.5"
      />`,
  );
  if (!entry) return buildSvg(height, gridLines);

  const buildBar = (start: number, end: number, color: string) =>
    html`<path
      d="M${getAxisX(start, axis)} ${height / 2}H${getAxisX(end, axis)}"
      stroke="${color}"
      stroke-width="${height / 2}"
    />`;
  const { bedtime, onset, wake } = getNightSpan(entry);
  return buildSvg(height, [
    ...gridLines,
    buildBar(bedtime ?? onset, onset, inkColors.inBed),
    buildBar(onset, wake, inkColors.asleep),
  ]);
}

function formatValues(entry: SleepEntry, formatters: Formatters): Record<Column, string | number> {
  const formatTime = (minutes: number) => formatters.formatClockTime(fromMinutesOfDay(minutes));
  const { bedtime, onset, wake } = getNightSpan(entry);
  return {
    bedtime: bedtime === null ? MISSING_VALUE : formatTime(bedtime),
    onset: formatTime(onset),
    wake: formatTime(wake),
    total: formatters.formatDuration(getTotalSleepMinutes(entry)),
    wakings: entry.wakings,
    quality: entry.quality ?? MISSING_VALUE,
  };
}

export function buildNightsTable(
  { nights, entries }: { nights: IsoDate[]; entries: SleepEntry[] },
  t: TFunction,
  formatters: Formatters,
): Markup {
  const axis = getTimeAxis(entries);
  const rowHeight = nights.length > MAX_ROOMY_ROW_COUNT ? ROW_HEIGHTS.compact : ROW_HEIGHTS.roomy;

  const buildValueCells = (entry: SleepEntry | undefined) => {
    if (!entry) {
      return html`<td class="secondary" colspan="${COLUMNS.length}">
        ${t('documents.report.notLogged')}
      </td>`;
    }
    const values = formatValues(entry, formatters);
    return COLUMNS.map((column) => html`<td>${values[column]}</td>`);
  };

  const rows = nights.map((night) => {
    const entry = entries.find((candidate) => candidate.night === night);
    return html`<tr>
      <th>${formatters.formatWeekdayDate(night)}</th>
      <td>${buildPattern(entry, axis, rowHeight)}</td>
      ${buildValueCells(entry)}
    </tr>`;
  });
  const headings = COLUMNS.map(
    (column) =>
      html`<th style="width: ${COLUMN_WIDTHS[column]}pt">
        ${t(`documents.report.columns.${column}`)}
      </th>`,
  );

  return html`<table>
    <thead class="secondary">
      <tr>
        <th style="width: ${NIGHT_WIDTH}pt">${t('documents.report.columns.night')}</th>
        <th style="width: ${PATTERN_WIDTH}pt">${buildAxisLabels(axis, formatters)}</th>
        ${headings}
      </tr>
    </thead>
    <tbody>
      ${rows}
    </tbody>
  </table>`;
}
