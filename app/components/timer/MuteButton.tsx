import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/app/components/ui/IconButton';
import { useIsMuted } from '@/app/hooks/useSoundSettings';

export const MuteButton = memo(function MuteButton() {
  const { t } = useTranslation();
  const [isMuted, setIsMuted] = useIsMuted();
  return (
    <IconButton
      icon={isMuted ? 'volume-off' : 'volume-medium'}
      label={t(isMuted ? 'timer.unmute' : 'timer.mute')}
      onPress={() => setIsMuted(!isMuted)}
    />
  );
});
