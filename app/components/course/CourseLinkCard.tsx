import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { LinkCard } from '@/app/components/ui/LinkCard';
import { useCourse } from '@/app/hooks/useCourse';

import { CourseSummaryCard } from './CourseSummaryCard';

/** Leads to the account's course in any status, or to its offer in the Store. */
export function CourseLinkCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const course = useCourse();
  if (course === undefined) return null;
  if (course) return <CourseSummaryCard course={course} />;
  return (
    <LinkCard
      icon="school"
      title={t('course.title')}
      subtitle={t('course.teaser')}
      onPress={() => navigation.navigate('Store', { plan: 'course' })}
    />
  );
}
