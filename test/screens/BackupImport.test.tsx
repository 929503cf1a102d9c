import {act, fireEvent, screen} from '@testing-library/react-native';
import {createPickedFile} from '../fakes/fakeFileAccess';
import {
  buildBackupText,
  readStoredData,
  setJsonValue,
} from '../support/backups';
import {buildMovement, buildTrade} from '../support/builders';
import {ES_MX} from '../support/locales';
import {renderApp} from '../support/renderApp';
import {
  failNextWrite,
  type TestDependencies,
  type TestOptions,
} from '../support/testDependencies';
import {flushUpdates, pressButton} from '../support/userActions';

const STORED_LEDGER = {movements: [buildMovement('income', 50_00)]};

async function openImport(options: TestOptions = {}) {
  const dependencies = await renderApp({ledger: STORED_LEDGER, ...options});
  await pressButton('Settings');
  await pressButton('Import backup');
  return dependencies;
}

async function chooseFile(
  {fileAccess}: TestDependencies,
  text: string,
  buttonName = 'Choose file',
) {
  fileAccess.fileToPick = createPickedFile('my-backup.json', text);
  await pressButton(buttonName);
}

async function openPreview(backupOptions?: TestOptions) {
  const dependencies = await openImport();
  await chooseFile(dependencies, await buildBackupText(backupOptions));
  return dependencies;
}

describe('the preview', () => {
  it("shows the file's date in local time", async () => {
    await openPreview();

    expect(screen.getByText('Exported: 12 Mar, 09:30')).toBeVisible();
  });

  it("shows the file's record counts beside the phone's", async () => {
    await openPreview();

    expect(
      screen.getByLabelText('Movements: This phone 1, Backup 5'),
    ).toBeVisible();
    expect(
      screen.getByLabelText('Goals: This phone 0, Backup 1'),
    ).toBeVisible();
  });

  it("shows the file's balance in the file's currency", async () => {
    await openPreview({settings: {currency: 'GBP'}});

    expect(screen.getByTestId('backup-balance')).toHaveTextContent('£1,073.50');
  });

  it('changes nothing when the person goes back', async () => {
    await openPreview();

    await pressButton('Back');
    await pressButton('Back');

    expect(screen.getByTestId('hub-balance')).toHaveTextContent('€50.00');
  });

  it('stays when a second picker is cancelled', async () => {
    const {fileAccess} = await openPreview();

    fileAccess.fileToPick = null;
    await pressButton('Choose another file');

    expect(screen.getByText('my-backup.json')).toBeVisible();
  });
});

describe('"Replace all data"', () => {
  it('opens the Hub with the restored ledger and a toast', async () => {
    await openPreview({settings: {currency: 'GBP'}});

    await pressButton('Replace all data');

    expect(await screen.findByTestId('hub-balance')).toHaveTextContent(
      '£1,073.50',
    );
    expect(screen.getByText('Backup restored')).toBeOnTheScreen();
  });

  it('schedules the reminders of the restored settings', async () => {
    const {notifier} = await openPreview({
      settings: {reminderEnabled: true, reminderTime: '21:15'},
    });

    await pressButton('Replace all data');
    await flushUpdates();

    expect([...notifier.pending.values()][0]?.fireAt).toEqual(
      new Date('2027-03-14T21:15:00+01:00'),
    );
  });

  it('writes once for two quick taps', async () => {
    const {notifier} = await openPreview();
    const cancelAll = jest.spyOn(notifier, 'cancelAll');
    const button = screen.getByRole('button', {name: 'Replace all data'});

    act(() => {
      fireEvent.press(button);
      fireEvent.press(button);
    });
    await screen.findByTestId('hub-balance');
    await flushUpdates();

    expect(cancelAll).toHaveBeenCalledTimes(1);
  });

  it('shows progress and ignores Back while it writes', async () => {
    const {repository} = await openPreview();
    let finishWrite = () => {};
    jest.spyOn(repository, 'write').mockReturnValueOnce(
      new Promise<void>(resolve => {
        finishWrite = resolve;
      }),
    );

    await pressButton('Replace all data');
    await pressButton('Back');

    expect(
      screen.getByRole('progressbar', {name: 'Restoring your data'}),
    ).toBeVisible();
    finishWrite();
    await flushUpdates();
  });

  it('keeps the preview and says so when the write fails', async () => {
    failNextWrite(await openPreview());

    await pressButton('Replace all data');

    expect(screen.getByText("Couldn't save, try again")).toBeVisible();
    expect(screen.getByText('my-backup.json')).toBeVisible();
  });

  it('can be tried again after a failed write', async () => {
    failNextWrite(await openPreview());

    await pressButton('Replace all data');
    await pressButton('Replace all data');

    expect(await screen.findByTestId('hub-balance')).toHaveTextContent(
      '€1,073.50',
    );
  });

  it('completes onboarding on a first launch', async () => {
    const dependencies = await renderApp({isFirstLaunch: true});
    await pressButton('Next');
    await pressButton('Next');
    await pressButton('Restore from a backup');
    await chooseFile(dependencies, await buildBackupText());

    await pressButton('Replace all data');

    expect(await screen.findByTestId('hub-balance')).toHaveTextContent(
      '€1,073.50',
    );
  });
});

describe('a rejected file', () => {
  it.each([
    [
      'schemaVersion',
      2,
      'It was made by a newer version of Fourfold (format 2). Update the app, then try again.',
    ],
    [
      'settings.theme',
      'blue',
      "In the file: “theme” has a value that isn't valid.",
    ],
    [
      'movements.1.amount',
      0,
      'Movement 2 (2027-03-10): “amount” must be more than 0.',
    ],
    ['goals.0.name', undefined, 'Goal 1: “name” is missing or empty.'],
    [
      'movements.3',
      buildTrade('crypto_sell', '1', '10'),
      'Asset 1 (BTC): the sale on 10 Mar is more than was held.',
    ],
  ])('names the cause in %s below the title', async (path, value, cause) => {
    const dependencies = await openImport();

    await chooseFile(
      dependencies,
      setJsonValue(await buildBackupText(), path, value),
    );

    expect(screen.getByText("This backup can't be read")).toBeVisible();
    expect(screen.getByText(cause)).toBeVisible();
  });

  it('is explained in Spanish on a Spanish phone', async () => {
    const dependencies = await renderApp({locale: ES_MX});
    await pressButton('Ajustes');
    await pressButton('Importar copia de seguridad');

    await chooseFile(dependencies, '', 'Elegir archivo');

    expect(screen.getByText('El archivo está vacío.')).toBeVisible();
  });

  it('changes nothing', async () => {
    const dependencies = await openImport();
    const before = await readStoredData(dependencies);

    await chooseFile(dependencies, (await buildBackupText()).slice(0, -40));

    expect(await readStoredData(dependencies)).toEqual(before);
  });

  it('can be followed by a valid one', async () => {
    const dependencies = await openImport();

    await chooseFile(dependencies, 'not JSON');
    await chooseFile(
      dependencies,
      await buildBackupText(),
      'Choose another file',
    );

    expect(
      screen.getByRole('button', {name: 'Replace all data'}),
    ).toBeEnabled();
  });
});

it('shows no error when the picker is cancelled', async () => {
  await openImport();

  await pressButton('Choose file');

  expect(screen.getByText('Bring everything back')).toBeVisible();
});
