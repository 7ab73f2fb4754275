import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { Card } from '@/app/components/ui/Card';
import { Icon } from '@/app/components/ui/Icon';
import { IconDisc } from '@/app/components/ui/IconDisc';
import { Text } from '@/app/components/ui/Text';
import type { IconName } from '@/app/constants/icons';
import { colors } from '@/app/constants/theme';
import type { Recommendation } from '@/app/domain/recommendations/recommendations';
import type { Child } from '@/app/domain/records';
import { useFormatters } from '@/app/hooks/useFormatters';

import { describeRecommendation } from './describeRecommendation';
import { PlanOfferActions } from './PlanOfferActions';
import { PlanProgressActions } from './PlanProgressActions';

interface Presentation {
  icon: IconName;
  color: string;
  /** The linked article. */
  slug: string;
}

const REGULARITY: Presentation = { icon: 'clock', color: colors.accent3, slug: 'body-clock' };
const PLAN: Presentation = { icon: 'stairs', color: colors.accent2, slug: 'bedtime-fading' };
const REFERRAL: Presentation = {
  icon: 'stethoscope',
  color: colors.accent4,
  slug: 'when-to-get-help',
};

const PRESENTATIONS: Record<Recommendation['kind'], Presentation> = {
  routineEffect: { icon: 'lightbulb-on', color: colors.primary, slug: 'why-routines-work' },
  steadyBedtime: REGULARITY,
  irregularBedtime: REGULARITY,
  weekendShift: REGULARITY,
  keepTarget: REGULARITY,
  planOffer: PLAN,
  planRunning: PLAN,
  planStepReady: PLAN,
  planComplete: { ...PLAN, icon: 'flag-checkered', color: colors.accent1 },
  planStalled: REFERRAL,
  lateOnset: REFERRAL,
};

interface RecommendationCardProps {
  child: Child;
  recommendation: Recommendation;
}

export function RecommendationCard({ child, recommendation }: RecommendationCardProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formatters = useFormatters();
  const { icon, color, slug } = PRESENTATIONS[recommendation.kind];
  const title = t(`recommendations.titles.${recommendation.kind}`, {
    bedtime: formatters.formatClockTime(child.targetBedtime),
  });

  return (
    <Card className="gap-0 pb-2">
      <View className="flex-row gap-3">
        <IconDisc icon={icon} color={color} size={40} />
        <View className="flex-1 gap-0.5">
          <Text role="heading" variant="label">
            {title}
          </Text>
          <Text variant="caption" tone="secondary" className="text-[15px] leading-[21px]">
            {describeRecommendation(recommendation, { ...formatters, t, child })}
          </Text>
          <Pressable
            role="link"
            aria-label={t('recommendations.readMoreAbout', { title })}
            onPress={() => navigation.navigate('Article', { slug })}
            className="min-h-11 flex-row items-center self-start active:opacity-70"
          >
            <Text variant="label" tone="primary" className="text-[15px]">
              {t('recommendations.readMore')}
            </Text>
            <Icon name="chevron-right" size={20} color={colors.primary} />
          </Pressable>
        </View>
      </View>
      {recommendation.kind === 'planOffer' && (
        <PlanOfferActions child={child} proposal={recommendation} />
      )}
      {'goalBedtime' in recommendation && (
        <PlanProgressActions child={child} progress={recommendation} />
      )}
    </Card>
  );
}
