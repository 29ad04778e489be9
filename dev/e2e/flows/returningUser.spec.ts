import { expect, test } from '../support/fixtures';

test.beforeEach(async ({ app }) => {
  await app.loadSampleRecords();
});

test('a search finds a comparison by its text and opens it', async ({ app, page }) => {
  await page.getByRole('searchbox').fill('PROJECT LEAD');
  await expect(app.getText('1 result')).toBeVisible();
  await app.getCard('project lead').tap();
  await expect(page.getByRole('textbox', { name: 'Title' })).toHaveValue('Contract v2');
});

test('a swipe and a confirmation delete a comparison', async ({ app }) => {
  await app.drag(app.getCard('Tenancy terms'), -110, 0);
  await app.tapButton('Delete');
  await app.getDialog().getByRole('button', { name: 'Delete' }).tap();
  await expect(app.getCard('Tenancy terms')).toBeHidden();
});

test('the link from a snapshot returns to the Editor that is already open', async ({ app }) => {
  await app.getCard('Contract v2').tap();
  await app.compare();
  await app.freeze('');
  await app.tapButton('More actions');
  await app.tapButton('Open comparison');
  await expect(app.getInput('source')).toBeVisible();
  await app.tapButton('Back');
  await expect(app.getCard('Price list')).toBeVisible();
});

test('a swipe with the mouse reveals Delete without opening the comparison', async ({
  app,
  page,
}) => {
  const { x, y, width } = await app.getCard('Contract v2').boundingBox();
  await page.mouse.move(x + width - 20, y + 40);
  await page.mouse.down();
  await page.mouse.move(x + width - 140, y + 40, { steps: 12 });
  await page.mouse.up();
  await app.getButton('Delete').click();
  await expect(app.getDialog()).toContainText('Delete “Contract v2”?');
});
