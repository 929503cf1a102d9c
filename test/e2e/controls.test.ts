import {reachState} from '../../dev/screenshots/screenState';
import {SCREEN_STATES} from '../../dev/screenshots/screenStates';
import {openPreview} from './support/preview';

const MIN_TARGET_SIZE = 44;
const CONTROL_SELECTOR = ['button', 'tab', 'radio', 'checkbox', 'switch']
  .map(role => `[role=${role}]`)
  .join(', ');

it.each(SCREEN_STATES)(
  'gives every control of $name a label and a 44-point target',
  async state => {
    const page = await openPreview(`/?${state.query}`, {
      viewport: {width: 320, height: 640},
    });
    await reachState(page, state);

    const controls = await page
      .locator(CONTROL_SELECTOR)
      .filter({visible: true})
      .evaluateAll((elements: HTMLElement[]) =>
        elements.map(({ariaLabel, offsetWidth, offsetHeight}) => ({
          ariaLabel,
          size: Math.min(offsetWidth, offsetHeight),
        })),
      );

    expect(controls.length).toBeGreaterThan(0);
    expect(
      controls.filter(
        ({ariaLabel, size}) => !ariaLabel || size < MIN_TARGET_SIZE,
      ),
    ).toEqual([]);
  },
);
