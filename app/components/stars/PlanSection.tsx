import { useTranslation } from 'react-i18next';

import { Button } from '@/app/components/ui/Button';
import { Card } from '@/app/components/ui/Card';
import { Row } from '@/app/components/ui/Row';
import { Text } from '@/app/components/ui/Text';

import { PlanIcon } from './PlanIcon';
import { StarCount } from './StarCount';

interface PlanSectionProps {
  kind: 'task' | 'reward';
  items: { id: string; title: string; icon: string; starCount: number }[];
  /** `id` is undefined for a new item. */
  onOpenForm: (id?: string) => void;
}

/** The editable list of a plan's tasks or rewards. */
export function PlanSection({ kind, items, onOpenForm }: PlanSectionProps) {
  const { t } = useTranslation();
  return (
    <Card className="gap-2">
      <Text role="heading" variant="heading">
        {t(`stars.${kind}.section`)}
      </Text>
      <Text variant="caption" tone="secondary" className="-mt-1.5 mb-1">
        {t(`stars.${kind}.hint`)}
      </Text>
      {items.map(({ id, title, icon, starCount }) => (
        <Row
          key={id}
          title={title}
          aria-label={t('stars.itemLabel', { title, count: starCount })}
          leading={<PlanIcon icon={icon} />}
          trailing={<StarCount text={starCount} />}
          onPress={() => onOpenForm(id)}
        />
      ))}
      <Button
        variant="secondary"
        size="compact"
        icon="plus"
        label={t(`stars.${kind}.add`)}
        className="mt-1"
        onPress={onOpenForm}
      />
    </Card>
  );
}
