import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip } from '@/app/components/ui/Chip';
import { Stepper } from '@/app/components/ui/Stepper';
import { MAX_TIMER_MINUTES } from '@/app/domain/timer';

const PRESET_MINUTES = [1, 2, 3, 5, 10, 15, 30, 60];

interface DurationPickerProps {
  minutes: number;
  onChange: (minutes: number) => void;
}

export function DurationPicker({ minutes, onChange }: DurationPickerProps) {
  const { t } = useTranslation();
  return (
    <View className="gap-3">
      <Stepper
        label={t('timer.minutes')}
        value={minutes}
        min={1}
        max={MAX_TIMER_MINUTES}
        onChange={onChange}
      />
      <View
        role="radiogroup"
        aria-label={t('timer.minutes')}
        className="-mx-1 flex-row flex-wrap gap-y-2"
      >
        {PRESET_MINUTES.map((preset) => (
          <View key={preset} className="min-w-[25%] px-1">
            <Chip
              label={String(preset)}
              isSelected={preset === minutes}
              onPress={() => onChange(preset)}
            />
          </View>
        ))}
      </View>
    </View>
  );
}
