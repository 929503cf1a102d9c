import {getInstant, getLocalDate} from '@ledger/dates';
import type {Movement} from '@ledger/entities';
import {toSearchKey} from '@ledger/text';
import type {LedgerWriter} from '@services/repository';
import {createPlaceholders, type SqlDriver, type SqlValue} from '../sqlDriver';
import {REFERENCE_COLUMNS} from './conditions';

/** Keeps a statement well below SQLite's limit of 32,766 parameters. */
const ROWS_PER_STATEMENT = 250;

const COLUMN_VALUES: Record<string, (movement: Movement) => SqlValue> = {
  id: movement => movement.id,
  type: movement => movement.type,
  amount: movement => movement.amount,
  occurred_at: movement => movement.occurredAt,
  local_date: movement => getLocalDate(movement.occurredAt),
  instant: movement => getInstant(movement.occurredAt),
  note: movement => movement.note,
  search_key: movement => movement.note && toSearchKey(movement.note),
  category_id: movement => movement.categoryId,
  goal_id: movement => movement.goalId,
  asset_id: movement => movement.assetId,
  direction_id: movement => movement.directionId,
  quantity: movement => movement.quantity,
  unit_price: movement => movement.unitPrice,
  fee: movement => movement.fee,
  created_at: movement => movement.createdAt,
  updated_at: movement => movement.updatedAt,
};
const VALUE_GETTERS = Object.values(COLUMN_VALUES);
const COLUMN_LIST = `(${Object.keys(COLUMN_VALUES).join(', ')})`;
const ROW_PLACEHOLDERS = `(${createPlaceholders(VALUE_GETTERS.length)})`;

function toRowValues(movement: Movement): SqlValue[] {
  return VALUE_GETTERS.map(getValue => getValue(movement));
}

function splitIntoChunks<T>(items: readonly T[]): T[][] {
  const chunks: T[][] = [];
  for (let start = 0; start < items.length; start += ROWS_PER_STATEMENT) {
    chunks.push(items.slice(start, start + ROWS_PER_STATEMENT));
  }
  return chunks;
}

export function createMovementWriteQueries(driver: SqlDriver) {
  return {
    async insertMovements(movements) {
      for (const chunk of splitIntoChunks(movements)) {
        await driver.execute(
          `INSERT INTO movements ${COLUMN_LIST}
           VALUES ${chunk.map(() => ROW_PLACEHOLDERS).join(', ')}`,
          chunk.flatMap(toRowValues),
        );
      }
    },

    async updateMovement(movement) {
      await driver.execute(
        `UPDATE movements SET ${COLUMN_LIST} = ${ROW_PLACEHOLDERS} WHERE id = ?`,
        [...toRowValues(movement), movement.id],
      );
    },

    async deleteMovements(ids) {
      for (const chunk of splitIntoChunks(ids)) {
        await driver.execute(
          `DELETE FROM movements WHERE id IN (${createPlaceholders(chunk.length)})`,
          chunk,
        );
      }
    },

    async deleteMovementsByReference({kind, id}) {
      await driver.execute(
        `DELETE FROM movements WHERE ${REFERENCE_COLUMNS[kind]} = ?`,
        [id],
      );
    },
  } satisfies Partial<LedgerWriter>;
}
