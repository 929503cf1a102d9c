import {
  addDays,
  addMonths,
  eachDayOfInterval,
  isWeekend,
  set,
  startOfMonth,
} from 'date-fns';
import {toIsoDate, toOccurredAt} from '@ledger/dates';
import type {Category, LedgerSnapshot} from '@ledger/entities';
import {createLedgerBuilder, type LedgerBuilder} from './ledgerBuilder';

/** Returns noon on `day` of the month `monthIndex` months after the first. */
type GetDate = (monthIndex: number, day: number) => Date;

const MONTH_INDEXES = Array.from({length: 13}, (_, index) => index);

function addMonthlyCashFlow(builder: LedgerBuilder, getDate: GetDate) {
  const {addCashFlow, random} = builder;
  for (const month of MONTH_INDEXES) {
    addCashFlow(getDate(month, 1), 'salary', 285000);
    addCashFlow(getDate(month, 2), 'housing', 95000, 'Rent');
    addCashFlow(getDate(month, 3), 'transport', 4900, 'Monthly pass');
    addCashFlow(
      getDate(month, 6),
      'bills',
      random.pickInteger(6200, 11800),
      'Electricity',
    );
    addCashFlow(getDate(month, 8), 'bills', 3499, 'Phone and internet');
    addCashFlow(getDate(month, 12), 'health', 2990, 'Gym');
    addCashFlow(
      getDate(month, 16),
      'shopping',
      random.pickInteger(2500, 21000),
      random.pickItem(['Running shoes', 'Books', 'Kitchen things', null]),
    );
    addCashFlow(
      getDate(month, 21),
      'entertainment',
      random.pickInteger(1200, 6500),
      random.pickItem(['Cinema', 'Concert', 'Museum']),
    );
    if (month % 3 === 2) {
      addCashFlow(
        getDate(month, 19),
        'freelance',
        random.pickInteger(30, 70) * 1000,
        'Website project',
      );
      addCashFlow(
        getDate(month, 24),
        'travel',
        random.pickInteger(21000, 64000),
        'Weekend away',
      );
    }
  }
  builder.addMovement(getDate(11, 20), {
    type: 'refund',
    categoryId: builder.getCategory('shopping').id,
    amount: 2450,
    note: 'Wrong size',
  });
}

function addDailySpending({addCashFlow, random}: LedgerBuilder, days: Date[]) {
  for (const day of days) {
    const getTime = (hours: number) =>
      set(day, {hours, minutes: random.pickInteger(0, 59)});
    if (!isWeekend(day) && random.pickInteger(1, 5) <= 3) {
      addCashFlow(getTime(8), 'eatingOut', 380, 'Flat white');
    }
    if (day.getDay() === 6) {
      addCashFlow(
        getTime(11),
        'groceries',
        random.pickInteger(4800, 9200),
        'Weekly shop',
      );
    }
    if (day.getDay() === 2) {
      addCashFlow(getTime(18), 'groceries', random.pickInteger(900, 2800));
    }
    if (random.pickInteger(1, 7) === 1) {
      addCashFlow(
        getTime(20),
        'eatingOut',
        random.pickInteger(1400, 5200),
        random.pickItem(['Pizza night', 'Ramen', 'Dinner with friends']),
      );
    }
  }
}

function addSavings({addGoal, addMovement}: LedgerBuilder, getDate: GetDate) {
  const trip = addGoal({
    name: 'Trip to Japan',
    target: 300000,
    color: '#17B39B',
    deadline: toIsoDate(getDate(18, 28)),
  });
  const reserve = addGoal({
    name: 'Emergency fund',
    target: 500000,
    color: '#4B47E0',
  });
  const laptop = addGoal({
    name: 'New laptop',
    target: 100000,
    color: '#C262E6',
    deadline: toIsoDate(getDate(13, 1)),
  });
  const bicycle = addGoal({
    name: 'City bike',
    target: 45000,
    color: '#F5A031',
    archived: true,
  });
  addMovement(getDate(0, 1), {
    type: 'save_opening',
    goalId: reserve,
    amount: 60000,
  });
  addMovement(getDate(1, 5), {type: 'save_in', goalId: bicycle, amount: 45000});
  addMovement(getDate(3, 9), {
    type: 'save_out',
    goalId: bicycle,
    amount: 45000,
    note: 'Bought it',
  });
  addMovement(getDate(10, 12), {
    type: 'save_out',
    goalId: trip,
    amount: 10000,
    note: 'Passport renewal',
  });
  addMovement(getDate(9, 14), {
    type: 'save_in',
    goalId: trip,
    amount: 65000,
    note: 'Tax refund',
  });
  for (const month of MONTH_INDEXES) {
    addMovement(getDate(month, 4), {
      type: 'save_in',
      goalId: reserve,
      amount: 10000,
    });
    if (month >= 7) {
      addMovement(getDate(month, 7), {
        type: 'save_in',
        goalId: trip,
        amount: 15000,
      });
    }
    if (month >= 2 && month < 7) {
      addMovement(getDate(month, 7), {
        type: 'save_in',
        goalId: laptop,
        amount: 20000,
      });
    }
  }
}

