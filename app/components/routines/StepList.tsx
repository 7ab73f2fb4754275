import { randomUUID } from 'expo-crypto';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';
import ReorderableList, { reorderItems } from 'react-native-reorderable-list';

import { Banner } from '@/app/components/ui/Banner';
import { Button } from '@/app/components/ui/Button';
import { layout } from '@/app/constants/theme';
import type { RoutineStep } from '@/app/domain/records';
import { isCatalogKey, MAX_STEP_COUNT } from '@/app/domain/routines';
import { useEntitlement } from '@/app/hooks/useEntitlement';

import { AddStepSheet } from './AddStepSheet';
import { StepActions } from './StepActions';
import { getStepAppearance } from './stepAppearance';
import { StepRow } from './StepRow';
import { StepSheet } from './StepSheet';

type OpenSheet = { kind: 'catalog' } | { kind: 'create' | 'edit'; step: RoutineStep };

interface StepListProps {
  steps: RoutineStep[];
  header: ReactElement;
  onChange: (steps: RoutineStep[]) => void;
}

function createCustomStep(): RoutineStep {
  return { id: randomUUID(), title: '', icon: 'star', catalogKey: null, timerMinutes: null };
}

/** The editor's reorderable steps, with the sheets that add and change them. */
export function StepList({ steps, header, onChange }: StepListProps) {
  const { t } = useTranslation();
  const { isPro, requirePro } = useEntitlement();
  const [sheet, setSheet] = useState<OpenSheet | null>(null);
  // The horizontal offset leaves iOS's swipe-back gesture to the navigator.
  const [panGesture] = useState(() => Gesture.Pan().activeOffsetX([-20, 20]).activeOffsetY([0, 0]));

  const openSheet = (nextSheet: OpenSheet) => {
    Keyboard.dismiss();
    setSheet(nextSheet);
  };
  const closeSheet = () => setSheet(null);
  const moveStep = (fromIndex: number, toIndex: number) =>
    onChange(reorderItems(steps, fromIndex, toIndex));

  const renderEditSheet = (step: RoutineStep) => {
    const index = steps.findIndex(({ id }) => id === step.id);
    return (
      <StepSheet
        title={getStepAppearance(step, t).title}
        step={step}
        canCustomize={isPro && !isCatalogKey(step.catalogKey)}
        onSubmit={(edited) =>
          onChange(steps.map((other) => (other.id === step.id ? edited : other)))
        }
        onClose={closeSheet}
      >
        <StepActions
          index={index}
          stepCount={steps.length}
          onMove={(toIndex) => moveStep(index, toIndex)}
          onRemove={() => {
            closeSheet();
            onChange(steps.filter(({ id }) => id !== step.id));
          }}
        />
      </StepSheet>
    );
  };

  return (
    <>
      <ReorderableList
        data={steps}
        keyExtractor={(step) => step.id}
        initialNumToRender={MAX_STEP_COUNT}
        panGesture={panGesture}
        shouldUpdateActiveItem
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ paddingHorizontal: layout.gutter }}
        onReorder={({ from, to }) => moveStep(from, to)}
        renderItem={({ item, index }) => (
          <StepRow
            step={item}
            index={index}
            stepCount={steps.length}
            onPress={() => openSheet({ kind: 'edit', step: item })}
            onMove={(toIndex) => moveStep(index, toIndex)}
          />
        )}
        ListHeaderComponent={header}
        ListFooterComponent={
          steps.length < MAX_STEP_COUNT ? (
            <Button
              variant="surface"
              icon="plus"
              label={t('routines.addStep')}
              onPress={() => openSheet({ kind: 'catalog' })}
            />
          ) : (
            <Banner icon="information" message={t('routines.full', { max: MAX_STEP_COUNT })} />
          )
        }
      />
      {sheet?.kind === 'catalog' && (
        <AddStepSheet
          stepCount={steps.length}
          isPro={isPro}
          onAdd={(addedSteps) => onChange([...steps, ...addedSteps])}
          onCustomStep={() =>
            requirePro(() => openSheet({ kind: 'create', step: createCustomStep() }))
          }
          onClose={closeSheet}
        />
      )}
      {sheet?.kind === 'create' && (
        <StepSheet
          canCustomize
          title={t('routines.customStep')}
          step={sheet.step}
          onSubmit={(step) => onChange([...steps, step])}
          onClose={closeSheet}
        />
      )}
      {sheet?.kind === 'edit' && renderEditSheet(sheet.step)}
    </>
  );
}
