import { useTranslation } from 'react-i18next';

import { EmptyState } from '@/app/components/ui/EmptyState';
import { Icon } from '@/app/components/ui/Icon';
import { Row } from '@/app/components/ui/Row';
import { colors } from '@/app/constants/theme';
import type { ImportAnswers, ImportQuestion } from '@/app/domain/sleepCsv/types';
import { useAnnouncement } from '@/app/hooks/useAnnouncement';
import { useFormatters } from '@/app/hooks/useFormatters';

const DATE_ORDERS = ['dayFirst', 'monthFirst'] as const;

interface ImportQuestionCardProps {
  question: ImportQuestion;
  childName: string;
  onAnswer: (answer: ImportAnswers) => void;
}

export function ImportQuestionCard({ question, childName, onAnswer }: ImportQuestionCardProps) {
  const { t } = useTranslation();
  const { formatDateWith } = useFormatters();
  const title = t(`sleepImport.questions.${question.topic}.title`);
  const chevron = <Icon name="chevron-right" color={colors.primary} />;
  useAnnouncement(title);

  if (question.topic === 'child') {
    const message = t('sleepImport.questions.child.message', { name: childName });
    return (
      <EmptyState icon="account-multiple" title={title} message={message}>
        {question.children.map(({ key, name }) => (
          <Row
            key={key}
            title={name}
            trailing={chevron}
            onPress={() => onAnswer({ childKey: key })}
          />
        ))}
      </EmptyState>
    );
  }

  const { rowNumber, value, readings } = question;
  const message = t('sleepImport.questions.dateOrder.message', { rowNumber, value });
  return (
    <EmptyState icon="calendar-question" title={title} message={message}>
      {DATE_ORDERS.map((dateOrder) => (
        <Row
          key={dateOrder}
          title={formatDateWith(readings[dateOrder], {
            day: 'numeric',
            month: 'long',
            year: 'numeric',
          })}
          subtitle={t(`sleepImport.questions.dateOrder.${dateOrder}`)}
          trailing={chevron}
          onPress={() => onAnswer({ dateOrder })}
        />
      ))}
    </EmptyState>
  );
}
