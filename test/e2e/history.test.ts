import type {Page} from 'playwright-core';
import {createPageActions} from '../../dev/pageActions';
import {openPreview} from './support/preview';

/** About 600 rows, or twelve pages. */
const DEEP_OFFSET = 40_000;
/** Past the first page. */
const SHALLOW_OFFSET = 5000;
/** The screen shows about ten. */
const MAX_MOUNTED_ROWS = 60;

const getTimeline = (page: Page) => page.getByTestId('history-timeline');
const getRows = (page: Page) => getTimeline(page).getByRole('button');
const getScrollOffset = (page: Page) =>
  getTimeline(page).evaluate(list => list.scrollTop);

async function openHistory(scenario: 'large' | 'sample'): Promise<Page> {
  const page = await openPreview(`/?scenario=${scenario}`);
  page.setDefaultTimeout(90_000);
  await createPageActions(page).openTab('History');
  await getRows(page).first().waitFor();
  return page;
}

/** Scrolls to the end of the loaded pages until `offset` is within them. */
async function scrollTimeline(page: Page, offset: number): Promise<void> {
  const list = await getTimeline(page).elementHandle();
  await page.waitForFunction(
    ([element, target]) => {
      const hasArrived = Math.abs(element!.scrollTop - target) < 1;
      element!.scrollTop = target;
      return hasArrived;
    },
    [list, offset] as const,
    {polling: 200},
  );
}

/** Rows are recycled, so their order in the document is not their order on screen. */
async function getVisibleRowLabels(page: Page): Promise<string[]> {
  const viewport = (await getTimeline(page).boundingBox())!;
  const rows = await getRows(page).evaluateAll(elements =>
    elements.map(element => ({
      label: element.getAttribute('aria-label') ?? '',
      top: element.getBoundingClientRect().top,
    })),
  );
  return rows
    .filter(({top}) => top >= viewport.y && top < viewport.y + viewport.height)
    .sort((first, second) => first.top - second.top)
    .map(({label}) => label);
}

async function saveMovement(page: Page): Promise<void> {
  await createPageActions(page).pressButton('Save');
  await page.getByTestId('entry-amount').waitFor({state: 'detached'});
}

it('keeps at most 60 rows mounted 600 rows into 100,000 movements', async () => {
  const page = await openHistory('large');

  await scrollTimeline(page, DEEP_OFFSET);

  expect((await getVisibleRowLabels(page)).length).toBeGreaterThan(5);
  expect(await getRows(page).count()).toBeLessThanOrEqual(MAX_MOUNTED_ROWS);
});

it('keeps the scroll position after an edit', async () => {
  const page = await openHistory('large');
  await scrollTimeline(page, SHALLOW_OFFSET);
  const labelsBefore = await getVisibleRowLabels(page);

  await page.mouse.click(195, 450);
  await createPageActions(page).typeText('Note', 'Edited');
  await saveMovement(page);
  await getRows(page).filter({hasText: 'Edited'}).waitFor();

  const labelsAfter = await getVisibleRowLabels(page);
  expect(labelsAfter.filter(label => !labelsBefore.includes(label))).toEqual([
    expect.stringContaining('Edited'),
  ]);
});

it('keeps the same rows in view when a movement is added above them', async () => {
  const page = await openHistory('large');
  await scrollTimeline(page, SHALLOW_OFFSET);
  const labelsBefore = await getVisibleRowLabels(page);
  const {pressButton, openTab, typeText, chooseOption} =
    createPageActions(page);

  await openTab('Hub');
  await pressButton('Income');
  await typeText('Amount', '12.34');
  await chooseOption('Salary');
  await saveMovement(page);
  await openTab('History');

  expect(await getVisibleRowLabels(page)).toEqual(labelsBefore);
});

it('stays at the top when a movement starts a new day', async () => {
  const page = await openHistory('sample');
  const {pressButton, openTab, typeText, chooseOption} =
    createPageActions(page);
  await pressButton('Filters');
  await pressButton('Category');
  await chooseOption('Travel');
  await pressButton('Show results');

  await openTab('Hub');
  await pressButton('Expense');
  await typeText('Amount', '12.34');
  await pressButton('All categories');
  await chooseOption('Travel');
  await saveMovement(page);
  await openTab('History');

  expect(await getScrollOffset(page)).toBe(0);
  expect((await getVisibleRowLabels(page))[0]).toContain('−€12.34');
});

it('returns to the top for a search, and keeps its field focused', async () => {
  const page = await openHistory('sample');
  await scrollTimeline(page, SHALLOW_OFFSET);

  await page.getByRole('searchbox', {name: 'Search notes'}).click();
  await page.keyboard.type('flat white');
  await page.getByTestId('history-income-total').getByText('€0.00').waitFor();

  expect(await getScrollOffset(page)).toBe(0);
  expect(await page.locator(':focus').inputValue()).toBe('flat white');
});

it('returns to the top when "See all" repeats the current filter', async () => {
  const page = await openHistory('sample');
  const {pressButton, openTab} = createPageActions(page);
  await scrollTimeline(page, SHALLOW_OFFSET);

  await openTab('Hub');
  await pressButton('See all');
  await page.getByTestId('history-income-total').waitFor();

  expect(await getScrollOffset(page)).toBe(0);
});
