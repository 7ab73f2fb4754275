import { View } from 'react-native';

import { Text, type TextTone } from './Text';

interface RowLabelProps {
  title: string;
  subtitle?: string;
  tone?: TextTone;
}

/** The title and subtitle that fill a row between its leading and trailing parts. */
export function RowLabel({ title, subtitle, tone }: RowLabelProps) {
  return (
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
  );
}
