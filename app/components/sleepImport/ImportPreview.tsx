import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/app/components/ui/Banner';
import { Button } from '@/app/components/ui/Button';
import { EmptyState } from '@/app/components/ui/EmptyState';
import { MAX_NOTE_LENGTH, MAX_WAKING_COUNT } from '@/app/domain/nightForm';
import type { Child } from '@/app/domain/records';
import type { ImportedNight } from '@/app/domain/sleepCsv/types';
import type { ParsedSleepCsv } from '@/app/domain/sleepImport';
import { planImport } from '@/app/domain/sleepImportPlan';
import { useNow } from '@/app/hooks/useNow';
import { useLoggedNights } from '@/app/hooks/useSleepImport';

import { ImportFrame } from './ImportFrame';
import { NewNightsCard } from './NewNightsCard';
import { SkippedCard } from './SkippedCard';

interface ImportPreviewProps {
  child: Child;
  fileName: string;
  result: ParsedSleepCsv;
  onConfirm: (nights: ImportedNight[]) => void;
  onChooseFile: () => void;
}

export function ImportPreview(props: ImportPreviewProps) {
  const { child, fileName, result, onConfirm, onChooseFile } = props;
  const { t } = useTranslation();
  const now = useNow();
  const loggedNights = useLoggedNights(child.id);
  const { birthDate } = child;
  const plan = useMemo(
    () => loggedNights && planImport(result.nights, { loggedNights, birthDate }, now),
    [result.nights, loggedNights, birthDate, now],
  );
  if (!plan) return <ImportFrame />;

  const { newNights, excludedCounts } = plan;
  const hasNewNights = newNights.length > 0;
  const chooseFileButton = (
    <Button
      variant={hasNewNights ? 'surface' : 'primary'}
      label={t('sleepImport.chooseAnotherFile')}
      onPress={onChooseFile}
    />
  );
  const confirmButton = (
    <Button
      label={t('sleepImport.preview.confirm', { count: newNights.length })}
      onPress={() => onConfirm(newNights)}
    />
  );

  return (
    <ImportFrame footer={hasNewNights ? confirmButton : chooseFileButton}>
      {hasNewNights ? (
        <NewNightsCard
          nights={newNights}
          childName={child.name}
          source={`${t(`sleepImport.formats.${result.format}`)} · ${fileName}`}
        />
      ) : (
        <EmptyState
          title={t('sleepImport.preview.empty.title')}
          message={t('sleepImport.preview.empty.message', { name: child.name })}
        />
      )}
      {hasNewNights && result.truncatedNightCount > 0 && (
        <Banner
          icon="content-cut"
          message={t('sleepImport.preview.truncated', {
            count: result.truncatedNightCount,
            maxLength: MAX_NOTE_LENGTH,
            maxWakings: MAX_WAKING_COUNT,
          })}
        />
      )}
      <SkippedCard skippedRows={result.skippedRows} excludedCounts={excludedCounts} />
      {hasNewNights && chooseFileButton}
    </ImportFrame>
  );
}
