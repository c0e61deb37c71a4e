import { getButton } from './support/actions';
import { expect, test } from './support/fixtures';

const SMALL_PHONE = { viewport: { width: 320, height: 568 } };

test('submitting scrolls to an invalid field that has no text input', async ({ company, openApp }) => {
  const page = await openApp(company.identifiers.tax, `${company.path}/reports/new`, SMALL_PHONE);
  await page.getByLabel('Title').fill('Statistics form');
  await expect(getButton(page, 'Choose a file')).not.toBeInViewport();
  await getButton(page, 'Add to the archive').click();
  await expect(page.getByText('Attach a file')).toBeInViewport();
});
