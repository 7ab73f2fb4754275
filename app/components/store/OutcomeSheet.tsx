import { useTranslation } from 'react-i18next';

import { Button } from '@/app/components/ui/Button';
import { Sheet } from '@/app/components/ui/Sheet';
import { Text } from '@/app/components/ui/Text';
import type { StoreOutcome } from '@/app/sync/purchases';

interface OutcomeSheetProps {
  outcome: Exclude<StoreOutcome, 'purchased' | 'restored' | 'unconfirmed'>;
  onClose: () => void;
}

/** Explains why a purchase or a restore granted nothing. */
export function OutcomeSheet({ outcome, onClose }: OutcomeSheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet
      title={t(`store.outcomes.${outcome}.title`)}
      onClose={onClose}
      footer={<Button variant="secondary" label={t('store.backToPlans')} onPress={onClose} />}
    >
      <Text tone="secondary">{t(`store.outcomes.${outcome}.message`)}</Text>
    </Sheet>
  );
}
