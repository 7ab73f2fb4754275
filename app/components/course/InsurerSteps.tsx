import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { Card } from '@/app/components/ui/Card';
import { InfoRow } from '@/app/components/ui/InfoRow';
import { Text } from '@/app/components/ui/Text';
import { colors } from '@/app/constants/theme';

export function InsurerSteps() {
  const { t } = useTranslation();
  const store = Platform.OS === 'ios' ? 'appStore' : 'googlePlay';
  return (
    <Card className="gap-4">
      <Text role="heading" variant="overline" tone="secondary">
        {t('course.insurer.title')}
      </Text>
      <InfoRow
        icon="draw-pen"
        color={colors.accent3}
        title={t('course.insurer.certificate.title')}
        message={t('course.insurer.certificate.message')}
      />
      <InfoRow
        icon="receipt-text"
        color={colors.accent3}
        title={t('course.insurer.invoice.title')}
        message={t(`course.insurer.invoice.${store}`)}
      />
      <InfoRow
        icon="send"
        color={colors.accent3}
        title={t('course.insurer.submit.title')}
        message={t('course.insurer.submit.message')}
      />
    </Card>
  );
}
