import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/app/components/ui/Card';
import { Icon } from '@/app/components/ui/Icon';
import { Text } from '@/app/components/ui/Text';
import { colors } from '@/app/constants/theme';
import type { Enrollment } from '@/app/domain/course';
import { useCourseLabels } from '@/app/hooks/useCourseLabels';

import { CourseCounters } from './CourseCounters';

/** The counters and the countdown, as a link to the Course screen. */
export function CourseSummaryCard({ course }: { course: Enrollment }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { status, summary } = useCourseLabels(course);
  const isCompleted = course.status === 'completed';
  return (
    <Card label={`${t('course.title')}: ${summary}`} onPress={() => navigation.navigate('Course')}>
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <Text variant="overline" tone="secondary">
          {t('course.title')}
        </Text>
        <View className="-mr-1.5 flex-row items-center">
          <Text variant="caption" tone={isCompleted ? 'success' : 'secondary'}>
            {status}
          </Text>
          <Icon name="chevron-right" size={20} color={colors.primary} />
        </View>
      </View>
      <CourseCounters course={course} />
      {isCompleted && !course.certificateRequestedAt && (
        <Text variant="label" tone="primary" className="text-[16px]">
          {t('course.certificate.ready.title')}
        </Text>
      )}
    </Card>
  );
}
