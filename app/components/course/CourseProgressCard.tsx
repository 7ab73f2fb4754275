import { isCourseShownOnHome } from '@/app/domain/course';
import { useCourse } from '@/app/hooks/useCourse';
import { useNow } from '@/app/hooks/useNow';

import { CourseSummaryCard } from './CourseSummaryCard';

/** The course on Home. Renders nothing once the parent has nothing left to do for it. */
export function CourseProgressCard() {
  const course = useCourse();
  const now = useNow();
  if (!course || !isCourseShownOnHome(course, now)) return null;
  return <CourseSummaryCard course={course} />;
}
