import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { CourseLinkCard } from '@/app/components/course/CourseLinkCard';
import { MissingContent } from '@/app/components/learn/MissingContent';
import { SafeSleepCard } from '@/app/components/learn/SafeSleepCard';
import { TopicGrid } from '@/app/components/learn/TopicGrid';
import { ProExpiredBanner } from '@/app/components/store/ProExpiredBanner';
import { IconButton } from '@/app/components/ui/IconButton';
import { Screen } from '@/app/components/ui/Screen';
import { Text } from '@/app/components/ui/Text';
import { useContentDownload, useHasContent } from '@/app/hooks/useContentDownload';

export function LearnScreen() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const download = useContentDownload();
  const hasContent = useHasContent();

  return (
    <Screen
      header={
        <View className="min-h-11 flex-row items-center gap-3">
          <Text role="heading" variant="title" className="flex-1">
            {t('common.tabs.Learn')}
          </Text>
          {hasContent && (
            <IconButton
              icon="magnify"
              label={t('learn.search.title')}
              onPress={() => navigation.navigate('ArticleSearch')}
            />
          )}
        </View>
      }
    >
      <CourseLinkCard />
      {hasContent === true && (
        <>
          <ProExpiredBanner message={t('learn.expired')} />
          <TopicGrid isLocked={false} />
          <SafeSleepCard />
        </>
      )}
      {hasContent === false && (
        <>
          <MissingContent download={download} />
          <SafeSleepCard />
          {download.status === 'locked' && <TopicGrid isLocked />}
        </>
      )}
    </Screen>
  );
}
