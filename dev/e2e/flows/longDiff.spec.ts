import { expect, test } from '../support/fixtures';
import { generatePriceLists } from '../support/generateTexts';

const MAX_MOUNTED_ROW_COUNT = 200;

function getRows(page) {
  return page.getByTestId(/^(diff|current-change)-row$/);
}

/** The source line number of the row at the top of the list's viewport. */
function readTopLineNo(page) {
  return page.getByTestId('line-list').evaluate((list) => {
    const { left, top } = list.getBoundingClientRect();
    const row = document.elementFromPoint(left + 100, top + 2).closest('[aria-label]');
    return Number(/line (\d+)/.exec(row.ariaLabel)[1]);
  });
}

/** Scrolls in steps of ten rows and returns the top line number after each step. */
async function scrollInSteps(page, direction, stepCount) {
  const { height } = await getRows(page).first().boundingBox();
  const lineNumbers = [await readTopLineNo(page)];
  for (let step = 0; step < stepCount; step++) {
    await page
      .getByTestId('line-list')
      .evaluate((list, distance) => (list.scrollTop += distance), direction * 10 * height);
    await page.waitForTimeout(200);
    lineNumbers.push(await readTopLineNo(page));
  }
  return lineNumbers;
}

test.beforeEach(async ({ app }) => {
  const { sourceText, revisedText } = generatePriceLists(34_000, 2_000);
  await app.importTexts('Price list', sourceText, revisedText);
  await app.compare();
});

test('each step lands on its change, up to row 34,000', async ({ app, page }) => {
  for (let lineNo = 2_000; lineNo <= 34_000; lineNo += 2_000) {
    const changedRow = page.getByTestId('current-change-row').first();
    await expect(changedRow).toContainText(`A-${lineNo};`);
    await expect(changedRow).toBeInViewport({ ratio: 1 });
    await app.tapButton('Jump to next change');
  }
});

for (const [name, direction] of Object.entries({ down: 1, up: -1 })) {
  test(`scrolling ${name} past the window skips no row`, async ({ page }) => {
    await page.getByTestId('overview-track').tap({ position: { x: 6, y: 300 } });
    await page.waitForTimeout(1_000);
    const lineNumbers = await scrollInSteps(page, direction, 20);
    expect(lineNumbers).toEqual(
      lineNumbers.map((_lineNo, step) => lineNumbers[0] + 10 * direction * step),
    );
  });
}

test('a long scroll keeps the mounted rows bounded', async ({ page }) => {
  await scrollInSteps(page, -1, 30);
  expect(await getRows(page).count()).toBeLessThanOrEqual(MAX_MOUNTED_ROW_COUNT);
});

test('dragging the overview handle moves through the whole diff', async ({ app, page }) => {
  await app.drag(page.getByRole('slider', { name: 'Overview' }), 0, 500);
  await expect.poll(() => readTopLineNo(page)).toBeGreaterThan(25_000);
});

test('Find brings a distant match into view', async ({ app, page }) => {
  await app.tapButton('Find');
  await page.getByRole('searchbox').fill('a-31337;');
  await expect(getRows(page).filter({ hasText: 'A-31337;' })).toBeInViewport({ ratio: 1 });
});
