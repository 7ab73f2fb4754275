import type { ReactNode } from 'react';
import { Pressable, type PressableProps } from 'react-native';

import { RowLabel } from './RowLabel';
import type { TextTone } from './Text';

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
      <RowLabel title={title} subtitle={subtitle} tone={tone} />
      {trailing}
    </Pressable>
  );
}
