import type {MovementType} from '@ledger/movementTypes';

type SegmentType = Exclude<MovementType, `${string}_opening`>;

interface TypeGroup {
  /** The segments. A zone's first one is its deposit. */
  types: readonly [SegmentType, ...SegmentType[]];
  /** What the deposit becomes with "I already had this". */
  openingType?: MovementType;
}

const CASH_FLOW_GROUP: TypeGroup = {types: ['expense', 'income', 'refund']};

const TYPE_GROUPS: readonly TypeGroup[] = [
  CASH_FLOW_GROUP,
  {types: ['adjust_in', 'adjust_out']},
  {types: ['save_in', 'save_out'], openingType: 'save_opening'},
  {types: ['crypto_buy', 'crypto_sell'], openingType: 'crypto_opening'},
  {types: ['invest_in', 'invest_out'], openingType: 'invest_opening'},
];

export function getTypeGroup(type: MovementType): TypeGroup {
  return (
    TYPE_GROUPS.find(group =>
      [...group.types, group.openingType].includes(type),
    ) ?? CASH_FLOW_GROUP
  );
}

/** An opening amount is shown under its zone's deposit segment. */
export function getSegmentType(type: MovementType): SegmentType {
  const {types} = getTypeGroup(type);
  return types.find(segmentType => segmentType === type) ?? types[0];
}
