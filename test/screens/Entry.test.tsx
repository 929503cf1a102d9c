import {screen} from '@testing-library/react-native';
import {buildMovement} from '../support/builders';
import {renderApp} from '../support/renderApp';
import {openSqliteRepository} from '../support/sqlite';
import {
  chooseOption,
  pressButton,
  typeText,
  pickDate,
} from '../support/userActions';

it('records an expense in three taps plus its digits', async () => {
  await renderApp({
    repository: await openSqliteRepository(),
    ledger: {movements: [buildMovement('income', 100_00)]},
  });

  await pressButton('Expense');
  await typeText('Amount', '224.50');
  await pressButton('All categories');
  await chooseOption('Travel');
  await pickDate('Date and time', '2027-03-01T09:00');
  await pressButton('Save');
  await pressButton('Continue');

  expect(screen.getByTestId('hub-balance')).toHaveTextContent('−€124.50');
});
