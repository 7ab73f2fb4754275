import { useNavigation } from '@react-navigation/native';
import { useWindowDimensions, View } from 'react-native';

import { TOPIC_IDS, type TopicId } from '@/app/constants/topics';
import { useArticleItems } from '@/app/hooks/useArticles';
import { useQuizzes } from '@/app/hooks/useQuizzes';

import { TopicTile } from './TopicTile';

/** Below this width, divided by the font scale, the longest word of a title overflows a column. */
const MIN_TWO_COLUMN_WIDTH = 350;

function splitIntoRows(columnCount: number): TopicId[][] {
  return Array.from({ length: Math.ceil(TOPIC_IDS.length / columnCount) }, (_, rowIndex) =>
    TOPIC_IDS.slice(rowIndex * columnCount, (rowIndex + 1) * columnCount),
  );
}

export function TopicGrid({ isLocked }: { isLocked: boolean }) {
  const navigation = useNavigation();
  const { width, fontScale } = useWindowDimensions();
  const articles = useArticleItems();
  const quizzes = useQuizzes();
  if (!articles || !quizzes) return null;

  const getContent = (topicId: TopicId) => ({
    articles: articles.filter(({ category }) => category === topicId),
    quizzes: quizzes.filter(({ category }) => category === topicId),
  });
  const openTopic = (topicId: TopicId) =>
    isLocked ? navigation.navigate('Store') : navigation.navigate('Topic', { topicId });

  return splitIntoRows(width / fontScale < MIN_TWO_COLUMN_WIDTH ? 1 : 2).map((row) => (
    <View key={row[0]} className="flex-row gap-3">
      {row.map((topicId) => (
        <TopicTile
          key={topicId}
          topicId={topicId}
          content={isLocked ? null : getContent(topicId)}
          isWide={row.length === 1}
          onPress={() => openTopic(topicId)}
        />
      ))}
    </View>
  ));
}
