import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import {
  findArticle,
  listArticleItems,
  listArticles,
  markArticleRead,
} from '@/app/db/contentRepository';
import { articles, readMarks } from '@/app/db/schema/content';
import { createArticleSearch } from '@/app/domain/articles';

import { useDatabaseMutation } from './useDatabaseMutation';
import { useDatabaseQuery } from './useDatabaseQuery';

export function useArticleItems() {
  const { language } = useTranslation().i18n;
  return useDatabaseQuery({
    key: ['articleItems', language],
    tables: [articles, readMarks],
    read: (db) => listArticleItems(db, language),
  });
}

export function useArticle(slug: string) {
  const { language } = useTranslation().i18n;
  return useDatabaseQuery({
    key: ['article', slug, language],
    tables: [articles],
    read: (db) => findArticle(db, slug, language),
  });
}

export function useArticleSearch() {
  const { language } = useTranslation().i18n;
  return useDatabaseQuery({
    key: ['articleSearch', language],
    tables: [articles],
    read: async (db) => createArticleSearch(await listArticles(db, language)),
  });
}

/** Marks the article as read when the calling component shows it. */
export function useReadMark(articleId: string): void {
  const { mutate } = useDatabaseMutation(markArticleRead);
  useEffect(() => mutate(articleId), [articleId, mutate]);
}
