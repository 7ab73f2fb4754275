import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Schemas } from '@/app/api/types';
import { Button } from '@/app/components/ui/Button';
import { InfoRow } from '@/app/components/ui/InfoRow';
import { Sheet } from '@/app/components/ui/Sheet';
import { colors } from '@/app/constants/theme';
import { COURSE_DAY_COUNT, REQUIRED_QUIZ_COUNT, REQUIRED_ROUTINE_COUNT } from '@/app/domain/course';
import { usePriceFormatter } from '@/app/hooks/usePriceFormatter';
import type { Product } from '@/app/services/billing';

interface CourseOfferSheetProps {
  product: Product;
  certification: Schemas['Certification'] | null;
  onConfirm: () => void;
  onClose: () => void;
}

/** What a parent must know before paying for the course. */
export function CourseOfferSheet(props: CourseOfferSheetProps) {
  const { product, certification, onConfirm, onClose } = props;
  const { t } = useTranslation();
  const formatPrice = usePriceFormatter();
  const approval = certification ? 'certified' : 'uncertified';
  return (
    <Sheet
      title={t('store.offer.title')}
      onClose={onClose}
      footer={
        <Button label={t('store.offer.buy', { price: formatPrice(product) })} onPress={onConfirm} />
      }
    >
      <View className="gap-4 pb-1">
        <InfoRow
          icon="flag-checkered"
          color={colors.accent1}
          title={t('store.offer.completion.title')}
          message={t('store.offer.completion.message', {
            quizCount: REQUIRED_QUIZ_COUNT,
            routineCount: REQUIRED_ROUTINE_COUNT,
            dayCount: COURSE_DAY_COUNT,
          })}
        />
        <InfoRow
          icon={certification ? 'check-decagram' : 'information-variant'}
          color={colors.accent2}
          title={t(`store.offer.${approval}.title`)}
          message={t(`store.offer.${approval}.message`, { ...certification })}
        />
        <InfoRow
          icon="phone"
          color={colors.accent3}
          title={t('store.offer.insurer.title')}
          message={t('store.offer.insurer.message')}
        />
      </View>
    </Sheet>
  );
}
