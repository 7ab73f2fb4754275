import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/app/components/ui/Card';
import { Chip } from '@/app/components/ui/Chip';
import { IconDisc } from '@/app/components/ui/IconDisc';
import { LinkCard } from '@/app/components/ui/LinkCard';
import { Text } from '@/app/components/ui/Text';
import { colors } from '@/app/constants/theme';
import type { Child } from '@/app/domain/records';
import { getReportPeriod, REPORT_NIGHT_COUNTS } from '@/app/domain/sleepReport';
import { useDocumentFonts } from '@/app/hooks/useDocumentFonts';
import { useEntitlement } from '@/app/hooks/useEntitlement';
import { useFormatters } from '@/app/hooks/useFormatters';
import { useNow } from '@/app/hooks/useNow';
import { useSleepEntriesInRange } from '@/app/hooks/useSleepEntries';

import { buildReportHtml } from './html/reportHtml';
import { PdfButtons } from './PdfButtons';

function ReportForm({ child }: { child: Child }) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const readFonts = useDocumentFonts(['Display', 'Body', 'Strong']);
  const [nightCount, setNightCount] = useState<number>(REPORT_NIGHT_COUNTS[0]);
  const now = useNow();
  const period = getReportPeriod(nightCount, now);
  // One read serves every period, so that switching between them shows no loading state.
  const { firstNight, lastNight } = getReportPeriod(Math.max(...REPORT_NIGHT_COUNTS), now);
  const recentEntries = useSleepEntriesInRange(child.id, firstNight, lastNight);
  const entries = recentEntries?.filter(({ night }) => night >= period.firstNight);

  const buildHtml = async () =>
    buildReportHtml(
      { child, period, entries: entries ?? [] },
      { t, formatters, fonts: await readFonts() },
    );

  return (
    <Card>
      <View className="flex-row items-center gap-3">
        <IconDisc icon="stethoscope" color={colors.accent1} />
        <Text role="heading" variant="heading" className="flex-1">
          {t('documents.report.title')}
        </Text>
      </View>
      <Text tone="secondary">{t('documents.report.description', { name: child.name })}</Text>
      <View
        role="radiogroup"
        aria-label={t('documents.report.period')}
        className="flex-row flex-wrap gap-2"
      >
        {REPORT_NIGHT_COUNTS.map((count) => (
          <Chip
            key={count}
            label={t('documents.nightCount', { count })}
            isSelected={count === nightCount}
            onPress={() => setNightCount(count)}
          />
        ))}
      </View>
      <Text variant="caption" tone="secondary">
        {entries && t('documents.report.coverage', { count: entries.length, total: nightCount })}
      </Text>
      <PdfButtons
        fileLabels={[t('documents.report.fileLabel'), child.name]}
        buildHtml={buildHtml}
        isDisabled={!entries?.length}
      />
    </Card>
  );
}

/** The report is a Pro feature. Like the analysis, it stays available after Pro has ended. */
export function ReportCard({ child }: { child: Child }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { accessLevel } = useEntitlement();
  if (accessLevel !== 'basic') return <ReportForm child={child} />;
  return (
    <LinkCard
      isLocked
      icon="stethoscope"
      color={colors.accent1}
      title={t('documents.report.title')}
      subtitle={t('documents.report.teaser')}
      onPress={() => navigation.navigate('Store')}
    />
  );
}
