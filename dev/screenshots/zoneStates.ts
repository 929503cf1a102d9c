import {
  EMPTY,
  EXTREME,
  SAMPLE,
  type ScreenState,
  type Step,
} from './screenState';

const SAVINGS: Step = ['openTab', 'Savings'];
const CRYPTO: Step = ['openTab', 'Crypto'];
const INVESTMENTS: Step = ['openTab', 'Investments'];
const SAVE: Step = ['pressButton', 'Save'];
const MENU: Step = ['pressButton', 'More actions'];
const DELETE: Step[] = [MENU, ['pressButton', 'Delete']];
const LONGEST_NAME: Step = ['pressButton', /^Wonderfully/];
const TRIP: Step[] = [SAVINGS, ['pressButton', /^Trip to Japan, /]];
const BITCOIN: Step[] = [CRYPTO, ['pressButton', /^Bitcoin, /]];
const FUND: Step[] = [INVESTMENTS, ['pressButton', /^Index fund, /]];

/** Savings, Crypto and Investments. */
// prettier-ignore
export const ZONE_STATES: ScreenState[] = [
  {name: 'savings', query: SAMPLE, steps: [SAVINGS]},
  {name: 'savings-archived', query: SAMPLE, steps: [SAVINGS, ['scrollBy', 2000]]},
  {name: 'savings-empty', query: EMPTY, steps: [SAVINGS]},
  {name: 'savings-extreme', query: EXTREME, steps: [SAVINGS]},
  {name: 'savings-load-error', query: `${SAMPLE}&storage=unreadable`, steps: [SAVINGS]},
  {name: 'goal', query: SAMPLE, steps: TRIP},
  {name: 'goal-archived', query: SAMPLE, steps: [SAVINGS, ['pressButton', /^City bike/]]},
  {name: 'goal-overdue-extreme', query: EXTREME, steps: [SAVINGS, LONGEST_NAME]},
  {name: 'goal-menu', query: SAMPLE, steps: [...TRIP, MENU]},
  {name: 'goal-delete', query: SAMPLE, steps: [...TRIP, ...DELETE]},
  {name: 'goal-form', query: SAMPLE, steps: [...TRIP, MENU, ['pressButton', 'Edit']]},
  {name: 'goal-form-errors', query: EMPTY, steps: [SAVINGS, ['pressButton', 'New goal'], SAVE]},
  {name: 'goal-spending', query: SAMPLE, steps: [...TRIP, ['pressButton', 'Spend from goal'], ['typeText', 'Amount', '420']]},
  {name: 'crypto', query: SAMPLE, steps: [CRYPTO]},
  {name: 'crypto-empty', query: EMPTY, steps: [CRYPTO]},
  {name: 'crypto-extreme', query: EXTREME, steps: [CRYPTO]},
  {name: 'asset', query: SAMPLE, steps: BITCOIN},
  {name: 'asset-trades', query: SAMPLE, steps: [CRYPTO, ['pressButton', /^Ethereum, /], ['scrollBy', 2000]]},
  {name: 'asset-without-price', query: SAMPLE, steps: [CRYPTO, ['pressButton', /^Shiba Inu, /]]},
  {name: 'asset-extreme', query: EXTREME, steps: [CRYPTO, LONGEST_NAME]},
  {name: 'asset-delete-blocked', query: SAMPLE, steps: [...BITCOIN, ...DELETE]},
  {name: 'asset-form-errors', query: EMPTY, steps: [CRYPTO, ['pressButton', 'Add asset'], SAVE]},
  {name: 'asset-manual-price', query: SAMPLE, steps: [...BITCOIN, ['pressButton', 'Set manual price']]},
  {name: 'investments', query: SAMPLE, steps: [INVESTMENTS]},
  {name: 'investments-empty', query: EMPTY, steps: [INVESTMENTS]},
  {name: 'investments-extreme', query: EXTREME, steps: [INVESTMENTS]},
  {name: 'direction', query: SAMPLE, steps: FUND},
  {name: 'direction-extreme', query: EXTREME, steps: [INVESTMENTS, LONGEST_NAME]},
  {name: 'direction-form', query: EMPTY, steps: [INVESTMENTS, ['pressButton', 'New direction']]},
  {name: 'direction-closing', query: SAMPLE, steps: [...FUND, ['pressButton', 'Close direction'], ['typeText', 'Amount received', '4100']]},
];
