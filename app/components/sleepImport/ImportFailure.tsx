import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/app/components/ui/EmptyState';
import { MAX_IMPORT_MEGABYTES } from '@/app/domain/sleepImport';
import { useAnnouncement } from '@/app/hooks/useAnnouncement';
import type { FileError } from '@/app/hooks/useSleepImport';

export function ImportFailure({ error }: { error: FileError }) {
  const { t } = useTranslation();
  const message = t(`sleepImport.errors.${error.code}`, {
    replace: {
      ...error,
      app: 'format' in error && t(`sleepImport.formats.${error.format}`),
      megabytes: MAX_IMPORT_MEGABYTES,
    },
  });
  useAnnouncement(message);
  return <EmptyState icon="file-alert" title={t('sleepImport.errorTitle')} message={message} />;
}
