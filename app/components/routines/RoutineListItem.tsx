import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/app/components/ui/Button';
import { IconButton } from '@/app/components/ui/IconButton';
import type { Routine } from '@/app/domain/records';
import { useStartRun } from '@/app/hooks/useActiveRun';

import { RoutineActionsSheet } from './RoutineActionsSheet';
import { RoutineCard } from './RoutineCard';

interface RoutineListItemProps {
  routine: Routine;
  isTonight: boolean;
  isEditable: boolean;
  canStart: boolean;
}

export function RoutineListItem({
  routine,
  isTonight,
  isEditable,
  canStart,
}: RoutineListItemProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const startRun = useStartRun();
  const [areActionsOpen, setAreActionsOpen] = useState(false);
  const labels = [
    isTonight && t('routines.tonight'),
    routine.isArchived && t('routines.archived'),
    !isEditable && t('routines.readOnly.label'),
  ];

  return (
    <RoutineCard
      overline={labels.filter(Boolean).join(' · ')}
      name={routine.name}
      steps={routine.steps}
      trailing={
        <IconButton
          icon="dots-horizontal"
          label={t('routines.actions', { name: routine.name })}
          onPress={() => setAreActionsOpen(true)}
        />
      }
    >
      <View className="flex-row flex-wrap gap-2">
        <Button
          variant="secondary"
          size="compact"
          className="grow"
          label={t(isEditable ? 'common.edit' : 'routines.view')}
          onPress={() => navigation.navigate('RoutineEditor', { routineId: routine.id })}
        />
        {canStart && (
          <Button
            variant={isTonight ? 'primary' : 'secondary'}
            size="compact"
            className="grow"
            icon="play"
            label={t('routines.start')}
            onPress={() => startRun(routine)}
          />
        )}
      </View>
      {areActionsOpen && (
        <RoutineActionsSheet routine={routine} onClose={() => setAreActionsOpen(false)} />
      )}
    </RoutineCard>
  );
}
