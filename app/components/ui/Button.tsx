import { tva } from '@gluestack-ui/utils/nativewind-utils';
import { ActivityIndicator, Pressable } from 'react-native';

import type { IconName } from '@/app/constants/icons';
import { colors } from '@/app/constants/theme';

import { Icon } from './Icon';
import { Text } from './Text';

const getButtonClassName = tva({
  base: 'flex-row items-center justify-center gap-2 px-4 py-2 active:opacity-70',
  variants: {
    variant: {
      primary: 'bg-primary',
      secondary: 'bg-surfaceControl',
      surface: 'bg-surface',
      danger: 'bg-danger',
      plain: '',
      plainDanger: '',
      // Opaque, so that the label stays readable over the clouds.
      disabled: 'bg-track',
    },
    size: {
      regular: 'min-h-[54px] rounded-button',
      compact: 'min-h-11 rounded-control',
      child: 'min-h-[88px] rounded-full',
    },
  },
});

const CONTENT_COLORS = {
  primary: colors.onPrimary,
  secondary: colors.textPrimary,
  surface: colors.textPrimary,
  danger: colors.onPrimary,
  plain: colors.textPrimary,
  plainDanger: colors.danger,
  disabled: colors.textSecondary,
};

const LABEL_CLASS_NAMES = {
  regular: 'text-[18px] leading-[24px]',
  compact: 'text-[16px] leading-[22px]',
  child: 'text-[28px] leading-[36px]',
};

interface ButtonProps {
  label: string;
  onPress: () => void;
  icon?: IconName;
  /** A screen has one `primary` button. `surface` is for a button directly on the backdrop. */
  variant?: Exclude<keyof typeof CONTENT_COLORS, 'disabled'>;
  size?: keyof typeof LABEL_CLASS_NAMES;
  isDisabled?: boolean;
  isLoading?: boolean;
  className?: string;
}

export function Button(props: ButtonProps) {
  const { label, onPress, icon, isDisabled = false, isLoading = false, className } = props;
  const { size = 'regular' } = props;
  const variant = isDisabled ? 'disabled' : (props.variant ?? 'primary');
  const color = CONTENT_COLORS[variant];
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      className={getButtonClassName({ variant, size, class: className })}
    >
      {isLoading && <ActivityIndicator aria-hidden color={color} />}
      {!isLoading && icon && <Icon name={icon} color={color} size={size === 'child' ? 34 : 22} />}
      <Text
        className={`shrink text-center font-heavy ${LABEL_CLASS_NAMES[size]}`}
        style={{ color }}
      >
        {label}
      </Text>
    </Pressable>
  );
}
