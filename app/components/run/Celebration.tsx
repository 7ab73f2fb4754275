import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { RunStarAward } from '@/app/components/stars/RunStarAward';
import { Button } from '@/app/components/ui/Button';
import { Mascot } from '@/app/components/ui/Mascot';
import { Screen } from '@/app/components/ui/Screen';
import { TapGuard } from '@/app/components/ui/TapGuard';
import { Text } from '@/app/components/ui/Text';
import type { Child } from '@/app/domain/records';
import { useAnnouncement } from '@/app/hooks/useAnnouncement';
import { useSpokenText } from '@/app/hooks/useSpokenText';
import { useIsStarPlanActive } from '@/app/hooks/useStarPlan';

const RISE_DURATION_MS = 1600;
const COMPACT_WINDOW_HEIGHT = 700;

/** The moon rises once and then rests. Reanimated skips the motion under reduce-motion. */
function RisingMoon({ size }: { size: number }) {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.set(withTiming(1, { duration: RISE_DURATION_MS, easing: Easing.out(Easing.cubic) }));
  }, [progress]);
  const style = useAnimatedStyle(() => ({
    opacity: progress.get(),
    transform: [{ translateY: 40 * (1 - progress.get()) }, { scale: 0.8 + 0.2 * progress.get() }],
  }));
  return (
    <Animated.View style={style}>
      <Mascot size={size} />
    </Animated.View>
  );
}

export function Celebration({ child, stepCount }: { child: Child; stepCount: number }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { height } = useWindowDimensions();
  const isCompact = height < COMPACT_WINDOW_HEIGHT;
  const isStarPlanActive = useIsStarPlanActive(child.id);
  const title = t('run.wellDone', { name: child.name });
  useSpokenText(title);
  useAnnouncement(title);

  return (
    <Screen backdrop="hero">
      <View
        className="items-center gap-1 pb-3"
        style={{ paddingTop: isCompact ? 0 : height * 0.08 }}
      >
        <RisingMoon size={height * (isCompact ? 0.2 : 0.26)} />
        <Text
          role="heading"
          variant="title"
          className={`mt-2 px-5 text-center ${isCompact ? 'text-[26px]' : 'text-[34px] leading-[42px]'}`}
        >
          {title}
        </Text>
        <Text tone="secondary" className="text-center text-[18px]">
          {t('run.timeToDream', { count: stepCount })}
        </Text>
      </View>
      <View className="mt-auto">
        <TapGuard>
          {isStarPlanActive ? (
            <RunStarAward childId={child.id} onFinished={navigation.goBack} />
          ) : (
            <Button
              size="child"
              icon="weather-night"
              label={t('run.goodNight')}
              onPress={navigation.goBack}
            />
          )}
        </TapGuard>
      </View>
    </Screen>
  );
}
