import { ActivityIndicator, View } from 'react-native';

import { Card } from '@/app/components/ui/Card';
import { ProgressBar } from '@/app/components/ui/ProgressBar';
import { Text } from '@/app/components/ui/Text';
import { colors } from '@/app/constants/theme';
import { useAnnouncement } from '@/app/hooks/useAnnouncement';

export function ImportProgress({ label, fraction }: { label: string; fraction: number }) {
  const percent = Math.round(fraction * 100);
  useAnnouncement(label);
  return (
    <Card>
      <View
        accessible
        role="progressbar"
        aria-label={label}
        aria-valuenow={percent}
        className="gap-3"
      >
        <View className="flex-row items-center gap-3">
          <ActivityIndicator aria-hidden color={colors.primary} />
          <Text variant="label" className="flex-1">
            {label}
          </Text>
          <Text variant="label" tone="primary">
            {percent} %
          </Text>
        </View>
        <ProgressBar fraction={fraction} />
      </View>
    </Card>
  );
}
