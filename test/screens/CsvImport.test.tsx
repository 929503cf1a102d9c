import {fireEvent, screen} from '@testing-library/react-native';
import {createPickedFile} from '../fakes/fakeFileAccess';
import {buildMovement} from '../support/builders';
import {readCsvFixture} from '../support/csv';
import {renderApp} from '../support/renderApp';
import {readSnapshot} from '../support/snapshot';
import type {TestDependencies, TestOptions} from '../support/testDependencies';
import {
  chooseOption,
  flushUpdates,
  pressButton,
  toggleSwitch,
} from '../support/userActions';

const CASHEW = readCsvFixture('cashew.csv');

async function openImport(options?: TestOptions) {
  const app = await renderApp(options);
  await pressButton('Settings');
  await pressButton('Import CSV');
  return app;
}

async function openFile(content: string | Uint8Array, options?: TestOptions) {
  const app = await openImport(options);
  app.fileAccess.fileToPick = createPickedFile('records.csv', content);
  await pressButton('Choose file');
  await flushUpdates();
  return app;
}

async function readMovements({repository}: TestDependencies) {
  return (await repository.read(readSnapshot)).movements;
}

function failNextWrite({repository}: TestDependencies) {
  jest.spyOn(repository, 'write').mockRejectedValueOnce(new Error('Disk full'));
}