function addCrypto(
  {addAsset, addTrade}: LedgerBuilder,
  getDate: GetDate,
  now: Date,
) {
  const bitcoin = addAsset({
    symbol: 'BTC',
    name: 'Bitcoin',
    manualPrice: '68480',
    manualPriceAt: toOccurredAt(addDays(now, -2)),
  });
  const ether = addAsset({
    symbol: 'ETH',
    name: 'Ethereum',
    manualPrice: '2800',
    manualPriceAt: toOccurredAt(addDays(now, -12)),
  });
  const shiba = addAsset({symbol: 'SHIB', name: 'Shiba Inu'});
  const type = 'crypto_buy';
  addTrade(getDate(2, 15), {
    type,
    assetId: bitcoin,
    quantity: '0.01',
    unitPrice: '54000',
    fee: 250,
  });
  addTrade(getDate(6, 11), {
    type,
    assetId: bitcoin,
    quantity: '0.01',
    unitPrice: '66000',
    fee: 300,
  });
  addTrade(getDate(11, 18), {
    type,
    assetId: bitcoin,
    quantity: '0.005',
    unitPrice: '60000',
    fee: 200,
  });
  addTrade(getDate(4, 9), {
    type,
    assetId: ether,
    quantity: '0.3',
    unitPrice: '3000',
    fee: 400,
  });
  addTrade(getDate(8, 22), {
    type: 'crypto_sell',
    assetId: ether,
    quantity: '0.1',
    unitPrice: '3450',
    fee: 150,
  });
  addTrade(getDate(9, 3), {
    type,
    assetId: shiba,
    quantity: '5000000',
    unitPrice: '0.00001234',
  });
}

function addInvestments(
  {addDirection, addMovement}: LedgerBuilder,
  getDate: GetDate,
) {
  const fund = addDirection({
    name: 'Index fund',
    category: 'funds',
    purpose: 'Retire five years early. Buy monthly, never sell in a dip.',
    notes: 'World equity index, accumulating. Review the fees every January.',
  });
  const course = addDirection({
    name: 'Design course',
    category: 'education',
    purpose: 'Move into product design next year.',
  });
  const bakery = addDirection({
    name: 'Bakery share',
    category: 'business',
    purpose: 'A small stake in the corner bakery.',
  });
  addMovement(getDate(0, 1), {
    type: 'invest_opening',
    directionId: fund,
    amount: 100000,
  });
  for (const month of MONTH_INDEXES) {
    addMovement(getDate(month, 5), {
      type: 'invest_in',
      directionId: fund,
      amount: 20000,
    });
  }
  addMovement(getDate(5, 9), {
    type: 'invest_in',
    directionId: course,
    amount: 50000,
    note: 'First term',
  });
  addMovement(getDate(10, 9), {
    type: 'invest_in',
    directionId: course,
    amount: 50000,
    note: 'Second term',
  });
  addMovement(getDate(7, 4), {
    type: 'invest_in',
    directionId: bakery,
    amount: 60000,
  });
}

/** A believable year in every zone, ending at `now`. */
export function createSampleLedger(
  categories: Category[],
  now: Date,
): LedgerSnapshot {
  const builder = createLedgerBuilder(categories, now, 2027);
  const firstMonth = addMonths(startOfMonth(now), -12);
  const getDate: GetDate = (monthIndex, day) =>
    set(addMonths(firstMonth, monthIndex), {date: day, hours: 12});
  builder.addMovement(firstMonth, {
    type: 'adjust_in',
    amount: 64000,
    note: 'Starting balance',
  });
  addMonthlyCashFlow(builder, getDate);
  addDailySpending(builder, eachDayOfInterval({start: firstMonth, end: now}));
  addSavings(builder, getDate);
  addCrypto(builder, getDate, now);
  addInvestments(builder, getDate);
  return builder.buildLedger();
}
