import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { Banner } from '@/app/components/ui/Banner';
import { Button } from '@/app/components/ui/Button';
import { Card } from '@/app/components/ui/Card';
import { Text } from '@/app/components/ui/Text';
import { colors } from '@/app/constants/theme';
import { useAccount } from '@/app/context/AccountContext';
import { useStoreOffer } from '@/app/hooks/useStore';
import type { ProductId } from '@/app/services/billing';

import { StoreFrame } from './StoreFrame';
import { StoreOffer } from './StoreOffer';

interface StoreContentProps {
  initialPlanId: ProductId | undefined;
  isBusy: boolean;
  isAwaitingConfirmation: boolean;
  onAction: (action: ProductId | 'restore') => void;
}

/** The offer, or the reason why nothing can be bought now. */
export function StoreContent({ isAwaitingConfirmation, ...offerProps }: StoreContentProps) {
  const { t } = useTranslation();
  const { syncScheduler } = useAccount();
  const { data: offer, isFetching, refetch } = useStoreOffer();
  const connectTitle = t('store.connectToContinue');

  if (isAwaitingConfirmation) {
    return (
      <StoreFrame button={<Button label={t('common.retry')} onPress={syncScheduler.requestSync} />}>
        <Banner icon="cloud-sync" title={connectTitle} message={t('store.unconfirmed')} />
      </StoreFrame>
    );
  }
  if (isFetching) {
    return (
      <StoreFrame>
        <Card className="items-center py-16">
          <ActivityIndicator aria-hidden size="large" color={colors.primary} />
          <Text tone="secondary">{t('store.loading')}</Text>
        </Card>
      </StoreFrame>
    );
  }
  if (!offer) {
    return (
      <StoreFrame button={<Button label={t('common.retry')} onPress={refetch} />}>
        <Banner icon="wifi-off" title={connectTitle} message={t('store.unreachable')} />
      </StoreFrame>
    );
  }
  if (offer.products.length === 0) {
    return (
      <StoreFrame>
        <Banner
          icon="store-off"
          title={t('store.unavailable.title')}
          message={t('store.unavailable.message')}
        />
      </StoreFrame>
    );
  }
  return <StoreOffer {...offer} {...offerProps} />;
}
