import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Banner } from '@/app/components/ui/Banner';
import { Button } from '@/app/components/ui/Button';
import { Card } from '@/app/components/ui/Card';
import { IconDisc } from '@/app/components/ui/IconDisc';
import { Text } from '@/app/components/ui/Text';
import { colors } from '@/app/constants/theme';
import { getRequiredCorrectCount, type Grade, type Quiz } from '@/app/domain/quizzes';
import { useAnnouncement } from '@/app/hooks/useAnnouncement';
import { useCourse } from '@/app/hooks/useCourse';
import { useQuizzes } from '@/app/hooks/useQuizzes';

function CourseCreditNotice({ quizId }: { quizId: string }) {
  const { t } = useTranslation();
  const course = useCourse();
  const status = useQuizzes()?.find(({ id }) => id === quizId)?.status;
  if (status === 'pending') {
    return <Banner icon="cloud-sync-outline" message={t('quiz.result.creditPending')} />;
  }
  if (!course?.passedQuizIds.includes(quizId) || course.status === 'expired') return null;
  return <Banner icon="school" message={t('quiz.result.credited')} />;
}

interface QuizResultProps {
  quiz: Quiz;
  grade: Grade;
  onRetry: () => void;
}

export function QuizResult({ quiz, grade, onRetry }: QuizResultProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { passed, correctCount } = grade;
  const total = quiz.questions.length;
  const outcome = passed ? 'passed' : 'failed';
  const title = t(`quiz.result.${outcome}.title`);
  const score = t('quiz.result.score', { correctCount, total });
  useAnnouncement(`${title}. ${score}`);

  const doneButton = { label: t('common.done'), onPress: navigation.goBack };
  const retryButton = { label: t('common.retry'), onPress: onRetry };
  return (
    <>
      <Card className="pt-6">
        <View className="items-center gap-1 pb-2">
          <View className="mb-2 rounded-full bg-surfaceInset p-3">
            <IconDisc
              icon={passed ? 'trophy' : 'sprout'}
              color={passed ? colors.accent1 : colors.accent2}
              size={72}
            />
          </View>
          <Text role="heading" variant="heading" className="text-center">
            {title}
          </Text>
          <Text variant="title" tone="primary" className="text-center">
            {score}
          </Text>
          <Text tone="secondary" className="text-center">
            {t(`quiz.result.${outcome}.message`, { required: getRequiredCorrectCount(total) })}
          </Text>
        </View>
        <Button {...(passed ? doneButton : retryButton)} />
        <Button variant="secondary" {...(passed ? retryButton : doneButton)} />
      </Card>
      {passed && <CourseCreditNotice quizId={quiz.id} />}
    </>
  );
}
