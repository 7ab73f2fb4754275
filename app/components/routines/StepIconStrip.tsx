import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconDisc } from '@/app/components/ui/IconDisc';
import type { RoutineStep } from '@/app/domain/records';

import { getStepAppearance } from './stepAppearance';

export function StepIconStrip({ steps }: { steps: RoutineStep[] }) {
  const { t } = useTranslation();
  const appearances = steps.map((step) => ({ id: step.id, ...getStepAppearance(step, t) }));
  return (
    <View
      accessible
      role="img"
      aria-label={appearances.map(({ title }) => title).join(', ')}
      className="flex-row flex-wrap gap-2"
    >
      {appearances.map(({ id, icon, color }) => (
        <IconDisc key={id} icon={icon} color={color} size={steps.length > 5 ? 36 : 42} />
      ))}
    </View>
  );
}
