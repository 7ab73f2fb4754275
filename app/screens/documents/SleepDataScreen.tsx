import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ExportCard } from '@/app/components/documents/ExportCard';
import { ReportCard } from '@/app/components/documents/ReportCard';
import { Header } from '@/app/components/ui/Header';
import { LinkCard } from '@/app/components/ui/LinkCard';
import { Screen } from '@/app/components/ui/Screen';
import { colors } from '@/app/constants/theme';
import { useSelectedChild } from '@/app/context/SelectedChildContext';

export function SleepDataScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { child } = useSelectedChild();
  return (
    <Screen header={<Header title={t('documents.sleepDataTitle')} />}>
      <ReportCard child={child} />
      <ExportCard child={child} />
      <LinkCard
        icon="tray-arrow-down"
        color={colors.accent5}
        title={t('sleepImport.title')}
        subtitle={t('sleepImport.teaser')}
        onPress={() => navigation.navigate('SleepImport')}
      />
    </Screen>
  );
}
