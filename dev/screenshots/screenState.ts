import type {Page} from 'playwright-core';
import {en} from '@i18n/locales/en';
import {es} from '@i18n/locales/es';
import {createPageActions} from '../pageActions';

type Name = string | RegExp;

/** An action with English labels, which also runs on the Spanish app. */
export type Step =
  | [
      (
        | 'pressButton'
        | 'openTab'
        | 'chooseOption'
        | 'toggleCheckbox'
        | 'toggleSwitch'
        | 'waitForText'
      ),
      Name,
    ]
  | ['typeText', Name, string]
  | ['scrollBy', number]
  | ['chooseFile', string, string | Buffer];

export interface ScreenState {
  name: string;
  /** The preview's query string. */
  query: string;
  steps?: Step[];
}

export const EMPTY = 'scenario=empty';
export const SAMPLE = 'scenario=sample';
export const EXTREME = 'scenario=extreme';

/** Returns the Spanish text of each key whose English text is `text`. */
function listTranslations(
  text: string,
  english: unknown = en,
  spanish: unknown = es,
): string[] {
  if (typeof english === 'string') {
    return english === text ? [spanish as string] : [];
  }
  return Object.entries(english as object).flatMap(([key, child]) =>
    listTranslations(text, child, (spanish as Record<string, unknown>)[key]),
  );
}

function matchEitherLanguage(name: Name): Name {
  if (typeof name !== 'string') {
    return name;
  }
  const texts = [name, ...listTranslations(name)];
  return new RegExp(
    `^(${texts.map(text => text.replace(/[^\p{L}\d ]/gu, '.')).join('|')})$`,
  );
}

async function runStep(page: Page, step: Step): Promise<void> {
  const actions = createPageActions(page);
  switch (step[0]) {
    case 'typeText':
      return actions.typeText(matchEitherLanguage(step[1]), step[2]);
    case 'scrollBy':
      await page
        .getByRole('progressbar', {name: matchEitherLanguage('Loading')})
        .waitFor({state: 'hidden'});
      await page.mouse.move(160, 400);
      return page.mouse.wheel(0, step[1]);
    case 'chooseFile': {
      const [chooser] = await Promise.all([
        page.waitForEvent('filechooser'),
        actions.pressButton(matchEitherLanguage('Choose file')),
      ]);
      return chooser.setFiles({
        name: step[1],
        mimeType: 'text/plain',
        buffer: Buffer.from(step[2]),
      });
    }
    default:
      return actions[step[0]](matchEitherLanguage(step[1]));
  }
}

/** `page` must be at the state's address. */
export async function reachState(
  page: Page,
  {steps = []}: ScreenState,
): Promise<void> {
  await page.getByRole('button').first().waitFor();
  for (const step of steps) {
    await runStep(page, step);
  }
}
