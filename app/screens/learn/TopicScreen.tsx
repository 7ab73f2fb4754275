import { useTranslation } from 'react-i18next';

import { ArticleCard } from '@/app/components/learn/ArticleCard';
import { CoverCard } from '@/app/components/learn/CoverCard';
import { QuizCard } from '@/app/components/quiz/QuizCard';
import { Banner } from '@/app/components/ui/Banner';
import { Header } from '@/app/components/ui/Header';
import { Screen } from '@/app/components/ui/Screen';
import type { ScreenProps } from '@/app/constants/routes';
import { TOPICS } from '@/app/constants/topics';
import { useArticleItems } from '@/app/hooks/useArticles';
import { useQuizzes } from '@/app/hooks/useQuizzes';

export function TopicScreen({ route, navigation }: ScreenProps<'Topic'>) {
  const { t } = useTranslation();
  const { topicId } = route.params;
  const articles = useArticleItems()?.filter(({ category }) => category === topicId);
  const quizzes = useQuizzes()?.filter(({ category }) => category === topicId);

  return (
    <Screen header={<Header />}>
      <CoverCard
        {...TOPICS[topicId]}
        title={t(`learn.topics.${topicId}.title`)}
        lead={t(`learn.topics.${topicId}.lead`)}
      />
      {articles?.length === 0 && <Banner icon="book-off-outline" message={t('learn.emptyTopic')} />}
      {articles?.map((article) => (
        <ArticleCard
          key={article.id}
          article={article}
          onPress={() => navigation.navigate('Article', { slug: article.id })}
        />
      ))}
      {quizzes?.map((quiz) => (
        <QuizCard key={quiz.id} quiz={quiz} />
      ))}
    </Screen>
  );
}
