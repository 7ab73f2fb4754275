import { useState } from 'react';

import { MissingItemScreen } from '@/app/components/learn/MissingItemScreen';
import { QuizSession } from '@/app/components/quiz/QuizSession';
import { Screen } from '@/app/components/ui/Screen';
import type { ScreenProps } from '@/app/constants/routes';
import type { Quiz } from '@/app/domain/quizzes';
import { useEntitlement } from '@/app/hooks/useEntitlement';
import { useQuizzes } from '@/app/hooks/useQuizzes';

export function QuizScreen({ route }: ScreenProps<'Quiz'>) {
  const { isPro } = useEntitlement();
  const quizzes = useQuizzes();
  // An attempt keeps the version that it started with, through a download or the end of Pro.
  const [startedQuiz, setStartedQuiz] = useState<Quiz>();
  const [retryCount, setRetryCount] = useState(0);

  const cachedQuiz = quizzes?.find(({ id }) => id === route.params.quizId);
  if (!startedQuiz && cachedQuiz && isPro) setStartedQuiz(cachedQuiz);

  function restartQuiz(): void {
    setStartedQuiz(undefined);
    setRetryCount(retryCount + 1);
  }

  if (startedQuiz) return <QuizSession key={retryCount} quiz={startedQuiz} onRetry={restartQuiz} />;
  return quizzes ? <MissingItemScreen /> : <Screen />;
}
