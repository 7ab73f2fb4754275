import { useNavigation } from '@react-navigation/native';
import { useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ProExpiredBanner } from '@/app/components/store/ProExpiredBanner';
import { ProTeaser } from '@/app/components/store/ProTeaser';
import { Button } from '@/app/components/ui/Button';
import { Chip } from '@/app/components/ui/Chip';
import { EmptyState } from '@/app/components/ui/EmptyState';
import { ProgressBar } from '@/app/components/ui/ProgressBar';
import type { Child, IsoDate } from '@/app/domain/records';
import { ANALYSIS_DAY_COUNTS, MIN_ANALYSIS_NIGHT_COUNT } from '@/app/domain/sleepAnalysis';
import { useEntitlement } from '@/app/hooks/useEntitlement';
import { useSleepHistory } from '@/app/hooks/useSleepEntries';

import { RangeAnalysis } from './RangeAnalysis';

interface AnalysisViewProps {
  child: Child;
  onSelectNight: (night: IsoDate) => void;
}

function ThresholdNotice({ nightCount }: { nightCount: number }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const required = MIN_ANALYSIS_NIGHT_COUNT;
  return (
    <EmptyState
      icon="chart-bar"
      title={t('analysis.threshold.title', { count: required })}
      message={t('analysis.threshold.message', { logged: nightCount, required })}
    >
      <ProgressBar fraction={nightCount / required} />
      <Button
        icon="plus"
        label={t('sleep.addNight')}
        className="mt-2"
        onPress={() => navigation.navigate('NightForm', {})}
      />
    </EmptyState>
  );
}

export function AnalysisView({ child, onSelectNight }: AnalysisViewProps) {
  const { t } = useTranslation();
  const { accessLevel } = useEntitlement();
  const history = useSleepHistory(child.id);
  const [dayCount, setDayCount] = useState<number>(ANALYSIS_DAY_COUNTS[0]);
  // The chip responds at once, and the charts follow in a later render.
  const chartDayCount = useDeferredValue(dayCount);

  if (accessLevel === 'basic') {
    return (
      <ProTeaser
        icon="chart-bar"
        title={t('analysis.locked.title')}
        message={t('analysis.locked.message')}
      />
    );
  }
  if (!history) return null;
  if (history.totalNightCount < MIN_ANALYSIS_NIGHT_COUNT) {
    return <ThresholdNotice nightCount={history.totalNightCount} />;
  }

  return (
    <>
      <ProExpiredBanner message={t('analysis.expired')} />
      <View role="radiogroup" aria-label={t('analysis.range')} className="flex-row flex-wrap gap-2">
        {ANALYSIS_DAY_COUNTS.map((count) => (
          <Chip
            key={count}
            label={t('analysis.days', { count })}
            isSelected={count === dayCount}
            onPress={() => setDayCount(count)}
          />
        ))}
      </View>
      <RangeAnalysis
        child={child}
        history={history}
        dayCount={chartDayCount}
        onSelectNight={onSelectNight}
      />
    </>
  );
}
