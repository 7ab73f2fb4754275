import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle, Path } from 'react-native-svg';

import { Text } from '@/app/components/ui/Text';
import { colors } from '@/app/constants/theme';

const STAR_PATH = 'M50 13 62 36.5 88 40.5 69.5 59 73.5 85 50 73 26.5 85 30.5 59 12 40.5 38 36.5Z';

/** Scales up once when `balance` rises. Reanimated skips that under reduced motion. */
function useIncreaseAnimation(balance: number) {
  const scale = useSharedValue(1);
  const previousBalance = useRef(balance);

  useEffect(() => {
    if (balance > previousBalance.current) {
      scale.set(withSequence(withTiming(1.1, { duration: 250 }), withTiming(1, { duration: 500 })));
    }
    previousBalance.current = balance;
  }, [balance, scale]);

  return useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
}

export function BalanceStar({ name, balance }: { name: string; balance: number }) {
  const { t } = useTranslation();
  const animatedStyle = useIncreaseAnimation(balance);
  const { height, fontScale } = useWindowDimensions();
  const size = Math.min(144, height * 0.19) * Math.min(fontScale, 1.5);
  const fontSize = size * (balance < 100 ? 0.28 : 0.2);

  return (
    <Animated.View
      accessible
      role="img"
      aria-label={t('stars.balance', { name, count: balance })}
      style={[{ width: size, height: size, alignSelf: 'center' }, animatedStyle]}
    >
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Circle cx={50} cy={50} r={45} fill={colors.primary} opacity={0.12} />
        <Path
          d={STAR_PATH}
          transform="translate(0 -2)"
          fill={colors.primary}
          stroke={colors.primary}
          strokeWidth={9}
          strokeLinejoin="round"
        />
      </Svg>
      <View className="absolute inset-0 items-center justify-center">
        {/* `size` already includes the font scale. */}
        <Text
          variant="figure"
          tone="onPrimary"
          allowFontScaling={false}
          style={{ fontSize, lineHeight: fontSize * 1.2 }}
        >
          {balance}
        </Text>
      </View>
    </Animated.View>
  );
}
