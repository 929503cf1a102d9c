import fc from 'fast-check';
import en from '@i18n/locales/en/ledger.json';
import {BackupError} from '@ledger/backup/backupErrors';
import {createBackupText, exportBackup} from '@services/backupExport';
import {importBackup, validateBackupText} from '@services/backupImport';
import {eraseAllData} from '@services/dataReplacement';
import {
  buildBackupText,
  buildMixedLedger,
  EXPORTED_AT,
  readBackupFile,
  readStoredData,
  setJsonValue,
} from '../support/backups';
import {ledgerArbitrary, settingsArbitrary} from '../support/ledgerArbitraries';
import {openSqliteRepository} from '../support/sqlite';
import {createTestDependencies} from '../support/testDependencies';

const SEED = 20270314;

it('returns every field of any ledger after export, erase and import', async () => {
  const repository = await openSqliteRepository();

  await fc.assert(
    fc.asyncProperty(
      ledgerArbitrary,
      settingsArbitrary,
      async (ledger, settings) => {
        const dependencies = await createTestDependencies({
          repository,
          ledger,
          settings,
        });
        await exportBackup(dependencies);
        const before = await readStoredData(dependencies);

        await eraseAllData(dependencies, en.presetCategories);
        const {text} = dependencies.fileAccess.savedFiles[0]!;
        await importBackup(
          dependencies,
          await readBackupFile(dependencies, text),
        );

        expect(await readStoredData(dependencies)).toEqual({...before, ledger});
      },
    ),
    {seed: SEED, numRuns: 60},
  );
});

describe('a mutated file is rejected without a change, or else imports exactly as read', () => {
  let cleanText: string;

  beforeAll(async () => {
    cleanText = await buildBackupText();
  });

  async function assertMutationsAreSafe(
    mutatedFile: fc.Arbitrary<string | Uint8Array>,
  ) {
    const repository = await openSqliteRepository();
    const outcomes = new Set<string>();

    await fc.assert(
      fc.asyncProperty(mutatedFile, async content => {
        const dependencies = await createTestDependencies({
          repository,
          ledger: buildMixedLedger(),
        });
        const before = await readStoredData(dependencies);

        const result = await readBackupFile(dependencies, content).catch(
          error => error,
        );

        expect(await readStoredData(dependencies)).toEqual(before);
        if (result instanceof Error) {
          expect(result).toBeInstanceOf(BackupError);
          outcomes.add('rejected');
          return;
        }
        await importBackup(dependencies, result);
        const reread = await validateBackupText(
          await createBackupText(dependencies, EXPORTED_AT),
        );
        // An import orders the categories by sortOrder, which may have mutated.
        const categories = expect.arrayContaining(result.ledger.categories);
        expect(reread.ledger).toEqual({...result.ledger, categories});
        outcomes.add('imported');
      }),
      {seed: SEED, numRuns: 250},
    );

    expect(outcomes).toEqual(new Set(['rejected', 'imported']));
  }

  function listJsonPaths(value: unknown, prefix = ''): string[] {
    return typeof value === 'object' && value !== null
      ? Object.entries(value).flatMap(([key, child]) => [
          prefix + key,
          ...listJsonPaths(child, `${prefix}${key}.`),
        ])
      : [];
  }

  it('when bytes are replaced, inserted or removed', async () => {
    const bytes = Buffer.from(cleanText);

    await assertMutationsAreSafe(
      fc
        .tuple(
          fc.noBias(fc.nat(bytes.length)),
          fc.nat(2),
          fc.uint8Array({maxLength: 2}),
        )
        .map(([offset, removedCount, inserted]) =>
          Buffer.concat([
            bytes.subarray(0, offset),
            inserted,
            bytes.subarray(offset + removedCount),
          ]),
        ),
    );
  });

  it('when any value is replaced or removed', async () => {
    const paths = listJsonPaths(JSON.parse(cleanText));
    const value = fc.oneof(
      fc.jsonValue({maxDepth: 1}),
      fc.constantFrom<unknown>(
        undefined,
        -1,
        0,
        2 ** 53,
        '',
        'salary',
        'trip',
        'btc',
        '__proto__',
        'crypto_sell',
        'save_out',
      ),
    );

    await assertMutationsAreSafe(
      fc
        .tuple(fc.noBias(fc.constantFrom(...paths)), value)
        .map(([path, replacement]) =>
          setJsonValue(cleanText, path, replacement),
        ),
    );
  });
});
