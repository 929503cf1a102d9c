import fc from 'fast-check';
import type {LedgerSnapshot, Movement} from '@ledger/entities';
import type {MovementFilter} from '@ledger/movementFilter';
import {
  acceptsFee,
  isTradeType,
  MOVEMENT_RULES,
  MOVEMENT_TYPES,
  REFERENCE_FIELDS,
  type MovementType,
} from '@ledger/movementTypes';
import {
  buildAsset,
  buildDirection,
  buildGoal,
  buildMovement,
  buildTrade,
} from './builders';

/** The records that generated movements refer to. */
export const REFERENCED_RECORDS = {
  goals: [buildGoal(), buildGoal({id: 'car', name: 'Car'})],
  assets: [buildAsset(), buildAsset({id: 'eth', symbol: 'ETH'})],
  directions: [buildDirection(), buildDirection({id: 'flat', name: 'Flat'})],
} satisfies Partial<LedgerSnapshot>;

const REFERENCE_IDS = {
  income: ['salary', 'gifts'],
  expense: ['groceries', 'travel'],
  goal: ['trip', 'car'],
  asset: ['btc', 'eth'],
  direction: ['fund', 'flat'],
};

// Few values, so that ties, month boundaries and exact sell-outs are frequent.
const dateArbitrary = fc.constantFrom(
  '2026-12-31',
  '2027-01-01',
  '2027-01-15',
  '2027-01-31',
  '2027-02-01',
  '2027-02-28',
  '2027-03-01',
);
const occurredAtArbitrary = fc
  .tuple(
    dateArbitrary,
    fc.constantFrom('00:00', '23:59'),
    fc.constantFrom('+01:00', '+13:45', '-08:00'),
  )
  .map(([date, time, offset]) => `${date}T${time}:00${offset}`);

function createMovementArbitrary(type: MovementType): fc.Arbitrary<Movement> {
  const {referenceKind, categoryKind} = MOVEMENT_RULES[type];
  return fc
    .record({
      amount: fc.oneof(
        fc.constantFrom(100, 200),
        fc.integer({min: 1, max: 99_999_999_999}),
      ),
      quantity: fc.constantFrom(
        '0.1',
        '0.2',
        '0.3',
        '1',
        '0.33333333',
        '5000.00000001',
      ),
      unitPrice: fc.constantFrom('1', '3.333333', '61234.567890123456'),
      fee: fc.option(fc.integer({min: 0, max: 500})),
      occurredAt: occurredAtArbitrary,
      note: fc.constantFrom(null, 'Café', 'cafeteria', '100% wool'),
      referenceIndex: fc.constantFrom(0, 0, 1),
    })
    .map(({amount, quantity, unitPrice, fee, referenceIndex, ...details}) => {
      const ids =
        referenceKind &&
        REFERENCE_IDS[
          referenceKind === 'category' ? categoryKind : referenceKind
        ];
      const fields = {
        ...details,
        ...(ids && {[REFERENCE_FIELDS[referenceKind]]: ids[referenceIndex]}),
      };
      return isTradeType(type)
        ? buildTrade(type, quantity, unitPrice, {
            ...fields,
            fee: acceptsFee(type) ? fee : null,
          })
        : buildMovement(type, amount, fields);
    });
}

/** A movement that is valid alone. Trades are twice as frequent as the rest. */
export const movementArbitrary = fc.oneof(
  ...[...MOVEMENT_TYPES, ...MOVEMENT_TYPES.filter(isTradeType)].map(
    createMovementArbitrary,
  ),
);

export const filterArbitrary: fc.Arbitrary<MovementFilter> = fc.record(
  {
    types: fc.subarray(MOVEMENT_TYPES),
    reference: fc.constantFrom(
      {kind: 'category', id: 'groceries'},
      {kind: 'goal', id: 'trip'},
      {kind: 'asset', id: 'btc'},
      {kind: 'direction', id: 'fund'},
    ),
    range: fc.tuple(dateArbitrary, dateArbitrary).map(dates => {
      const [from, to] = [...dates].sort();
      return {from: from!, to: to!};
    }),
    searchText: fc.constantFrom('', 'CAFE', '%'),
  },
  {requiredKeys: []},
);
