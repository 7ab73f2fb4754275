import { OutcomeSheet } from '@/app/components/store/OutcomeSheet';
import { PurchaseSuccess } from '@/app/components/store/PurchaseSuccess';
import { StoreContent } from '@/app/components/store/StoreContent';
import type { ScreenProps } from '@/app/constants/routes';
import { useCourse } from '@/app/hooks/useCourse';
import { useEntitlement } from '@/app/hooks/useEntitlement';
import { useHasPendingReceipt, useStoreActions } from '@/app/hooks/useStore';

export function StoreScreen({ route }: ScreenProps<'Store'>) {
  const { action, outcome, isBusy, runAction, clearOutcome } = useStoreActions();
  const hasPendingReceipt = useHasPendingReceipt();
  const { isPro } = useEntitlement();
  const course = useCourse();

  const isConfirmed = outcome === 'purchased' || outcome === 'restored';
  const isGranted = action === 'course' ? course?.status === 'active' : isPro;
  const isConfirmedBySync = outcome === 'unconfirmed' && !hasPendingReceipt && isGranted;
  if (action && (isConfirmed || isConfirmedBySync)) return <PurchaseSuccess action={action} />;

  return (
    <>
      <StoreContent
        initialPlanId={route.params?.plan}
        isBusy={isBusy}
        isAwaitingConfirmation={hasPendingReceipt && !isBusy}
        onAction={runAction}
      />
      {outcome && !isConfirmed && outcome !== 'unconfirmed' && (
        <OutcomeSheet outcome={outcome} onClose={clearOutcome} />
      )}
    </>
  );
}
