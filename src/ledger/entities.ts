import type {IsoDate, OccurredAt} from './dates';
import type {DecimalString} from './decimal';
import type {Hundredths} from './money';
import type {MovementType} from './movementTypes';

export const CATEGORY_KINDS = ['income', 'expense'] as const;
export type CategoryKind = (typeof CATEGORY_KINDS)[number];

export const DIRECTION_CATEGORIES = [
  'stocks',
  'funds',
  'real_estate',
  'business',
  'education',
  'other',
] as const;
export type DirectionCategory = (typeof DIRECTION_CATEGORIES)[number];

export interface Category {
  id: string;
  kind: CategoryKind;
  name: string;
  icon: string;
  sortOrder: number;
  archived: boolean;
  /** Identifies a built-in category after a rename and in any language. */
  presetKey: string | null;
}

/** The status is derived from the saved amount: see `getGoalStatus`. */
export interface Goal {
  id: string;
  name: string;
  target: Hundredths;
  deadline: IsoDate | null;
  color: string;
  archived: boolean;
  createdAt: string;
}

export interface CryptoAsset {
  id: string;
  symbol: string;
  name: string;
  manualPrice: DecimalString | null;
  manualPriceAt: OccurredAt | null;
  createdAt: string;
}

export interface Direction {
  id: string;
  name: string;
  category: DirectionCategory;
  purpose: string;
  notes: string;
  archived: boolean;
  createdAt: string;
}

export interface Movement {
  id: string;
  type: MovementType;
  amount: Hundredths;
  occurredAt: OccurredAt;
  note: string | null;
  categoryId: string | null;
  goalId: string | null;
  assetId: string | null;
  directionId: string | null;
  quantity: DecimalString | null;
  unitPrice: DecimalString | null;
  fee: Hundredths | null;
  createdAt: string;
  updatedAt: string;
}

export interface ReminderSchedule {
  kind: 'daily' | 'weekly';
  notificationId: string;
  nextFire: string;
}

/** Every record that a movement can refer to, archived ones included. */
export interface Catalog {
  categories: Category[];
  goals: Goal[];
  assets: CryptoAsset[];
  directions: Direction[];
}

/** The whole ledger. `movements` are in entry order. */
export interface LedgerSnapshot extends Catalog {
  movements: Movement[];
}
