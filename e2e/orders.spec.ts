import { expect, test as base } from './support/fixtures';

const ORDER = {
  payee: 'Arabica Trade',
  payeeInn: '7810123451',
  amountKopecks: 12_640_040,
  purpose: 'Coffee beans, invoice 418',
  dueDate: '2099-01-15',
};

const test = base.extend<{ order: { apiPath: string; screenPath: string } }>({
  order: async ({ company, connectApi }, provide) => {
    const api = await connectApi(company.identifiers.primary);
    const { id } = await (await api.post(`${company.path}/orders`, { data: ORDER })).json();
    await provide({ apiPath: `/orders/${id}`, screenPath: `${company.path}/orders/${id}` });
  },
});

test('an approval by the owner is stored and posted to the chat', async ({ company, order, openApp, connectApi }) => {
  const page = await openApp(company.identifiers.owner, `${company.path}/approvals`);

  await page.getByRole('button', { name: /Arabica Trade/ }).click();
  await page.getByRole('button', { name: 'Approve', exact: true }).click();
  await page.getByRole('button', { name: 'Approve 126,400.40 ₽' }).dblclick();

  await expect(page.getByText('Approved by')).toBeVisible();
  const api = await connectApi(company.identifiers.owner);
  expect(await (await api.get(order.apiPath)).json()).toMatchObject({ state: 'approved' });
  await page.getByRole('button', { name: 'Back' }).click();
  await page.getByRole('button', { name: /^Chat/ }).click();
  await expect(page.getByText('Payment approved · 126,400.40 ₽')).toBeVisible();
});

test('a client employee sees the order without decision buttons', async ({ company, order, openApp }) => {
  const page = await openApp(company.identifiers.employee, order.screenPath);

  await expect(page.getByText(ORDER.purpose)).toBeVisible();
  await expect(page.getByRole('button', { name: /Approve|Reject/ })).toHaveCount(0);
});

test('a rejection is blocked until it has a reason', async ({ company, order, openApp, connectApi }) => {
  const page = await openApp(company.identifiers.owner, order.screenPath);
  const api = await connectApi(company.identifiers.owner);

  await page.getByRole('button', { name: 'Reject', exact: true }).click();
  await page.getByRole('button', { name: 'Reject payment' }).click();
  await expect(page.getByText('Tell the accountant why')).toBeVisible();
  expect(await (await api.get(order.apiPath)).json()).toMatchObject({ state: 'awaiting' });

  await page.getByLabel('Reason').fill('Paid by card');
  await page.getByRole('button', { name: 'Reject payment' }).click();
  await expect(page.getByText('Reason: Paid by card')).toBeVisible();
});

test('the decision buttons are disabled until the connection returns', async ({ company, order, openApp }) => {
  const page = await openApp(company.identifiers.owner, order.screenPath);
  const approveButton = page.getByRole('button', { name: 'Approve' });
  await expect(approveButton).toBeEnabled();

  await page.context().setOffline(true);
  await expect(page.getByText('No connection', { exact: true })).toBeVisible();
  await expect(approveButton).toBeDisabled();

  await page.context().setOffline(false);
  await expect(approveButton).toBeEnabled();
});

test('the chat card shows a cancellation by the accountant at once', async ({ company, order, openApp }) => {
  const ownerPage = await openApp(company.identifiers.owner, `${company.path}/chat`);
  await expect(ownerPage.getByRole('button', { name: 'Review payment' })).toBeVisible();
  const accountantPage = await openApp(company.identifiers.primary, order.screenPath);

  await accountantPage.getByRole('button', { name: 'Cancel order' }).click();
  await accountantPage.getByRole('button', { name: 'Yes, cancel the order' }).click();

  await expect(ownerPage.getByText('Cancelled', { exact: true })).toBeVisible();
});
