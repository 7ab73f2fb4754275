import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { findQualityOption, QUALITIES } from '@/app/components/sleep/nightAppearance';
import { Card } from '@/app/components/ui/Card';
import { ErrorText } from '@/app/components/ui/ErrorText';
import { Icon } from '@/app/components/ui/Icon';
import { Text } from '@/app/components/ui/Text';
import { colors } from '@/app/constants/theme';
import { useErrorMessages } from '@/app/hooks/useErrorMessages';

interface QualityFieldProps {
  value: number;
  errorCode: string | undefined;
  onChange: (quality: number) => void;
}

export function QualityField({ value, errorCode, onChange }: QualityFieldProps) {
  const { t } = useTranslation();
  const { describeFieldError } = useErrorMessages();
  const selectedOption = findQualityOption(value);
  return (
    <Card className="py-4">
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <Text variant="label" className="text-[16px]">
          {t('sleep.form.quality')}
        </Text>
        {selectedOption && (
          <Text variant="caption" tone="primary" className="font-strong">
            {t(`sleep.quality.${selectedOption.quality}`)}
          </Text>
        )}
      </View>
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
            className={`aspect-square w-[18%] min-w-11 max-w-[56px] items-center justify-center rounded-full active:opacity-70 ${quality === value ? 'bg-primary' : 'bg-surfaceControl'}`}
          >
            <Icon
              name={icon}
              size={30}
              color={quality === value ? colors.onPrimary : colors.textSecondary}
            />
          </Pressable>
        ))}
      </View>
      <ErrorText message={describeFieldError(errorCode)} />
    </Card>
  );
}
