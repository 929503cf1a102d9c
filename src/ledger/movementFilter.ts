import type {MovementType, Reference} from './movementTypes';
import type {DateRange} from './periods';

/** Every given condition must hold. The empty filter matches all movements. */
export interface MovementFilter {
  /** An empty list matches every type. */
  types?: readonly MovementType[];
  reference?: Reference;
  range?: DateRange;
  /** Part of the note. Case and accents are ignored. */
  searchText?: string;
}
