import type { ReactNode } from 'react';
import { Pressable, type PressableProps, View } from 'react-native';

import { Text, type TextTone } from './Text';

export interface RowProps extends Omit<PressableProps, 'children' | 'onPress'> {
  title: string;
  subtitle?: string;
  tone?: TextTone;
  leading?: ReactNode;
  trailing?: ReactNode;
  isHighlighted?: boolean;
  onPress: () => void;
}

/** A pressable inset row inside a card or a sheet. */
export function Row(props: RowProps) {
  const { title, subtitle, tone, leading, trailing, isHighlighted, onPress, ...pressable } = props;
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      className={`min-h-14 flex-row items-center gap-3 rounded-control border-2 bg-surfaceInset px-3 py-1.5 active:opacity-70 ${isHighlighted ? 'border-primary' : 'border-transparent'}`}
      {...pressable}
    >
      {leading}
      <View className="flex-1">
        <Text variant="label" tone={tone} className="text-[16px]">
          {title}
        </Text>
        {subtitle ? (
          <Text variant="caption" tone="secondary">
            {subtitle}
          </Text>
        ) : null}
      </View>
      {trailing}
    </Pressable>
  );
}
