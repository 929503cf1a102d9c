import fc from 'fast-check';
import type {Movement} from '@ledger/entities';
import type {MovementFilter} from '@ledger/movementFilter';
import type {LedgerReader, MovementCursor} from '@services/repository';
import {writeSnapshot} from '@services/snapshot';
import {createMemoryRepository} from '../fakes/memoryRepository';
import {buildLedger} from '../support/builders';
import {
  filterArbitrary,
  movementArbitrary,
  REFERENCED_RECORDS,
} from '../support/movementArbitraries';
import {openSqliteRepository} from '../support/sqlite';

type Read = (reader: LedgerReader, filter: MovementFilter) => Promise<unknown>;

function sortRows(rows: object[]): string[] {
  return rows.map(row => JSON.stringify(Object.entries(row).sort())).sort();
}

async function listAllPages(reader: LedgerReader, filter: MovementFilter) {
  const pages: Movement[][] = [];
  let cursor: MovementCursor | null = null;
  do {
    const page = await reader.listMovements(filter, {limit: 7, cursor});
    pages.push(page.movements);
    cursor = page.nextCursor;
  } while (cursor);
  return pages;
}

it.each<[string, Read]>([
  ['pages', listAllPages],
  [
    'sums',
    async (reader, filter) => sortRows(await reader.sumMovements(filter)),
  ],
  [
    'daily sums',
    async (reader, filter) => sortRows(await reader.sumMovementsByDay(filter)),
  ],
  [
    'monthly sums',
    async reader =>
      sortRows(await reader.sumMovementsByMonth('2027-01', '2027-02')),
  ],
  [
    'repeats',
    reader =>
      reader.listRepeatedMovements({from: '2027-01-01', to: '2027-02-28'}, 4),
  ],
])('gives the same %s from SQLite as from a plain scan', (_name, read) => {
  const property = fc.asyncProperty(
    fc.array(movementArbitrary, {minLength: 150, maxLength: 150}),
    fc.array(filterArbitrary, {minLength: 15, maxLength: 15}),
    async (movements, filters) => {
      const results = [];
      for (const repository of [
        await openSqliteRepository(),
        createMemoryRepository(),
      ]) {
        await repository.write(async writer => {
          await writeSnapshot(writer, buildLedger(REFERENCED_RECORDS));
          await writer.insertMovements(movements);
        });
        results.push(
          await Promise.all(
            filters.map(filter =>
              repository.read(reader => read(reader, filter)),
            ),
          ),
        );
      }
      expect(results[0]).toEqual(results[1]);
    },
  );
  return fc.assert(property, {seed: 21, numRuns: 8, endOnFailure: true});
});
