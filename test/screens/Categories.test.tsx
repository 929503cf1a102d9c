import {screen} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';
import {buildCategoriesWithArchived} from '../support/archivedCategories';
import {buildCategories, buildMovement} from '../support/builders';
import {renderApp} from '../support/renderApp';
import {
  failNextWrite,
  type TestDependencies,
  type TestOptions,
} from '../support/testDependencies';
import {chooseOption, pressButton, typeText} from '../support/userActions';

async function openCategories(ledger?: TestOptions['ledger']) {
  const dependencies = await renderApp({ledger});
  await pressButton('Settings');
  await pressButton('Categories');
  return dependencies;
}

async function returnToHub() {
  await pressButton('Back');
  await pressButton('Back');
}

async function archiveCategory(name: string) {
  await pressButton(name);
  await pressButton('Archive');
  await pressButton('Archive');
}

async function listCategories({repository}: TestDependencies) {
  return (await repository.read(reader => reader.getCatalog())).categories;
}

describe('the form', () => {
  it('adds an income category with an icon', async () => {
    const dependencies = await openCategories();

    await chooseOption('Income');
    await pressButton('New category');
    await typeText('Name', 'Rent received');
    await chooseOption('House');
    await pressButton('Save');

    expect(
      screen.getByRole('button', {name: 'Rent received'}),
    ).toBeOnTheScreen();
    expect((await listCategories(dependencies)).at(-1)).toMatchObject({
      kind: 'income',
      icon: 'home',
    });
  });

  it("shows a new name on the category's old movements", async () => {
    await openCategories({movements: [buildMovement('expense', 5_00)]});

    await pressButton('Groceries');
    await typeText('Name', 'Supermarket');
    await pressButton('Save');
    await returnToHub();

    expect(screen.getByText('Supermarket')).toBeOnTheScreen();
  });

  it.each([
    ['   ', 'Enter a name'],
    ['x'.repeat(31), 'Use at most 30 characters'],
    [' TRAVEL', 'This name is already used, perhaps by an archived category'],
  ])('rejects the name "%s" with "%s"', async (name, message) => {
    const dependencies = await openCategories();

    await pressButton('New category');
    await typeText('Name', name);
    await pressButton('Save');

    expect(screen.getByText(message)).toBeOnTheScreen();
    expect(await listCategories(dependencies)).toEqual(buildCategories());
  });

  it('keeps the typed name when the write fails', async () => {
    const dependencies = await openCategories();
    failNextWrite(dependencies);

    await pressButton('New category');
    await typeText('Name', 'Pets');
    await pressButton('Save');

    expect(screen.getByText("Couldn't save, try again")).toBeOnTheScreen();
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Pets');
  });

  it('asks before Close drops a changed icon', async () => {
    await openCategories();

    await pressButton('Travel');
    await chooseOption('Car');
    await pressButton('Close');

    expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
  });
});

describe('reordering', () => {
  it('moves Transport above Eating out', async () => {
    await openCategories();

    await pressButton('Reorder');
    await pressButton('Move Transport up');

    const names = screen
      .getAllByText(/^(Groceries|Eating out|Transport)$/)
      .map(text => text.props.children);
    expect(names).toEqual(['Groceries', 'Transport', 'Eating out']);
  });

  it('announces the new position', async () => {
    await openCategories();

    await pressButton('Reorder');
    await pressButton('Move Groceries down');

    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
      'Groceries is now 2 of 11',
    );
  });

  it('disables the moves past either end', async () => {
    await openCategories();

    await pressButton('Reorder');

    expect(
      screen.getByRole('button', {name: 'Move Groceries up'}),
    ).toBeDisabled();
    expect(
      screen.getByRole('button', {name: 'Move Other down'}),
    ).toBeDisabled();
  });
});

describe('archiving', () => {
  it('hides an archived category from Entry', async () => {
    await openCategories();

    await archiveCategory('Groceries');
    await returnToHub();
    await pressButton('Expense');

    expect(screen.getByRole('radio', {name: 'Transport'})).toBeOnTheScreen();
    expect(screen.queryByRole('radio', {name: 'Groceries'})).toBeNull();
  });

  it('keeps an archived category on its old movements', async () => {
    await openCategories({movements: [buildMovement('expense', 5_00)]});

    await archiveCategory('Groceries');
    await returnToHub();

    expect(screen.getByText('Groceries')).toBeOnTheScreen();
  });

  it('warns that archiving discards an unsaved name', async () => {
    await openCategories();

    await pressButton('Travel');
    await typeText('Name', 'Holidays');
    await pressButton('Archive');

    expect(
      screen.getByText(/haven't saved will be discarded/),
    ).toBeOnTheScreen();
  });

  it('returns a restored category to the active list', async () => {
    await openCategories({
      categories: buildCategoriesWithArchived('travel'),
    });

    await pressButton('Restore Travel');

    expect(screen.getByRole('button', {name: 'Travel'})).toBeOnTheScreen();
    expect(screen.queryByText('Archived')).toBeNull();
  });

  it('explains why the last active category cannot be archived', async () => {
    const otherExpenseIds = buildCategories()
      .filter(({id, kind}) => kind === 'expense' && id !== 'travel')
      .map(({id}) => id);
    await openCategories({
      categories: buildCategoriesWithArchived(...otherExpenseIds),
    });

    await pressButton('Travel');
    await pressButton('Archive');

    expect(
      screen.getByText('Keep at least one active category of this kind'),
    ).toBeOnTheScreen();
  });
});
