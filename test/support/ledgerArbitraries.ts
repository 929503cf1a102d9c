import fc from 'fast-check';
import {Decimal} from '@ledger/decimal';
import {
  DIRECTION_CATEGORIES,
  type Category,
  type LedgerSnapshot,
  type Movement,
} from '@ledger/entities';
import {MAX_AMOUNT} from '@ledger/money';
import {
  acceptsFee,
  isTradeType,
  isWithdrawalType,
  MOVEMENT_RULES,
  MOVEMENT_TYPES,
  REFERENCE_FIELDS,
  type MovementType,
} from '@ledger/movementTypes';
import {THEME_PREFERENCES, type Settings} from '@ledger/settings';
import {buildMovement, buildTrade} from './builders';

const SPECIAL_CHARACTERS = [...'"\\/\n\t\u2028\ufeff\ufffd%_é😀'];

function createTextArbitrary(maxLength: number) {
  const character = fc.oneof(
    fc
      .string({unit: 'binary', minLength: 1, maxLength: 1})
      .filter(text => text !== '\0'),
    fc.constantFrom(...SPECIAL_CHARACTERS),
  );
  return fc
    .string({unit: character, maxLength, size: 'medium'})
    .map(text => text.trim());
}

function createNameArbitrary(maxLength: number) {
  return createTextArbitrary(maxLength).filter(text => text !== '');
}

function createDecimalArbitrary(
  minimum: string,
  maximum: string,
  decimalPlaces: number,
) {
  const toUnits = (value: string) =>
    BigInt(new Decimal(value).times(`1e${decimalPlaces}`).toFixed());
  return fc
    .bigInt(toUnits(minimum), toUnits(maximum))
    .map(units => new Decimal(`${units}e-${decimalPlaces}`).toFixed());
}

const timestamp = fc
  .date({
    min: new Date('1990-01-01'),
    max: new Date('2090-01-01'),
    noInvalidDate: true,
  })
  .map(date => date.toISOString());
const occurredAt = fc
  .tuple(timestamp, fc.constantFrom('+00:00', '+05:45', '+14:00', '-08:00'))
  .map(([time, offset]) => `${time.slice(0, 16)}:00${offset}`);
const amount = fc.integer({min: 1, max: MAX_AMOUNT});
// Any quantity times any price is a valid amount.
const quantity = createDecimalArbitrary('0.1', '10000', 8);
const price = createDecimalArbitrary('0.1', '10000', 12);

/** Each id ends with the record's index in its list. */
function createListArbitrary<Fields>(
  prefix: string,
  fields: fc.Arbitrary<Fields>,
) {
  return fc
    .array(fields, {minLength: 2, maxLength: 4})
    .map(records =>
      records.map((record, index) => ({...record, id: `${prefix}-${index}`})),
    );
}

const categories = createListArbitrary(
  'category',
  fc.record({
    name: createNameArbitrary(29),
    icon: fc.constantFrom('cart', 'not-an-icon'),
    sortOrder: fc.nat(3),
    archived: fc.boolean(),
    presetKey: fc.option(fc.constant('salary')),
  }),
).map(records =>
  records
    .map((record, index): Category => ({
      ...record,
      kind: index % 2 === 0 ? 'income' : 'expense',
      name: `${index}${record.name}`,
      archived: record.archived && index >= 2,
    }))
    .sort((left, right) => left.sortOrder - right.sortOrder),
);

const goals = createListArbitrary(
  'goal',
  fc.record({
    name: createNameArbitrary(40),
    target: amount,
    deadline: fc.option(timestamp.map(time => time.slice(0, 10))),
    color: fc.constantFrom('#17B39B', '#abcdef'),
    archived: fc.boolean(),
    createdAt: timestamp,
  }),
);

const assets = createListArbitrary(
  'asset',
  fc.record({
    name: createNameArbitrary(40),
    manualPrice: fc.option(price),
    manualPriceAt: fc.option(occurredAt),
    createdAt: timestamp,
  }),
).map(records =>
  records.map((record, index) => ({...record, symbol: `COIN${9 - index}`})),
);

const directions = createListArbitrary(
  'direction',
  fc.record({
    name: createNameArbitrary(40),
    category: fc.constantFrom(...DIRECTION_CATEGORIES),
    purpose: createTextArbitrary(200),
    notes: createTextArbitrary(2000),
    archived: fc.boolean(),
    createdAt: timestamp,
  }),
);

const DEPOSIT_TYPES = {
  goal: 'save_in',
  asset: 'crypto_buy',
  direction: 'invest_in',
  category: 'income',
} as const;

/** One movement, or a withdrawal after the deposit that covers it. */
const movementGroup = fc
  .record({
    type: fc.constantFrom(...MOVEMENT_TYPES),
    referenceIndex: fc.nat(1),
    amount,
    quantity,
    price,
    fee: fc.option(fc.nat(1000_00)),
    fields: fc.record({
      occurredAt,
      note: fc.option(createNameArbitrary(200)),
      createdAt: timestamp,
      updatedAt: timestamp,
    }),
  })
  .map(values => {
    const {referenceKind, categoryKind} = MOVEMENT_RULES[values.type];
    const index = categoryKind
      ? Number(categoryKind === 'expense')
      : values.referenceIndex;
    const fields = {
      ...values.fields,
      ...(referenceKind && {
        [REFERENCE_FIELDS[referenceKind]]: `${referenceKind}-${index}`,
      }),
    };
    const buildOfType = (type: MovementType): Movement =>
      isTradeType(type)
        ? buildTrade(type, values.quantity, values.price, {
            ...fields,
            fee: acceptsFee(type) ? values.fee : null,
          })
        : buildMovement(type, values.amount, fields);
    return referenceKind && isWithdrawalType(values.type)
      ? [buildOfType(DEPOSIT_TYPES[referenceKind]), buildOfType(values.type)]
      : [buildOfType(values.type)];
  });

/** Valid ledgers with every movement type, and dates out of entry order. */
export const ledgerArbitrary: fc.Arbitrary<LedgerSnapshot> = fc.record({
  categories,
  goals,
  assets,
  directions,
  movements: fc
    .array(movementGroup, {maxLength: 30, size: 'max'})
    .map(groups => groups.flat()),
});

export const settingsArbitrary: fc.Arbitrary<Settings> = fc.record({
  onboarded: fc.constant(true),
  currency: fc.constantFrom('EUR', 'JPY', 'KWD'),
  reminderEnabled: fc.boolean(),
  reminderTime: timestamp.map(time => time.slice(11, 16)),
  weeklyEnabled: fc.boolean(),
  weeklyDay: fc.constantFrom(1, 2, 3, 4, 5, 6, 7),
  weeklyTime: timestamp.map(time => time.slice(11, 16)),
  weekStart: fc.constantFrom(1, 7),
  theme: fc.constantFrom(...THEME_PREFERENCES),
  lastBackupAt: fc.option(timestamp),
  backupPromptDismissedAt: fc.option(timestamp),
});
