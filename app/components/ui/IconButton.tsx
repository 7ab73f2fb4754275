import { Pressable } from 'react-native';

import type { IconName } from '@/app/constants/icons';

import { Icon } from './Icon';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  isDisabled?: boolean;
}

export function IconButton({ icon, label, onPress, isDisabled = false }: IconButtonProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      className={`size-11 items-center justify-center rounded-full bg-surfaceControl active:opacity-70 ${isDisabled ? 'opacity-40' : ''}`}
    >
      <Icon name={icon} />
    </Pressable>
  );
}
