import {screen} from '@testing-library/react-native';
import {buildDirection} from '../support/builders';
import {loadLedger} from '../support/ledgerAssertions';
import {renderApp} from '../support/renderApp';
import {failNextWrite} from '../support/testDependencies';
import {
  chooseMenuAction,
  chooseOption,
  openTab,
  pressButton,
  typeText,
} from '../support/userActions';
import {renderDirectionDetail} from '../support/zones';

async function renderNewDirectionForm() {
  const dependencies = await renderApp();
  await openTab('Investments');
  await pressButton('New direction');
  await typeText('Name', 'Bakery');
  return dependencies;
}

describe('a new direction', () => {
  it('is stored with its name, category, purpose and notes', async () => {
    const dependencies = await renderNewDirectionForm();
    await chooseOption('Business');
    await typeText('Purpose', 'A small stake');
    await typeText('Notes', 'Call Ana\nin May');
    await pressButton('Save');
    expect((await loadLedger(dependencies)).directions).toMatchObject([
      {
        name: 'Bakery',
        category: 'business',
        purpose: 'A small stake',
        notes: 'Call Ana\nin May',
      },
    ]);
  });

  it('needs only a name', async () => {
    await renderNewDirectionForm();
    await pressButton('Save');
    expect(
      screen.getByLabelText('Bakery, Stocks, €0.00, No contributions yet'),
    ).toBeOnTheScreen();
  });

  it.each([
    ['Name', 0, 'Enter a name'],
    ['Purpose', 201, 'Use at most 200 characters'],
    ['Notes', 2001, 'Use at most 2,000 characters'],
  ])(
    'is not saved with a %s of %i characters',
    async (field, length, message) => {
      const dependencies = await renderNewDirectionForm();
      await typeText(field, 'n'.repeat(length));
      await pressButton('Save');
      expect(screen.getByText(message)).toBeOnTheScreen();
      expect((await loadLedger(dependencies)).directions).toEqual([]);
    },
  );

  it('keeps its fields after a failed write', async () => {
    failNextWrite(await renderNewDirectionForm());
    await pressButton('Save');
    expect(screen.getByText("Couldn't save, try again")).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Bakery');
  });

  it('is selected in the Entry form that opened it', async () => {
    await renderApp();
    await pressButton('Invest');
    await pressButton('New direction');
    await typeText('Name', 'Bakery');
    await pressButton('Save');
    expect(screen.getByLabelText('Direction')).toHaveAccessibilityValue({
      text: 'Bakery',
    });
  });
});

it('changes only the edited field of a stored direction', async () => {
  const fields = {notes: 'Check the fees', archived: true};
  const dependencies = await renderDirectionDetail([], fields);
  await chooseMenuAction('Edit');
  await typeText('Purpose', 'A house');
  await pressButton('Save');
  expect((await loadLedger(dependencies)).directions).toEqual([
    buildDirection({...fields, purpose: 'A house'}),
  ]);
});
