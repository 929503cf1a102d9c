import type {Movement} from '@ledger/entities';
import {getReference} from '@ledger/movementTypes';
import {toNameKey} from '@ledger/text';
import type {LedgerWriter} from '@services/repository';
import {createMemoryReader} from './memoryReader';
import {createEmptyState, type MemoryState} from './memoryState';

function putRecord<T extends {id: string}>(records: T[], record: T): T[] {
  return records.some(({id}) => id === record.id)
    ? records.map(stored => (stored.id === record.id ? {...record} : stored))
    : [...records, {...record}];
}

function assertUnique(description: string, keys: string[]): void {
  if (new Set(keys).size !== keys.length) {
    throw new Error(`Unique constraint failed: ${description}`);
  }
}

export function createMemoryWriter(state: MemoryState): LedgerWriter {
  function assertForeignKeys(): void {
    const {categories, goals, assets, directions} = state;
    const ids = new Set(
      [...categories, ...goals, ...assets, ...directions].map(({id}) => id),
    );
    for (const {movement} of state.rows) {
      const reference = getReference(movement);
      if (reference && !ids.has(reference.id)) {
        throw new Error(
          `Foreign key constraint failed: movement ${movement.id}`,
        );
      }
    }
  }

  function deleteRows(shouldDelete: (movement: Movement) => boolean): void {
    state.rows = state.rows.filter(row => !shouldDelete(row.movement));
  }

  return {
    ...createMemoryReader(state),

    async putCategory(category) {
      state.categories = putRecord(state.categories, category);
      assertUnique(
        'category name',
        state.categories.map(({kind, name}) => kind + toNameKey(name)),
      );
    },
    async putGoal(goal) {
      state.goals = putRecord(state.goals, goal);
    },
    async putAsset(asset) {
      state.assets = putRecord(state.assets, asset);
      assertUnique(
        'asset symbol',
        state.assets.map(({symbol}) => symbol),
      );
    },
    async putDirection(direction) {
      state.directions = putRecord(state.directions, direction);
    },
    async putPosition(assetId, position) {
      state.positions = new Map(state.positions).set(assetId, position);
    },
    async deleteRecord({id}) {
      const isKept = (record: {id: string}) => record.id !== id;
      state.categories = state.categories.filter(isKept);
      state.goals = state.goals.filter(isKept);
      state.assets = state.assets.filter(isKept);
      state.directions = state.directions.filter(isKept);
      state.positions = new Map(
        [...state.positions].filter(([assetId]) => assetId !== id),
      );
      assertForeignKeys();
    },
    async insertMovements(movements) {
      const firstSequence = (state.rows.at(-1)?.sequence ?? 0) + 1;
      state.rows = state.rows.concat(
        movements.map((movement, index) => ({
          sequence: firstSequence + index,
          movement: {...movement},
        })),
      );
      assertUnique(
        'movement id',
        state.rows.map(row => row.movement.id),
      );
      assertForeignKeys();
    },
    async updateMovement(movement) {
      state.rows = state.rows.map(row =>
        row.movement.id === movement.id
          ? {...row, movement: {...movement}}
          : row,
      );
      assertForeignKeys();
    },
    async deleteMovements(ids) {
      const deletedIds = new Set(ids);
      deleteRows(({id}) => deletedIds.has(id));
    },
    async deleteMovementsByReference({id}) {
      deleteRows(movement => getReference(movement)?.id === id);
    },
    async replaceReminderSchedules(schedules) {
      state.reminderSchedules = [...schedules];
    },
    async setPendingSettings(settingsJson) {
      state.pendingSettings = settingsJson;
    },
    async deleteAll() {
      Object.assign(state, createEmptyState());
    },
  };
}
