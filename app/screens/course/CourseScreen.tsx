import { useTranslation } from 'react-i18next';

import { CertificateCard } from '@/app/components/course/CertificateCard';
import { CourseStatusCard } from '@/app/components/course/CourseStatusCard';
import { InsurerSteps } from '@/app/components/course/InsurerSteps';
import { NextSteps } from '@/app/components/course/NextSteps';
import { NoCourse } from '@/app/components/course/NoCourse';
import { Header } from '@/app/components/ui/Header';
import { OnlineButton } from '@/app/components/ui/OnlineButton';
import { Screen } from '@/app/components/ui/Screen';
import type { ScreenProps } from '@/app/constants/routes';
import { getCompletedEnrollment } from '@/app/domain/course';
import { useCourse, useCourseRecount } from '@/app/hooks/useCourse';

export function CourseScreen({ navigation }: ScreenProps<'Course'>) {
  const { t } = useTranslation();
  const course = useCourse();
  useCourseRecount();
  const header = <Header title={t('course.title')} />;
  if (!course) return <Screen header={header}>{course === null && <NoCourse />}</Screen>;

  const completed = getCompletedEnrollment(course);
  const isRequested = Boolean(completed?.certificateRequestedAt);
  return (
    <Screen
      header={header}
      footer={
        <OnlineButton
          label={t(isRequested ? 'course.certificate.resend' : 'course.certificate.request')}
          isDisabled={!completed || completed.certificateResendsLeft === 0}
          onPress={() => navigation.navigate('CertificateForm')}
        />
      }
    >
      <CourseStatusCard course={course} />
      {course.status !== 'completed' && <NextSteps course={course} />}
      {completed && (
        <CertificateCard enrollment={completed} isEarlierCourse={completed.id !== course.id} />
      )}
      {(completed || course.status === 'active') && <InsurerSteps />}
    </Screen>
  );
}
