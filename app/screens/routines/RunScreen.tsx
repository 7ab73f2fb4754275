import { useTranslation } from 'react-i18next';

import { getStepAppearance } from '@/app/components/routines/stepAppearance';
import { Countdown } from '@/app/components/timer/Countdown';
import { TimerDisc } from '@/app/components/timer/TimerDisc';
import { Button } from '@/app/components/ui/Button';
import { Card } from '@/app/components/ui/Card';
import { ChoiceRow } from '@/app/components/ui/ChoiceRow';
import { Header } from '@/app/components/ui/Header';
import { Icon } from '@/app/components/ui/Icon';
import { IconButton } from '@/app/components/ui/IconButton';
import { IconDisc } from '@/app/components/ui/IconDisc';
import { Intro } from '@/app/components/ui/Intro';
import { Screen } from '@/app/components/ui/Screen';
import { Text } from '@/app/components/ui/Text';
import type { ScreenProps } from '@/app/constants/routes';
import { useSelectedChild } from '@/app/context/SelectedChildContext';
import { isRunFinished, moveToStep } from '@/app/domain/runs';
import { togglePause } from '@/app/domain/timer';
import { useActiveRun, useEndActiveRun, useSaveActiveRun } from '@/app/hooks/useActiveRun';

export function RunScreen({ navigation }: ScreenProps<'Run'>) {
  const { t } = useTranslation();
  const { child } = useSelectedChild();
  const run = useActiveRun(child.id);
  const saveRun = useSaveActiveRun();
  const endRun = useEndActiveRun();

  if (endRun.isSuccess) {
    return (
      <Screen
        backdrop="hero"
        header={<Header dismissal="close" />}
        footer={<Button label={t('run.goodNight')} onPress={navigation.goBack} />}
      >
        <Intro title={t('run.wellDone', { name: child.name })} message={t('run.timeToDream')} />
      </Screen>
    );
  }

  const currentStep = run?.steps[run.stepIndex];
  if (!run || !currentStep) return <Screen />;

  const { timer } = run;
  const { title, icon, color } = getStepAppearance(currentStep, t);
  const goToStep = (stepIndex: number) => {
    const nextRun = moveToStep(run, stepIndex, new Date());
    (isRunFinished(nextRun) ? endRun : saveRun).mutate(nextRun);
  };
  const pauseButton = timer && (
    <IconButton
      icon={timer.status === 'paused' ? 'play' : 'pause'}
      label={t(timer.status === 'paused' ? 'run.resumeTimer' : 'run.pauseTimer')}
      onPress={() => saveRun.mutate({ ...run, timer: togglePause(timer, Date.now()) })}
    />
  );

  return (
    <Screen
      header={<Header dismissal="close" title={run.routineName} trailing={pauseButton} />}
      footer={
        <Button
          size="child"
          icon="check-bold"
          label={t('common.done')}
          onPress={() => goToStep(run.stepIndex + 1)}
        />
      }
    >
      <Card className="items-center gap-2">
        {timer ? (
          <TimerDisc timer={timer} color={color} size={220}>
            <Icon name={icon} color={color} size={84} />
          </TimerDisc>
        ) : (
          <IconDisc icon={icon} color={color} size={160} />
        )}
        <Text role="heading" variant="title" className="text-center">
          {title}
        </Text>
        {timer && <Countdown timer={timer} />}
      </Card>
      <Card className="gap-2 p-3">
        {run.steps.map((step, index) => (
          <ChoiceRow
            key={step.id}
            role="checkbox"
            title={getStepAppearance(step, t).title}
            isChecked={index < run.stepIndex}
            isHighlighted={index === run.stepIndex}
            disabled={index > run.stepIndex}
            onPress={() => goToStep(index === run.stepIndex ? index + 1 : index)}
          />
        ))}
      </Card>
    </Screen>
  );
}
