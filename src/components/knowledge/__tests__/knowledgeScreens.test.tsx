import { act, screen } from '@testing-library/react-native';

import { COMPANY_PATH } from '@tests/builders/accounts';
import { buildArticle } from '@tests/builders/knowledge';
import { buildPage, httpMock, listRequestBodies, matchPath } from '@tests/httpMock';
import { fillField, pressButton, renderApp, selectOption, terminateApp } from '@tests/renderApp';
import { i18n } from '@/i18n';
import { useSessionStore } from '@/state/session';
import { MAX_CACHE_BYTES } from '@/storage/UserStorage';

const ARTICLES_PATH = matchPath('/articles');
const ARTICLE_PATH = '/articles/article-1';
const TAB_PATH = `${COMPANY_PATH}/knowledge`;

async function overfillCache() {
  const { storage } = useSessionStore.getState().session!;
  for (let index = 0; index < 20; index++)
    await storage.writeCacheEntry(`chat-${index}`, 'x'.repeat(MAX_CACHE_BYTES / 10));
}

async function restartOffline(path: string) {
  await terminateApp();
  httpMock.onGet(ARTICLES_PATH).networkError();
  await renderApp(path);
}

beforeEach(() => {
  httpMock.onGet(ARTICLES_PATH).reply(200, buildPage([buildArticle()]));
});

test('an article opens offline after a restart and a full cache', async () => {
  await renderApp(ARTICLE_PATH);
  await screen.findByText('Fourteen');
  await overfillCache();
  await restartOffline(ARTICLE_PATH);
  expect(await screen.findByText('Fourteen')).toBeOnTheScreen();
});

test('search finds an unopened article offline after a restart', async () => {
  await renderApp(TAB_PATH);
  await screen.findByText('1 article');
  await restartOffline(TAB_PATH);
  await fillField('Search articles', 'absent');
  await screen.findByText('Nothing found');
  await fillField('Search articles', 'day');
  expect(await screen.findByText('Vacation pay')).toBeOnTheScreen();
});

test('a first visit offline offers Retry', async () => {
  httpMock.onGet(ARTICLES_PATH).networkError();
  await renderApp(TAB_PATH);
  expect(await screen.findByRole('button', { name: 'Retry' })).toBeOnTheScreen();
});

test('articles follow the language of the app', async () => {
  await renderApp(TAB_PATH);
  await screen.findByText('Vacation pay');
  httpMock.reset();
  httpMock.onGet('/articles?language=ru').reply(200, buildPage([buildArticle({ title: 'Отпускные' })]));
  await act(() => i18n.changeLanguage('ru'));
  expect(await screen.findByText('Отпускные')).toBeOnTheScreen();
});

test('a deleted article reads Not found', async () => {
  await renderApp('/articles/deleted');
  expect(await screen.findByText('Not found')).toBeOnTheScreen();
});

test('the owner of a pending company can only read', async () => {
  await renderApp(ARTICLE_PATH, { company: { state: 'pending' } });
  await screen.findByText('Fourteen');
  expect(screen.queryByRole('button', { name: /Ask in chat|Edit article/ })).toBeNull();
});

test('the editor refuses half a translation', async () => {
  await renderApp('/articles/new', { role: 'manager' });
  await selectOption('Taxes');
  await fillField('Russian title', 'Патент');
  await fillField('Russian text', 'Текст');
  await fillField('English title', 'Patent');
  await pressButton('Publish');
  expect(await screen.findByText('A translation needs both a title and a text')).toBeOnTheScreen();
  expect(listRequestBodies('post', '/articles')).toEqual([]);
});

test('deleting an article asks first', async () => {
  httpMock.onDelete(ARTICLE_PATH).reply(204);
  await renderApp(ARTICLE_PATH, { role: 'manager' });
  await pressButton('Delete article');
  expect(httpMock.history.delete).toHaveLength(0);
  await pressButton('Delete');
  expect(httpMock.history.delete).toHaveLength(1);
});

test('a category lists only its own articles', async () => {
  const taxArticle = buildArticle({ id: 'article-2', category: 'taxes', title: 'Patent' });
  httpMock.onGet(ARTICLES_PATH).reply(200, buildPage([buildArticle(), taxArticle]));
  await renderApp('/knowledge');
  await pressButton('Taxes');
  await screen.findByRole('heading', { name: 'Taxes' });
  expect(screen.getByText('Patent')).toBeOnTheScreen();
  expect(screen.queryByText('Vacation pay')).toBeNull();
});

test('the editor starts from the stored source of an article', async () => {
  httpMock.onGet(`${ARTICLE_PATH}/source`).reply(200, buildArticle({ title: 'Отпускные' }));
  await renderApp(`${ARTICLE_PATH}/edit`, { role: 'manager' });
  expect(await screen.findByLabelText('Russian title')).toHaveDisplayValue('Отпускные');
});
