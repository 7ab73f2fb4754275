import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/app/components/ui/Button';
import { IconButton } from '@/app/components/ui/IconButton';
import { Text } from '@/app/components/ui/Text';

interface StepActionsProps {
  index: number;
  stepCount: number;
  onMove: (toIndex: number) => void;
  onRemove: () => void;
}

/** Moves a step without dragging, or removes it. */
export function StepActions({ index, stepCount, onMove, onRemove }: StepActionsProps) {
  const { t } = useTranslation();
  return (
    <View className="gap-2 border-t border-track pt-4">
      <View className="flex-row items-center gap-2">
        <Text variant="label" aria-live="polite" className="flex-1 text-[16px]">
          {t('routines.stepPosition', { position: index + 1, total: stepCount })}
        </Text>
        <IconButton
          icon="arrow-up"
          label={t('routines.moveUp')}
          isDisabled={index === 0}
          onPress={() => onMove(index - 1)}
        />
        <IconButton
          icon="arrow-down"
          label={t('routines.moveDown')}
          isDisabled={index === stepCount - 1}
          onPress={() => onMove(index + 1)}
        />
      </View>
      <Button
        variant="plainDanger"
        size="compact"
        icon="trash-can-outline"
        label={t('routines.removeStep')}
        onPress={onRemove}
      />
    </View>
  );
}
