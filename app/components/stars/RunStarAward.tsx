import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/app/components/ui/Button';
import { Card } from '@/app/components/ui/Card';
import { ChoiceRow } from '@/app/components/ui/ChoiceRow';
import { Text } from '@/app/components/ui/Text';
import { useShowToast } from '@/app/context/ToastContext';
import { useAwardStars, useStarPlan } from '@/app/hooks/useStarPlan';

import { StarIcons } from './StarIcons';

interface RunStarAwardProps {
  childId: string;
  /** Called after the stars are stored, or when the parent gives none. */
  onFinished: () => void;
}

/** The award card and its buttons. It grows with the tasks, so it belongs in scrolling content. */
export function RunStarAward({ childId, onFinished }: RunStarAwardProps) {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const tasks = useStarPlan(childId)?.tasks ?? [];
  const awardStars = useAwardStars();
  const [awardId] = useState(() => randomUUID());
  const [isSelectedById, setIsSelectedById] = useState<Record<string, boolean>>({});

  // A plan with one task needs no choice.
  const isSelected = (taskId: string) => isSelectedById[taskId] ?? tasks.length === 1;
  const selectedTasks = tasks.filter((task) => isSelected(task.id));
  const count = selectedTasks.reduce((total, task) => total + task.stars, 0);

  const finishAward = () => {
    showToast({ message: t('stars.awarded', { count }), tone: 'success' });
    onFinished();
  };

  return (
    <View className="gap-3">
      <Card className="gap-2">
        <Text role="heading" variant="overline" tone="secondary" className="mb-1">
          {t('stars.run.title')}
        </Text>
        {tasks.map((task) => (
          <ChoiceRow
            key={task.id}
            role="checkbox"
            title={task.title}
            aria-label={t('stars.itemLabel', { title: task.title, count: task.stars })}
            trailing={<StarIcons count={task.stars} />}
            isChecked={isSelected(task.id)}
            onPress={() =>
              setIsSelectedById({ ...isSelectedById, [task.id]: !isSelected(task.id) })
            }
          />
        ))}
      </Card>
      <Button
        label={count > 0 ? t('stars.run.give', { count }) : t('stars.run.choose')}
        isDisabled={count === 0}
        isLoading={awardStars.isPending || awardStars.isSuccess}
        onPress={() =>
          awardStars.mutate({ awardId, tasks: selectedTasks }, { onSuccess: finishAward })
        }
      />
      <Button variant="plain" label={t('stars.run.skip')} onPress={onFinished} />
    </View>
  );
}
