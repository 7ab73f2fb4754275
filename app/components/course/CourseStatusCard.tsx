import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/app/components/ui/Card';
import { IconDisc } from '@/app/components/ui/IconDisc';
import { Mascot } from '@/app/components/ui/Mascot';
import { Text } from '@/app/components/ui/Text';
import { colors } from '@/app/constants/theme';
import type { Enrollment } from '@/app/domain/course';
import { toClockTime } from '@/app/domain/time';
import { useCourseLabels } from '@/app/hooks/useCourseLabels';
import { useFormatters } from '@/app/hooks/useFormatters';

import { CourseCounters } from './CourseCounters';

export function CourseStatusCard({ course }: { course: Enrollment }) {
  const { t } = useTranslation();
  const { formatDate, formatClockTime } = useFormatters();
  const labels = useCourseLabels(course);
  const { status, deadline } = course;
  const time = formatClockTime(toClockTime(new Date(deadline)));
  return (
    <Card className="gap-4">
      <View className="items-center gap-1">
        {status === 'completed' && <Mascot size={88} />}
        {status === 'expired' && (
          <IconDisc icon="timer-sand-complete" color={colors.accent5} size={56} />
        )}
        <Text
          role="heading"
          variant={status === 'active' ? 'figure' : 'title'}
          tone={status === 'expired' ? 'default' : 'primary'}
          className="text-center"
        >
          {status === 'active' ? labels.status : t(`course.heading.${status}`)}
        </Text>
        <Text tone="secondary" className="text-center">
          {t(`course.explanation.${status}`, { date: formatDate(deadline), time })}
        </Text>
      </View>
      <CourseCounters course={course} />
    </Card>
  );
}
