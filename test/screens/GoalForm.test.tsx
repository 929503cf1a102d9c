import {screen} from '@testing-library/react-native';
import type {Goal} from '@ledger/entities';
import {buildGoal, buildMovement} from '../support/builders';
import {loadLedger} from '../support/ledgerAssertions';
import {DE_DE} from '../support/locales';
import {renderApp} from '../support/renderApp';
import {failNextWrite} from '../support/testDependencies';
import {
  chooseMenuAction,
  chooseOption,
  openTab,
  pickDate,
  pressButton,
  typeText,
} from '../support/userActions';
import {renderGoalDetail} from '../support/zones';

async function renderNewGoalForm(goals: Goal[] = []) {
  const dependencies = await renderApp({ledger: {goals}});
  await openTab('Savings');
  await pressButton('New goal');
  return dependencies;
}

async function fillGoal(name: string, target: string) {
  await typeText('Name', name);
  await typeText('Target amount', target);
}

describe('a new goal', () => {
  it('is stored with its name, target, deadline and colour', async () => {
    const dependencies = await renderNewGoalForm();
    await fillGoal(' Bike ', '450.50');
    await pickDate('Deadline', '2027-06-30T00:00');
    await chooseOption('Pink');
    await pressButton('Save');
    expect((await loadLedger(dependencies)).goals).toMatchObject([
      {name: 'Bike', target: 450_50, deadline: '2027-06-30', color: '#EE5BA5'},
    ]);
  });

  it('appears in the list at once', async () => {
    await renderNewGoalForm();
    await fillGoal('Bike', '450');
    await pressButton('Save');
    expect(screen.getByText('of €450.00')).toBeOnTheScreen();
  });

  it('starts with a colour that no other goal has', async () => {
    await renderNewGoalForm([buildGoal({color: '#17B39B'})]);
    expect(screen.getByRole('radio', {name: 'Indigo'})).toBeChecked();
  });

  it.each([
    ['a blank name', '  ', '450', 'Enter a name'],
    [
      'a name of 41 characters',
      'n'.repeat(41),
      '450',
      'Use at most 40 characters',
    ],
    ['a target of 0', 'Bike', '0', 'Must be more than 0'],
    ['a target of 4.505', 'Bike', '4.505', 'Use at most 2 decimals'],
  ])('is not saved with %s', async (_title, name, target, message) => {
    const dependencies = await renderNewGoalForm();
    await fillGoal(name, target);
    await pressButton('Save');
    expect(screen.getByText(message)).toBeOnTheScreen();
    expect((await loadLedger(dependencies)).goals).toEqual([]);
  });

  it('keeps its fields after a failed write', async () => {
    const dependencies = await renderNewGoalForm();
    await fillGoal('Bike', '450');
    failNextWrite(dependencies);
    await pressButton('Save');
    expect(screen.getByText("Couldn't save, try again")).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Bike');
  });

  it('asks before Close drops what was typed', async () => {
    await renderNewGoalForm();
    await typeText('Name', 'Bike');
    await pressButton('Close');
    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });

  it('is selected in the Entry form that opened it', async () => {
    await renderApp({ledger: {goals: [buildGoal()]}});
    await pressButton('To savings');
    await pressButton('New goal');
    await fillGoal('Bike', '450');
    await pressButton('Save');
    expect(screen.getByLabelText('Goal')).toHaveAccessibilityValue({
      text: 'Bike',
    });
  });
});

describe('editing a goal', () => {
  it('previews the monthly amount from what is left to save', async () => {
    await renderGoalDetail([buildMovement('save_in', 400_00)]);
    await chooseMenuAction('Edit');
    await pickDate('Deadline', '2027-06-14T00:00');
    expect(
      screen.getByText('Save €200.00 a month to reach it on time.'),
    ).toBeOnTheScreen();
  });

  it('removes the deadline', async () => {
    const dependencies = await renderGoalDetail([], {deadline: '2027-06-30'});
    await chooseMenuAction('Edit');
    await pressButton('Remove deadline');
    await pressButton('Save');
    expect((await loadLedger(dependencies)).goals).toMatchObject([
      {deadline: null},
    ]);
  });

  it('keeps a past deadline and a colour outside the palette', async () => {
    const fields = {deadline: '2027-01-31', color: '#123456'};
    const dependencies = await renderGoalDetail([], fields);
    await chooseMenuAction('Edit');
    await typeText('Name', 'Japan');
    await pressButton('Save');
    expect((await loadLedger(dependencies)).goals).toEqual([
      buildGoal({...fields, name: 'Japan'}),
    ]);
  });

  it('reaches the goal by lowering its target to the saved amount', async () => {
    await renderGoalDetail([buildMovement('save_in', 400_00)]);
    await chooseMenuAction('Edit');
    await typeText('Target amount', '400');
    await pressButton('Save');
    expect(screen.getByText('Reached')).toBeOnTheScreen();
  });

  it('leaves a target of 2,000 unchanged in German', async () => {
    const goals = [buildGoal({target: 2000_00})];
    const dependencies = await renderApp({locale: DE_DE, ledger: {goals}});
    await openTab('Savings');
    await pressButton(/^Trip/);
    await chooseMenuAction('Edit');
    await pressButton('Save');
    expect(screen.getByText('Goal updated')).toBeOnTheScreen();
    expect((await loadLedger(dependencies)).goals).toEqual(goals);
  });
});
