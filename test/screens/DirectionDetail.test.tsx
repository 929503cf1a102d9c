import {screen} from '@testing-library/react-native';
import {buildMovement} from '../support/builders';
import {chooseMenuAction, pressButton, typeText} from '../support/userActions';
import {renderDirectionDetail} from '../support/zones';

async function submitMovement(buttonName: string, amount: string) {
  await pressButton(buttonName);
  await typeText('Amount', amount);
  await pressButton('Save');
}

describe('a direction with 500 contributed and 120 withdrawn', () => {
  const movements = [
    buildMovement('invest_in', 500_00),
    buildMovement('invest_out', 120_00),
  ];

  it('shows both totals and the 380 still invested', async () => {
    await renderDirectionDetail(movements);
    expect(screen.getByTestId('direction-total')).toHaveTextContent('€380.00');
    expect(screen.getByText('€500.00')).toBeOnTheScreen();
    expect(screen.getByText('€120.00')).toBeOnTheScreen();
  });

  it('shows its purpose and notes', async () => {
    await renderDirectionDetail(movements, {notes: 'Check the fees'});
    expect(screen.getByText('Retire early')).toBeOnTheScreen();
    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Check the fees');
  });

  it('lists a new contribution in its history', async () => {
    await renderDirectionDetail(movements);
    await submitMovement('Contribute', '75');
    expect(
      screen.getByLabelText('Contributed, Today, +€75.00'),
    ).toBeOnTheScreen();
  });

  it('rejects a withdrawal above 380', async () => {
    await renderDirectionDetail(movements);
    await submitMovement('Withdraw', '380.01');
    expect(screen.getByText('Only €380.00 available')).toBeOnTheScreen();
  });

  it('takes no contribution once archived', async () => {
    await renderDirectionDetail(movements);
    await chooseMenuAction('Archive');
    expect(screen.getByText(/^This direction is archived/)).toBeOnTheScreen();
    expect(screen.queryByLabelText('Contribute')).toBeNull();
  });

  it('can be withdrawn from while archived', async () => {
    await renderDirectionDetail(movements, {archived: true});
    await submitMovement('Withdraw', '80');
    expect(screen.getByTestId('direction-total')).toHaveTextContent('€300.00');
  });

  it('takes contributions again once restored', async () => {
    await renderDirectionDetail(movements, {archived: true});
    await pressButton('Restore');
    expect(screen.getByLabelText('Contribute')).toBeOnTheScreen();
  });
});

it('has nothing to withdraw or close before the first contribution', async () => {
  await renderDirectionDetail();
  expect(screen.getByLabelText('Withdraw')).toBeDisabled();
  expect(screen.getByLabelText('Close direction')).toBeDisabled();
});
