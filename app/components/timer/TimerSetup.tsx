import { useTranslation } from 'react-i18next';

import { Button } from '@/app/components/ui/Button';
import { Card } from '@/app/components/ui/Card';
import { Header } from '@/app/components/ui/Header';
import { Screen } from '@/app/components/ui/Screen';
import { TapGuard } from '@/app/components/ui/TapGuard';
import { Text } from '@/app/components/ui/Text';
import { colors } from '@/app/constants/theme';
import { type Setting, useSetting } from '@/app/context/SettingsContext';
import { MS_PER_MINUTE } from '@/app/domain/time';
import { startTimer, type Timer } from '@/app/domain/timer';

import { DurationPicker } from './DurationPicker';
import { MuteButton } from './MuteButton';
import { TimerDisc } from './TimerDisc';
import { useDiscSize } from './useDiscSize';

const TIMER_MINUTES: Setting<number> = { key: 'standaloneTimerMinutes', defaultValue: 5 };

const FULL_TIMER: Timer = {
  status: 'paused',
  durationMs: MS_PER_MINUTE,
  remainingMs: MS_PER_MINUTE,
};

export function TimerSetup({ onStart }: { onStart: (timer: Timer) => void }) {
  const { t } = useTranslation();
  const [minutes, setMinutes] = useSetting(TIMER_MINUTES);
  const discSize = useDiscSize(440);
  return (
    <Screen
      header={<Header title={t('timer.title')} trailing={<MuteButton />} />}
      footer={
        <TapGuard>
          <Button
            icon="play"
            label={t('timer.start')}
            onPress={() => onStart(startTimer(minutes, Date.now()))}
          />
        </TapGuard>
      }
    >
      <Card className="items-center py-5">
        <TimerDisc timer={FULL_TIMER} color={colors.accent2} size={discSize}>
          <Text variant={discSize < 200 ? 'heading' : 'figure'} maxFontSizeMultiplier={1.2}>
            {minutes}:00
          </Text>
        </TimerDisc>
      </Card>
      <Card className="p-3.5">
        <DurationPicker minutes={minutes} onChange={setMinutes} />
      </Card>
    </Screen>
  );
}
