import type {IsoDate, IsoMonth} from '@ledger/dates';
import type {
  Catalog,
  Category,
  CryptoAsset,
  Direction,
  Goal,
  Movement,
  ReminderSchedule,
} from '@ledger/entities';
import type {Position} from '@ledger/holdings';
import type {MovementFilter} from '@ledger/movementFilter';
import type {Reference, TypedAmount} from '@ledger/movementTypes';
import type {DateRange} from '@ledger/periods';
import type {MovementSum} from '@ledger/totals';

/** The sort key of the last movement of a page. */
export interface MovementCursor {
  localDate: IsoDate;
  instant: number;
  sequence: number;
}

export interface PageRequest {
  limit: number;
  cursor?: MovementCursor | null;
}

export interface MovementPage {
  movements: Movement[];
  /** Null on the last page. */
  nextCursor: MovementCursor | null;
}

export interface MonthlySum extends MovementSum {
  month: IsoMonth;
}

export interface DailySum extends TypedAmount {
  date: IsoDate;
}

/** Incomes or expenses with the same category, amount and note. */
export interface RepeatedMovement extends Pick<
  Movement,
  'type' | 'amount' | 'note'
> {
  categoryId: string;
  movementCount: number;
}

export interface LedgerReader {
  /** Categories are in sort order; the other records in creation order. */
  getCatalog(): Promise<Catalog>;
  getMovement(id: string): Promise<Movement | null>;
  /** Newest first: by local date, then instant, then entry order. */
  listMovements(
    filter: MovementFilter,
    page: PageRequest,
  ): Promise<MovementPage>;
  /** Oldest entry first. Pass the previous page's cursor to continue. */
  listMovementsInEntryOrder(page: PageRequest): Promise<MovementPage>;
  /** The local dates of the first and the last movement. Null without any. */
  getMovementDateRange(): Promise<DateRange | null>;
  /** In entry order. `fromDate` leaves out trades with an earlier local date. */
  listTrades(assetId: string, fromDate?: IsoDate): Promise<Movement[]>;
  /** Most repeated first, then most recent. Archived categories are left out. */
  listRepeatedMovements(
    range: DateRange,
    limit: number,
  ): Promise<RepeatedMovement[]>;
  /** One sum for each type and reference that has a match, in no given order. */
  sumMovements(filter: MovementFilter): Promise<MovementSum[]>;
  /** One sum for each month, type and reference. Both months are inclusive. */
  sumMovementsByMonth(from: IsoMonth, to: IsoMonth): Promise<MonthlySum[]>;
  /** One sum for each date and type. Reads every match, so keep `range` short. */
  sumMovementsByDay(filter: MovementFilter): Promise<DailySum[]>;
  /** Keyed by asset id. An asset that never had a trade may be absent. */
  getPositions(): Promise<Map<string, Position>>;
  /** Earliest first. */
  listReminderSchedules(): Promise<ReminderSchedule[]>;
  /** The settings JSON that was committed but may not be in the settings store. */
  getPendingSettings(): Promise<string | null>;
}

/** `put` methods insert a record, or update the one with the same id. */
export interface LedgerWriter extends LedgerReader {
  putCategory(category: Category): Promise<void>;
  putGoal(goal: Goal): Promise<void>;
  putAsset(asset: CryptoAsset): Promise<void>;
  putDirection(direction: Direction): Promise<void>;
  putPosition(assetId: string, position: Position): Promise<void>;
  /** Rejects while a movement refers to the record. */
  deleteRecord(reference: Reference): Promise<void>;
  insertMovements(movements: readonly Movement[]): Promise<void>;
  /** The movement keeps its index in the entry order. */
  updateMovement(movement: Movement): Promise<void>;
  deleteMovements(ids: readonly string[]): Promise<void>;
  deleteMovementsByReference(reference: Reference): Promise<void>;
  replaceReminderSchedules(
    schedules: readonly ReminderSchedule[],
  ): Promise<void>;
  setPendingSettings(settingsJson: string | null): Promise<void>;
  /** Deletes every record, the reminder schedules and the pending settings. */
  deleteAll(): Promise<void>;
}

/**
 * Calls run one at a time, so a callback sees one consistent state. A callback
 * must use the reader or writer that it is given: a nested call deadlocks.
 */
export interface Repository {
  /** Connects and migrates. Safe to call again. */
  open(): Promise<void>;
  read<T>(callback: (reader: LedgerReader) => Promise<T>): Promise<T>;
  /** One transaction, rolled back if the callback rejects. */
  write<T>(callback: (writer: LedgerWriter) => Promise<T>): Promise<T>;
  /** Rebuilds the storage file, so that no deleted content remains in it. */
  compact(): Promise<void>;
}
