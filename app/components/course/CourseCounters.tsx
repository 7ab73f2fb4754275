import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '@/app/components/ui/Icon';
import { ProgressBar } from '@/app/components/ui/ProgressBar';
import { Text } from '@/app/components/ui/Text';
import { colors } from '@/app/constants/theme';
import { type Enrollment, REQUIRED_QUIZ_COUNT, REQUIRED_ROUTINE_COUNT } from '@/app/domain/course';
import { useQueuedCourseWork } from '@/app/hooks/useCourse';
import { useCourseLabels } from '@/app/hooks/useCourseLabels';

interface CounterProps {
  label: string;
  fraction: number;
  color: string;
  hasQueuedWork: boolean | undefined;
}

function Counter({ label, fraction, color, hasQueuedWork }: CounterProps) {
  const { t } = useTranslation();
  return (
    <View className="flex-1 gap-1.5">
      <Text variant="label" className="text-[15px]">
        {label}
      </Text>
      <ProgressBar fraction={fraction} color={color} />
      {hasQueuedWork && fraction < 1 && (
        <View className="flex-row items-center gap-1">
          <Icon name="cloud-upload-outline" size={16} color={colors.textSecondary} />
          <Text variant="caption" tone="secondary" className="flex-1">
            {t('course.waitingToSync')}
          </Text>
        </View>
      )}
    </View>
  );
}

export function CourseCounters({ course }: { course: Enrollment }) {
  const labels = useCourseLabels(course);
  const queuedWork = useQueuedCourseWork();
  return (
    <View className="flex-row gap-3">
      <Counter
        label={labels.quizzes}
        fraction={course.quizzesPassed / REQUIRED_QUIZ_COUNT}
        color={colors.accent2}
        hasQueuedWork={queuedWork?.hasAttempts}
      />
      <Counter
        label={labels.routines}
        fraction={course.routinesCompleted / REQUIRED_ROUTINE_COUNT}
        color={colors.accent1}
        hasQueuedWork={queuedWork?.hasRuns}
      />
    </View>
  );
}
