import {screen} from '@testing-library/react-native';
import {buildCategoriesWithArchived} from '../support/archivedCategories';
import {buildDirection, buildMovement} from '../support/builders';
import {loadLedger, loadZoneTotals} from '../support/ledgerAssertions';
import {renderApp} from '../support/renderApp';
import {
  failNextWrite,
  type TestDependencies,
} from '../support/testDependencies';
import {
  chooseOption,
  openTab,
  pressButton,
  typeText,
} from '../support/userActions';
import {renderDirectionDetail} from '../support/zones';

/** The direction holds 1,200.00, and the balance is 800.00. */
async function renderClosingForm(received: string) {
  const dependencies = await renderDirectionDetail([
    buildMovement('invest_in', 1200_00),
  ]);
  await pressButton('Close direction');
  await typeText('Amount received', received);
  return dependencies;
}

async function loadLastMovement(dependencies: TestDependencies) {
  return (await loadLedger(dependencies)).movements.at(-1);
}

describe('closing a direction of 1,200', () => {
  it.each([
    ['1380', 'Gain', '+€180.00'],
    ['900', 'Loss', '−€300.00'],
    ['1200', 'No gain or loss', '€0.00'],
  ])('for %s previews "%s" of %s', async (received, label, expected) => {
    await renderClosingForm(received);
    expect(screen.getByText(label)).toBeOnTheScreen();
    expect(screen.getByTestId('closing-gain')).toHaveTextContent(expected);
  });

  it.each([
    ['1380', {type: 'income', amount: 180_00, categoryId: 'investmentGains'}],
    ['900', {type: 'expense', amount: 300_00, categoryId: 'investmentLosses'}],
    ['0', {type: 'expense', amount: 1200_00, categoryId: 'investmentLosses'}],
    ['1200', {type: 'invest_out', amount: 1200_00}],
  ])('for %s ends with %j', async (received, expected) => {
    const dependencies = await renderClosingForm(received);
    await pressButton('Save');
    expect(await loadLastMovement(dependencies)).toMatchObject(expected);
  });

  it('raises the balance by the 1,380 received', async () => {
    const dependencies = await renderClosingForm('1380');
    await pressButton('Save');
    expect(await loadZoneTotals(dependencies)).toMatchObject({
      balance: 2180_00,
      investments: 0,
    });
  });

  it('archives it', async () => {
    await renderClosingForm('1380');
    await pressButton('Save');
    expect(screen.getByText(/^This direction is archived/)).toBeOnTheScreen();
  });

  it('cannot be repeated', async () => {
    await renderClosingForm('1380');
    await pressButton('Save');
    expect(screen.getByLabelText('Close direction')).toBeDisabled();
  });

  it("names the direction in the gain's note", async () => {
    const dependencies = await renderClosingForm('1380');
    await pressButton('Save');
    expect((await loadLastMovement(dependencies))?.note).toBe(
      'Closed Index fund',
    );
  });

  it('records the gain in the category that the person chose', async () => {
    const dependencies = await renderClosingForm('1380');
    await chooseOption('Freelance');
    await pressButton('Save');
    expect((await loadLastMovement(dependencies))?.categoryId).toBe(
      'freelance',
    );
  });

  it('drops a chosen income category when the gain becomes a loss', async () => {
    await renderClosingForm('1380');
    await chooseOption('Freelance');
    await typeText('Amount received', '900');
    expect(
      screen.getByRole('radio', {name: 'Investment losses'}),
    ).toBeChecked();
  });

  it('does not read an empty amount as a total loss', async () => {
    const dependencies = await renderClosingForm('');
    await pressButton('Save');
    expect(screen.getByText('Enter a number')).toBeOnTheScreen();
    expect((await loadZoneTotals(dependencies)).investments).toBe(1200_00);
  });

  it('keeps the form after a failed write', async () => {
    failNextWrite(await renderClosingForm('1380'));
    await pressButton('Save');
    expect(screen.getByText("Couldn't save, try again")).toBeOnTheScreen();
    expect(screen.getByLabelText('Amount received')).toHaveDisplayValue('1380');
  });
});

it('asks for a category when Investment gains is archived', async () => {
  await renderApp({
    ledger: {
      categories: buildCategoriesWithArchived('investmentGains'),
      directions: [buildDirection()],
      movements: [buildMovement('invest_opening', 1200_00)],
    },
  });
  await openTab('Investments');
  await pressButton(/^Index fund/);
  await pressButton('Close direction');
  await typeText('Amount received', '1380');
  await pressButton('Save');
  expect(screen.getByText('Choose a category')).toBeOnTheScreen();
});
