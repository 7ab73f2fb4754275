import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getStepAppearance } from '@/app/components/routines/stepAppearance';
import { IconDisc } from '@/app/components/ui/IconDisc';
import type { ActiveRun } from '@/app/domain/runs';

const DISC_SIZE = 32;
const CURRENT_DISC_SIZE = 46;
const DISC_GAP = 4;

/** The steps as discs. If not all fit, it shows those around the current step. */
export function ProgressStrip({ run: { steps, stepIndex } }: { run: ActiveRun }) {
  const { t } = useTranslation();
  const [width, setWidth] = useState(0);
  const visibleCount =
    1 + Math.floor(Math.max(0, width - CURRENT_DISC_SIZE) / (DISC_SIZE + DISC_GAP));
  const centredStartIndex = stepIndex - Math.floor((visibleCount - 1) / 2);
  const startIndex = Math.max(0, Math.min(centredStartIndex, steps.length - visibleCount));

  return (
    <View
      aria-hidden
      className="flex-1 flex-row items-center justify-center"
      style={{ gap: DISC_GAP }}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      {steps.slice(startIndex, startIndex + visibleCount).map((step, offset) => {
        const index = startIndex + offset;
        const { icon, color } = getStepAppearance(step, t);
        if (index < stepIndex) return <IconDisc key={step.id} icon="check" size={DISC_SIZE} />;
        if (index > stepIndex) {
          return (
            <View key={step.id} className="opacity-50">
              <IconDisc icon={icon} color={color} size={DISC_SIZE} />
            </View>
          );
        }
        return (
          <View key={step.id} className="rounded-full border-2 border-textPrimary p-0.5">
            <IconDisc icon={icon} color={color} size={CURRENT_DISC_SIZE - 8} />
          </View>
        );
      })}
    </View>
  );
}
