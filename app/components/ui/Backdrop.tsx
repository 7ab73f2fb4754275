import { memo, useId } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Defs, G, LinearGradient, Path, Rect, Stop } from 'react-native-svg';

import { colors } from '@/app/constants/theme';

/** `hero` has large stars and high clouds that end in a dark layer, on which text is readable. */
export type BackdropVariant = 'default' | 'hero';

/** The artwork is laid out for this size, and scaled to the window. */
const DESIGN_WIDTH = 390;
const DESIGN_HEIGHT = 844;

const STAR_PATH = 'M0-10 2.9-4 9.5-3.1 4.7 1.5 5.9 8.1 0 5-5.9 8.1-4.7 1.5-9.5-3.1-2.9-4Z';

type Star = [x: number, y: number, scale: number];

/** The x coordinate, and the depth below the layer's top, of the notch between two arcs. */
type Notch = [x: number, depth: number];

interface CloudLayer {
  color: string;
  top: number;
  notches: Notch[];
}

// prettier-ignore
const NOTCHES = {
  back: [[-70, 40], [75, 58], [168, 78], [250, 66], [335, 46], [470, 40]],
  middle: [[-50, 48], [40, 40], [135, 44], [215, 48], [330, 42], [440, 52]],
  front: [[-60, 34], [62, 34], [140, 42], [262, 38], [345, 40], [450, 36]],
} satisfies Record<string, Notch[]>;

// prettier-ignore
const STARS: Record<BackdropVariant, Star[]> = {
  default: [[120, 9, 0.3], [290, 11, 0.36], [380, 150, 0.32], [10, 230, 0.3], [381, 420, 0.3], [9, 520, 0.3]],
  hero: [[46, 132, 0.8], [120, 78, 0.45], [232, 70, 0.35], [332, 118, 1], [366, 184, 0.6], [12, 250, 0.45], [379, 300, 0.4], [11, 372, 0.4]],
};

const CLOUD_LAYERS: Record<BackdropVariant, CloudLayer[]> = {
  default: [
    { color: colors.backgroundLayer1, top: 590, notches: NOTCHES.back },
    { color: colors.backgroundLayer2, top: 672, notches: NOTCHES.middle },
    { color: colors.backgroundLayer3, top: 748, notches: NOTCHES.front },
  ],
  hero: [
    { color: colors.backgroundLayer1, top: 470, notches: NOTCHES.back },
    { color: colors.backgroundLayer2, top: 540, notches: NOTCHES.middle },
    { color: colors.backgroundUnderText, top: 596, notches: NOTCHES.front },
  ],
};

function buildCloudPath({ top, notches }: CloudLayer, scaleX: number, scaleY: number): string {
  const segments = notches.map(([x, depth], index) => {
    const point = `${x * scaleX} ${top * scaleY + depth}`;
    const previous = notches[index - 1];
    if (!previous) return `M${point}`;
    const radius = (x - previous[0]) * scaleX * 0.58;
    return `A${radius} ${radius} 0 0 1 ${point}`;
  });
  return `${segments.join('')}V${DESIGN_HEIGHT * scaleY * 2}H${-DESIGN_WIDTH}Z`;
}

/** The cut-paper night sky. It is sized by the window, so the keyboard does not move it. */
export const Backdrop = memo(function Backdrop({ variant }: { variant: BackdropVariant }) {
  const { width, height } = useWindowDimensions();
  const gradientId = useId();
  const scaleX = width / DESIGN_WIDTH;
  const scaleY = height / DESIGN_HEIGHT;

  return (
    <View aria-hidden style={styles.container}>
      <Svg width={width} height={height}>
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
            <Stop offset="0" stopColor={colors.skyTop} />
            <Stop offset="0.55" stopColor={colors.skyMiddle} />
            <Stop offset="1" stopColor={colors.skyBottom} />
          </LinearGradient>
        </Defs>
        <Rect width={width} height={height} fill={`url(#${gradientId})`} />
        {STARS[variant].map(([x, y, scale]) => (
          <Path
            key={y}
            d={STAR_PATH}
            transform={`translate(${x * scaleX} ${y * scaleY}) rotate(${x + y}) scale(${scale})`}
            fill={colors.primary}
            stroke={colors.primary}
            strokeWidth={3}
            strokeLinejoin="round"
            opacity={variant === 'hero' ? 1 : 0.6}
          />
        ))}
        {CLOUD_LAYERS[variant].map((layer) => {
          const path = buildCloudPath(layer, scaleX, scaleY);
          return (
            <G key={layer.color}>
              {[16, 10, 5].map((shadowWidth) => (
                <Path
                  key={shadowWidth}
                  d={path}
                  fill="none"
                  stroke={colors.onPrimary}
                  strokeOpacity={0.07}
                  strokeWidth={shadowWidth}
                />
              ))}
              <Path d={path} fill={layer.color} />
            </G>
          );
        })}
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  container: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
});
