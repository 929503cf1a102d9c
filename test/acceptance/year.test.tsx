import {cleanupAsync, screen} from '@testing-library/react-native';
import {buildAsset, buildDirection, buildGoal} from '../support/builders';
import {loadLedger} from '../support/ledgerAssertions';
import {launchApp} from '../support/renderApp';
import {openSqliteRepository} from '../support/sqlite';
import {
  createTestDependencies,
  type TestDependencies,
} from '../support/testDependencies';
import {
  chooseOption,
  openTab,
  pressButton,
  toggleSwitch,
  typeText,
} from '../support/userActions';

// One person's 2027, entered through the screens on SQLite:
//
//   Month   Event                                        Balance
//   Jan     Starting balance                              +5,000
//   Jan     Already had 600 saved, 1,000 invested
//           and 0.1 BTC bought at 20,000                       0
//   Each    Salary 3,000 and rent 1,000                  +24,000
//   Feb     Shoes                                           −110
//   Mar     Refund for the shoes                            +100
//   Apr     To savings                                      −900
//   May     0.03 BTC for a total of 1,000, fee 5          −1,005
//   Jun     Contribution                                    −200
//   Aug     The goal's 1,500 spent on travel                   0
//   Oct     The direction's 1,200 closed for 1,380        +1,380
//   Dec     Balance corrected from 28,265 to 28,250          −15

const YEAR_TIMEOUT_MS = 300_000;

async function saveEntry(
  opener: string | RegExp,
  fields: Record<string, string>,
  option?: string,
) {
  await pressButton(opener);
  for (const [label, text] of Object.entries(fields)) {
    await typeText(label, text);
  }
  if (option) {
    await chooseOption(option);
  }
  await pressButton('Save');
}

async function saveOpening(
  quickAction: string,
  fields: Record<string, string>,
) {
  await pressButton(quickAction);
  await toggleSwitch('I already had this');
  for (const [label, text] of Object.entries(fields)) {
    await typeText(label, text);
  }
  await pressButton('Save');
}

/** From the third month on, both are offered as Record again chips. */
async function saveSalaryAndRent(month: number) {
  if (month <= 2) {
    await saveEntry('Income', {Amount: '3000'}, 'Salary');
    await saveEntry('Expense', {Amount: '1000', Note: 'Rent'}, 'Housing');
  } else {
    await saveEntry('Record again: Salary, +€3,000.00', {});
    await saveEntry('Record again: Rent, €1,000.00', {});
  }
}

const EVENTS_BY_MONTH: Record<number, () => Promise<void>> = {
  1: async () => {
    await saveEntry('Set starting balance', {'Real balance': '5000'});
    await saveOpening('To savings', {Amount: '600'});
    await saveOpening('Invest', {Amount: '1000'});
    await saveOpening('Buy crypto', {Quantity: '0.1', 'Unit price': '20000'});
  },
  2: () => saveEntry('Expense', {Amount: '110', Note: 'Shoes'}, 'Shopping'),
  3: async () => {
    await pressButton(/^Shopping, Shoes/);
    await saveEntry('Record refund', {Amount: '100'});
  },
  4: () => saveEntry('To savings', {Amount: '900'}),
  5: () =>
    saveEntry('Buy crypto', {
      Quantity: '0.03',
      Amount: '1000',
      'Fee (optional)': '5',
    }),
  6: () => saveEntry('Invest', {Amount: '200'}),
  8: async () => {
    await openTab('Savings');
    await pressButton(/^Trip, /);
    await pressButton('Spend from goal');
    await typeText('Amount', '1500');
    await pressButton('All categories');
    await chooseOption('Travel');
    await pressButton('Save');
    await pressButton('Archive goal');
    await pressButton('Back');
  },
  10: async () => {
    await openTab('Investments');
    await pressButton(/^Index fund, /);
    await saveEntry('Close direction', {'Amount received': '1380'});
    await pressButton('Back');
  },
};

let dependencies: TestDependencies;

beforeAll(async () => {
  dependencies = await createTestDependencies({
    repository: await openSqliteRepository(),
    ledger: {
      goals: [buildGoal({target: 2000_00})],
      assets: [buildAsset()],
      directions: [buildDirection()],
    },
  });
  for (let month = 1; month <= 12; month++) {
    dependencies.clock.setTime(
      `2027-${String(month).padStart(2, '0')}-05T12:00`,
    );
    await launchApp(dependencies);
    await EVENTS_BY_MONTH[month]?.();
    await openTab('Hub');
    await saveSalaryAndRent(month);
    if (month === 12) {
      await pressButton('Settings');
      await saveEntry('Correct balance', {'Real balance': '28250'});
    }
    await cleanupAsync();
  }
}, YEAR_TIMEOUT_MS);

beforeEach(() => launchApp(dependencies));

function expectTexts(textsByTestID: Record<string, string>) {
  for (const [testID, text] of Object.entries(textsByTestID)) {
    expect(screen.getByTestId(testID)).toHaveTextContent(text);
  }
}

async function openInsights(month: number) {
  await pressButton('Insights');
  for (let shownMonth = 12; shownMonth > month; shownMonth--) {
    await pressButton('Previous month');
  }
}

it('ends with 28,250 in the balance and 3,000 in crypto', () => {
  expectTexts({
    'hub-balance': '€28,250.00',
    'hub-savings-total': '€0.00',
    'hub-crypto-total': '€3,000.00',
    'hub-investment-total': '€0.00',
  });
});

it('needed a correction of exactly 15', async () => {
  const {movements} = await loadLedger(dependencies);
  expect(movements.at(-1)).toMatchObject({type: 'adjust_out', amount: 15_00});
});

it('earned 36,000 + 180 and spent 12,000 + 10 + 1,500', async () => {
  await openTab('History');
  expectTexts({
    'history-income-total': '€36,180.00',
    'history-expense-total': '€13,510.00',
    'history-net-total': '+€22,670.00',
    'history-balance-change': '+€28,250.00',
  });
});

it('holds 0.13 BTC at an average of 3,000 ÷ 0.13', async () => {
  await openTab('Crypto');
  expect(screen.getByText('0.13 BTC')).toBeOnTheScreen();
  expect(screen.getByText('avg €23,076.92')).toBeOnTheScreen();
});

it('archived the spent goal and the closed direction', async () => {
  expect(await loadLedger(dependencies)).toMatchObject({
    goals: [{archived: true}],
    directions: [{archived: true}],
  });
});

it("counts January's opening amounts in the total but not as money added", async () => {
  await openInsights(1);
  expectTexts({
    'insights-zone-total': '€10,600.00',
    'insights-savings-inflow': '€0.00',
    'insights-net': '+€2,000.00',
  });
});

it("lowers March's expenses by the refund", async () => {
  await openInsights(3);
  expectTexts({'insights-category-total': '€900.00'});
});

it("shows August's travel with the same total in Insights and History", async () => {
  await openInsights(8);
  await pressButton(/^Travel, .*€1,500\.00/);
  expectTexts({'history-expense-total': '€1,500.00'});
});

it('prompts for the backup that was never made', () => {
  expect(screen.getByText('Back up your records')).toBeOnTheScreen();
});
