import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/app/components/ui/Card';
import { Icon } from '@/app/components/ui/Icon';
import { Text } from '@/app/components/ui/Text';
import { colors } from '@/app/constants/theme';
import type { ArticleListItem } from '@/app/domain/articles';

interface ArticleCardProps {
  article: ArticleListItem;
  overline?: string;
  onPress: () => void;
}

export function ArticleCard({ article, overline, onPress }: ArticleCardProps) {
  const { t } = useTranslation();
  const { title, summary, minutes, isRead } = article;
  return (
    <Card onPress={onPress} className="flex-row items-center py-4">
      <View className="flex-1 gap-0.5">
        {overline ? (
          <Text variant="overline" tone="primary">
            {overline}
          </Text>
        ) : null}
        <Text variant="label">{title}</Text>
        <Text variant="caption" tone="secondary">
          {summary}
        </Text>
        <View className="mt-1 flex-row items-center gap-1.5">
          <Icon
            name={isRead ? 'check-circle' : 'clock-outline'}
            size={16}
            color={isRead ? colors.accent1 : colors.textSecondary}
          />
          <Text variant="caption" tone={isRead ? 'success' : 'secondary'} className="shrink">
            {isRead ? t('learn.read', { minutes }) : t('learn.readingTime', { minutes })}
          </Text>
        </View>
      </View>
      <Icon name="chevron-right" color={colors.primary} />
    </Card>
  );
}
