import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/app/components/ui/Button';
import { Icon } from '@/app/components/ui/Icon';
import { IconDisc } from '@/app/components/ui/IconDisc';
import { ProBadge } from '@/app/components/ui/ProBadge';
import { Row } from '@/app/components/ui/Row';
import { Sheet } from '@/app/components/ui/Sheet';
import { Text } from '@/app/components/ui/Text';
import { CATALOG_KEYS, type CatalogKey, STEP_CATALOG } from '@/app/constants/stepCatalog';
import { colors } from '@/app/constants/theme';
import type { RoutineStep } from '@/app/domain/records';
import { MAX_STEP_COUNT } from '@/app/domain/routines';

import { CatalogTile } from './CatalogTile';

interface AddStepSheetProps {
  /** The number of steps that the routine already has. */
  stepCount: number;
  isPro: boolean;
  onAdd: (steps: RoutineStep[]) => void;
  /** Called after `onAdd`, so that the selected catalog steps are kept. */
  onCustomStep: () => void;
  onClose: () => void;
}

/** Adds any number of catalog steps at once, in the order in which they were tapped. */
export function AddStepSheet({
  stepCount,
  isPro,
  onAdd,
  onCustomStep,
  onClose,
}: AddStepSheetProps) {
  const { t } = useTranslation();
  const [selectedKeys, setSelectedKeys] = useState<CatalogKey[]>([]);
  const count = selectedKeys.length;
  const isFull = stepCount + count >= MAX_STEP_COUNT;

  const toggleKey = (key: CatalogKey) =>
    setSelectedKeys(
      selectedKeys.includes(key)
        ? selectedKeys.filter((selectedKey) => selectedKey !== key)
        : [...selectedKeys, key],
    );

  const addSelectedSteps = () => {
    onAdd(
      selectedKeys.map((catalogKey) => {
        const { icon, timerMinutes } = STEP_CATALOG[catalogKey];
        const title = t(`routines.catalog.${catalogKey}`);
        return { id: randomUUID(), title, icon, catalogKey, timerMinutes };
      }),
    );
    onClose();
  };

  return (
    <Sheet
      title={t('routines.addSheet.title')}
      onClose={onClose}
      footer={
        <Button
          label={count > 0 ? t('routines.addSheet.add', { count }) : t('routines.addSheet.choose')}
          isDisabled={count === 0}
          onPress={addSelectedSteps}
        />
      }
    >
      <Text variant="caption" tone="secondary" aria-live="polite">
        {isFull ? t('routines.full', { max: MAX_STEP_COUNT }) : t('routines.addSheet.hint')}
      </Text>
      <View className="flex-row flex-wrap gap-2">
        {CATALOG_KEYS.map((key) => {
          const index = selectedKeys.indexOf(key);
          return (
            <CatalogTile
              key={key}
              catalogKey={key}
              position={index < 0 ? null : stepCount + index + 1}
              isDisabled={isFull && index < 0}
              onPress={() => toggleKey(key)}
            />
          );
        })}
      </View>
      {!isFull && (
        <Row
          title={t('routines.customStep')}
          tone={isPro ? 'default' : 'secondary'}
          leading={<IconDisc icon="pencil-plus" size={36} />}
          trailing={isPro ? <Icon name="chevron-right" color={colors.primary} /> : <ProBadge />}
          onPress={() => {
            addSelectedSteps();
            onCustomStep();
          }}
        />
      )}
    </Sheet>
  );
}
