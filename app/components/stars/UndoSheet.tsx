import { useTranslation } from 'react-i18next';

import { Button } from '@/app/components/ui/Button';
import { ConfirmSheet } from '@/app/components/ui/ConfirmSheet';
import { Sheet } from '@/app/components/ui/Sheet';
import { Text } from '@/app/components/ui/Text';
import type { StarEvent } from '@/app/domain/records';
import { useUndoStarEvent } from '@/app/hooks/useStarPlan';

interface UndoSheetProps {
  name: string;
  event: StarEvent;
  onClose: () => void;
}

export function UndoSheet({ name, event, onClose }: UndoSheetProps) {
  const { t } = useTranslation();
  const undoEvent = useUndoStarEvent();

  if (undoEvent.data === 'notEnoughStars') {
    return (
      <Sheet
        title={t('stars.notEnough')}
        onClose={onClose}
        footer={<Button variant="secondary" label={t('sync.dismiss')} onPress={onClose} />}
      >
        <Text tone="secondary">{t('stars.history.alreadySpent')}</Text>
      </Sheet>
    );
  }

  const messageKey = event.delta > 0 ? 'undoAward' : 'undoRedemption';
  return (
    <ConfirmSheet
      title={t('stars.history.undoTitle', { title: event.reason })}
      message={t(`stars.history.${messageKey}`, { name, count: Math.abs(event.delta) })}
      confirmLabel={t('stars.history.undoAction')}
      onConfirm={() =>
        undoEvent.mutate(event, {
          onSuccess: (result) => {
            if (result === 'stored') onClose();
          },
        })
      }
      onCancel={onClose}
    />
  );
}
