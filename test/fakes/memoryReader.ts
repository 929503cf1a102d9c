import {getInstant, getIsoMonth, getLocalDate} from '@ledger/dates';
import type {Movement} from '@ledger/entities';
import type {MovementFilter} from '@ledger/movementFilter';
import {getReference} from '@ledger/movementTypes';
import {toSearchKey} from '@ledger/text';
import type {MovementSum} from '@ledger/totals';
import type {
  LedgerReader,
  MovementCursor,
  MovementPage,
} from '@services/repository';
import type {MemoryState, MovementRow} from './memoryState';

type Group = [MovementRow, ...MovementRow[]];

function matchesFilter(movement: Movement, filter: MovementFilter): boolean {
  const {types = [], reference, range, searchText = ''} = filter;
  const date = getLocalDate(movement.occurredAt);
  return (
    (types.length === 0 || types.includes(movement.type)) &&
    (!reference || getReference(movement)?.id === reference.id) &&
    (!range || (date >= range.from && date <= range.to)) &&
    toSearchKey(movement.note ?? '').includes(toSearchKey(searchText.trim()))
  );
}

function toCursor({movement, sequence}: MovementRow): MovementCursor {
  const {occurredAt} = movement;
  return {
    localDate: getLocalDate(occurredAt),
    instant: getInstant(occurredAt),
    sequence,
  };
}

function compareCursors(left: MovementCursor, right: MovementCursor): number {
  return (
    left.localDate.localeCompare(right.localDate) ||
    left.instant - right.instant ||
    left.sequence - right.sequence
  );
}

function toPage(rows: MovementRow[], limit: number): MovementPage {
  const lastRow = rows[limit - 1];
  return {
    movements: rows.slice(0, limit).map(row => ({...row.movement})),
    nextCursor: lastRow && rows.length > limit ? toCursor(lastRow) : null,
  };
}

function groupRows(
  rows: MovementRow[],
  getKey: (movement: Movement) => unknown[],
): Group[] {
  const groups = new Map<string, Group>();
  for (const row of rows) {
    const key = JSON.stringify(getKey(row.movement));
    const group = groups.get(key);
    if (group) {
      group.push(row);
    } else {
      groups.set(key, [row]);
    }
  }
  return [...groups.values()];
}

function getSumKey(movement: Movement): unknown[] {
  return [movement.type, getReference(movement)?.id];
}

function getMonth(movement: Movement): string {
  return getIsoMonth(getLocalDate(movement.occurredAt));
}

function sumGroup(group: Group): MovementSum {
  const [{movement: first}] = group;
  return {
    type: first.type,
    referenceId: getReference(first)?.id ?? null,
    amount: group.reduce((total, row) => total + row.movement.amount, 0),
    fee: group.reduce((total, row) => total + (row.movement.fee ?? 0), 0),
    movementCount: group.length,
  };
}

function compareRepeats(left: Group, right: Group): number {
  const compareMaximum = (key: 'instant' | 'sequence') =>
    Math.max(...right.map(row => toCursor(row)[key])) -
    Math.max(...left.map(row => toCursor(row)[key]));
  return (
    right.length - left.length ||
    compareMaximum('instant') ||
    compareMaximum('sequence')
  );
}

export function createMemoryReader(state: MemoryState): LedgerReader {
  const filterRows = (filter: MovementFilter) =>
    state.rows.filter(row => matchesFilter(row.movement, filter));
  const isActiveCategory = (id: string | null) =>
    state.categories.some(category => category.id === id && !category.archived);

  return {
    getCatalog: async () => ({
      categories: [...state.categories].sort(
        (left, right) => left.sortOrder - right.sortOrder,
      ),
      goals: [...state.goals],
      assets: [...state.assets],
      directions: [...state.directions],
    }),

    getMovement: async id =>
      state.rows.find(row => row.movement.id === id)?.movement ?? null,

    listMovements: async (filter, {limit, cursor}) =>
      toPage(
        filterRows(filter)
          .filter(row => !cursor || compareCursors(toCursor(row), cursor) < 0)
          .sort((left, right) =>
            compareCursors(toCursor(right), toCursor(left)),
          ),
        limit,
      ),

    listMovementsInEntryOrder: async ({limit, cursor}) =>
      toPage(
        state.rows.filter(row => row.sequence > (cursor?.sequence ?? 0)),
        limit,
      ),

    getMovementDateRange: async () => {
      const dates = state.rows.map(row => toCursor(row).localDate).sort();
      const [from, to] = [dates[0], dates[dates.length - 1]];
      return from && to ? {from, to} : null;
    },

    listTrades: async (id, fromDate = '') =>
      filterRows({reference: {kind: 'asset', id}})
        .map(row => row.movement)
        .filter(trade => getLocalDate(trade.occurredAt) >= fromDate),

    listRepeatedMovements: async (range, limit) =>
      groupRows(
        filterRows({types: ['income', 'expense'], range}),
        ({categoryId, amount, note}) => [categoryId, amount, note],
      )
        .filter(
          group =>
            group.length > 1 && isActiveCategory(group[0].movement.categoryId),
        )
        .sort(compareRepeats)
        .slice(0, limit)
        .map(group => {
          const {type, categoryId, amount, note} = group[0].movement;
          return {
            type,
            categoryId: categoryId as string,
            amount,
            note,
            movementCount: group.length,
          };
        }),

    sumMovements: async filter =>
      groupRows(filterRows(filter), getSumKey).map(sumGroup),

    sumMovementsByMonth: async (from, to) =>
      groupRows(state.rows, movement => [
        getMonth(movement),
        getSumKey(movement),
      ])
        .map(group => ({
          month: getMonth(group[0].movement),
          ...sumGroup(group),
        }))
        .filter(({month}) => month >= from && month <= to),

    sumMovementsByDay: async filter =>
      groupRows(filterRows(filter), ({occurredAt, type}) => [
        getLocalDate(occurredAt),
        type,
      ]).map(group => {
        const {type, amount, fee} = sumGroup(group);
        return {date: toCursor(group[0]).localDate, type, amount, fee};
      }),

    getPositions: async () => new Map(state.positions),

    listReminderSchedules: async () =>
      [...state.reminderSchedules].sort(
        (left, right) =>
          left.nextFire.localeCompare(right.nextFire) ||
          left.notificationId.localeCompare(right.notificationId),
      ),

    getPendingSettings: async () => state.pendingSettings,
  };
}
