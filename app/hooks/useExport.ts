import { useTranslation } from 'react-i18next';

import { useAccount } from '@/app/context/AccountContext';
import { useServices } from '@/app/context/ServicesContext';
import { useShowToast } from '@/app/context/ToastContext';
import { listDiaryEntries, listRecordsByEntity } from '@/app/db/sleepTransferRepository';
import { buildFileName, formatRecordsJson } from '@/app/domain/exportFiles';
import type { Child } from '@/app/domain/records';
import { formatDiaryCsv } from '@/app/domain/sleepCsv/diaryRows';

import { useDocumentTask } from './useDocumentTask';

/** Shares the diary of `child` as CSV, or the records of the whole account as JSON. */
export function useExport(child: Child) {
  const { t } = useTranslation();
  const { database } = useAccount();
  const { documents } = useServices();
  const showToast = useShowToast();
  const { runningTask, runTask } = useDocumentTask<'diary' | 'records'>();

  const shareDiary = async () => {
    const entries = await database.read((db) => listDiaryEntries(db, child.id));
    if (entries.length === 0) {
      showToast({ message: t('documents.export.emptyDiary'), tone: 'error' });
      return;
    }
    const labels = [t('documents.export.diaryFileLabel'), child.name];
    await documents.shareFile({
      fileName: buildFileName(labels, 'csv', new Date()),
      mimeType: 'text/csv',
      content: formatDiaryCsv(entries),
    });
  };

  const shareRecords = async () => {
    const records = await database.read(listRecordsByEntity);
    const now = new Date();
    await documents.shareFile({
      fileName: buildFileName([t('documents.export.recordsFileLabel')], 'json', now),
      mimeType: 'application/json',
      content: formatRecordsJson(records, now),
    });
  };

  return {
    runningExport: runningTask,
    exportDiary: () => runTask('diary', shareDiary),
    exportRecords: () => runTask('records', shareRecords),
  };
}
