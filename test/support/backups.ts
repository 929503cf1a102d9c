import type {LedgerSnapshot} from '@ledger/entities';
import {createBackupText} from '@services/backupExport';
import {pickBackupFile, validateBackupText} from '@services/backupImport';
import type {ServiceDependencies} from '@services/dependencies';
import {readSettings} from '@services/settings';
import {createPickedFile} from '../fakes/fakeFileAccess';
import {
  buildLedger,
  buildMovement,
  buildTrade,
  buildZoneRecords,
} from './builders';
import {readSnapshot} from './snapshot';
import {
  createTestDependencies,
  type TestDependencies,
  type TestOptions,
} from './testDependencies';

export const EXPORTED_AT = '2027-03-12T08:30:00.000Z';

/** One movement in each zone. The balance is 1,073.50. */
export function buildMixedLedger(): LedgerSnapshot {
  return buildLedger({
    ...buildZoneRecords(),
    movements: [
      buildMovement('income', 2000_00, {id: 'pay'}),
      buildMovement('expense', 24_50, {id: 'shop', note: 'Café ☕'}),
      buildMovement('save_in', 300_00, {id: 'deposit'}),
      buildTrade('crypto_buy', '0.5', '1000', {id: 'buy', fee: 2_00}),
      buildMovement('invest_in', 100_00, {id: 'contribution'}),
    ],
  });
}

/** Returns the file that another phone, set up with `options`, exports. */
export async function buildBackupText(
  options: TestOptions = {},
): Promise<string> {
  const dependencies = await createTestDependencies({
    ledger: buildMixedLedger(),
    ...options,
  });
  return createBackupText(dependencies, EXPORTED_AT);
}

/** Picks and validates `content` as the app does. */
export async function readBackupFile(
  dependencies: TestDependencies,
  content: string | Uint8Array,
) {
  dependencies.fileAccess.fileToPick = createPickedFile('backup.json', content);
  const file = await pickBackupFile(dependencies);
  return validateBackupText(file!.text);
}

/** Sets the value at a path such as "movements.1.amount". Undefined removes it. */
export function setJsonValue(
  json: string,
  path: string,
  value: unknown,
): string {
  const root = JSON.parse(json);
  const keys = path.split('.');
  const lastKey = keys.pop()!;
  keys.reduce((parent, key) => parent[key], root)[lastKey] = value;
  return JSON.stringify(root);
}

/** Returns the records, the settings and the cached figures, for comparison. */
export function readStoredData(dependencies: ServiceDependencies) {
  return dependencies.repository.read(async reader => ({
    ledger: await readSnapshot(reader),
    settings: await readSettings(dependencies, reader),
    positions: await reader.getPositions(),
    sums: new Map(
      (await reader.sumMovements({})).map(sum => [
        `${sum.type} ${sum.referenceId}`,
        sum,
      ]),
    ),
  }));
}
