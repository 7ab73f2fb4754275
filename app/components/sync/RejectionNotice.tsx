import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/app/components/ui/Banner';
import { useErrorMessages } from '@/app/hooks/useErrorMessages';
import { useClearRejections, useRejections } from '@/app/hooks/useSyncStatus';

/** Says why the server refused changes. Renders nothing when it refused none. */
export const RejectionNotice = memo(function RejectionNotice() {
  const { t } = useTranslation();
  const { describeErrorCode } = useErrorMessages();
  const rejections = useRejections() ?? [];
  const clearRejections = useClearRejections();
  if (rejections.length === 0) return null;

  const reasons = new Set(rejections.map(({ code }) => describeErrorCode(code)));
  return (
    <Banner
      icon="sync-alert"
      title={t('sync.rejectedTitle', { count: rejections.length })}
      message={[...reasons].join('\n')}
      action={{ label: t('sync.dismiss'), onPress: clearRejections.mutate }}
    />
  );
});
