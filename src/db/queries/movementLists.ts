import type {Movement} from '@ledger/entities';
import type {MovementFilter} from '@ledger/movementFilter';
import type {DateRange} from '@ledger/periods';
import type {
  LedgerReader,
  MovementCursor,
  MovementPage,
  RepeatedMovement,
} from '@services/repository';
import type {SqlDriver} from '../sqlDriver';
import {
  buildContentConditions,
  buildTypeConditions,
  createFragment,
  getMatchingTypes,
  joinConditions,
  joinFragments,
  type SqlFragment,
} from './conditions';

const MOVEMENT_COLUMNS = `id, type, amount, occurred_at AS occurredAt, note,
  category_id AS categoryId, goal_id AS goalId, asset_id AS assetId,
  direction_id AS directionId, quantity, unit_price AS unitPrice, fee,
  created_at AS createdAt, updated_at AS updatedAt`;

const SELECT_PAGE_ROWS = `SELECT ${MOVEMENT_COLUMNS},
  local_date AS localDate, instant, sequence FROM movements`;

type PageRow = Movement & MovementCursor;

function splitPageRow({localDate, instant, sequence, ...movement}: PageRow) {
  return {movement, cursor: {localDate, instant, sequence}};
}

/** `rows` holds one row beyond `limit` if another page follows. */
function toPage(rows: PageRow[], limit: number): MovementPage {
  const entries = rows.slice(0, limit).map(splitPageRow);
  return {
    movements: entries.map(entry => entry.movement),
    nextCursor:
      rows.length > limit ? (entries[limit - 1]?.cursor ?? null) : null,
  };
}

function buildDateBounds(
  {range}: MovementFilter,
  cursor?: MovementCursor | null,
): SqlFragment[] {
  const bounds = range ? [createFragment('local_date >= ?', range.from)] : [];
  // Given two upper bounds, SQLite may seek to the looser one and scan from it.
  if (cursor) {
    bounds.push(
      createFragment(
        '(local_date, instant, sequence) < (?, ?, ?)',
        cursor.localDate,
        cursor.instant,
        cursor.sequence,
      ),
    );
  } else if (range) {
    bounds.push(createFragment('local_date <= ?', range.to));
  }
  return bounds;
}

function buildPageSelect(conditions: SqlFragment[]): SqlFragment {
  const {sql, parameters} = joinConditions(conditions);
  return {sql: `${SELECT_PAGE_ROWS} WHERE ${sql}`, parameters};
}

export function createMovementListQueries(driver: SqlDriver) {
  return {
    async getMovement(id) {
      const [movement] = await driver.execute<Movement>(
        `SELECT ${MOVEMENT_COLUMNS} FROM movements WHERE id = ?`,
        [id],
      );
      return movement ?? null;
    },

    async listMovements(filter, {limit, cursor}) {
      const conditions = [
        ...buildContentConditions(filter),
        ...buildDateBounds(filter, cursor),
      ];
      // SQLite merges one ordered index scan for each type, whereas
      // `type IN (…)` would sort every match.
      const selects = getMatchingTypes(filter)?.map(type =>
        buildPageSelect([createFragment('type = ?', type), ...conditions]),
      ) ?? [buildPageSelect(conditions)];
      if (selects.length === 0) {
        return toPage([], limit);
      }
      const {sql, parameters} = joinFragments(selects, ' UNION ALL ');
      const rows = await driver.execute<PageRow>(
        `${sql} ORDER BY localDate DESC, instant DESC, sequence DESC LIMIT ?`,
        [...parameters, limit + 1],
      );
      return toPage(rows, limit);
    },

    async listMovementsInEntryOrder({limit, cursor}) {
      const rows = await driver.execute<PageRow>(
        `${SELECT_PAGE_ROWS} WHERE sequence > ? ORDER BY sequence LIMIT ?`,
        [cursor?.sequence ?? 0, limit + 1],
      );
      return toPage(rows, limit);
    },

    async getMovementDateRange() {
      // SQLite seeks the index only for a lone min() or max().
      const [range] = await driver.execute<DateRange>(
        `SELECT (SELECT min(local_date) FROM movements) AS "from",
           (SELECT max(local_date) FROM movements) AS "to"
         WHERE EXISTS (SELECT 1 FROM movements)`,
      );
      return range ?? null;
    },

    listTrades(assetId, fromDate = '') {
      const filter = {reference: {kind: 'asset', id: assetId}} as const;
      const {sql, parameters} = joinConditions([
        ...buildContentConditions(filter),
        ...buildTypeConditions(filter),
        createFragment('local_date >= ?', fromDate),
      ]);
      return driver.execute<Movement>(
        `SELECT ${MOVEMENT_COLUMNS}
         FROM movements INDEXED BY movements_by_asset_id
         WHERE ${sql} ORDER BY sequence`,
        parameters,
      );
    },

    listRepeatedMovements: ({from, to}, limit) =>
      driver.execute<RepeatedMovement>(
        `SELECT type, category_id AS categoryId, amount, note,
           count(*) AS movementCount
         FROM movements INDEXED BY movements_by_type
         WHERE type IN ('income', 'expense') AND local_date BETWEEN ? AND ?
         GROUP BY amount, category_id, note
         HAVING count(*) > 1
           AND category_id IN (SELECT id FROM categories WHERE NOT archived)
         ORDER BY count(*) DESC, max(instant) DESC, max(sequence) DESC
         LIMIT ?`,
        [from, to, limit],
      ),
  } satisfies Partial<LedgerReader>;
}
