import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/app/components/ui/IconButton';
import { useStandaloneTimer } from '@/app/hooks/useStandaloneTimer';

import { TimerPill } from './TimerPill';

/** Opens the standalone timer, and shows its remaining time while there is one. */
export function TimerButton() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [timer] = useStandaloneTimer();
  const button = { label: t('timer.title'), onPress: () => navigation.navigate('Timer') };
  return timer ? (
    <TimerPill timer={timer} {...button} />
  ) : (
    <IconButton icon="timer-sand" {...button} />
  );
}
