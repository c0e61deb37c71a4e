import { sendText } from './support/actions';
import { expect, test } from './support/fixtures';

test('a task reaches the payroll accountant, and the owner sees who closed it', async ({ company, openApp }) => {
  const accountant = await openApp(company.identifiers.payroll, '/staff/tasks');
  const owner = await openApp(company.identifiers.owner);
  await owner.getByRole('checkbox', { name: 'Task' }).click();
  await sendText(owner, 'Calculate the December salary');

  await accountant.getByRole('button', { name: 'Calculate the December salary' }).click();
  await accountant.getByRole('button', { name: 'Close task' }).click();
  await expect(accountant.getByText('No open tasks')).toBeVisible();

  await owner.goto(`${company.path}/tasks`);
  await owner.getByRole('tab', { name: 'Done' }).click();
  await expect(owner.getByText('Closed by Елена Петрова')).toBeVisible();
});

test('a substitute reads the note that a colleague left', async ({ company, openApp }) => {
  const colleague = await openApp(company.identifiers.primary, `${company.path}/company`);
  await colleague.getByRole('button', { name: 'Team notes' }).click();
  await colleague.getByText('Add a note').click();
  await colleague.getByLabel('What should a substitute know?').fill('Call after noon');
  await colleague.getByRole('button', { name: 'Save' }).click();
  await expect(colleague.getByRole('button', { name: 'Edit the note' })).toBeVisible();

  const substitute = await openApp(company.identifiers.tax, `${company.path}/notes`);
  await expect(substitute.getByText('Call after noon')).toBeVisible();
});
