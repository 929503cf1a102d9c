import {screen} from '@testing-library/react-native';
import {buildMovement} from '../support/builders';
import {loadLedger, loadZoneTotals} from '../support/ledgerAssertions';
import {failNextWrite} from '../support/testDependencies';
import {
  chooseMenuAction,
  openTab,
  pressButton,
  typeText,
} from '../support/userActions';
import {renderDirectionDetail, renderGoalDetail} from '../support/zones';

it('deletes a goal without movements after one confirmation', async () => {
  await renderGoalDetail();
  await chooseMenuAction('Delete');
  await pressButton('Delete goal');
  expect(screen.getByText('What are you saving for?')).toBeOnTheScreen();
});

describe('deleting a goal with 300 added and 100 returned', () => {
  const movements = [
    buildMovement('save_in', 300_00),
    buildMovement('save_out', 100_00),
  ];

  async function startDeletion() {
    const dependencies = await renderGoalDetail(movements);
    await chooseMenuAction('Delete');
    return dependencies;
  }

  it('states the movement count and the change of the balance', async () => {
    await startDeletion();
    expect(screen.getByText('“Trip” has 2 movements')).toBeOnTheScreen();
    expect(
      screen.getByText(/raises your balance by €200.00, to €2,000.00/),
    ).toBeOnTheScreen();
  });

  it('archives it instead and keeps the movements', async () => {
    const dependencies = await startDeletion();
    await pressButton('Archive instead');
    const ledger = await loadLedger(dependencies);
    expect(ledger.goals).toMatchObject([{archived: true}]);
    expect(ledger.movements).toEqual(expect.arrayContaining(movements));
  });

  it('returns the 200 to the balance on the Hub', async () => {
    await startDeletion();
    await pressButton('Delete with 2 movements');
    await pressButton('Delete goal');
    await openTab('Hub');
    expect(screen.getByTestId('hub-balance')).toHaveTextContent('€2,000.00');
  });

  it('changes nothing if the confirmation is cancelled', async () => {
    const dependencies = await startDeletion();
    await pressButton('Delete with 2 movements');
    await pressButton('Cancel');
    expect((await loadZoneTotals(dependencies)).savings).toBe(200_00);
  });

  it('stays on the goal and says so if the write fails', async () => {
    failNextWrite(await startDeletion());
    await pressButton('Delete with 2 movements');
    await pressButton('Delete goal');
    expect(screen.getByText("Couldn't save, try again")).toBeOnTheScreen();
    expect(screen.getByTestId('goal-saved')).toHaveTextContent('€200.00');
  });

  it('goes straight to the confirmation if it is already archived', async () => {
    await renderGoalDetail(movements, {archived: true});
    await chooseMenuAction('Delete');
    expect(
      screen.getByText('Delete “Trip” and its 2 movements?'),
    ).toBeOnTheScreen();
  });
});

it('says that deleting an opening amount leaves the balance as it is', async () => {
  await renderGoalDetail([buildMovement('save_opening', 500_00)]);
  await chooseMenuAction('Delete');
  expect(
    screen.getByText(/leaves your balance at €2,000.00/),
  ).toBeOnTheScreen();
});

describe('a deletion that lowers the balance from 300 to −200', () => {
  async function confirmDeletion() {
    const dependencies = await renderDirectionDetail([
      buildMovement('invest_opening', 500_00),
      buildMovement('invest_out', 500_00),
      buildMovement('expense', 2200_00),
    ]);
    await chooseMenuAction('Delete');
    await pressButton('Delete with 2 movements');
    await pressButton('Delete direction');
    return dependencies;
  }

  it('asks the negative-balance question', async () => {
    await confirmDeletion();
    expect(
      screen.getByText('Balance will be −€200.00. Continue?'),
    ).toBeOnTheScreen();
  });

  it.each([
    ['Continue', -200_00],
    ['Cancel', 300_00],
  ])('after %s leaves %i hundredths', async (answer, expected) => {
    const dependencies = await confirmDeletion();
    await pressButton(answer);
    expect((await loadZoneTotals(dependencies)).balance).toBe(expected);
  });
});

it('closes a deleted direction without asking about its unsaved notes', async () => {
  await renderDirectionDetail();
  await typeText('Notes', 'Check the fees');
  await chooseMenuAction('Delete');
  await pressButton('Delete direction');
  expect(screen.getByText('Give each investment a purpose')).toBeOnTheScreen();
});
