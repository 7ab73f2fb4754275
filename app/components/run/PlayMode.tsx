import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/app/components/ui/Button';
import { IconButton } from '@/app/components/ui/IconButton';
import { Screen } from '@/app/components/ui/Screen';
import { TapGuard } from '@/app/components/ui/TapGuard';
import { type ActiveRun, moveToStep } from '@/app/domain/runs';
import { togglePause } from '@/app/domain/timer';

import { ProgressStrip } from './ProgressStrip';
import { StepCard } from './StepCard';
import { TimeProgress } from './TimeProgress';

interface PlayModeProps {
  run: ActiveRun;
  onChange: (run: ActiveRun) => void;
}

export function PlayMode({ run, onChange }: PlayModeProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { stepIndex, timer } = run;
  const step = run.steps[stepIndex];
  const goToStep = (index: number) => onChange(moveToStep(run, index, new Date()));

  const header = (
    <View className="gap-2">
      <View className="flex-row items-center gap-2">
        <IconButton icon="close" label={t('common.close')} onPress={navigation.goBack} />
        <ProgressStrip run={run} />
        <View className="w-11">
          {timer && (
            <IconButton
              icon={timer.status === 'paused' ? 'play' : 'pause'}
              label={t(timer.status === 'paused' ? 'timer.resume' : 'timer.pause')}
              onPress={() => onChange({ ...run, timer: togglePause(timer, Date.now()) })}
            />
          )}
        </View>
      </View>
      <TimeProgress run={run} />
    </View>
  );

  const doneButton = (
    <TapGuard resetKey={stepIndex}>
      <Button
        size="child"
        icon="check-bold"
        label={t('common.done')}
        onPress={() => goToStep(stepIndex + 1)}
      />
    </TapGuard>
  );

  return (
    <View className="flex-1">
      <Screen header={header} footer={doneButton}>
        {step && (
          <StepCard
            step={step}
            timer={timer}
            onPrevious={stepIndex > 0 ? () => goToStep(stepIndex - 1) : null}
          />
        )}
      </Screen>
      {/* Dims the whole screen for a dark bedroom. */}
      <View pointerEvents="none" className="absolute inset-0 bg-black/15" />
    </View>
  );
}
