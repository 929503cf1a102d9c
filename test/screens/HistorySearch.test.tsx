import {act, fireEvent, screen} from '@testing-library/react-native';
import type {Repository} from '@services/repository';
import {buildMovement} from '../support/builders';
import {getRowLabels, renderHistory, searchNotes} from '../support/history';
import {
  flushUpdates,
  openTab,
  pressButton,
  toggleCheckbox,
} from '../support/userActions';

const LEDGER = {
  movements: [
    buildMovement('income', 900_00, {note: 'Shop wages'}),
    buildMovement('expense', 64_20, {note: 'Weekly shop'}),
    buildMovement('expense', 3_80, {note: 'Café'}),
  ],
};
const CAFE_ROW = 'Groceries, Café, −€3.80, Balance';
const SHOP_ROW = 'Groceries, Weekly shop, −€64.20, Balance';
const WAGES_ROW = 'Salary, Shop wages, +€900.00, Balance';

/** Lets `skipCount` reads pass, and holds the next until the result is called. */
function suspendRead(repository: Repository, skipCount = 0): () => void {
  const {read} = repository;
  const spy = jest.spyOn(repository, 'read');
  let resumeRead = () => {};
  const resumed = new Promise<void>(resolve => {
    resumeRead = resolve;
  });
  for (let index = 0; index < skipCount; index++) {
    spy.mockImplementationOnce(read);
  }
  spy.mockImplementationOnce(callback => resumed.then(() => read(callback)));
  return resumeRead;
}

async function filterByType(label: string): Promise<void> {
  await pressButton('Filters');
  await toggleCheckbox(label);
  await pressButton('Show results');
}

describe('note search', () => {
  it('finds "Café" by "CAFE"', async () => {
    await renderHistory({ledger: LEDGER});

    await searchNotes('CAFE');

    expect(getRowLabels()).toEqual([CAFE_ROW]);
  });

  it('reads nothing for text that is replaced within the debounce', async () => {
    const {repository} = await renderHistory({ledger: LEDGER});
    const read = jest.spyOn(repository, 'read');
    await searchNotes('shop');
    const readsPerSearch = read.mock.calls.length;
    read.mockClear();

    fireEvent.changeText(screen.getByLabelText('Search notes'), 'c');
    fireEvent.changeText(screen.getByLabelText('Search notes'), 'ca');
    await searchNotes('caf');

    expect(read).toHaveBeenCalledTimes(readsPerSearch);
  });

  it('keeps the newer result when an older search finishes last', async () => {
    const {repository} = await renderHistory({ledger: LEDGER});
    const resumeRead = suspendRead(repository);
    await searchNotes('shop');
    await searchNotes('cafe');

    resumeRead();
    await flushUpdates();

    expect(getRowLabels()).toEqual([CAFE_ROW]);
  });

  it('keeps the previous rows until the new totals have loaded too', async () => {
    const {repository} = await renderHistory({ledger: LEDGER});
    // The rows and the day totals are read before the totals.
    suspendRead(repository, 2);

    await searchNotes('cafe');

    expect(getRowLabels()).toEqual([CAFE_ROW, SHOP_ROW, WAGES_ROW]);
    expect(screen.getByTestId('history-expense-total')).toHaveTextContent(
      '€68.00',
    );
  });

  it('still applies after the filter panel adds a type', async () => {
    await renderHistory({ledger: LEDGER});
    await searchNotes('shop');

    await filterByType('Expense');

    expect(getRowLabels()).toEqual([SHOP_ROW]);
  });
});

describe('"No movements match"', () => {
  it('replaces the list when nothing matches', async () => {
    await renderHistory({ledger: LEDGER});

    await searchNotes('rent');

    expect(screen.getByText('No movements match')).toBeOnTheScreen();
  });

  it('clears both the filters and the search', async () => {
    await renderHistory({ledger: LEDGER});
    await filterByType('Income');
    await searchNotes('cafe');

    await pressButton('Clear filters');

    expect(getRowLabels()).toEqual([CAFE_ROW, SHOP_ROW, WAGES_ROW]);
    expect(screen.getByLabelText('Search notes')).toHaveDisplayValue('');
  });
});

describe('arriving at History', () => {
  it('replaces the filters and the search on a second "See all"', async () => {
    await renderHistory({ledger: LEDGER});
    await openTab('Hub');
    await pressButton('See all');
    await filterByType('Expense');
    await searchNotes('shop');

    await openTab('Hub');
    await pressButton('See all');

    expect(getRowLabels()).toEqual([CAFE_ROW, SHOP_ROW, WAGES_ROW]);
    expect(screen.getByLabelText('Search notes')).toHaveDisplayValue('');
  });

  it('shows the week of a weekly summary in place of the search', async () => {
    const {notifier} = await renderHistory({ledger: LEDGER});
    await searchNotes('cafe');

    act(() =>
      notifier.pressNotification({
        kind: 'weekly',
        range: {from: '2027-03-08', to: '2027-03-14'},
      }),
    );
    await flushUpdates();

    expect(getRowLabels()).toEqual([CAFE_ROW, SHOP_ROW, WAGES_ROW]);
    expect(screen.getByText('This week')).toBeOnTheScreen();
  });

  it('drops text that is typed just before "See all"', async () => {
    await renderHistory({ledger: LEDGER});
    const searchField = screen.getByLabelText('Search notes');
    await openTab('Hub');
    const seeAllButton = screen.getByRole('button', {name: 'See all'});

    fireEvent.changeText(searchField, 'cafe');
    fireEvent.press(seeAllButton);
    await flushUpdates();

    expect(searchField).toHaveDisplayValue('');
  });

  it('keeps the filters and the search on a tab press', async () => {
    await renderHistory({ledger: LEDGER});
    await openTab('Hub');
    await pressButton('See all');
    await filterByType('Expense');
    await searchNotes('shop');

    await openTab('Hub');
    await openTab('History');
    await openTab('History');

    expect(getRowLabels()).toEqual([SHOP_ROW]);
  });
});

it('exports only the filtered movements as CSV', async () => {
  const {fileAccess} = await renderHistory({ledger: LEDGER});
  await filterByType('Expense');
  await searchNotes('shop');

  await pressButton('Export CSV');

  const [, ...rows] = fileAccess.savedFiles[0]!.text.trim().split('\n');
  expect(rows).toEqual([expect.stringContaining('Weekly shop')]);
});
