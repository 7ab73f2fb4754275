import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '@/app/components/ui/Card';
import { ProBadge } from '@/app/components/ui/ProBadge';
import { Text } from '@/app/components/ui/Text';
import { type TopicId, TOPICS } from '@/app/constants/topics';
import type { ArticleListItem } from '@/app/domain/articles';
import type { QuizWithStatus } from '@/app/hooks/useQuizzes';

import { TopicArtwork } from './TopicArtwork';

interface TopicContent {
  articles: ArticleListItem[];
  quizzes: QuizWithStatus[];
}

function TopicProgress({ articles, quizzes }: TopicContent) {
  const { t } = useTranslation();
  const readCount = articles.filter((article) => article.isRead).length;
  const isPassed = quizzes.length > 0 && quizzes.every((quiz) => quiz.status !== 'open');

  function describeProgress(): string {
    if (isPassed) {
      const isPending = quizzes.some((quiz) => quiz.status === 'pending');
      return t(isPending ? 'quiz.status.pending' : 'quiz.status.passed');
    }
    if (readCount > 0) return t('learn.readProgress', { readCount, total: articles.length });
    return [
      t('learn.articleCount', { count: articles.length }),
      t('learn.quizCount', { count: quizzes.length }),
    ].join(' · ');
  }

  return (
    <Text variant="caption" tone={isPassed ? 'success' : 'secondary'}>
      {describeProgress()}
    </Text>
  );
}

interface TopicTileProps {
  topicId: TopicId;
  /** Null for a locked topic. */
  content: TopicContent | null;
  /** Puts the artwork beside the text, for a tile that fills its row. */
  isWide: boolean;
  onPress: () => void;
}

export function TopicTile({ topicId, content, isWide, onPress }: TopicTileProps) {
  const { t } = useTranslation();
  return (
    <Card onPress={onPress} className={`flex-1 gap-0 p-0 ${isWide ? 'flex-row' : ''}`}>
      <TopicArtwork
        {...TOPICS[topicId]}
        iconSize={isWide ? 44 : 56}
        className={`${isWide ? 'min-h-[88px] w-[88px]' : 'h-[104px]'} ${content ? '' : 'opacity-60'}`}
      />
      <View className={`items-start gap-0.5 p-3.5 ${isWide ? 'flex-1 justify-center' : ''}`}>
        <Text variant="label" className="text-[16px] leading-[22px]">
          {t(`learn.topics.${topicId}.title`)}
        </Text>
        {content ? <TopicProgress {...content} /> : <ProBadge />}
      </View>
    </Card>
  );
}
