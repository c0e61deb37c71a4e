import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';

const TITLE = 'How vacation pay is calculated';

async function findArticle(page: Page, query: string, title: string) {
  await page.getByRole('searchbox').fill(query);
  await expect(page.getByRole('heading', { name: /Recently updated|Недавно обновлённые/ })).toBeHidden();
  await page.getByRole('button', { name: title }).click();
}

test('an article that was read reopens offline', async ({ company, openApp }) => {
  const page = await openApp(company.identifiers.owner, `${company.path}/knowledge`);
  await page.getByRole('button', { name: /^Employees \d+ articles/ }).click();
  await page.getByRole('button', { name: TITLE }).click();
  await expect(page.getByText('For 14 days, before tax')).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();

  await page.context().setOffline(true);
  await page.getByRole('button', { name: TITLE }).click();
  await expect(page.getByText('No connection').filter({ visible: true })).toBeVisible();
  await expect(page.getByText('For 14 days, before tax')).toBeVisible();
});

test('search understands Russian word forms offline', async ({ company, openApp }) => {
  const page = await openApp(company.identifiers.employee, `${company.path}/knowledge`, { locale: 'ru-RU' });
  await expect(page.getByText('Недавно обновлённые')).toBeVisible();
  await page.context().setOffline(true);
  await findArticle(page, 'ВЫЧЕТАМИ на ребенка', 'НДФЛ с зарплаты и вычеты на детей');
  await expect(page.getByText('Первый ребёнок')).toBeVisible();
});

for (const origin of ['tab', 'standalone screen']) {
  test(`Ask in chat prefills the composer from the ${origin}`, async ({ company, openApp }) => {
    const page = await openApp(company.identifiers.owner, `${origin === 'tab' ? company.path : ''}/knowledge`);
    await findArticle(page, 'vacations', TITLE);
    await page.getByRole('button', { name: 'Ask in chat' }).click();
    await expect(page.getByRole('textbox')).toHaveValue(new RegExp(TITLE));
  });
}

test('a client reads the article that a manager published and edited', async ({ company, openApp }) => {
  const title = `Courier ${company.id}`;
  const managerPage = await openApp(company.identifiers.manager, '/knowledge');
  await managerPage.getByRole('button', { name: 'New article' }).click();
  await managerPage.getByRole('radio', { name: 'Our service' }).click();
  await managerPage.getByLabel('Russian title').fill(title);
  await managerPage.getByLabel('Russian text').fill('По вторникам');
  await managerPage.getByRole('button', { name: 'Publish' }).click();
  await managerPage.getByRole('button', { name: title }).click();
  await managerPage.getByRole('button', { name: 'Edit article' }).click();
  await managerPage.getByLabel('Russian text').fill('По средам');
  await managerPage.getByRole('button', { name: 'Save' }).click();
  await expect(managerPage.getByRole('heading', { name: title })).toBeVisible();

  const ownerPage = await openApp(company.identifiers.owner, `${company.path}/knowledge`);
  await ownerPage.getByRole('button', { name: title }).click();
  await expect(ownerPage.getByText('По средам')).toBeVisible();
});
