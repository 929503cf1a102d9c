import type {Catalog, Movement, ReminderSchedule} from '@ledger/entities';
import type {Position} from '@ledger/holdings';

export interface MovementRow {
  sequence: number;
  movement: Movement;
}

/** A writer replaces these collections and never mutates them. */
export interface MemoryState extends Catalog {
  rows: MovementRow[];
  positions: Map<string, Position>;
  reminderSchedules: ReminderSchedule[];
  pendingSettings: string | null;
}

export function createEmptyState(): MemoryState {
  return {
    categories: [],
    goals: [],
    assets: [],
    directions: [],
    rows: [],
    positions: new Map(),
    reminderSchedules: [],
    pendingSettings: null,
  };
}
