import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { IconName } from '@/app/constants/icons';

import { ErrorText } from './ErrorText';
import { IconDisc } from './IconDisc';
import { Row } from './Row';
import { Text } from './Text';

interface ValueRowProps {
  icon: IconName;
  color?: string;
  label: string;
  /** The formatted value, or `''` while none is chosen. */
  value: string;
  error?: string;
  onPress: () => void;
}

/** A form row that shows a value and opens its picker. */
export function ValueRow({ icon, color, label, value, error, onPress }: ValueRowProps) {
  const { t } = useTranslation();
  const displayedValue = value || t('common.choose');
  return (
    <View className="gap-1.5">
      <Row
        title={label}
        aria-label={`${label}, ${displayedValue}`}
        leading={<IconDisc icon={icon} color={color} size={34} />}
        trailing={
          <Text variant="label" tone="primary" className="max-w-[50%] text-right font-heavy">
            {displayedValue}
          </Text>
        }
        onPress={onPress}
      />
      <ErrorText message={error} />
    </View>
  );
}
