import type { TFunction } from 'i18next';

import { inkColors } from '@/app/constants/paper';
import { html, type Markup } from '@/app/domain/html';
import type { Child, ClockTime, SleepEntry } from '@/app/domain/records';
import { listReportNights, type ReportPeriod } from '@/app/domain/sleepReport';
import { getSleepAverages } from '@/app/domain/sleepStatistics';
import type { Formatters } from '@/app/i18n/formatters';

import { buildDocumentHtml, type EmbeddedFonts } from './documentHtml';
import { buildNightsTable, MISSING_VALUE } from './reportTable';

export interface SleepReport {
  child: Child;
  period: ReportPeriod;
  /** The logged nights of `period`, oldest first. */
  entries: SleepEntry[];
}

interface ReportOptions {
  t: TFunction;
  formatters: Formatters;
  fonts: EmbeddedFonts;
}

const STYLES = `
  body { font-size: 9pt; line-height: 1.35; }
  header { display: flex; justify-content: space-between; gap: 16pt; }
  header > p { flex: none; font-size: 12pt; }
  h1 { font-size: 22pt; line-height: 1.2; }
  h2 { margin: 12pt 0 5pt; font-size: 11pt; break-after: avoid; }
  .child { font-size: 11pt; }
  dl { display: flex; flex-wrap: wrap; gap: 5pt; }
  dl > div { flex: 22%; padding: 4pt 8pt; border: 0.75pt solid ${inkColors.rule}; border-radius: 7pt; }
  dt { font-size: 8pt; }
  dd { font-size: 13pt; line-height: 1.2; }
  table { font-size: 8pt; text-align: right; }
  thead { font-size: 7pt; line-height: 1.15; vertical-align: bottom; }
  thead th { padding-bottom: 3pt; }
  tbody { white-space: nowrap; }
  th:first-child { text-align: left; }
  tr { border-bottom: 0.5pt solid ${inkColors.rule}; }
  .legend { display: flex; align-items: center; gap: 4pt; margin: 6pt 0 3pt; font-size: 8pt; }
  .legend i { width: 14pt; height: 6pt; }
  .legend span { margin-right: 10pt; }
  .method { font-size: 8pt; }
  .note { display: flex; padding: 3pt 0; border-top: 0.5pt solid ${inkColors.rule}; break-inside: avoid; }
  .note > .strong { flex: none; width: 76pt; }
  .note > span { flex: 1; white-space: pre-line; }
`;

function buildAverages(entries: SleepEntry[], { t, formatters }: ReportOptions): Markup[] {
  const averages = getSleepAverages(entries);
  const decimalFormat = new Intl.NumberFormat(formatters.locale, { maximumFractionDigits: 1 });
  const formatDuration = (minutes: number | null) =>
    minutes === null ? MISSING_VALUE : formatters.formatDuration(minutes);
  const formatTime = (time: ClockTime | null) =>
    time === null ? MISSING_VALUE : formatters.formatClockTime(time);
  const formatDecimal = (value: number | null) =>
    value === null ? MISSING_VALUE : decimalFormat.format(value);

  const figures = [
    ['totalSleep', formatDuration(averages.totalSleepMinutes)],
    ['latency', formatDuration(averages.latencyMinutes)],
    ['wakings', formatDecimal(averages.wakings)],
    ['quality', formatDecimal(averages.quality)],
    ['bedtime', formatTime(averages.bedtime)],
    ['onset', formatTime(averages.onset)],
    ['wake', formatTime(averages.wake)],
  ] as const;
  return figures.map(
    ([key, value]) =>
      html`<div>
        <dt class="secondary">${t(`documents.report.averages.${key}`)}</dt>
        <dd class="display">${value}</dd>
      </div>`,
  );
}

function buildNotes(entries: SleepEntry[], { t, formatters }: ReportOptions): Markup | false {
  const notes = entries
    .filter((entry) => entry.note !== '')
    .map(
      ({ night, note }) =>
        html`<div class="note">
          <div class="strong">${formatters.formatWeekdayDate(night)}</div>
          <span dir="auto">${note}</span>
        </div>`,
    );
  return (
    notes.length > 0 &&
    html`<h2>${t('documents.report.notes')}</h2>
      ${notes}`
  );
}

export function buildReportHtml(report: SleepReport, options: ReportOptions): string {
  const { child, period, entries } = report;
  const { t, formatters, fonts } = options;
  const { formatDate } = formatters;
  const nights = listReportNights(period);
  const title = t('documents.report.heading');
  const birthDate = t('documents.report.birthDate', { date: formatDate(child.birthDate) });
  const coverage = t('documents.report.coverage', { count: entries.length, total: nights.length });

  const body = html`
    <header>
      <div>
        <h1>${title}</h1>
        <p class="child"><bdi class="strong">${child.name}</bdi> · ${birthDate}</p>
        <p class="secondary">
          ${formatDate(period.firstNight)} – ${formatDate(period.lastNight)} · ${coverage}
        </p>
      </div>
      <p class="display secondary">${t('common.appName')}</p>
    </header>
    <h2>${t('documents.report.averages.title')}</h2>
    <dl>${buildAverages(entries, options)}</dl>
    <h2>${t('documents.report.pattern')}</h2>
    ${buildNightsTable({ nights, entries }, t, formatters)}
    <div class="legend">
      <i style="background: ${inkColors.inBed}"></i>
      <span>${t('documents.report.legend.inBed')}</span>
      <i style="background: ${inkColors.asleep}"></i>
      <span>${t('documents.report.legend.asleep')}</span>
    </div>
    <p class="method secondary">${t('documents.report.method')}</p>
    ${buildNotes(entries, options)}
  `;
  return buildDocumentHtml({ title, language: formatters.locale, fonts, styles: STYLES, body });
}
