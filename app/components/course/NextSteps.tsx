import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/app/components/ui/Banner';
import { LinkCard } from '@/app/components/ui/LinkCard';
import type { TabRoutes } from '@/app/constants/routes';
import { colors } from '@/app/constants/theme';
import {
  countRemainingWork,
  type Enrollment,
  getGracePeriodEnd,
  hasRoutineCreditToday,
} from '@/app/domain/course';
import { useFormatters } from '@/app/hooks/useFormatters';
import { useNow } from '@/app/hooks/useNow';

/** What the parent can do about an active or expired course. */
export function NextSteps({ course }: { course: Enrollment }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormatters();
  const now = useNow();

  if (course.status === 'expired') {
    const gracePeriodEnd = getGracePeriodEnd(course);
    return (
      <>
        {now < gracePeriodEnd && (
          <Banner
            icon="cloud-upload-outline"
            title={t('course.lateSync.title')}
            message={t('course.lateSync.message', {
              date: formatDate(gracePeriodEnd.toISOString()),
            })}
          />
        )}
        <LinkCard
          icon="restart"
          title={t('course.restart.title')}
          subtitle={t('course.restart.message')}
          onPress={() => navigation.navigate('Store', { plan: 'course' })}
        />
      </>
    );
  }

  const { quizCount, routineCount } = countRemainingWork(course);
  const openTab = (screen: keyof TabRoutes) =>
    navigation.dispatch(StackActions.popTo('Tabs', { screen }));
  return (
    <>
      {quizCount > 0 && (
        <LinkCard
          icon="head-lightbulb"
          color={colors.accent2}
          title={t('course.next.quizzes', { count: quizCount })}
          subtitle={t('course.next.quizHint')}
          onPress={() => openTab('Learn')}
        />
      )}
      {routineCount > 0 && (
        <LinkCard
          icon="weather-night"
          color={colors.accent1}
          title={t('course.next.routines', { count: routineCount })}
          subtitle={t(
            hasRoutineCreditToday(course, now)
              ? 'course.next.countedToday'
              : 'course.next.routineHint',
          )}
          onPress={() => openTab('Home')}
        />
      )}
    </>
  );
}
