import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ArticleCard } from '@/app/components/learn/ArticleCard';
import { Banner } from '@/app/components/ui/Banner';
import { Card } from '@/app/components/ui/Card';
import { Header } from '@/app/components/ui/Header';
import { IconButton } from '@/app/components/ui/IconButton';
import { Screen } from '@/app/components/ui/Screen';
import { TextField } from '@/app/components/ui/TextField';
import type { ScreenProps } from '@/app/constants/routes';
import { useAnnouncement } from '@/app/hooks/useAnnouncement';
import { useArticleItems, useArticleSearch } from '@/app/hooks/useArticles';

export function ArticleSearchScreen({ navigation }: ScreenProps<'ArticleSearch'>) {
  const { t } = useTranslation();
  const { control, setValue } = useForm({ defaultValues: { query: '' } });
  const query = useWatch({ control, name: 'query' }).trim();
  const articles = useArticleItems() ?? [];
  const searchArticles = useArticleSearch();

  const results = query ? searchArticles?.(query) : undefined;
  const resultSummary = results && t('learn.search.resultCount', { count: results.length });
  useAnnouncement(resultSummary);

  return (
    <Screen header={<Header title={t('learn.search.title')} />}>
      <Card>
        <TextField
          control={control}
          name="query"
          label={t('learn.search.label')}
          hint={resultSummary ?? t('learn.search.hint')}
          autoFocus
          autoCapitalize="none"
          autoCorrect={false}
          enterKeyHint="search"
          trailing={
            query !== '' && (
              <IconButton
                icon="close"
                label={t('learn.search.clear')}
                onPress={() => setValue('query', '')}
              />
            )
          }
        />
      </Card>
      {results?.length === 0 && (
        <Banner
          icon="text-search"
          title={t('learn.search.empty.title')}
          message={t('learn.search.empty.message')}
        />
      )}
      {results
        ?.flatMap((slug) => articles.filter(({ id }) => id === slug))
        .map((article) => (
          <ArticleCard
            key={article.id}
            article={article}
            overline={t(`learn.topics.${article.category}.title`)}
            onPress={() => navigation.navigate('Article', { slug: article.id })}
          />
        ))}
    </Screen>
  );
}
