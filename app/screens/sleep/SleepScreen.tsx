import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChildHeader } from '@/app/components/children/ChildHeader';
import { AnalysisView } from '@/app/components/sleep/analysis/AnalysisView';
import { NightDetailSheet } from '@/app/components/sleep/diary/NightDetailSheet';
import { SleepDiary } from '@/app/components/sleep/diary/SleepDiary';
import { type SleepView, SleepViewTabs } from '@/app/components/sleep/SleepViewTabs';
import { Button } from '@/app/components/ui/Button';
import { IconButton } from '@/app/components/ui/IconButton';
import { Screen } from '@/app/components/ui/Screen';
import { Text } from '@/app/components/ui/Text';
import { useSelectedChild } from '@/app/context/SelectedChildContext';
import type { IsoDate } from '@/app/domain/records';

export function SleepScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { child } = useSelectedChild();
  const [view, setView] = useState<SleepView>('diary');
  const [selectedNight, setSelectedNight] = useState<IsoDate | null>(null);
  const isDiary = view === 'diary';

  const contentHeader = (
    <>
      <Text role="heading" variant="title">
        {t('common.tabs.Sleep')}
      </Text>
      <SleepViewTabs value={view} onChange={setView} />
    </>
  );

  return (
    <Screen
      isScrollable={!isDiary}
      header={
        <ChildHeader>
          <IconButton
            icon="export-variant"
            label={t('sleep.openData')}
            onPress={() => navigation.navigate('SleepData')}
          />
        </ChildHeader>
      }
      footer={
        isDiary && (
          <Button
            icon="plus"
            label={t('sleep.addNight')}
            onPress={() => navigation.navigate('NightForm', {})}
          />
        )
      }
    >
      {isDiary ? (
        <SleepDiary
          key={child.id}
          childId={child.id}
          header={contentHeader}
          onSelectNight={setSelectedNight}
        />
      ) : (
        <>
          {contentHeader}
          <AnalysisView child={child} onSelectNight={setSelectedNight} />
        </>
      )}
      {selectedNight && (
        <NightDetailSheet
          childId={child.id}
          night={selectedNight}
          onClose={() => setSelectedNight(null)}
        />
      )}
    </Screen>
  );
}
