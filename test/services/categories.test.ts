import {getActiveCategories} from '@ledger/categories';
import type {Category} from '@ledger/entities';
import {
  moveCategory,
  saveCategory,
  setCategoryArchived,
} from '@services/categories';
import {buildCategories} from '../support/builders';
import {
  createTestDependencies,
  type TestDependencies,
} from '../support/testDependencies';

const PETS = {id: 'pets', kind: 'expense', name: 'Pets', icon: 'paw'} as const;
const DUPLICATE_NAME = {
  violation: {
    code: 'invalidField',
    field: 'name',
    reason: 'duplicateCategoryName',
  },
};

function createDependencies(
  getChanges: (category: Category) => Partial<Category> = () => ({}),
) {
  const categories = buildCategories().map(category => ({
    ...category,
    ...getChanges(category),
  }));
  return createTestDependencies({ledger: {categories}});
}

async function listCategories({repository}: TestDependencies) {
  return (await repository.read(reader => reader.getCatalog())).categories;
}

async function listIncomeIds(dependencies: TestDependencies) {
  return getActiveCategories(await listCategories(dependencies), 'income').map(
    ({id}) => id,
  );
}

describe('saveCategory', () => {
  it('adds a category last, with its name trimmed', async () => {
    const dependencies = await createDependencies();

    await saveCategory(dependencies, {...PETS, name: '  Pets '});

    expect((await listCategories(dependencies)).at(-1)).toMatchObject(PETS);
  });

  it('keeps the order and the preset key in a rename', async () => {
    const dependencies = await createDependencies();

    await saveCategory(dependencies, {
      id: 'salary',
      kind: 'income',
      name: 'Wages',
      icon: 'cash',
    });

    expect((await listCategories(dependencies))[0]).toMatchObject({
      name: 'Wages',
      icon: 'cash',
      presetKey: 'salary',
    });
  });

  it('rejects "CAFÉ" beside "café"', async () => {
    const dependencies = await createDependencies();
    await saveCategory(dependencies, {...PETS, name: 'café'});

    await expect(
      saveCategory(dependencies, {...PETS, id: 'second', name: 'CAFÉ'}),
    ).rejects.toMatchObject(DUPLICATE_NAME);
  });

  it('rejects the name of an archived category', async () => {
    const dependencies = await createDependencies(({id}) => ({
      archived: id === 'travel',
    }));

    await expect(
      saveCategory(dependencies, {...PETS, name: 'Travel'}),
    ).rejects.toMatchObject(DUPLICATE_NAME);
  });

  it('allows a name that only the other kind has', async () => {
    const dependencies = await createDependencies();

    await saveCategory(dependencies, {...PETS, name: 'Gifts'});

    expect((await listCategories(dependencies)).at(-1)?.name).toBe('Gifts');
  });

  it('allows a rename that changes only the letter case', async () => {
    const dependencies = await createDependencies();

    await saveCategory(dependencies, {
      id: 'salary',
      kind: 'income',
      name: 'SALARY',
      icon: 'cash',
    });

    expect((await listCategories(dependencies))[0]?.name).toBe('SALARY');
  });

  it('rejects a name of 31 characters', async () => {
    const dependencies = await createDependencies();

    await expect(
      saveCategory(dependencies, {...PETS, name: 'x'.repeat(31)}),
    ).rejects.toMatchObject({violation: {reason: 'categoryNameTooLong'}});
  });
});

describe('setCategoryArchived', () => {
  it('restores a category at its former index', async () => {
    const dependencies = await createDependencies(({id}) => ({
      archived: id === 'freelance',
    }));

    await setCategoryArchived(dependencies, {id: 'freelance', archived: false});

    expect((await listIncomeIds(dependencies))[1]).toBe('freelance');
  });

  it('rejects archiving the last active category of a kind', async () => {
    const dependencies = await createDependencies(({id, kind}) => ({
      archived: kind === 'income' && id !== 'salary',
    }));

    await expect(
      setCategoryArchived(dependencies, {id: 'salary', archived: true}),
    ).rejects.toMatchObject({violation: {code: 'lastActiveCategory'}});
  });
});

describe('moveCategory', () => {
  it('swaps a category with the one above it', async () => {
    const dependencies = await createDependencies();

    await moveCategory(dependencies, {id: 'gifts', offset: -1});

    expect((await listIncomeIds(dependencies)).slice(0, 3)).toEqual([
      'salary',
      'gifts',
      'freelance',
    ]);
  });

  it('skips an archived neighbour', async () => {
    const dependencies = await createDependencies(({id}) => ({
      archived: id === 'freelance',
    }));

    await moveCategory(dependencies, {id: 'salary', offset: 1});

    expect((await listIncomeIds(dependencies)).slice(0, 2)).toEqual([
      'gifts',
      'salary',
    ]);
  });

  it('does not move the last income category among the expenses', async () => {
    const dependencies = await createDependencies();

    await moveCategory(dependencies, {id: 'otherIncome', offset: 1});

    expect(await listCategories(dependencies)).toEqual(buildCategories());
  });

  it('reorders imported categories that share one sortOrder', async () => {
    const dependencies = await createDependencies(() => ({sortOrder: 0}));

    await moveCategory(dependencies, {id: 'salary', offset: 1});

    expect((await listIncomeIds(dependencies)).slice(0, 3)).toEqual([
      'freelance',
      'salary',
      'gifts',
    ]);
  });
});
