import { randomUUID } from 'expo-crypto';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/app/components/ui/Icon';
import { IconDisc } from '@/app/components/ui/IconDisc';
import { Row } from '@/app/components/ui/Row';
import { Sheet } from '@/app/components/ui/Sheet';
import { CATALOG_KEYS, STEP_CATALOG } from '@/app/constants/stepCatalog';
import { colors } from '@/app/constants/theme';
import type { RoutineStep } from '@/app/domain/records';

interface AddStepSheetProps {
  onAdd: (step: RoutineStep) => void;
  onClose: () => void;
}

export function AddStepSheet({ onAdd, onClose }: AddStepSheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet title={t('routines.addStep')} onClose={onClose}>
      {CATALOG_KEYS.map((catalogKey) => {
        const { icon, color, timerMinutes } = STEP_CATALOG[catalogKey];
        const title = t(`routines.catalog.${catalogKey}`);
        return (
          <Row
            key={catalogKey}
            title={title}
            leading={<IconDisc icon={icon} color={color} size={40} />}
            trailing={<Icon name="plus" color={colors.primary} />}
            onPress={() => {
              onAdd({ id: randomUUID(), title, icon, catalogKey, timerMinutes });
              onClose();
            }}
          />
        );
      })}
    </Sheet>
  );
}
