import { buildArticle } from '@tests/builders/knowledge';

import { buildArticleSearch } from '../articles';

const searchArticles = buildArticleSearch([
  buildArticle({ id: 'certificate', title: 'Справка 2-НДФЛ', bodyMarkdown: 'Код 2012 означает оплату отпуска.' }),
  buildArticle({ id: 'vacation', title: 'Как считаются отпускные', bodyMarkdown: 'Выплатите их заранее.' }),
  buildArticle({ id: 'invoice', title: 'Счёт поставщика', bodyMarkdown: '|**Налоговый**|вычет|' }),
  buildArticle({ id: 'english', title: 'Approving payments', bodyMarkdown: 'Only an owner decides.' }),
]);

test.each([
  ['СЧЕТАМИ', ['invoice']],
  ['счёта поставщиков', ['invoice']],
  ['налоговых вычетов', ['invoice']],
  ['справок', ['certificate']],
  ['2-ндфл', ['certificate']],
  ['что такое вычет?', ['invoice']],
  ['постав', ['invoice']],
  ['approve a payment', ['english']],
  ['счёт отпуск', []],
  ['%_*', []],
])('the query "%s" finds %j', (query, expected) => {
  expect(searchArticles(query).map(({ id }) => id)).toEqual(expected);
});

test('a match in the title ranks above one in the text', () => {
  expect(searchArticles('отпуском').map(({ id }) => id)).toEqual(['vacation', 'certificate']);
});
