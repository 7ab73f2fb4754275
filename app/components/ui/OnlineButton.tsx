import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from './Button';
import { useIsOffline } from '@/app/hooks/useIsOffline';

interface OnlineButtonProps {
  label: string;
  onPress: () => void;
  isDisabled?: boolean;
  isLoading?: boolean;
}

/** A screen's main button for an action that needs a connection. */
export function OnlineButton({ label, isDisabled = false, ...button }: OnlineButtonProps) {
  const { t } = useTranslation();
  const needsConnection = useIsOffline() && !isDisabled;
  const isInactive = isDisabled || needsConnection;
  return (
    // A disabled button is translucent, and its label would be unreadable on the clouds.
    <View className="rounded-button bg-surfaceSolid">
      <Button
        {...button}
        variant={isInactive ? 'secondary' : 'primary'}
        label={needsConnection ? t('store.connectToContinue') : label}
        icon={needsConnection ? 'wifi-off' : undefined}
        isDisabled={isInactive}
      />
    </View>
  );
}
