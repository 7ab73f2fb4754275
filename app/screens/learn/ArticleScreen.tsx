import { useTranslation } from 'react-i18next';

import { ArticleBody } from '@/app/components/learn/ArticleBody';
import { ArticleCard } from '@/app/components/learn/ArticleCard';
import { CoverCard } from '@/app/components/learn/CoverCard';
import { MissingItemScreen } from '@/app/components/learn/MissingItemScreen';
import { QuizCard } from '@/app/components/quiz/QuizCard';
import { Header } from '@/app/components/ui/Header';
import { Screen } from '@/app/components/ui/Screen';
import { Text } from '@/app/components/ui/Text';
import type { ScreenProps } from '@/app/constants/routes';
import { TOPICS } from '@/app/constants/topics';
import type { Article } from '@/app/domain/articles';
import { useArticle, useArticleItems, useReadMark } from '@/app/hooks/useArticles';
import { useQuizzes } from '@/app/hooks/useQuizzes';

interface ReaderProps {
  article: Article;
  onOpenArticle: (slug: string) => void;
}

/** The topic's next article, or its quizzes after the last one. */
function NextStep({ article, onOpenArticle }: ReaderProps) {
  const { t } = useTranslation();
  const topicArticles = useArticleItems()?.filter(({ category }) => category === article.category);
  const topicQuizzes = useQuizzes()?.filter(({ category }) => category === article.category);
  if (!topicArticles) return null;

  const nextArticle = topicArticles[topicArticles.findIndex(({ id }) => id === article.id) + 1];
  if (!nextArticle) return topicQuizzes?.map((quiz) => <QuizCard key={quiz.id} quiz={quiz} />);
  return (
    <ArticleCard
      article={nextArticle}
      overline={t('learn.readNext')}
      onPress={() => onOpenArticle(nextArticle.id)}
    />
  );
}

function Reader({ article, onOpenArticle }: ReaderProps) {
  const { t } = useTranslation();
  useReadMark(article.id);
  return (
    <Screen header={<Header title={t(`learn.topics.${article.category}.title`)} />}>
      <CoverCard
        {...TOPICS[article.category]}
        overline={t('learn.readingTime', { minutes: article.minutes })}
        title={article.title}
        lead={article.summary}
      >
        <ArticleBody markdown={article.bodyMd} />
        <Text variant="caption" tone="secondary" className="mt-3">
          {t('learn.disclaimer')}
        </Text>
      </CoverCard>
      <NextStep article={article} onOpenArticle={onOpenArticle} />
    </Screen>
  );
}

export function ArticleScreen({ route, navigation }: ScreenProps<'Article'>) {
  const article = useArticle(route.params.slug);
  if (article === undefined) return <Screen />;
  if (article === null) return <MissingItemScreen />;
  return (
    <Reader article={article} onOpenArticle={(slug) => navigation.replace('Article', { slug })} />
  );
}
