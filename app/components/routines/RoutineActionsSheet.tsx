import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/app/components/ui/ConfirmSheet';
import { Icon } from '@/app/components/ui/Icon';
import { ProBadge } from '@/app/components/ui/ProBadge';
import { Row } from '@/app/components/ui/Row';
import { Sheet } from '@/app/components/ui/Sheet';
import { colors } from '@/app/constants/theme';
import type { Routine } from '@/app/domain/records';
import { duplicateRoutine } from '@/app/domain/routines';
import { useEntitlement } from '@/app/hooks/useEntitlement';
import { useDeleteRecord, useSaveRecord } from '@/app/hooks/useRecordMutations';

interface RoutineActionsSheetProps {
  routine: Routine;
  onClose: () => void;
}

export function RoutineActionsSheet({ routine, onClose }: RoutineActionsSheetProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isPro, requirePro } = useEntitlement();
  const saveRoutine = useSaveRecord('routine');
  const deleteRoutine = useDeleteRecord('routine');
  const [isConfirmingDeletion, setIsConfirmingDeletion] = useState(false);
  const proRowProps = isPro ? {} : ({ tone: 'secondary', trailing: <ProBadge /> } as const);

  const closeAndRun = (action: () => void) => {
    onClose();
    action();
  };
  const openBoard = () => navigation.navigate('Board', { routineId: routine.id });
  const saveCopy = () =>
    saveRoutine.mutate(duplicateRoutine(routine, t('routines.copySuffix'), randomUUID, new Date()));
  const toggleArchived = () => saveRoutine.mutate({ ...routine, isArchived: !routine.isArchived });

  if (isConfirmingDeletion) {
    return (
      <ConfirmSheet
        isDestructive
        title={t('routines.deletion.title', { name: routine.name })}
        message={t('routines.deletion.message')}
        confirmLabel={t('routines.deletion.confirm')}
        onConfirm={() => closeAndRun(() => deleteRoutine.mutate(routine.id))}
        onCancel={onClose}
      />
    );
  }

  return (
    <Sheet title={routine.name} onClose={onClose}>
      <Row
        title={t('routines.printBoard')}
        leading={<Icon name="printer-outline" />}
        onPress={() => closeAndRun(() => requirePro(openBoard))}
        {...proRowProps}
      />
      <Row
        title={t('routines.duplicate')}
        leading={<Icon name="content-copy" />}
        onPress={() => closeAndRun(() => requirePro(saveCopy))}
        {...proRowProps}
      />
      <Row
        title={t(routine.isArchived ? 'routines.restore' : 'routines.archive')}
        leading={
          <Icon name={routine.isArchived ? 'archive-arrow-up-outline' : 'archive-outline'} />
        }
        onPress={() => closeAndRun(toggleArchived)}
      />
      <Row
        title={t('common.delete')}
        tone="danger"
        leading={<Icon name="trash-can-outline" color={colors.danger} />}
        onPress={() => setIsConfirmingDeletion(true)}
      />
    </Sheet>
  );
}
