import { readFile } from 'node:fs/promises';

import { chooseFiles, getButton, pressButton } from './support/actions';
import { expect, test } from './support/fixtures';

const PAYEE_ACCOUNT = '40702810101300049173';

/** Returns the statement that a bank issues after it executes `bankFile`: the same document with its debit date. */
function buildStatement(bankFile: Buffer): Buffer {
  const text = new TextDecoder('windows-1251').decode(bankFile);
  return Buffer.from(text.replace(/^Дата=(.+)$/m, 'Дата=$1\r\nДатаСписано=$1'));
}

test('a month runs from a document request to a paid order and an empty agenda', async ({ company, openApp }) => {
  test.slow();
  const accountant = await openApp(company.identifiers.primary, `${company.path}/chat`);
  const owner = await openApp(company.identifiers.owner, `${company.path}/chat`);

  await test.step('the accountant requests a document', async () => {
    await pressButton(accountant, 'Create');
    await pressButton(accountant, /Document request/);
    await accountant.getByLabel('Which document').fill('Act from CleanPro');
    await accountant.getByLabel('Counterparty').fill('CleanPro');
    await accountant.getByLabel('Amount, ₽').fill('12 500,50');
    await pressButton(accountant, 'Send request');
  });

  await test.step('the owner answers with a photo while offline', async () => {
    await pressButton(owner, 'Needs you: 1 document');
    const photo = { name: 'act.jpg', mimeType: 'image/jpeg', buffer: await owner.screenshot({ type: 'jpeg' }) };
    await owner.context().setOffline(true);
    await chooseFiles(getButton(owner, 'Take a photo: Act from CleanPro'), photo);
    await pressButton(owner, 'Send to the accountant');
    await expect(getButton(owner, /Act from CleanPro.*Sending/)).toBeVisible();
    await owner.context().setOffline(false);
  });

  await test.step('the accountant accepts the document', async () => {
    await accountant.goto('/staff/documents');
    await pressButton(accountant, /\.jpg/);
    await pressButton(accountant, 'Accept');
    await expect(accountant.getByRole('heading', { name: 'Everything is reviewed' })).toBeVisible();
  });

  await test.step('the accountant prepares an order from the document', async () => {
    await accountant.goto(`${company.path}/orders/new`);
    await pressButton(accountant, 'Choose from the archive');
    await pressButton(accountant, /CleanPro/);
    await expect(accountant.getByRole('searchbox')).toBeHidden();
    const values = {
      INN: '7814672300',
      Purpose: 'Уборка. Без НДС',
      Account: PAYEE_ACCOUNT,
      BIK: '044525593',
      Bank: 'АО «Банк»',
    };
    for (const [label, value] of Object.entries(values))
      await accountant.getByLabel(label, { exact: true }).fill(value);
    await pressButton(accountant, 'Send for approval');
    await expect(accountant.getByRole('heading', { name: 'Payment order No. 1' })).toBeVisible();
  });

  await test.step('the owner approves the order from the agenda', async () => {
    await pressButton(owner, /^CleanPro.*12,500.50/);
    await expect(owner.getByText('First payment to this payee.')).toBeVisible();
    await pressButton(owner, 'Approve');
    await pressButton(owner, 'Approve 12,500.50 ₽');
  });

  const bankFile = await test.step('the owner shares the bank file', async () => {
    const download = owner.waitForEvent('download');
    await pressButton(owner, /Bank file/);
    return readFile(await (await download).path());
  });

  await test.step('the owner uploads the statement', async () => {
    await owner.goto(`${company.path}/approvals`);
    await pressButton(owner, /Bank statements/);
    const statement = { name: 'kl_to_1c.txt', mimeType: 'text/plain', buffer: buildStatement(bankFile) };
    await chooseFiles(getButton(owner, 'Upload a statement'), statement);
    await pressButton(owner, 'Done');
    await expect(owner.getByText('Everything matches')).toBeVisible();
  });

  await test.step('the order is paid and the agenda is empty', async () => {
    await expect(accountant.getByText('Paid', { exact: true })).toBeVisible();
    await pressButton(owner, 'Back');
    await expect(getButton(owner, /CleanPro.*Paid/)).toBeVisible();
    await pressButton(owner, /^Chat/);
    await pressButton(owner, 'Nothing needs you');
    await expect(owner.getByText('We will let you know as soon as something does.')).toBeVisible();
  });
});
