import type {Browser, Page} from 'playwright-core';
import {launchChromium} from '../chromium';
import {startPreviewServer} from '../previewServer';
import {reachState, type ScreenState} from './screenState';
import {SCREEN_STATES} from './screenStates';

const OUTPUT_DIRECTORY = 'screenshots';
const RENDER_DELAY_MS = 150;
/** One sheet can close and another open after the last step. */
const TRANSITION_DELAY_MS = 500;
const WORKER_COUNT = 3;
const LARGE_FONT_SCALE = 1.5;

const SMALL_PHONE = {width: 320, height: 640};
const MEDIUM_PHONE = {width: 390, height: 844};
const LARGE_PHONE = {width: 430, height: 932};

/** Imitates the system's font scale, which react-native-web ignores. */
function scaleFonts(scale: number): void {
  // Icons, illustrations and the large amount input do not scale on a phone.
  const unscaled =
    '[style*=font-family], input[style*=font-size], [aria-hidden=true][style*="font-size: 42"], .pager-page [aria-hidden=true] *';
  const sizes = [...document.querySelectorAll<HTMLElement>('[dir], span')]
    .filter(element => !element.matches(unscaled))
    .map(element => {
      const {fontSize, lineHeight} = getComputedStyle(element);
      return {style: element.style, fontSize, lineHeight};
    });
  for (const {style, fontSize, lineHeight} of sizes) {
    style.fontSize = `calc(${fontSize} * ${scale})`;
    style.lineHeight = `calc(${lineHeight} * ${scale})`;
  }
}

async function saveScreenshot(
  page: Page,
  variant: string,
  {name}: ScreenState,
) {
  await page.waitForTimeout(RENDER_DELAY_MS);
  await page.screenshot({
    path: `${OUTPUT_DIRECTORY}/${variant}/${name}.png`,
    animations: 'disabled',
  });
}

async function captureState(browser: Browser, url: string, state: ScreenState) {
  async function openState(locale: string, viewport: typeof SMALL_PHONE) {
    const page = await browser.newPage({
      locale,
      viewport,
      reducedMotion: 'reduce',
    });
    await page.goto(`${url}/?${state.query}`);
    await reachState(page, state);
    await page.waitForTimeout(TRANSITION_DELAY_MS);
    return page;
  }

  const page = await openState('en-GB', MEDIUM_PHONE);
  for (const viewport of [MEDIUM_PHONE, LARGE_PHONE, SMALL_PHONE]) {
    await page.setViewportSize(viewport);
    for (const colorScheme of ['light', 'dark'] as const) {
      await page.emulateMedia({colorScheme});
      await saveScreenshot(page, `${colorScheme}-${viewport.width}`, state);
    }
  }
  await page.setViewportSize(MEDIUM_PHONE);
  await page.waitForTimeout(RENDER_DELAY_MS);
  await page.evaluate(scaleFonts, LARGE_FONT_SCALE);
  await saveScreenshot(page, 'large-text', state);
  await page.close();

  const spanishPage = await openState('es-MX', SMALL_PHONE);
  await saveScreenshot(spanishPage, 'spanish-320', state);
  await spanishPage.close();
}

/** Captures the states whose names match `namePattern`. */
async function captureStates(namePattern = ''): Promise<void> {
  // The workers share one iterator, so each state is captured once.
  const pendingStates = SCREEN_STATES.filter(({name}) =>
    name.match(namePattern),
  ).values();
  const server = await startPreviewServer();
  const browser = await launchChromium();

  async function runWorker() {
    for (const state of pendingStates) {
      await captureState(browser, server.url, state).catch(error => {
        console.error(`State "${state.name}" failed: ${error.message}`);
        process.exitCode = 1;
      });
    }
  }

  await Promise.all(Array.from({length: WORKER_COUNT}, runWorker));
  await browser.close();
  server.stop();
}

captureStates(process.argv[2]);
