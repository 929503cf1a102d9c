import {
  EMPTY,
  EXTREME,
  SAMPLE,
  type ScreenState,
  type Step,
} from './screenState';

const NEXT: Step = ['pressButton', 'Next'];
const SAVE: Step = ['pressButton', 'Save'];
const EXPENSE: Step[] = [
  ['pressButton', 'Expense'],
  ['typeText', 'Amount', '24.50'],
  ['chooseOption', 'Eating out'],
];
const LATEST_TRADE: Step = ['pressButton', /WWWWWWWWWW, /];

/** Onboarding, the Hub and Entry. */
// prettier-ignore
export const CORE_STATES: ScreenState[] = [
  {name: 'onboarding-manual', query: ''},
  {name: 'onboarding-classify', query: '', steps: [NEXT]},
  {name: 'onboarding-zones', query: '', steps: [NEXT, NEXT]},
  {name: 'onboarding-currency', query: '', steps: [NEXT, NEXT, ['pressButton', 'Currency']]},
  {name: 'start-error', query: 'storage=failing'},
  {name: 'hub', query: SAMPLE},
  {name: 'hub-latest', query: SAMPLE, steps: [['scrollBy', 2000]]},
  {name: 'hub-empty', query: EMPTY},
  {name: 'hub-extreme', query: EXTREME},
  {name: 'hub-extreme-latest', query: EXTREME, steps: [['scrollBy', 2000]]},
  {name: 'hub-loading', query: `${SAMPLE}&storage=slow`},
  {name: 'hub-load-error', query: `${SAMPLE}&storage=unreadable`},
  {name: 'hub-toast', query: SAMPLE, steps: [...EXPENSE, SAVE]},
  {name: 'entry-expense', query: SAMPLE, steps: EXPENSE},
  {name: 'entry-income-errors', query: EMPTY, steps: [['pressButton', 'Income'], SAVE]},
  {name: 'entry-categories', query: SAMPLE, steps: [...EXPENSE, ['pressButton', 'All categories']]},
  {name: 'entry-date', query: SAMPLE, steps: [...EXPENSE, ['pressButton', 'Date and time']]},
  {name: 'entry-type-menu', query: SAMPLE, steps: [...EXPENSE, ['pressButton', 'Change type']]},
  {name: 'entry-discard', query: SAMPLE, steps: [...EXPENSE, ['pressButton', 'Close']]},
  {name: 'entry-negative-balance', query: EMPTY, steps: [...EXPENSE, SAVE]},
  {name: 'entry-save-error', query: `${SAMPLE}&storage=failing`, steps: [...EXPENSE, SAVE]},
  {name: 'entry-first-goal', query: EMPTY, steps: [['pressButton', 'To savings']]},
  {name: 'entry-goals', query: SAMPLE, steps: [['pressButton', 'To savings'], ['pressButton', 'Goal']]},
  {name: 'entry-buy', query: SAMPLE, steps: [['pressButton', 'Buy crypto']]},
  {name: 'entry-oversell', query: SAMPLE, steps: [
    ['pressButton', 'Buy crypto'], ['chooseOption', 'Sell'], ['pressButton', 'Asset'], ['chooseOption', 'BTC · Bitcoin'],
    ['typeText', 'Quantity', '0.6'], ['typeText', 'Unit price', '1000'], SAVE,
  ]},
  {name: 'entry-edit-extreme', query: EXTREME, steps: [['pressButton', /−.*(Balance|Saldo)$/]]},
  {name: 'entry-edit-trade-extreme', query: EXTREME, steps: [LATEST_TRADE]},
  {name: 'entry-delete', query: EXTREME, steps: [LATEST_TRADE, ['pressButton', 'Delete']]},
  {name: 'starting-balance', query: EMPTY, steps: [['pressButton', 'Set starting balance'], ['typeText', 'Real balance', '5000']]},
];
