import { memo } from 'react';
import { useTranslation } from 'react-i18next';

import { RecommendationList } from '@/app/components/sleep/recommendations/RecommendationList';
import { EmptyState } from '@/app/components/ui/EmptyState';
import type { Child, IsoDate } from '@/app/domain/records';
import { analyzeSleep } from '@/app/domain/sleepAnalysis';
import type { SleepHistory } from '@/app/domain/sleepHistory';

import { EveningsCard } from './EveningsCard';
import { MetricCard } from './MetricCard';
import { PatternCard } from './PatternCard';

interface RangeAnalysisProps {
  child: Child;
  history: SleepHistory;
  dayCount: number;
  onSelectNight: (night: IsoDate) => void;
}

export const RangeAnalysis = memo(function RangeAnalysis(props: RangeAnalysisProps) {
  const { child, history, dayCount, onSelectNight } = props;
  const { t } = useTranslation();
  const analysis = analyzeSleep(history, dayCount);

  if (analysis.entries.length === 0) {
    return (
      <>
        <EmptyState
          icon="calendar-blank"
          title={t('analysis.emptyRange.title', { count: dayCount })}
          message={t('analysis.emptyRange.message')}
        />
        <RecommendationList child={child} />
      </>
    );
  }

  return (
    <>
      <MetricCard analysis={analysis} metric="totalSleepMinutes" />
      <RecommendationList child={child} />
      <MetricCard analysis={analysis} metric="latencyMinutes" />
      <PatternCard analysis={analysis} />
      <MetricCard analysis={analysis} metric="wakings" />
      <MetricCard analysis={analysis} metric="quality" />
      <EveningsCard entries={analysis.entries} onSelectNight={onSelectNight} />
    </>
  );
});