describe('choosing a file', () => {
  it('stays on the explanation when the picker is cancelled', async () => {
    await openImport();

    await pressButton('Choose file');

    expect(screen.getByText('Bring your records along')).toBeOnTheScreen();
  });

  it.each([
    ['', 'The file is empty.'],
    ['Date,Amount', 'It has column names but no rows below them.'],
    ['PK\x03\x04', /\.xlsx.*CSV\sUTF-8/],
    [Buffer.from('Date,Café', 'latin1'), /isn't UTF-8.*CSV\sUTF-8/],
  ])('names why %j is refused', async (content, cause) => {
    await openFile(content);

    expect(screen.getByText(cause)).toBeOnTheScreen();
  });

  it('says when the file cannot be opened', async () => {
    const {fileAccess} = await openImport();
    jest.spyOn(fileAccess, 'pickFile').mockRejectedValue(new Error('Offline'));

    await pressButton('Choose file');

    expect(screen.getByText(/The file couldn't be opened/)).toBeOnTheScreen();
  });

  it('forgets the answers given for the previous file', async () => {
    await openFile('Date,Amount\n03/04/2026,-5');
    await chooseOption('Day first');

    await pressButton('Change');

    expect(
      await screen.findByRole('button', {
        name: 'Answer the question to continue',
      }),
    ).toBeDisabled();
  });
});

describe('the preview', () => {
  it('shows the totals and writes nothing', async () => {
    const app = await openFile(CASHEW);

    expect(screen.getByTestId('csv-balance-change')).toHaveTextContent(
      /€1,189\.70/,
    );
    expect(
      screen.getByText('4 rows skipped · 1 new category'),
    ).toBeOnTheScreen();
    expect(await readMovements(app)).toEqual([]);
  });

  it('shows a row as it will be saved', async () => {
    await openFile('Date,Amount,Category,Note\n2027-03-01,-3.5,Dining,Tea');

    expect(
      screen.getByLabelText('Dining, Tea, −€3.50, 1 Mar'),
    ).toBeOnTheScreen();
  });

  it('shows a skipped row with its line, reason and cells', async () => {
    await openFile('Date,Amount\n\n2027-03-01,five');

    expect(screen.getByText('Line 3')).toBeOnTheScreen();
    expect(screen.getByText("The amount can't be read")).toBeOnTheScreen();
    expect(screen.getByText('2027-03-01 · five')).toBeOnTheScreen();
  });

  it('shows the sixth skipped row after "Show all"', async () => {
    await openFile(`Date,Amount${'\n2027-03-01,0'.repeat(6)}`);
    expect(screen.queryByText('Line 7')).toBeNull();

    await pressButton('Show all 6');

    expect(screen.getByText('Line 7')).toBeOnTheScreen();
  });

  it('imports by the answer to its question', async () => {
    const app = await openFile('Date,Income\n03/04/2026,5');

    await chooseOption('Month first');
    await pressButton('Import 1 movement');

    expect(await readMovements(app)).toMatchObject([
      {occurredAt: '2026-03-04T12:00:00+01:00'},
    ]);
  });

  it('lets a column with an unknown name be the amount', async () => {
    await openFile('Date,Montant\n2027-03-01,-5');
    expect(screen.getByText(/No amount column was found/)).toBeOnTheScreen();

    await pressButton('Montant');
    await chooseOption('Amount');

    expect(await screen.findByTestId('csv-balance-change')).toHaveTextContent(
      '−€5.00',
    );
  });

  it('lets a detected column be left out', async () => {
    const app = await openFile('Date,Income,Note\n2027-03-01,5,Private');

    await pressButton('Columns');
    await pressButton('Note');
    await chooseOption('Not imported');
    await pressButton('Import 1 movement');

    expect(await readMovements(app)).toMatchObject([{note: null}]);
  });

  it('offers to relabel a file that is in another currency', async () => {
    await openFile('Date,Amount,Currency\n2027-03-01,-5,USD');
    expect(
      screen.getByText(/This file is in USD and Fourfold is set to EUR/),
    ).toBeOnTheScreen();

    await toggleSwitch('Import as EUR');

    expect(await screen.findByTestId('csv-balance-change')).toHaveTextContent(
      '−€5.00',
    );
  });

  it('has nothing to import when every row is already recorded', async () => {
    await openFile('Date,Amount,Category\n2027-03-10,5,Salary', {
      ledger: {movements: [buildMovement('income', 5_00)]},
    });

    expect(screen.getByText('Nothing to import')).toBeOnTheScreen();
    expect(screen.queryByRole('button', {name: /^Import \d/})).toBeNull();
  });

  it('can be retried after the ledger could not be read', async () => {
    const {fileAccess, repository} = await openImport();
    fileAccess.fileToPick = createPickedFile('records.csv', CASHEW);
    jest.spyOn(repository, 'read').mockRejectedValueOnce(new Error('Locked'));
    await pressButton('Choose file');

    await pressButton('Try again');

    expect(
      await screen.findByRole('button', {name: 'Import 4 movements'}),
    ).toBeOnTheScreen();
  });
});

describe('importing', () => {
  it('shows the imported movements in History', async () => {
    await openFile(CASHEW);

    await pressButton('Import 4 movements');
    await pressButton('View in History');

    expect(
      await screen.findByTestId('history-expense-total'),
    ).toHaveTextContent('€1,210.30');
  });

  it('writes once for two quick taps', async () => {
    const app = await openFile(CASHEW);
    const button = screen.getByRole('button', {name: 'Import 4 movements'});

    fireEvent.press(button);
    fireEvent.press(button);

    expect(await screen.findByText('4 movements imported')).toBeOnTheScreen();
    expect(await readMovements(app)).toHaveLength(4);
  });

  it('writes nothing if a negative balance is declined', async () => {
    const app = await openFile('Date,Amount\n2027-03-01,-5');

    await pressButton('Import 1 movement');
    expect(
      await screen.findByText('Balance will be −€5.00. Continue?'),
    ).toBeOnTheScreen();
    await pressButton('Cancel');

    expect(await readMovements(app)).toEqual([]);
  });

  it('keeps the preview after a failed write', async () => {
    failNextWrite(await openFile(CASHEW));

    await pressButton('Import 4 movements');

    expect(screen.getByText("Couldn't save, try again")).toBeOnTheScreen();
    expect(
      screen.getByRole('button', {name: 'Import 4 movements'}),
    ).toBeEnabled();
  });

  it('returns to the preview after an undo', async () => {
    const app = await openFile(CASHEW);
    await pressButton('Import 4 movements');

    await pressButton('Undo import');

    expect(
      await screen.findByRole('button', {name: 'Import 4 movements'}),
    ).toBeOnTheScreen();
    expect(await readMovements(app)).toEqual([]);
  });

  it('keeps the result after a failed undo', async () => {
    const app = await openFile(CASHEW);
    await pressButton('Import 4 movements');
    await screen.findByText('4 movements imported');
    failNextWrite(app);

    await pressButton('Undo import');

    expect(screen.getByText("Couldn't save, try again")).toBeOnTheScreen();
    expect(screen.getByText('4 movements imported')).toBeOnTheScreen();
  });
});
