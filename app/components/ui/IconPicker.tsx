import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import type { IconName } from '@/app/constants/icons';
import { PICKER_ICONS } from '@/app/constants/pickerIcons';
import { colors, getAccentColor } from '@/app/constants/theme';

import { Icon } from './Icon';
import { Text } from './Text';

interface IconPickerProps {
  value: string;
  onChange: (icon: IconName) => void;
}

/** A labelled grid of icons. It does not scroll itself, so it belongs in a sheet or a screen. */
export function IconPicker({ value, onChange }: IconPickerProps) {
  const { t } = useTranslation();
  return (
    <View className="gap-1.5">
      <Text variant="overline" tone="secondary" aria-hidden>
        {t('routines.picture')}
      </Text>
      <View role="radiogroup" aria-label={t('routines.picture')} className="flex-row flex-wrap">
        {PICKER_ICONS.map((icon) => {
          const isSelected = icon === value;
          const color = getAccentColor(icon);
          return (
            <Pressable
              key={icon}
              role="radio"
              aria-checked={isSelected}
              aria-label={t(`icons.${icon}`)}
              onPress={() => onChange(icon)}
              className="h-[52px] w-[16.66%] items-center justify-center active:opacity-70"
            >
              <View
                className="size-[44px] items-center justify-center rounded-full"
                style={{ backgroundColor: isSelected ? color : colors.surfaceInset }}
              >
                <Icon name={icon} size={26} color={isSelected ? colors.onPrimary : color} />
              </View>
            </Pressable>
          );
        })}
      </View>
    </View>
  );
}
