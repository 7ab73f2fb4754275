import { CertificateForm } from '@/app/components/course/CertificateForm';
import { NoCourse } from '@/app/components/course/NoCourse';
import { Header } from '@/app/components/ui/Header';
import { Screen } from '@/app/components/ui/Screen';
import { getCompletedEnrollment } from '@/app/domain/course';
import { useCourse } from '@/app/hooks/useCourse';

export function CertificateFormScreen() {
  const course = useCourse();
  const enrollment = course && getCompletedEnrollment(course);
  if (enrollment) return <CertificateForm enrollment={enrollment} />;
  // A refund can delete the enrollment while the form is open.
  return (
    <Screen header={<Header dismissal="close" />}>{enrollment === null && <NoCourse />}</Screen>
  );
}
