import { type PropsWithChildren, useEffect } from 'react';
import { AppState, View } from 'react-native';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedProps,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle, G, Line } from 'react-native-svg';

import { colors } from '@/app/constants/theme';
import { getRemainingMs, type Timer } from '@/app/domain/timer';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

/** In a view box of radius 50. A `ring` leaves room for an icon, and a `disc` only for a hub. */
const STROKE_WIDTHS = { ring: 20, disc: 45 };
const TICK_ANGLES = Array.from({ length: 12 }, (_, index) => index * 30);

interface TimerDiscProps extends PropsWithChildren {
  timer: Timer;
  color: string;
  size: number;
  shape?: keyof typeof STROKE_WIDTHS;
}

/** Shrinks clockwise on the UI thread. `children` are centred inside it. */
export function TimerDisc({ timer, color, size, shape = 'ring', children }: TimerDiscProps) {
  const strokeWidth = STROKE_WIDTHS[shape];
  const radius = 50 - strokeWidth / 2;
  const circumference = 2 * Math.PI * radius;
  const remainingFraction = useSharedValue(1);

  useEffect(() => {
    const restartAnimation = () => {
      const remainingMs = getRemainingMs(timer, Date.now());
      remainingFraction.set(remainingMs / timer.durationMs);
      if (timer.status === 'paused') return;
      // The arc shows the remaining time, so it also moves under the reduce-motion setting.
      remainingFraction.set(
        withTiming(0, {
          duration: remainingMs,
          easing: Easing.linear,
          reduceMotion: ReduceMotion.Never,
        }),
      );
    };
    restartAnimation();
    const subscription = AppState.addEventListener('change', restartAnimation);
    return () => subscription.remove();
  }, [timer, remainingFraction]);

  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - remainingFraction.get()),
  }));

  return (
    <View className="items-center justify-center" style={{ width: size, height: size }}>
      <View aria-hidden className="absolute inset-0">
        <Svg width={size} height={size} viewBox="-50 -50 100 100">
          <G fill="none" strokeWidth={strokeWidth} transform="scale(-1 1) rotate(-90)">
            <Circle r={radius} stroke={colors.surfaceInset} />
            <AnimatedCircle
              testID="timer-arc"
              r={radius}
              stroke={color}
              strokeDasharray={[circumference, circumference]}
              animatedProps={animatedProps}
            />
          </G>
          <G stroke={colors.onPrimary} strokeOpacity={0.35} strokeLinecap="round">
            {TICK_ANGLES.map((angle) => (
              <Line key={angle} y1={45} y2={47.5} transform={`rotate(${angle})`} />
            ))}
          </G>
        </Svg>
      </View>
      {children}
    </View>
  );
}
