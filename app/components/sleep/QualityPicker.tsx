import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Icon } from '@/app/components/ui/Icon';
import { colors } from '@/app/constants/theme';

const QUALITIES = [
  { quality: 1, icon: 'emoticon-cry-outline' },
  { quality: 2, icon: 'emoticon-sad-outline' },
  { quality: 3, icon: 'emoticon-neutral-outline' },
  { quality: 4, icon: 'emoticon-happy-outline' },
  { quality: 5, icon: 'emoticon-excited-outline' },
] as const;

interface QualityPickerProps {
  value: number;
  onChange: (quality: number) => void;
}

export function QualityPicker({ value, onChange }: QualityPickerProps) {
  const { t } = useTranslation();
  return (
    <View
      role="radiogroup"
      aria-label={t('sleep.form.quality')}
      className="flex-row justify-between"
    >
      {QUALITIES.map(({ quality, icon }) => (
        <Pressable
          key={quality}
          role="radio"
          aria-label={t(`sleep.quality.${quality}`)}
          aria-checked={quality === value}
          onPress={() => onChange(quality)}
          className={`size-12 items-center justify-center rounded-full active:opacity-70 ${quality === value ? 'bg-primary' : 'bg-surfaceControl'}`}
        >
          <Icon
            name={icon}
            size={30}
            color={quality === value ? colors.onPrimary : colors.textSecondary}
          />
        </Pressable>
      ))}
    </View>
  );
}
