import type {Browser, BrowserContextOptions, Page} from 'playwright-core';
import {launchChromium} from '../../../dev/chromium';

let browser: Browser;
let pageErrors: string[];

beforeAll(async () => {
  browser = await launchChromium();
});

beforeEach(() => {
  pageErrors = [];
});

afterEach(async () => {
  await Promise.all(browser.contexts().map(context => context.close()));
  expect(pageErrors).toEqual([]);
});

afterAll(() => browser.close());

/** Opens the preview at phone width. A page error fails the test. */
export async function openPreview(
  address: string,
  options: BrowserContextOptions = {},
): Promise<Page> {
  const context = await browser.newContext({
    viewport: {width: 390, height: 844},
    locale: 'en-GB',
    timezoneId: 'Europe/Berlin',
    reducedMotion: 'reduce',
    ...options,
  });
  const page = await context.newPage();
  page.on('pageerror', error => pageErrors.push(error.message));
  await page.goto(process.env.PREVIEW_URL + address);
  return page;
}
