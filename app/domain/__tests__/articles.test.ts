import { buildArticle } from '@/test/content';

import { createArticleSearch, isWebUrl } from '../articles';

const searchArticles = createArticleSearch([
  buildArticle({ id: 'daytime', title: 'Daylight', bodyMd: 'A late nap delays bedtime.' }),
  buildArticle({ id: 'naps', title: 'Naps' }),
  buildArticle({ id: 'fears', title: 'Ängste' }),
]);

test('ranks a match in the title before a match in the body', () => {
  expect(searchArticles('nap')).toEqual(['naps', 'daytime']);
});

test('requires every term', () => {
  expect(searchArticles(' late  nap ')).toEqual(['daytime']);
});

test.each(['ÄNGSTE', 'angst'])('ignores the case and accents of %s', (query) => {
  expect(searchArticles(query)).toEqual(['fears']);
});

test.each(['.*', '%', '('])('takes %s literally', (query) => {
  expect(searchArticles(query)).toEqual([]);
});

test.each(['tel:123', 'file:///notes', 'moonstep://store', '//example.com'])(
  '%s is no web URL',
  (url) => expect(isWebUrl(url)).toBe(false),
);
