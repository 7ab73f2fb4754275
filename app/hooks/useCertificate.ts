import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { NetworkError } from '@/app/api/errors';
import { useAccount } from '@/app/context/AccountContext';
import { useServices } from '@/app/context/ServicesContext';
import { saveAccountState } from '@/app/db/accountStateRepository';
import type { CertificateRecipient } from '@/app/domain/course';
import type { Language } from '@/app/i18n/resources';

const SEND_CERTIFICATE_KEY = ['sendCertificate'];

/** Requests or resends the certificate in the app's language. Ignores a call during another. */
export function useSendCertificate(isResend: boolean) {
  const { i18n } = useTranslation();
  const { api, database, queryClient, syncScheduler } = useAccount();
  const mutation = useMutation({
    mutationKey: SEND_CERTIFICATE_KEY,
    mutationFn: async (recipient: CertificateRecipient) => {
      const url = isResend ? '/course/certificate/resend' : '/course/certificate';
      const course = await api.post(url, { ...recipient, language: i18n.language as Language });
      if (!course.id) throw new NetworkError('The response has no enrollment.');
      await database.write((db) => saveAccountState(db, { course }));
    },
    // The server may have accepted a request whose response was lost.
    onSettled: syncScheduler.requestSync,
  });
  const sendCertificate: typeof mutation.mutate = (...parameters) => {
    if (queryClient.isMutating({ mutationKey: SEND_CERTIFICATE_KEY }) > 0) return;
    mutation.mutate(...parameters);
  };
  return { ...mutation, sendCertificate };
}

/** Downloads the PDF and opens the share sheet, which can preview, save and print it. */
export function useOpenCertificate() {
  const { t } = useTranslation();
  const { api } = useAccount();
  const { documents } = useServices();
  return useMutation({
    mutationFn: async () =>
      documents.shareFile({
        fileName: t('course.certificate.fileName'),
        mimeType: 'application/pdf',
        content: await api.getBytes('/course/certificate'),
      }),
  });
}
