import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/app/components/ui/Icon';
import { Text } from '@/app/components/ui/Text';
import { colors } from '@/app/constants/theme';
import { useSyncStatus } from '@/app/hooks/useSyncStatus';

const ICONS = {
  synced: { name: 'cloud-check-outline', color: colors.accent1 },
  queued: { name: 'cellphone-check', color: colors.primary },
  offline: { name: 'cloud-off-outline', color: colors.textSecondary },
} as const;

/** A pill that says whether the server has all of this device's changes. */
export function SyncStatus() {
  const { t } = useTranslation();
  const status = useSyncStatus();
  if (!status) return null;

  return (
    <View className="max-w-full flex-row items-center gap-2 self-center rounded-card bg-surface px-4 py-2">
      <Icon size={18} {...ICONS[status]} />
      <Text variant="caption" tone="secondary" className="shrink">
        {t(`sync.status.${status}`)}
      </Text>
    </View>
  );
}
