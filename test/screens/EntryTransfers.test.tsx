import {screen} from '@testing-library/react-native';
import {buildGoal, buildMovement} from '../support/builders';
import {renderFundedApp} from '../support/fundedApp';
import {loadLedger} from '../support/ledgerAssertions';
import {renderApp} from '../support/renderApp';
import {
  chooseOption,
  pressButton,
  toggleSwitch,
  typeText,
} from '../support/userActions';

describe.each([
  {
    action: 'To savings',
    withdrawal: 'From savings',
    depositType: 'save_in',
    testID: 'hub-savings-total',
  },
  {
    action: 'Invest',
    withdrawal: 'Withdraw',
    depositType: 'invest_in',
    testID: 'hub-investment-total',
  },
] as const)('$action', ({action, withdrawal, depositType, testID}) => {
  function expectTotals(balance: string, zoneTotal: string) {
    expect(screen.getByTestId('hub-balance')).toHaveTextContent(balance);
    expect(screen.getByTestId(testID)).toHaveTextContent(zoneTotal);
  }

  async function submitWithdrawal(amount: string) {
    await renderFundedApp([buildMovement(depositType, 300_00)]);
    await pressButton(action);
    await chooseOption(withdrawal);
    await typeText('Amount', amount);
    await pressButton('Save');
  }

  it('moves money from the balance into the only record', async () => {
    await renderFundedApp();
    await pressButton(action);
    await typeText('Amount', '300');
    await pressButton('Save');
    expectTotals('€700.00', '€300.00');
  });

  it('leaves the balance alone with "I already had this"', async () => {
    await renderFundedApp();
    await pressButton(action);
    await typeText('Amount', '5000');
    await toggleSwitch('I already had this');
    await pressButton('Save');
    expectTotals('€1,000.00', '€5,000.00');
  });

  it('moves money back to the balance', async () => {
    await submitWithdrawal('100');
    expectTotals('€800.00', '€200.00');
  });

  it('rejects taking out more than is there', async () => {
    await submitWithdrawal('300.01');
    expect(screen.getByText('Only €300.00 available')).toBeOnTheScreen();
  });
});

describe('an archived goal', () => {
  async function openTransferForm() {
    const goals = [
      buildGoal({archived: true}),
      buildGoal({id: 'car', name: 'Car'}),
    ];
    await renderApp({ledger: {goals}});
    await pressButton('To savings');
  }

  it('is not offered for new money', async () => {
    await openTransferForm();
    await pressButton('Goal');
    expect(screen.queryByRole('radio', {name: 'Trip'})).toBeNull();
  });

  it('is offered for a return', async () => {
    await openTransferForm();
    await chooseOption('From savings');
    await pressButton('Goal');
    expect(screen.getByRole('radio', {name: 'Trip'})).toBeOnTheScreen();
  });
});

it('creates a goal from inside the form without losing the amount', async () => {
  const dependencies = await renderFundedApp();
  await pressButton('To savings');
  await typeText('Amount', '300');
  await pressButton('New goal');
  await typeText('Name', 'Car');
  await typeText('Target amount', '9000');
  await pressButton('Save');
  await pressButton('Save');
  const {goals, movements} = await loadLedger(dependencies);
  expect(movements[1]).toMatchObject({amount: 300_00, goalId: goals[1]?.id});
});
