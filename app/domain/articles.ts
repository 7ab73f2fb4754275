import type { TopicId } from '@/app/constants/topics';

/** An article in one language. */
export interface Article {
  /** The slug, which all languages share. */
  id: string;
  category: TopicId;
  title: string;
  summary: string;
  minutes: number;
  bodyMd: string;
}

export type ArticleListItem = Omit<Article, 'bodyMd'> & { isRead: boolean };

const COMBINING_MARK_PATTERN = /[\u0300-\u036f]/g;

function normalizeText(text: string): string {
  return text.toLowerCase().normalize('NFD').replace(COMBINING_MARK_PATTERN, '');
}

/**
 * Returns the search function for `articles`. It finds the ids of those that contain every term of
 * `query`, ignoring case and accents, with matches in the title or summary first.
 */
export function createArticleSearch(articles: Article[]): (query: string) => string[] {
  const entries = articles.map(({ id, title, summary, bodyMd }) => ({
    id,
    heading: normalizeText(`${title} ${summary}`),
    fullText: normalizeText(`${title} ${summary} ${bodyMd}`),
  }));
  return (query) => {
    const terms = normalizeText(query).trim().split(/\s+/);
    const findIds = (field: 'heading' | 'fullText') =>
      entries
        .filter((entry) => terms.every((term) => entry[field].includes(term)))
        .map((entry) => entry.id);
    return [...new Set([...findIds('heading'), ...findIds('fullText')])];
  };
}

export function isWebUrl(url: string): boolean {
  return /^https?:\/\//i.test(url);
}
