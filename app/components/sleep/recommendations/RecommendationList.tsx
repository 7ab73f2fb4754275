import { useTranslation } from 'react-i18next';

import { Banner } from '@/app/components/ui/Banner';
import type { Child } from '@/app/domain/records';
import { useRecommendations } from '@/app/hooks/useRecommendations';

import { RecommendationCard } from './RecommendationCard';

export function RecommendationList({ child }: { child: Child }) {
  const { t } = useTranslation();
  const recommendations = useRecommendations(child);
  if (!recommendations) return null;
  if (recommendations.length === 0) {
    return (
      <Banner
        icon="lightbulb-outline"
        title={t('recommendations.none.title')}
        message={t('recommendations.none.message')}
      />
    );
  }
  return (
    <>
      {recommendations.map((recommendation) => (
        <RecommendationCard
          key={recommendation.kind}
          child={child}
          recommendation={recommendation}
        />
      ))}
      <Banner icon="information-outline" message={t('recommendations.disclaimer')} />
    </>
  );
}
