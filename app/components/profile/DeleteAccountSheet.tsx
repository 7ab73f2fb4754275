import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/app/components/ui/Button';
import { ChoiceRow } from '@/app/components/ui/ChoiceRow';
import { ErrorText } from '@/app/components/ui/ErrorText';
import { Sheet } from '@/app/components/ui/Sheet';
import { Text } from '@/app/components/ui/Text';
import { useDeleteAccount } from '@/app/hooks/useAccountActions';
import { useEntitlement, useStoredEntitlement } from '@/app/hooks/useEntitlement';
import { useErrorMessages } from '@/app/hooks/useErrorMessages';

export function DeleteAccountSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const { describeRequestError } = useErrorMessages();
  const { isPro } = useEntitlement();
  const source = useStoredEntitlement()?.source;
  const deleteAccount = useDeleteAccount();
  const [isAcknowledged, setIsAcknowledged] = useState(false);

  return (
    <Sheet
      title={t('profile.deleteAccount.title')}
      onClose={onClose}
      footer={
        <>
          {deleteAccount.isError && (
            <ErrorText message={describeRequestError(deleteAccount.error)} />
          )}
          <Button
            variant="danger"
            label={t('profile.deleteAccount.confirm')}
            isDisabled={!isAcknowledged}
            isLoading={deleteAccount.isPending}
            onPress={() => deleteAccount.mutate()}
          />
          <Button variant="secondary" label={t('common.cancel')} onPress={onClose} />
        </>
      }
    >
      <Text tone="secondary">{t('profile.deleteAccount.message')}</Text>
      {isPro && source === 'subscription' && (
        <Text tone="primary">{t('profile.deleteAccount.subscription')}</Text>
      )}
      <ChoiceRow
        role="checkbox"
        title={t('profile.deleteAccount.acknowledge')}
        isChecked={isAcknowledged}
        onPress={() => setIsAcknowledged(!isAcknowledged)}
      />
    </Sheet>
  );
}
