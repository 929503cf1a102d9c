import {readFileSync} from 'node:fs';
import {
  EMPTY,
  EXTREME,
  SAMPLE,
  type ScreenState,
  type Step,
} from './screenState';

const HISTORY: Step = ['openTab', 'History'];
const FILTERS: Step[] = [HISTORY, ['pressButton', 'Filters']];
const INSIGHTS: Step = ['pressButton', 'Insights'];
const SETTINGS: Step = ['pressButton', 'Settings'];
const CATEGORIES: Step[] = [SETTINGS, ['pressButton', 'Categories']];
const BACKUP_IMPORT: Step[] = [SETTINGS, ['pressButton', 'Import backup']];

const CSV_IMPORT: Step[] = [SETTINGS, ['pressButton', 'Import CSV']];
const CSV_PREVIEW: Step[] = [
  ...CSV_IMPORT,
  chooseCsv(
    'Date,Amount,Category,Note',
    '2024-03-01,2400.00,Salary,March',
    '2024-03-02,-56.80,Groceries,Weekly shop',
    '2024-03-04,-18.50,Pets,Cat food',
    '2024-03-05,-200.00,Transfer,To the other account',
    'soon,-12.00,Bills,',
  ),
  ['waitForText', 'Will be saved'],
];

function chooseCsv(...lines: string[]): Step {
  return ['chooseFile', 'records.csv', lines.join('\n')];
}

function chooseFixture(path: string): Step {
  return [
    'chooseFile',
    path.replace(/.*\//, ''),
    readFileSync(`test/fixtures/${path}`),
  ];
}

/** History, Insights, Settings and the file screens. */
// prettier-ignore
export const REVIEW_STATES: ScreenState[] = [
  {name: 'history', query: SAMPLE, steps: [HISTORY]},
  {name: 'history-empty', query: EMPTY, steps: [HISTORY]},
  {name: 'history-extreme', query: EXTREME, steps: [HISTORY]},
  {name: 'history-load-error', query: `${SAMPLE}&storage=unreadable`, steps: [HISTORY]},
  {name: 'history-no-match', query: SAMPLE, steps: [HISTORY, ['typeText', 'Search notes', 'yacht'], ['waitForText', 'No movements match']]},
  {name: 'history-filtered', query: SAMPLE, steps: [...FILTERS, ['chooseOption', 'Last month'], ['toggleCheckbox', 'Expense'], ['toggleCheckbox', 'Buy crypto'], ['pressButton', 'Show results']]},
  {name: 'history-filters', query: SAMPLE, steps: [...FILTERS, ['chooseOption', 'Custom']]},
  {name: 'insights', query: SAMPLE, steps: [INSIGHTS, ['pressButton', 'Previous month']]},
  {name: 'insights-zones', query: SAMPLE, steps: [INSIGHTS, ['scrollBy', 3000]]},
  {name: 'insights-empty', query: EMPTY, steps: [INSIGHTS]},
  {name: 'insights-extreme', query: EXTREME, steps: [INSIGHTS]},
  {name: 'insights-zones-extreme', query: EXTREME, steps: [INSIGHTS, ['scrollBy', 3000]]},
  {name: 'settings', query: SAMPLE, steps: [SETTINGS]},
  {name: 'settings-reminders', query: SAMPLE, steps: [SETTINGS, ['toggleSwitch', 'Daily reminder'], ['toggleSwitch', 'Weekly summary'], ['scrollBy', 2000]]},
  {name: 'settings-reminder-time', query: SAMPLE, steps: [SETTINGS, ['toggleSwitch', 'Daily reminder'], ['pressButton', 'Reminder time']]},
  {name: 'settings-denied', query: `${SAMPLE}&notifications=denied`, steps: [SETTINGS, ['toggleSwitch', 'Daily reminder']]},
  {name: 'settings-currency', query: SAMPLE, steps: [SETTINGS, ['pressButton', 'Currency'], ['typeText', 'Search', 'usd'], ['chooseOption', /^USD · /]]},
  {name: 'settings-theme', query: SAMPLE, steps: [SETTINGS, ['pressButton', 'Theme']]},
  {name: 'settings-correct-balance', query: EXTREME, steps: [SETTINGS, ['pressButton', 'Correct balance']]},
  {name: 'privacy', query: EMPTY, steps: [SETTINGS, ['pressButton', 'Privacy']]},
  {name: 'categories', query: EXTREME, steps: CATEGORIES},
  {name: 'categories-reorder', query: EXTREME, steps: [...CATEGORIES, ['pressButton', 'Reorder']]},
  {name: 'category-form', query: SAMPLE, steps: [...CATEGORIES, ['pressButton', 'Travel']]},
  {name: 'backup-import', query: SAMPLE, steps: BACKUP_IMPORT},
  {name: 'backup-preview', query: SAMPLE, steps: [...BACKUP_IMPORT, chooseFixture('version1/backup.json'), ['waitForText', 'Replace all data']]},
  {name: 'backup-rejected', query: SAMPLE, steps: [...BACKUP_IMPORT, ['chooseFile', 'backup.json', '{"app": "fourfold", '], ['waitForText', "This backup can't be read"]]},
  {name: 'csv-import', query: SAMPLE, steps: CSV_IMPORT},
  {name: 'csv-preview', query: SAMPLE, steps: CSV_PREVIEW},
  {name: 'csv-skipped', query: SAMPLE, steps: [...CSV_PREVIEW, ['scrollBy', 2000]]},
  {name: 'csv-columns', query: SAMPLE, steps: [...CSV_PREVIEW, ['pressButton', 'Columns']]},
  {name: 'csv-questions', query: SAMPLE, steps: [...CSV_IMPORT, chooseCsv('Date,Amount,Category', '03/04/2024,"1,250",Salary', '05/04/2024,12,Groceries')]},
  {name: 'csv-missing-column', query: SAMPLE, steps: [...CSV_IMPORT, chooseCsv('Wann,Wieviel', '03/04/2024,12')]},
  {name: 'csv-refused', query: SAMPLE, steps: [...CSV_IMPORT, chooseCsv('Date,Amount')]},
  {name: 'csv-result', query: SAMPLE, steps: [...CSV_PREVIEW, ['pressButton', /^Import(ar)? 3 /]]},
  {name: 'erase', query: SAMPLE, steps: [SETTINGS, ['pressButton', 'Erase all data']]},
];
