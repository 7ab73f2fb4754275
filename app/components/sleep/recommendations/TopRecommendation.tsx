import type { Child } from '@/app/domain/records';
import { useEntitlement } from '@/app/hooks/useEntitlement';
import { useRecommendations } from '@/app/hooks/useRecommendations';

import { RecommendationCard } from './RecommendationCard';

function FirstRecommendation({ child }: { child: Child }) {
  const recommendation = useRecommendations(child)?.[0];
  return recommendation ? (
    <RecommendationCard child={child} recommendation={recommendation} />
  ) : null;
}

/** Home's one recommendation. A running plan stays visible without Pro, so that it can be stopped. */
export function TopRecommendation({ child }: { child: Child }) {
  const { isPro } = useEntitlement();
  return isPro || child.planGoalBedtime !== null ? <FirstRecommendation child={child} /> : null;
}
