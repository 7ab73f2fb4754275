import { Switch, View } from 'react-native';

import { colors } from '@/app/constants/theme';

import { RowLabel } from './RowLabel';

interface SwitchRowProps {
  title: string;
  subtitle?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ title, subtitle, value, onChange }: SwitchRowProps) {
  return (
    <View className="min-h-14 flex-row items-center gap-3 rounded-control bg-surfaceInset px-3.5 py-2">
      <RowLabel title={title} subtitle={subtitle} />
      <Switch
        aria-label={title}
        value={value}
        onValueChange={onChange}
        trackColor={{ true: colors.accent1, false: colors.surfaceSolid }}
        thumbColor={colors.textPrimary}
        ios_backgroundColor={colors.surfaceSolid}
      />
    </View>
  );
}
