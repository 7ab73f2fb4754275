import { tva } from '@gluestack-ui/utils/nativewind-utils';
import { BlurView } from 'expo-blur';
import type { PropsWithChildren } from 'react';
import { Platform, Pressable, StyleSheet, View } from 'react-native';

const getCardClassName = tva({
  base: 'gap-3 overflow-hidden rounded-card bg-surface p-[18px]',
  variants: { isPressable: { true: 'active:opacity-80' } },
});

interface CardProps extends PropsWithChildren {
  className?: string;
  /** Makes the whole card a button, so it must then contain no other control. */
  onPress?: () => void;
  /** The button's accessible name, where the card's text does not serve. */
  label?: string;
}

/** The glass surface. Android has no blur without a target view, and is only translucent. */
export function Card({ children, className, onPress, label }: CardProps) {
  const cardClassName = getCardClassName({ isPressable: Boolean(onPress), class: className });
  const content = (
    <>
      {Platform.OS === 'ios' && (
        <BlurView intensity={16} tint="dark" pointerEvents="none" style={StyleSheet.absoluteFill} />
      )}
      {children}
    </>
  );
  if (!onPress) return <View className={cardClassName}>{content}</View>;
  return (
    <Pressable role="button" aria-label={label} onPress={() => onPress()} className={cardClassName}>
      {content}
    </Pressable>
  );
}
