import { randomUUID } from 'expo-crypto';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { Button } from '@/app/components/ui/Button';
import { ConfirmSheet } from '@/app/components/ui/ConfirmSheet';
import { Header } from '@/app/components/ui/Header';
import { ProgressBar } from '@/app/components/ui/ProgressBar';
import { Screen } from '@/app/components/ui/Screen';
import { Text } from '@/app/components/ui/Text';
import { layout } from '@/app/constants/theme';
import type { Quiz } from '@/app/domain/quizzes';
import { useDiscardPrompt } from '@/app/hooks/useDiscardPrompt';
import { useSaveQuizAttempt } from '@/app/hooks/useQuizzes';

import { QuestionCard } from './QuestionCard';
import { QuizResult } from './QuizResult';

/** One attempt, from the first question to the result. */
export function QuizSession({ quiz, onRetry }: { quiz: Quiz; onRetry: () => void }) {
  const { t } = useTranslation();
  const isMotionReduced = useReducedMotion();
  const scrollViewRef = useRef<ScrollView>(null);
  const [attemptId] = useState(() => randomUUID());
  const [answers, setAnswers] = useState<number[]>([]);
  const [questionIndex, setQuestionIndex] = useState(0);
  const { data: grade, mutate: saveAttempt, isPending } = useSaveQuizAttempt(quiz, attemptId);
  const leavePrompt = useDiscardPrompt(answers.length > 0 && !grade, false);

  const header = <Header title={quiz.title} dismissal="close" />;
  if (grade) {
    return (
      <Screen header={header}>
        <QuizResult quiz={quiz} grade={grade} onRetry={onRetry} />
      </Screen>
    );
  }

  const total = quiz.questions.length;
  const question = quiz.questions[questionIndex];
  const isAnswered = answers.length > questionIndex;
  const isLast = questionIndex === total - 1;
  const scrollToExplanation = () =>
    isAnswered && scrollViewRef.current?.scrollToEnd({ animated: !isMotionReduced });

  return (
    <Screen
      isScrollable={false}
      header={
        <View className="gap-2">
          {header}
          <Text variant="overline" tone="secondary" className="mt-1">
            {t('quiz.progress', { number: questionIndex + 1, total })}
          </Text>
          <ProgressBar fraction={answers.length / total} />
        </View>
      }
      footer={
        <Button
          label={isLast ? t('quiz.showResult') : t('quiz.next')}
          isDisabled={!isAnswered}
          isLoading={isPending}
          onPress={() => (isLast ? saveAttempt(answers) : setQuestionIndex(questionIndex + 1))}
        />
      }
    >
      <ScrollView
        key={questionIndex}
        ref={scrollViewRef}
        contentContainerStyle={{ gap: 12, paddingHorizontal: layout.gutter }}
        onContentSizeChange={scrollToExplanation}
      >
        {question && (
          <QuestionCard
            question={question}
            answer={answers[questionIndex]}
            onAnswer={(optionIndex) => setAnswers([...answers, optionIndex])}
          />
        )}
      </ScrollView>
      {leavePrompt.isOpen && (
        <ConfirmSheet
          isDestructive
          title={t('quiz.leave.title')}
          message={t('quiz.leave.message')}
          confirmLabel={t('quiz.leave.confirm')}
          cancelLabel={t('quiz.leave.cancel')}
          onConfirm={leavePrompt.onConfirm}
          onCancel={leavePrompt.onCancel}
        />
      )}
    </Screen>
  );
}
