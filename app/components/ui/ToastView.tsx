import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors } from '@/app/constants/theme';
import { useToast } from '@/app/context/ToastContext';
import { useAnnouncement } from '@/app/hooks/useAnnouncement';

import { Icon } from './Icon';
import { Text } from './Text';

export function ToastView() {
  const toast = useToast();
  const insets = useSafeAreaInsets();
  useAnnouncement(toast?.message);
  if (!toast) return null;

  const isError = toast.tone === 'error';
  return (
    <View
      role="alert"
      className="absolute inset-x-5 items-center"
      style={{ top: Math.max(insets.top, 8) + 8, pointerEvents: 'none' }}
    >
      <View
        className={`min-h-11 max-w-content flex-row items-center gap-2 rounded-card px-4 py-2 ${isError ? 'bg-danger' : 'bg-accent1'}`}
      >
        <Icon name={isError ? 'alert-circle' : 'check-circle'} size={20} color={colors.onPrimary} />
        <Text variant="label" tone="onPrimary" className="shrink text-[15px]">
          {toast.message}
        </Text>
      </View>
    </View>
  );
}
