import type { EntityName } from './records';
import { toIsoDate } from './time';

const EXPORT_FORMAT_VERSION = 1;

/** Returns a name such as "moonstep-sleep-diary-mia-2027-01-10.csv", in ASCII for every system. */
export function buildFileName(labels: string[], extension: string, now: Date): string {
  const words = ['moonstep', ...labels, toIsoDate(now)]
    .join(' ')
    .normalize('NFKD')
    .replace(/[\u0300-\u036F]/g, '')
    .toLowerCase();
  return `${words.replace(/[^a-z0-9]+/g, '-')}.${extension}`;
}

export function formatRecordsJson(records: Record<EntityName, object[]>, now: Date): string {
  const header = {
    format: 'moonstep',
    formatVersion: EXPORT_FORMAT_VERSION,
    exportedAt: now.toISOString(),
  };
  return JSON.stringify({ ...header, records }, null, 2);
}
