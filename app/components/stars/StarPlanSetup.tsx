import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChildHeader } from '@/app/components/children/ChildHeader';
import { Button } from '@/app/components/ui/Button';
import { Card } from '@/app/components/ui/Card';
import { ChoiceRow } from '@/app/components/ui/ChoiceRow';
import { Screen } from '@/app/components/ui/Screen';
import { Text } from '@/app/components/ui/Text';
import {
  REWARD_SUGGESTIONS,
  type StarSuggestion,
  TASK_SUGGESTIONS,
} from '@/app/constants/starSuggestions';
import type { Child } from '@/app/domain/records';
import { deriveRecordId } from '@/app/domain/stars';
import { useSaveStarPlan } from '@/app/hooks/useStarPlan';

import { PlanIcon } from './PlanIcon';
import { StarCount } from './StarCount';

/** The Stars tab of a child without a plan: a first plan from suggestions. */
export function StarPlanSetup({ child }: { child: Child }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const savePlan = useSaveStarPlan();
  const [setupId] = useState(() => randomUUID());
  const [selection, setSelection] = useState<StarSuggestion[]>([
    TASK_SUGGESTIONS[0],
    REWARD_SUGGESTIONS[0],
  ]);

  const isSelected = (suggestion: StarSuggestion) => selection.includes(suggestion);
  const getTitle = ({ key }: StarSuggestion) => t(`stars.suggestions.${key}`);
  const toggleSuggestion = (suggestion: StarSuggestion) =>
    setSelection(
      isSelected(suggestion)
        ? selection.filter((selected) => selected !== suggestion)
        : [...selection, suggestion],
    );

  const getCommonFields = (suggestion: StarSuggestion) => ({
    id: deriveRecordId(setupId, suggestion.key),
    childId: child.id,
    title: getTitle(suggestion),
    icon: suggestion.icon,
  });
  const startPlan = () =>
    savePlan.mutate({
      tasks: TASK_SUGGESTIONS.filter(isSelected).map((suggestion) => ({
        ...getCommonFields(suggestion),
        stars: suggestion.starCount,
      })),
      rewards: REWARD_SUGGESTIONS.filter(isSelected).map((suggestion) => ({
        ...getCommonFields(suggestion),
        cost: suggestion.starCount,
      })),
    });

  const renderSection = (title: string, suggestions: readonly StarSuggestion[]) => (
    <Card className="gap-2 p-3.5">
      <Text role="heading" variant="overline" tone="secondary" className="p-1">
        {title}
      </Text>
      {suggestions.map((suggestion) => (
        <ChoiceRow
          key={suggestion.key}
          role="checkbox"
          title={getTitle(suggestion)}
          aria-label={t('stars.itemLabel', {
            title: getTitle(suggestion),
            count: suggestion.starCount,
          })}
          leading={<PlanIcon icon={suggestion.icon} size={32} />}
          trailing={<StarCount text={suggestion.starCount} />}
          isChecked={isSelected(suggestion)}
          onPress={() => toggleSuggestion(suggestion)}
        />
      ))}
    </Card>
  );

  return (
    <Screen
      header={<ChildHeader />}
      footer={
        <Button
          label={t('stars.empty.start')}
          isDisabled={selection.length === 0}
          onPress={startPlan}
        />
      }
    >
      <Text role="heading" variant="title">
        {t('stars.empty.title')}
      </Text>
      <Text tone="secondary" className="-mt-2">
        {t('stars.empty.message', { name: child.name })}
      </Text>
      {renderSection(t('stars.task.section'), TASK_SUGGESTIONS)}
      {renderSection(t('stars.reward.section'), REWARD_SUGGESTIONS)}
      <Button
        variant="surface"
        icon="pencil"
        label={t('stars.empty.custom')}
        onPress={() => navigation.navigate('StarTaskForm', {})}
      />
    </Screen>
  );
}
