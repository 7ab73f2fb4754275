import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { LinkCard } from '@/app/components/ui/LinkCard';
import { colors } from '@/app/constants/theme';
import { getRequiredCorrectCount } from '@/app/domain/quizzes';
import { useEntitlement } from '@/app/hooks/useEntitlement';
import type { QuizWithStatus } from '@/app/hooks/useQuizzes';

export function QuizCard({ quiz }: { quiz: QuizWithStatus }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isPro, requirePro } = useEntitlement();
  const isOpen = quiz.status === 'open';
  const total = quiz.questions.length;
  return (
    <LinkCard
      icon={isOpen ? 'head-question' : 'check-bold'}
      color={isOpen ? colors.primary : colors.accent1}
      title={t('quiz.cardTitle', { title: quiz.title })}
      subtitle={t(`quiz.status.${quiz.status}`, {
        total,
        required: getRequiredCorrectCount(total),
      })}
      isLocked={!isPro}
      onPress={() => requirePro(() => navigation.navigate('Quiz', { quizId: quiz.id }))}
    />
  );
}
