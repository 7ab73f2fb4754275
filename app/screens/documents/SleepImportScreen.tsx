import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ImportFailure } from '@/app/components/sleepImport/ImportFailure';
import { ImportFrame } from '@/app/components/sleepImport/ImportFrame';
import { ImportIntro } from '@/app/components/sleepImport/ImportIntro';
import { ImportPreview } from '@/app/components/sleepImport/ImportPreview';
import { ImportProgress } from '@/app/components/sleepImport/ImportProgress';
import { ImportQuestionCard } from '@/app/components/sleepImport/ImportQuestionCard';
import { Button } from '@/app/components/ui/Button';
import { EmptyState } from '@/app/components/ui/EmptyState';
import { TapGuard } from '@/app/components/ui/TapGuard';
import { useSelectedChild } from '@/app/context/SelectedChildContext';
import type { Child } from '@/app/domain/records';
import { useAnnouncement } from '@/app/hooks/useAnnouncement';
import { useSleepImport } from '@/app/hooks/useSleepImport';

function ImportSuccess({ childName, addedCount }: { childName: string; addedCount: number }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const title = t('sleepImport.done.title', { count: addedCount });
  const openDiary = () => navigation.navigate('Tabs', { screen: 'Sleep' }, { pop: true });
  useAnnouncement(title);
  return (
    <ImportFrame
      footer={
        <TapGuard>
          <Button label={t('sleepImport.done.openDiary')} onPress={openDiary} />
        </TapGuard>
      }
    >
      <EmptyState title={title} message={t('sleepImport.done.message', { name: childName })} />
    </ImportFrame>
  );
}

function ImportSteps({ child }: { child: Child }) {
  const { t } = useTranslation();
  const { state, chooseFile, answerQuestion, saveNights } = useSleepImport(child.id);

  switch (state.step) {
    case 'intro':
      return (
        <ImportFrame footer={<Button label={t('sleepImport.chooseFile')} onPress={chooseFile} />}>
          <ImportIntro childName={child.name} />
        </ImportFrame>
      );
    case 'reading':
    case 'saving':
      return (
        <ImportFrame>
          <ImportProgress label={t(`sleepImport.${state.step}`)} fraction={state.fraction} />
        </ImportFrame>
      );
    case 'failed':
      return (
        <ImportFrame
          footer={<Button label={t('sleepImport.chooseAnotherFile')} onPress={chooseFile} />}
        >
          <ImportFailure error={state.error} />
        </ImportFrame>
      );
    case 'question':
      return (
        <ImportFrame>
          <ImportQuestionCard
            question={state.question}
            childName={child.name}
            onAnswer={(answer) => answerQuestion(state.source, answer)}
          />
        </ImportFrame>
      );
    case 'preview':
      return (
        <ImportPreview
          child={child}
          fileName={state.fileName}
          result={state.result}
          onConfirm={saveNights}
          onChooseFile={chooseFile}
        />
      );
    case 'done':
      return <ImportSuccess childName={child.name} addedCount={state.addedCount} />;
  }
}

export function SleepImportScreen() {
  const { child } = useSelectedChild();
  // If sync deletes the child, the import restarts, so that its file never reaches a sibling.
  return <ImportSteps key={child.id} child={child} />;
}
