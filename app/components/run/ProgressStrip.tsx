import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { getStepAppearance } from '@/app/components/routines/stepAppearance';
import { IconDisc } from '@/app/components/ui/IconDisc';
import type { ActiveRun } from '@/app/domain/runs';

const DISC_SIZE = 34;
const CURRENT_DISC_SIZE = 48;
const DISC_GAP = 6;

/** The steps as discs. A strip that is wider than the screen keeps the current step centred. */
export function ProgressStrip({ run: { steps, stepIndex } }: { run: ActiveRun }) {
  const { t } = useTranslation();
  const isMotionReduced = useReducedMotion();
  const scrollViewRef = useRef<ScrollView>(null);
  const [width, setWidth] = useState(0);

  useEffect(() => {
    const centerX = stepIndex * (DISC_SIZE + DISC_GAP) + CURRENT_DISC_SIZE / 2;
    const x = Math.max(0, centerX - width / 2);
    scrollViewRef.current?.scrollTo({ x, animated: !isMotionReduced });
  }, [stepIndex, width, isMotionReduced]);

  return (
    <View
      aria-hidden
      className="flex-1"
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      <ScrollView
        ref={scrollViewRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={{
          flexGrow: 1,
          alignItems: 'center',
          justifyContent: 'center',
          gap: DISC_GAP,
        }}
      >
        {steps.map((step, index) => {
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
      </ScrollView>
    </View>
  );
}
