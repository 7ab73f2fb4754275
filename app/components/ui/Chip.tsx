import { Pressable } from 'react-native';

import { Text } from './Text';

interface ChipProps {
  label: string;
  isSelected: boolean;
  onPress: () => void;
}

/** One pill of a single choice. */
export function Chip({ label, isSelected, onPress }: ChipProps) {
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      onPress={() => onPress()}
      className={`min-h-11 min-w-11 items-center justify-center rounded-full px-4 active:opacity-70 ${isSelected ? 'bg-primary' : 'bg-surfaceControl'}`}
    >
      <Text variant="label" tone={isSelected ? 'onPrimary' : 'default'} className="text-[15px]">
        {label}
      </Text>
    </Pressable>
  );
}
