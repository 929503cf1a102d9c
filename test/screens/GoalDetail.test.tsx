import {screen} from '@testing-library/react-native';
import {buildMovement} from '../support/builders';
import {loadLedger} from '../support/ledgerAssertions';
import {failNextWrite} from '../support/testDependencies';
import {chooseMenuAction, pressButton, typeText} from '../support/userActions';
import {renderGoalDetail} from '../support/zones';

async function submitTransfer(buttonName: string, amount: string) {
  await pressButton(buttonName);
  await typeText('Amount', amount);
  await pressButton('Save');
}

describe('a goal with 400 of 1,000', () => {
  const movements = [buildMovement('save_in', 400_00)];

  it('shows its progress, what is left and the monthly amount', async () => {
    await renderGoalDetail(movements, {deadline: '2027-06-14'});
    expect(screen.getByText('40% of €1,000.00')).toBeOnTheScreen();
    expect(screen.getByText('€600.00')).toBeOnTheScreen();
    expect(screen.getByText('€200.00')).toBeOnTheScreen();
  });

  it('holds 450 after adding 50', async () => {
    await renderGoalDetail(movements);
    await submitTransfer('Add money', '50');
    expect(screen.getByTestId('goal-saved')).toHaveTextContent('€450.00');
  });

  it('lists a return of 150 as a negative transfer', async () => {
    await renderGoalDetail(movements);
    await submitTransfer('Return to balance', '150');
    expect(
      screen.getByLabelText('Returned, Today, −€150.00'),
    ).toBeOnTheScreen();
  });

  it('opens a transfer for editing', async () => {
    await renderGoalDetail(movements);
    await pressButton('Added, 10 Mar, +€400.00');
    expect(screen.getByLabelText('Amount')).toHaveDisplayValue('400.00');
  });

  it('is archived from its menu', async () => {
    const dependencies = await renderGoalDetail(movements);
    await chooseMenuAction('Archive');
    expect((await loadLedger(dependencies)).goals).toMatchObject([
      {archived: true},
    ]);
  });

  it('stays active and says so if archiving fails', async () => {
    failNextWrite(await renderGoalDetail(movements));
    await chooseMenuAction('Archive');
    expect(screen.getByText("Couldn't save, try again")).toBeOnTheScreen();
    expect(screen.getByLabelText('Add money')).toBeOnTheScreen();
  });
});

describe('a goal without transfers', () => {
  it('says that there are none', async () => {
    await renderGoalDetail();
    expect(screen.getByText('No transfers yet')).toBeOnTheScreen();
  });

  it('has nothing to return or spend', async () => {
    await renderGoalDetail();
    expect(screen.getByLabelText('Return to balance')).toBeDisabled();
    expect(screen.getByLabelText('Spend from goal')).toBeDisabled();
  });
});

it('offers to change a deadline that has passed', async () => {
  await renderGoalDetail([], {deadline: '2027-03-01'});
  await pressButton('Change deadline');
  expect(screen.getByLabelText('Deadline')).toHaveAccessibilityValue({
    text: '1 Mar',
  });
});

describe('an archived goal with 400', () => {
  function renderArchivedGoal() {
    return renderGoalDetail([buildMovement('save_in', 400_00)], {
      archived: true,
    });
  }

  it('takes no new money', async () => {
    await renderArchivedGoal();
    expect(screen.getByText(/^This goal is archived/)).toBeOnTheScreen();
    expect(screen.queryByLabelText('Add money')).toBeNull();
  });

  it('holds 250 after a return of 150', async () => {
    await renderArchivedGoal();
    await submitTransfer('Return to balance', '150');
    expect(screen.getByTestId('goal-saved')).toHaveTextContent('€250.00');
  });

  it('takes money again once restored', async () => {
    await renderArchivedGoal();
    await chooseMenuAction('Restore');
    expect(screen.getByLabelText('Add money')).toBeOnTheScreen();
  });
});
