import { useTranslation } from 'react-i18next';
import { ActivityIndicator, Pressable } from 'react-native';

import { Icon } from '@/app/components/ui/Icon';
import { Text } from '@/app/components/ui/Text';

/** Apple's guidelines allow only black and white for this button. */
export function AppleButton({ isLoading, onPress }: { isLoading: boolean; onPress: () => void }) {
  const { t } = useTranslation();
  const label = t('auth.continueWithApple');
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={isLoading}
      disabled={isLoading}
      onPress={() => onPress()}
      className="min-h-[54px] flex-row items-center justify-center gap-2 rounded-button bg-white px-4 py-2 active:opacity-70"
    >
      {isLoading ? (
        <ActivityIndicator aria-hidden color="black" />
      ) : (
        <Icon name="apple" size={22} color="black" />
      )}
      <Text
        className="shrink text-center font-heavy text-[18px] leading-[24px]"
        style={{ color: 'black' }}
      >
        {label}
      </Text>
    </Pressable>
  );
}
