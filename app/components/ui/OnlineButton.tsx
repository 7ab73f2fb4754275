import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { colors } from '@/app/constants/theme';
import { useIsOffline } from '@/app/hooks/useIsOffline';

import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';

interface OnlineButtonProps {
  label: string;
  onPress: () => void;
  isDisabled?: boolean;
  isLoading?: boolean;
}

/** A screen's main button for an action that needs a connection. Offline, a notice replaces it. */
export function OnlineButton(props: OnlineButtonProps) {
  const { t } = useTranslation();
  const isOffline = useIsOffline();
  if (isOffline && !props.isDisabled) {
    return (
      <View
        role="alert"
        className="min-h-[54px] flex-row items-center justify-center gap-2 rounded-button bg-surfaceSolid px-4 py-2"
      >
        <Icon name="wifi-off" size={22} color={colors.primary} />
        <Text variant="label" className="shrink">
          {t('store.connectToContinue')}
        </Text>
      </View>
    );
  }
  return <Button {...props} />;
}
