import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { Card } from '@/app/components/ui/Card';
import { Icon } from '@/app/components/ui/Icon';
import { IconDisc } from '@/app/components/ui/IconDisc';
import { Row } from '@/app/components/ui/Row';
import { Text } from '@/app/components/ui/Text';
import { colors } from '@/app/constants/theme';
import type { Child } from '@/app/domain/records';
import { useExport } from '@/app/hooks/useExport';

function ShareIndicator({ isLoading }: { isLoading: boolean }) {
  if (isLoading) return <ActivityIndicator aria-hidden size={24} color={colors.primary} />;
  return <Icon name="export-variant" color={colors.primary} />;
}

export function ExportCard({ child }: { child: Child }) {
  const { t } = useTranslation();
  const { runningExport, exportDiary, exportRecords } = useExport(child);
  return (
    <Card className="gap-2">
      <Text role="heading" variant="overline" tone="secondary" className="mb-1">
        {t('documents.export.title')}
      </Text>
      <Row
        title={t('documents.export.diary')}
        subtitle={t('documents.export.diaryDescription', { name: child.name })}
        aria-busy={runningExport === 'diary'}
        leading={<IconDisc icon="table" color={colors.accent3} size={36} />}
        trailing={<ShareIndicator isLoading={runningExport === 'diary'} />}
        onPress={exportDiary}
      />
      <Row
        title={t('documents.export.records')}
        subtitle={t('documents.export.recordsDescription')}
        aria-busy={runningExport === 'records'}
        leading={<IconDisc icon="archive" color={colors.accent2} size={36} />}
        trailing={<ShareIndicator isLoading={runningExport === 'records'} />}
        onPress={exportRecords}
      />
    </Card>
  );
}
