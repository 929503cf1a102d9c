import type {Category, CryptoAsset, Direction, Goal} from '@ledger/entities';
import type {Position} from '@ledger/holdings';
import type {ReferenceKind} from '@ledger/movementTypes';
import {toNameKey} from '@ledger/text';
import type {LedgerWriter} from '@services/repository';
import type {SqlDriver} from '../sqlDriver';
import {upsertRow} from './upsertRow';

const TABLES: Record<ReferenceKind, string> = {
  category: 'categories',
  goal: 'goals',
  asset: 'assets',
  direction: 'directions',
};

type ArchivableRow<Entity> = Omit<Entity, 'archived'> & {archived: number};

function convertArchived<Row extends {archived: number}>(row: Row) {
  return {...row, archived: row.archived === 1};
}

export function createCatalogQueries(driver: SqlDriver) {
  return {
    async getCatalog() {
      const categories = await driver.execute<ArchivableRow<Category>>(
        `SELECT id, kind, name, icon, sort_order AS sortOrder, archived,
           preset_key AS presetKey
         FROM categories ORDER BY sort_order, sequence`,
      );
      const goals = await driver.execute<ArchivableRow<Goal>>(
        `SELECT id, name, target, deadline, color, archived,
           created_at AS createdAt
         FROM goals ORDER BY sequence`,
      );
      const assets = await driver.execute<CryptoAsset>(
        `SELECT id, symbol, name, manual_price AS manualPrice,
           manual_price_at AS manualPriceAt, created_at AS createdAt
         FROM assets ORDER BY sequence`,
      );
      const directions = await driver.execute<ArchivableRow<Direction>>(
        `SELECT id, name, category, purpose, notes, archived,
           created_at AS createdAt
         FROM directions ORDER BY sequence`,
      );
      return {
        categories: categories.map(convertArchived),
        goals: goals.map(convertArchived),
        assets,
        directions: directions.map(convertArchived),
      };
    },

    async getPositions() {
      const rows = await driver.execute<Position & {assetId: string}>(
        `SELECT asset_id AS assetId, quantity, bought_quantity AS boughtQuantity,
           bought_amount AS boughtAmount, last_trade_instant AS lastTradeInstant
         FROM positions`,
      );
      return new Map(rows.map(({assetId, ...position}) => [assetId, position]));
    },

    putCategory: category =>
      upsertRow(driver, 'categories', 'id', {
        id: category.id,
        kind: category.kind,
        name: category.name,
        name_key: toNameKey(category.name),
        icon: category.icon,
        sort_order: category.sortOrder,
        archived: Number(category.archived),
        preset_key: category.presetKey,
      }),

    putGoal: goal =>
      upsertRow(driver, 'goals', 'id', {
        id: goal.id,
        name: goal.name,
        target: goal.target,
        deadline: goal.deadline,
        color: goal.color,
        archived: Number(goal.archived),
        created_at: goal.createdAt,
      }),

    putAsset: asset =>
      upsertRow(driver, 'assets', 'id', {
        id: asset.id,
        symbol: asset.symbol,
        name: asset.name,
        manual_price: asset.manualPrice,
        manual_price_at: asset.manualPriceAt,
        created_at: asset.createdAt,
      }),

    putDirection: direction =>
      upsertRow(driver, 'directions', 'id', {
        id: direction.id,
        name: direction.name,
        category: direction.category,
        purpose: direction.purpose,
        notes: direction.notes,
        archived: Number(direction.archived),
        created_at: direction.createdAt,
      }),

    putPosition: (assetId, position) =>
      upsertRow(driver, 'positions', 'asset_id', {
        asset_id: assetId,
        quantity: position.quantity,
        bought_quantity: position.boughtQuantity,
        bought_amount: position.boughtAmount,
        last_trade_instant: position.lastTradeInstant,
      }),

    async deleteRecord({kind, id}) {
      await driver.execute(`DELETE FROM ${TABLES[kind]} WHERE id = ?`, [id]);
    },
  } satisfies Partial<LedgerWriter>;
}
