import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Schemas } from '@/app/api/types';
import { Banner } from '@/app/components/ui/Banner';
import { Card } from '@/app/components/ui/Card';
import { OnlineButton } from '@/app/components/ui/OnlineButton';
import { Text } from '@/app/components/ui/Text';
import { useCourse } from '@/app/hooks/useCourse';
import { useEntitlement, useStoredEntitlement } from '@/app/hooks/useEntitlement';
import { useFormatters } from '@/app/hooks/useFormatters';
import { useIsOffline } from '@/app/hooks/useIsOffline';
import type { Product, ProductId } from '@/app/services/billing';

import { CourseOfferSheet } from './CourseOfferSheet';
import { PlanList } from './PlanList';
import { StoreFrame } from './StoreFrame';

const PLAN_ORDER: ProductId[] = ['pro_yearly', 'pro_monthly', 'course'];

interface StoreOfferProps {
  products: Product[];
  certification: Schemas['Certification'] | null;
  initialPlanId: ProductId | undefined;
  isBusy: boolean;
  onAction: (action: ProductId | 'restore') => void;
}

/** The plans that the account does not already have. */
export function StoreOffer(props: StoreOfferProps) {
  const { products, certification, isBusy, onAction } = props;
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const isOffline = useIsOffline();
  const { isPro } = useEntitlement();
  const entitlement = useStoredEntitlement();
  const hasActiveCourse = useCourse()?.status === 'active';
  const [chosenId, setChosenId] = useState(props.initialPlanId);
  const [isCourseSheetOpen, setIsCourseSheetOpen] = useState(false);

  const isSubscribed = isPro && entitlement?.source === 'subscription';
  const plans = PLAN_ORDER.filter((id) =>
    id === 'course' ? !hasActiveCourse : !isSubscribed,
  ).flatMap((id) => products.filter((product) => product.id === id));
  const plan = plans.find(({ id }) => id === chosenId) ?? plans[0];
  const isCourse = plan?.id === 'course';

  const confirmCourse = () => {
    setIsCourseSheetOpen(false);
    onAction('course');
  };

  const button = plan && (
    <OnlineButton
      label={t('store.continue')}
      isLoading={isBusy}
      onPress={() => (isCourse ? setIsCourseSheetOpen(true) : onAction(plan.id))}
    />
  );

  return (
    <StoreFrame button={button} onRestore={isOffline ? undefined : () => onAction('restore')}>
      {isPro && entitlement?.expiresAt && (
        <Banner
          icon="check-decagram"
          title={t('store.current.title', { date: formatDate(entitlement.expiresAt) })}
          message={t(isSubscribed ? 'store.current.subscription' : 'store.current.course')}
        />
      )}
      {plan && (
        <>
          <PlanList plans={plans} selectedId={plan.id} isDisabled={isBusy} onSelect={setChosenId} />
          <Card className="px-4 py-2.5">
            <Text
              variant="caption"
              tone="secondary"
              className="text-center text-[12px] leading-[17px]"
            >
              {t(`store.plans.${plan.id}.conditions`)}
            </Text>
          </Card>
        </>
      )}
      {isCourse && isCourseSheetOpen && (
        <CourseOfferSheet
          product={plan}
          certification={certification}
          onConfirm={confirmCourse}
          onClose={() => setIsCourseSheetOpen(false)}
        />
      )}
    </StoreFrame>
  );
}
