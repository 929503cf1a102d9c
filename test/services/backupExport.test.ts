import {exportBackup} from '@services/backupExport';
import {loadSettings} from '@services/settings';
import {buildBackupText, buildMixedLedger} from '../support/backups';
import {buildGoal, buildMovement} from '../support/builders';
import {createTestDependencies} from '../support/testDependencies';

describe('the file', () => {
  it('has the members of format version 1 and no others', async () => {
    expect(JSON.parse(await buildBackupText({ledger: {}}))).toEqual({
      app: 'fourfold',
      schemaVersion: 1,
      exportedAt: '2027-03-12T08:30:00.000Z',
      settings: expect.objectContaining({currency: 'EUR'}),
      categories: expect.any(Array),
      goals: [],
      assets: [],
      directions: [],
      movements: [],
    });
  });

  it('has each movement on one line, without its null fields', async () => {
    expect((await buildBackupText()).split('\n')).toContain(
      '{"id":"pay","type":"income","amount":200000,"occurredAt":"2027-03-10T12:00:00+01:00","categoryId":"salary","createdAt":"2027-01-01T00:00:00.000Z","updatedAt":"2027-01-01T00:00:00.000Z"},',
    );
  });

  it.each([
    ['active', 999_99, false],
    ['reached', 1000_00, false],
    ['archived', 1000_00, true],
  ])('gives a goal of 1,000 the status %s', async (status, saved, archived) => {
    const text = await buildBackupText({
      ledger: {
        goals: [buildGoal({archived})],
        movements: [buildMovement('save_in', saved)],
      },
    });

    expect(JSON.parse(text).goals[0].status).toBe(status);
  });

  it.each([2000, 2001])(
    'lists %d movements in entry order across batches',
    async count => {
      const movements = Array.from({length: count}, (_, index) =>
        buildMovement('income', index + 1),
      );

      const text = await buildBackupText({ledger: {movements}});

      expect(movements).toMatchObject(JSON.parse(text).movements);
    },
  );

  it('is named after the local date', async () => {
    const dependencies = await createTestDependencies({
      now: '2027-03-15T00:30:00+01:00',
    });

    await exportBackup(dependencies);

    expect(dependencies.fileAccess.savedFiles).toMatchObject([
      {name: 'fourfold-backup-2027-03-15.json', mimeType: 'application/json'},
    ]);
  });
});

describe('exportBackup', () => {
  it('records the time of a saved backup', async () => {
    const dependencies = await createTestDependencies();

    await exportBackup(dependencies);

    expect((await loadSettings(dependencies)).lastBackupAt).toBe(
      '2027-03-14T13:05:00.000Z',
    );
  });

  it('records nothing when the save is cancelled', async () => {
    const dependencies = await createTestDependencies();
    dependencies.fileAccess.saveOutcome = 'cancelled';

    expect(await exportBackup(dependencies)).toBe('cancelled');
    expect((await loadSettings(dependencies)).lastBackupAt).toBeNull();
  });

  it('records nothing when the save fails', async () => {
    const dependencies = await createTestDependencies();
    jest
      .spyOn(dependencies.fileAccess, 'saveFile')
      .mockRejectedValue(new Error('ENOSPC'));

    await expect(exportBackup(dependencies)).rejects.toThrow('ENOSPC');
    expect((await loadSettings(dependencies)).lastBackupAt).toBeNull();
  });

  it('reports a saved file even if its time cannot be recorded', async () => {
    const dependencies = await createTestDependencies();
    jest
      .spyOn(dependencies.settingsStore, 'write')
      .mockRejectedValue(new Error('ENOSPC'));

    expect(await exportBackup(dependencies)).toBe('saved');
  });

  it('leaves no temporary copy of the ledger', async () => {
    const dependencies = await createTestDependencies({
      ledger: buildMixedLedger(),
    });

    await exportBackup(dependencies);

    expect(dependencies.fileAccess.hasTemporaryFiles).toBe(false);
  });

  it('saves no file that an import would refuse for its size in bytes', async () => {
    // 34 million characters of three bytes each. The fake enforces no text limit.
    const movements = [
      buildMovement('income', 1, {note: '€'.repeat(34_000_000)}),
    ];
    const dependencies = await createTestDependencies({ledger: {movements}});

    await expect(exportBackup(dependencies)).rejects.toThrow(
      'maxByteCount is 100000000',
    );
    expect(dependencies.fileAccess.savedFiles).toEqual([]);
  });
});
