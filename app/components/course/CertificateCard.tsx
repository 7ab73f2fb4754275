import { useTranslation } from 'react-i18next';

import { Button } from '@/app/components/ui/Button';
import { Card } from '@/app/components/ui/Card';
import { ErrorText } from '@/app/components/ui/ErrorText';
import { InfoRow } from '@/app/components/ui/InfoRow';
import { Text } from '@/app/components/ui/Text';
import { colors } from '@/app/constants/theme';
import type { Enrollment } from '@/app/domain/course';
import { useOpenCertificate } from '@/app/hooks/useCertificate';
import { useErrorMessages } from '@/app/hooks/useErrorMessages';

const APPEARANCES = {
  ready: { icon: 'certificate', color: colors.primary },
  queued: { icon: 'email-fast', color: colors.accent3 },
  delayed: { icon: 'email-sync', color: colors.accent5 },
  sent: { icon: 'email-check', color: colors.accent1 },
  refused: { icon: 'email-alert', color: colors.danger },
} as const;

interface CertificateCardProps {
  /** A completed enrollment. */
  enrollment: Enrollment;
  isEarlierCourse: boolean;
}

export function CertificateCard({ enrollment, isEarlierCourse }: CertificateCardProps) {
  const { t } = useTranslation();
  const { describeRequestError } = useErrorMessages();
  const { mutate: openCertificate, isPending, error } = useOpenCertificate();
  const { certificateName: name, certificateEmail: email, certificateResendsLeft } = enrollment;
  const state = enrollment.certificateDeliveryStatus ?? 'ready';
  return (
    <Card>
      {isEarlierCourse && (
        <Text variant="overline" tone="secondary">
          {t('course.certificate.earlierCourse')}
        </Text>
      )}
      <InfoRow
        {...APPEARANCES[state]}
        title={t(`course.certificate.${state}.title`)}
        message={t(`course.certificate.${state}.message`, { name, email })}
      />
      {state !== 'ready' && (
        <>
          <Button
            variant="secondary"
            size="compact"
            icon="file-pdf-box"
            label={t('course.certificate.open')}
            isLoading={isPending}
            onPress={openCertificate}
          />
          <ErrorText message={error ? describeRequestError(error) : undefined} />
          <Text variant="caption" tone="secondary" className="text-center">
            {certificateResendsLeft > 0
              ? t('course.certificate.resendsLeft', { count: certificateResendsLeft })
              : t('course.certificate.noResendsLeft')}
          </Text>
        </>
      )}
    </Card>
  );
}
