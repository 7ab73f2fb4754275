import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/app/components/ui/ConfirmSheet';
import { useSignOut } from '@/app/hooks/useAccountActions';
import { useQueuedOpCount } from '@/app/hooks/useSyncStatus';

/** The warning follows the queue, so it disappears when a sync finishes while the sheet is open. */
export function SignOutSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const count = useQueuedOpCount();
  const signOut = useSignOut();
  if (count === undefined) return null;

  const hasQueuedOps = count > 0;
  return (
    <ConfirmSheet
      isDestructive={hasQueuedOps}
      title={
        hasQueuedOps ? t('profile.signOut.queuedTitle', { count }) : t('profile.signOut.title')
      }
      message={t(hasQueuedOps ? 'profile.signOut.queuedMessage' : 'profile.signOut.message')}
      confirmLabel={t(hasQueuedOps ? 'profile.signOut.discard' : 'auth.signOut')}
      cancelLabel={t('profile.signOut.cancel')}
      isLoading={signOut.isPending}
      onConfirm={() => signOut.mutate()}
      onCancel={onClose}
    />
  );
}
