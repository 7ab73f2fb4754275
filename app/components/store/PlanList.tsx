import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Icon } from '@/app/components/ui/Icon';
import { Text } from '@/app/components/ui/Text';
import { colors } from '@/app/constants/theme';
import { usePriceFormatter } from '@/app/hooks/usePriceFormatter';
import type { Product, ProductId } from '@/app/services/billing';

const MONTHS_PER_YEAR = 12;

interface PlanListProps {
  plans: Product[];
  selectedId: ProductId;
  isDisabled: boolean;
  onSelect: (productId: ProductId) => void;
}

export function PlanList({ plans, selectedId, isDisabled, onSelect }: PlanListProps) {
  const { t } = useTranslation();
  const formatPrice = usePriceFormatter();
  return (
    <View role="radiogroup" aria-label={t('store.choosePlan')} className="gap-2">
      {plans.map((plan) => {
        const isSelected = plan.id === selectedId;
        const monthlyPrice = formatPrice({ ...plan, price: plan.price / MONTHS_PER_YEAR });
        return (
          <Pressable
            key={plan.id}
            role="radio"
            aria-checked={isSelected}
            disabled={isDisabled}
            onPress={() => onSelect(plan.id)}
            className={`flex-row items-center gap-3 rounded-card border-2 bg-surface px-4 py-2.5 active:opacity-80 ${isSelected ? 'border-primary' : 'border-transparent'}`}
          >
            <Icon
              name={isSelected ? 'check-circle' : 'circle-outline'}
              color={isSelected ? colors.primary : colors.textSecondary}
            />
            <View className="flex-1">
              <Text variant="label">{t(`store.plans.${plan.id}.title`)}</Text>
              <Text variant="caption" tone="secondary">
                {t(`store.plans.${plan.id}.subtitle`, { monthlyPrice })}
              </Text>
            </View>
            <Text variant="label">{formatPrice(plan)}</Text>
          </Pressable>
        );
      })}
    </View>
  );
}
