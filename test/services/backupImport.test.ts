import {
  importBackup,
  pickBackupFile,
  validateBackupText,
} from '@services/backupImport';
import {loadSettings} from '@services/settings';
import {
  buildBackupText,
  buildMixedLedger,
  EXPORTED_AT,
  readBackupFile,
  readStoredData,
  setJsonValue,
} from '../support/backups';
import {buildGoal, buildMovement} from '../support/builders';
import {
  createTestDependencies,
  type TestDependencies,
} from '../support/testDependencies';

async function importFile(
  dependencies: TestDependencies,
  content: string | Uint8Array,
): Promise<void> {
  await importBackup(dependencies, await readBackupFile(dependencies, content));
}

describe('the file', () => {
  it.each<[string, (text: string) => string | Uint8Array]>([
    ['a BOM', text => `\ufeff${text}`],
    ['CRLF line endings', text => text.replaceAll('\n', '\r\n')],
    ['indentation', text => JSON.stringify(JSON.parse(text), null, '\t')],
    ['blank lines around it', text => `\n\n${text}\n\n`],
    ['escaped characters', text => text.replace('é', '\\u00e9')],
    ['UTF-16 encoding', text => Buffer.from(`\ufeff${text}`, 'utf16le')],
  ])('imports with %s like a clean one', async (_description, rewriteText) => {
    const dependencies = await createTestDependencies();

    await importFile(dependencies, rewriteText(await buildBackupText()));

    expect((await readStoredData(dependencies)).ledger).toEqual(
      buildMixedLedger(),
    );
  });

  it('is rejected in Latin-1 rather than imported with garbled notes', async () => {
    const text = setJsonValue(
      await buildBackupText(),
      'movements.1.note',
      'Café',
    );

    await expect(
      importFile(await createTestDependencies(), Buffer.from(text, 'latin1')),
    ).rejects.toMatchObject({problem: {code: 'invalidEncoding'}});
  });

  it('keeps a replacement character that the person typed', async () => {
    const movements = [buildMovement('income', 1_00, {note: 'Caf\ufffd'})];
    const dependencies = await createTestDependencies();

    await importFile(
      dependencies,
      await buildBackupText({ledger: {movements}}),
    );

    expect((await readStoredData(dependencies)).ledger.movements).toEqual(
      movements,
    );
  });

  it.each([
    ['tooLarge', 100_000_001],
    ['unreadable', 100_000_000],
  ])('is %s with %d bytes that cannot be read', async (code, byteCount) => {
    const dependencies = await createTestDependencies();
    dependencies.fileAccess.fileToPick = {
      name: 'backup.json',
      byteCount,
      readBytes: () => Promise.reject(new Error('EIO')),
    };

    await expect(pickBackupFile(dependencies)).rejects.toMatchObject({
      problem: {code},
    });
  });
});

describe('the settings', () => {
  it('come from the file', async () => {
    const settings = {currency: 'JPY', theme: 'dark', weekStart: 7} as const;
    const dependencies = await createTestDependencies();

    await importFile(dependencies, await buildBackupText({settings}));

    expect(await loadSettings(dependencies)).toMatchObject(settings);
  });

  it.each([{}, {currency: null}])(
    "keep the phone's values when the file has %j",
    async fileSettings => {
      const dependencies = await createTestDependencies({
        settings: {currency: 'CHF'},
      });

      await importFile(
        dependencies,
        setJsonValue(await buildBackupText(), 'settings', fileSettings),
      );

      expect((await loadSettings(dependencies)).currency).toBe('CHF');
    },
  );

  it('complete onboarding whatever the file says', async () => {
    const dependencies = await createTestDependencies({isFirstLaunch: true});

    await importFile(
      dependencies,
      await buildBackupText({settings: {onboarded: false}}),
    );

    expect((await loadSettings(dependencies)).onboarded).toBe(true);
  });

  it('count the imported file as the last backup', async () => {
    const dependencies = await createTestDependencies({
      settings: {lastBackupAt: '2027-03-14T10:00:00.000Z'},
    });

    await importFile(dependencies, await buildBackupText());

    expect((await loadSettings(dependencies)).lastBackupAt).toBe(EXPORTED_AT);
  });
});

describe('importBackup', () => {
  it('keeps none of the previous records', async () => {
    const dependencies = await createTestDependencies({
      ledger: {
        goals: [buildGoal({id: 'car'})],
        movements: [buildMovement('save_in', 5_00, {goalId: 'car'})],
      },
    });

    await importFile(dependencies, await buildBackupText());

    expect((await readStoredData(dependencies)).ledger).toEqual(
      buildMixedLedger(),
    );
  });

  it('cancels the notifications of the previous data', async () => {
    const dependencies = await createTestDependencies();
    const cancelAll = jest.spyOn(dependencies.notifier, 'cancelAll');

    await importFile(dependencies, await buildBackupText());

    expect(cancelAll).toHaveBeenCalledTimes(1);
  });

  it.each([
    [true, 'granted'],
    [false, 'undetermined'],
  ])(
    'with reminderEnabled %s leaves the permission %s',
    async (reminderEnabled, permission) => {
      const dependencies = await createTestDependencies({isFirstLaunch: true});

      await importFile(
        dependencies,
        await buildBackupText({settings: {reminderEnabled}}),
      );

      expect(dependencies.notifier.permission).toBe(permission);
    },
  );

  it('succeeds when the notifier fails after the commit', async () => {
    const dependencies = await createTestDependencies();
    jest
      .spyOn(dependencies.notifier, 'cancelAll')
      .mockRejectedValue(new Error('No service'));
    jest
      .spyOn(dependencies.notifier, 'requestPermission')
      .mockRejectedValue(new Error('No service'));
    const text = await buildBackupText({settings: {reminderEnabled: true}});

    await expect(importFile(dependencies, text)).resolves.toBeUndefined();
  });

  it('reports progress for each batch of validation and of writing', async () => {
    const movements = Array.from({length: 5000}, () =>
      buildMovement('income', 1),
    );
    const percents: number[] = [];
    const onProgress = (percent: number) => percents.push(percent);

    const backup = await validateBackupText(
      await buildBackupText({ledger: {movements}}),
      onProgress,
    );
    await importBackup(await createTestDependencies(), backup, onProgress);

    expect(percents).toEqual([40, 80, 100, 40, 80, 100]);
  });
});
