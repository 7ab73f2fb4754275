import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '@/app/components/ui/Button';
import type { PlanProposal } from '@/app/domain/recommendations/bedtimePlan';
import type { Child } from '@/app/domain/records';
import { useEntitlement } from '@/app/hooks/useEntitlement';

import { PlanOfferSheet } from './PlanOfferSheet';

export function PlanOfferActions({ child, proposal }: { child: Child; proposal: PlanProposal }) {
  const { t } = useTranslation();
  const { requirePro } = useEntitlement();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <View className="pb-2.5">
      <Button
        variant="secondary"
        size="compact"
        label={t('recommendations.actions.open')}
        onPress={() => requirePro(() => setIsOpen(true))}
      />
      {isOpen && (
        <PlanOfferSheet child={child} proposal={proposal} onClose={() => setIsOpen(false)} />
      )}
    </View>
  );
}
