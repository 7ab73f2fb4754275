import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/app/components/ui/Card';
import { Icon } from '@/app/components/ui/Icon';
import { Row } from '@/app/components/ui/Row';
import { Text } from '@/app/components/ui/Text';
import { colors } from '@/app/constants/theme';
import type { Question } from '@/app/domain/quizzes';
import { useAnnouncement } from '@/app/hooks/useAnnouncement';

const OPTION_APPEARANCES = {
  open: { icon: 'circle-outline', color: colors.textSecondary, tone: 'default' },
  unselected: { icon: 'circle-outline', color: colors.textSecondary, tone: 'secondary' },
  correct: { icon: 'check-circle', color: colors.accent1, tone: 'success' },
  wrong: { icon: 'close-circle', color: colors.danger, tone: 'danger' },
} as const;

interface QuestionCardProps {
  question: Question;
  /** The index of the chosen option, once there is one. */
  answer: number | undefined;
  onAnswer: (optionIndex: number) => void;
}

export function QuestionCard({ question, answer, onAnswer }: QuestionCardProps) {
  const { t } = useTranslation();
  const { text, options, correctIndex, explanation } = question;
  const isAnswered = answer !== undefined;
  const isCorrect = answer === correctIndex;
  const verdict = isCorrect ? t('quiz.correct') : t('quiz.wrong');
  useAnnouncement(isAnswered ? `${verdict} ${explanation}` : text);

  function getOptionState(index: number): keyof typeof OPTION_APPEARANCES {
    if (!isAnswered) return 'open';
    if (index === correctIndex) return 'correct';
    return index === answer ? 'wrong' : 'unselected';
  }

  return (
    <>
      <Card>
        <Text role="heading" variant="heading" className="mb-1">
          {text}
        </Text>
        <View role="radiogroup" aria-label={text} className="gap-2">
          {options.map((option, index) => {
            const state = getOptionState(index);
            const { icon, color, tone } = OPTION_APPEARANCES[state];
            return (
              <Row
                key={index}
                role="radio"
                aria-checked={index === answer}
                aria-label={state === 'correct' ? t('quiz.correctOption', { option }) : option}
                disabled={isAnswered}
                title={option}
                tone={tone}
                leading={<Icon name={icon} color={color} />}
                isHighlighted={index === answer}
                onPress={() => onAnswer(index)}
              />
            );
          })}
        </View>
      </Card>
      {isAnswered && (
        <Card className="gap-1">
          <Text variant="label" tone={isCorrect ? 'success' : 'primary'}>
            {verdict}
          </Text>
          <Text>{explanation}</Text>
        </Card>
      )}
    </>
  );
}
