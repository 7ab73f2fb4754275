import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/app/components/ui/Card';
import { Text } from '@/app/components/ui/Text';
import type { RoutineStep } from '@/app/domain/records';

import { StepIconStrip } from './StepIconStrip';
import { summarizeSteps } from './summarizeSteps';

interface RoutineCardProps extends PropsWithChildren {
  overline?: string;
  name: string;
  steps: RoutineStep[];
  trailing?: ReactNode;
}

/** A routine's name, length and steps. `children` are its buttons. */
export function RoutineCard({ overline, name, steps, trailing, children }: RoutineCardProps) {
  const { t } = useTranslation();
  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          {overline ? (
            <Text variant="overline" tone="secondary">
              {overline}
            </Text>
          ) : null}
          <Text role="heading" variant="heading">
            {name}
          </Text>
          <Text variant="caption" tone="secondary">
            {summarizeSteps(steps, t)}
          </Text>
        </View>
        {trailing}
      </View>
      <StepIconStrip steps={steps} />
      {children}
    </Card>
  );
}
