/** The offline copy of the published articles and quizzes, in all languages. */

import { and, eq, inArray, isNotNull } from 'drizzle-orm';

import { TOPIC_IDS } from '@/app/constants/topics';
import type { Article, ArticleListItem } from '@/app/domain/articles';
import type { Quiz } from '@/app/domain/quizzes';

import { isInList, replaceRows } from './bulk';
import type { Executor } from './database';
import { articles, contentState, quizzes, readMarks } from './schema/content';

export type ContentState = typeof contentState.$inferSelect;

export interface ContentDownload {
  articles: (typeof articles.$inferInsert)[];
  withdrawnIds: string[];
  version: number;
  quizzes: (typeof quizzes.$inferInsert)[];
}

const INITIAL_STATE: ContentState = { id: 1, version: null, checkedAt: null, hasFailed: false };

/** Leaves out the topics that a newer server has and this version of the app cannot name. */
function matchVisibleItems(table: typeof articles | typeof quizzes, language: string) {
  return and(eq(table.language, language), inArray(table.category, TOPIC_IDS));
}

export async function getContentState(db: Executor): Promise<ContentState> {
  return (await db.select().from(contentState).get()) ?? INITIAL_STATE;
}

export async function storeContent(
  db: Executor,
  download: ContentDownload,
  now: Date,
): Promise<void> {
  await db.delete(articles).where(isInList(articles.id, download.withdrawnIds));
  await replaceRows(db, articles, download.articles);
  await db.delete(quizzes);
  await replaceRows(db, quizzes, download.quizzes);
  await replaceRows(db, contentState, [
    { ...INITIAL_STATE, version: download.version, checkedAt: now.toISOString() },
  ]);
}

export async function storeDownloadFailure(db: Executor, now: Date): Promise<void> {
  const state = await getContentState(db);
  await replaceRows(db, contentState, [
    { ...state, checkedAt: now.toISOString(), hasFailed: true },
  ]);
}

export function listArticleItems(db: Executor, language: string): Promise<ArticleListItem[]> {
  const { id, category, title, summary, minutes } = articles;
  const isRead = isNotNull(readMarks.articleId).mapWith(Boolean);
  return db
    .select({ id, category, title, summary, minutes, isRead })
    .from(articles)
    .leftJoin(readMarks, eq(readMarks.articleId, articles.id))
    .where(matchVisibleItems(articles, language))
    .orderBy(articles.position, articles.id);
}

export function listArticles(db: Executor, language: string): Promise<Article[]> {
  return db.select().from(articles).where(matchVisibleItems(articles, language));
}

export async function findArticle(
  db: Executor,
  slug: string,
  language: string,
): Promise<Article | null> {
  const condition = and(eq(articles.id, slug), matchVisibleItems(articles, language));
  return (await db.select().from(articles).where(condition).get()) ?? null;
}

export async function markArticleRead(db: Executor, articleId: string): Promise<void> {
  await db.insert(readMarks).values({ articleId }).onConflictDoNothing();
}

export function listQuizzes(db: Executor, language: string): Promise<Quiz[]> {
  return db.select().from(quizzes).where(matchVisibleItems(quizzes, language)).orderBy(quizzes.id);
}
