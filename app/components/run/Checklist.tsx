import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { MuteButton } from '@/app/components/timer/MuteButton';
import { Card } from '@/app/components/ui/Card';
import { Header } from '@/app/components/ui/Header';
import { LinkCard } from '@/app/components/ui/LinkCard';
import { ProgressBar } from '@/app/components/ui/ProgressBar';
import { Screen } from '@/app/components/ui/Screen';
import { Text } from '@/app/components/ui/Text';
import { colors } from '@/app/constants/theme';
import { type ActiveRun, startStepTimer, toggleStep } from '@/app/domain/runs';
import { togglePause } from '@/app/domain/timer';
import { useEntitlement } from '@/app/hooks/useEntitlement';

import { ChecklistRow } from './ChecklistRow';
import { StepTimerSheet } from './StepTimerSheet';

interface ChecklistProps {
  run: ActiveRun;
  onChange: (run: ActiveRun) => void;
}

export function Checklist({ run, onChange }: ChecklistProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isPro } = useEntitlement();
  const [isTimerOpen, setIsTimerOpen] = useState(false);
  const { steps, completedStepIds, timer } = run;
  const timedStep = timer && steps[run.stepIndex];

  const openTimer = (stepIndex: number) => {
    if (steps[stepIndex] !== timedStep) onChange(startStepTimer(run, stepIndex, new Date()));
    setIsTimerOpen(true);
  };

  return (
    <Screen header={<Header dismissal="close" title={run.routineName} trailing={<MuteButton />} />}>
      <Card className="gap-0 px-3.5 pb-1">
        <View className="gap-2 px-1 pb-2">
          <Text variant="overline" tone="secondary">
            {t('run.doneCount', { done: completedStepIds.length, total: steps.length })}
          </Text>
          <ProgressBar fraction={completedStepIds.length / steps.length} />
        </View>
        {steps.map((step, index) => (
          <View key={step.id} className={index > 0 ? 'border-t border-track' : ''}>
            <ChecklistRow
              step={step}
              isChecked={completedStepIds.includes(step.id)}
              timer={step === timedStep ? timer : null}
              onToggle={() => onChange(toggleStep(run, step.id, new Date()))}
              onOpenTimer={() => openTimer(index)}
            />
          </View>
        ))}
      </Card>
      {!isPro && (
        <LinkCard
          isLocked
          icon="play"
          color={colors.accent1}
          title={t('run.playMode.title')}
          subtitle={t('run.playMode.subtitle')}
          onPress={() => navigation.navigate('Store')}
        />
      )}
      {isTimerOpen && timedStep && (
        <StepTimerSheet
          step={timedStep}
          timer={timer}
          onTogglePause={() => onChange({ ...run, timer: togglePause(timer, Date.now()) })}
          onDone={() => {
            setIsTimerOpen(false);
            onChange(toggleStep(run, timedStep.id, new Date()));
          }}
          onClose={() => setIsTimerOpen(false)}
        />
      )}
    </Screen>
  );
}
