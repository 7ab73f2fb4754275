import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useAccount } from '@/app/context/AccountContext';
import { useSession } from '@/app/context/SessionContext';
import { useShowToast } from '@/app/context/ToastContext';

/** Removes the account from this device at once, also offline. */
export function useSignOut() {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const { session, publicApi, endSession } = useSession();
  return useMutation({
    mutationFn: async () => {
      if (!session) return;
      await endSession(session, 'signedOut');
      // If the revocation fails, the token stays valid on the server, but no device holds it.
      publicApi.post('/auth/signout', { refresh: session.refresh }).catch(() => undefined);
    },
    onError: () => showToast({ message: t('errors.unknown'), tone: 'error' }),
  });
}

export function useDeleteAccount() {
  const { api } = useAccount();
  const { session, endSession } = useSession();
  return useMutation({
    mutationFn: async () => {
      if (!session) return;
      await api.delete('/account');
      await endSession(session, 'deleted');
    },
  });
}
