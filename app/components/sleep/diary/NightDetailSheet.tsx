import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useNightLabels } from '@/app/components/sleep/useNightLabels';
import { Button } from '@/app/components/ui/Button';
import { ConfirmSheet } from '@/app/components/ui/ConfirmSheet';
import { Sheet } from '@/app/components/ui/Sheet';
import type { IsoDate } from '@/app/domain/records';
import { useDeleteRecord } from '@/app/hooks/useRecordMutations';
import { useLoggedNight } from '@/app/hooks/useSleepEntries';

import { NightDetails } from './NightDetails';

interface NightDetailSheetProps {
  childId: string;
  night: IsoDate;
  onClose: () => void;
}

/** Closes itself when the entry is deleted, here or by sync. */
export function NightDetailSheet({ childId, night, onClose }: NightDetailSheetProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const date = useNightLabels().formatNight(night);
  const entry = useLoggedNight(childId, night);
  const deleteEntry = useDeleteRecord('sleepEntry');
  const [isConfirmingDelete, setIsConfirmingDelete] = useState(false);

  useEffect(() => {
    if (entry === null) onClose();
  }, [entry, onClose]);

  if (!entry) return null;
  if (isConfirmingDelete) {
    return (
      <ConfirmSheet
        isDestructive
        title={t('sleep.detail.deleteTitle')}
        message={t('sleep.detail.deleteMessage', { date })}
        confirmLabel={t('common.delete')}
        isLoading={deleteEntry.isPending || deleteEntry.isSuccess}
        onConfirm={() => deleteEntry.mutate(entry.id)}
        onCancel={() => setIsConfirmingDelete(false)}
      />
    );
  }

  const openForm = () => {
    onClose();
    navigation.navigate('NightForm', { night });
  };
  return (
    <Sheet
      title={t('sleep.form.title', { date })}
      onClose={onClose}
      footer={
        <>
          <Button icon="pencil" label={t('common.edit')} onPress={openForm} />
          <Button
            variant="plainDanger"
            size="compact"
            label={t('sleep.detail.delete')}
            onPress={() => setIsConfirmingDelete(true)}
          />
        </>
      }
    >
      <NightDetails entry={entry} />
    </Sheet>
  );
}
