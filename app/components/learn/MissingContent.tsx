import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { ProTeaser } from '@/app/components/store/ProTeaser';
import { Button } from '@/app/components/ui/Button';
import { EmptyState } from '@/app/components/ui/EmptyState';
import { colors } from '@/app/constants/theme';
import type { ContentDownloadState } from '@/app/hooks/useContentDownload';

/** Says why the cache lacks what the screen should show. */
export function MissingContent({ download }: { download: ContentDownloadState }) {
  const { t } = useTranslation();
  const title = t(`learn.missing.${download.status}.title`);
  const message = t(`learn.missing.${download.status}.message`);

  switch (download.status) {
    case 'locked':
      return <ProTeaser icon="book-open-variant" title={title} message={message} />;
    case 'downloading':
      return (
        <EmptyState title={title} message={message}>
          <ActivityIndicator aria-label={title} color={colors.primary} />
        </EmptyState>
      );
    case 'failed':
      return (
        <EmptyState icon="cloud-off-outline" title={title} message={message}>
          <Button label={t('common.retry')} onPress={download.retry} />
        </EmptyState>
      );
    case 'finished':
      return <EmptyState icon="book-off-outline" title={title} message={message} />;
  }
}
