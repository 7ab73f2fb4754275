import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/app/components/ui/Button';
import { Card } from '@/app/components/ui/Card';
import { Header } from '@/app/components/ui/Header';
import { Screen } from '@/app/components/ui/Screen';
import { TapGuard } from '@/app/components/ui/TapGuard';
import { colors } from '@/app/constants/theme';
import { type Timer, togglePause } from '@/app/domain/timer';
import { useRemainingSeconds } from '@/app/hooks/useRemainingSeconds';

import { MuteButton } from './MuteButton';
import { TimerFace } from './TimerFace';
import { useDiscSize } from './useDiscSize';

interface RunningTimerProps {
  timer: Timer;
  onChange: (timer: Timer | null) => void;
}

function TimerControls({ timer, onChange }: RunningTimerProps) {
  const { t } = useTranslation();
  const isFinished = useRemainingSeconds(timer) === 0;
  const isPaused = timer.status === 'paused';
  if (isFinished) {
    return <Button icon="check-bold" label={t('common.done')} onPress={() => onChange(null)} />;
  }
  return (
    <View className="gap-2">
      <Button
        variant="surface"
        icon="stop"
        label={t('timer.stop')}
        onPress={() => onChange(null)}
      />
      <Button
        icon={isPaused ? 'play' : 'pause'}
        label={t(isPaused ? 'timer.resume' : 'timer.pause')}
        onPress={() => onChange(togglePause(timer, Date.now()))}
      />
    </View>
  );
}

export function RunningTimer({ timer, onChange }: RunningTimerProps) {
  const { t } = useTranslation();
  const discSize = useDiscSize(372);
  return (
    <Screen
      header={<Header title={t('timer.title')} trailing={<MuteButton />} />}
      footer={
        <TapGuard>
          <TimerControls timer={timer} onChange={onChange} />
        </TapGuard>
      }
    >
      <Card className="py-5">
        <TimerFace timer={timer} color={colors.accent2} size={discSize} />
      </Card>
    </Screen>
  );
}
