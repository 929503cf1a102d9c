import {act, fireEvent, screen} from '@testing-library/react-native';
import {AppState} from 'react-native';
import {loadLedger} from '../support/ledgerAssertions';
import {
  failNextWrite,
  type TestDependencies,
} from '../support/testDependencies';
import {
  chooseMenuAction,
  flushUpdates,
  pressButton,
  typeText,
} from '../support/userActions';
import {renderDirectionDetail} from '../support/zones';

async function renderEditedNotes(text: string) {
  jest.mocked(AppState.addEventListener).mockClear();
  const dependencies = await renderDirectionDetail([], {notes: 'Old notes'});
  await typeText('Notes', text);
  return dependencies;
}

async function loadNotes(dependencies: TestDependencies) {
  return (await loadLedger(dependencies)).directions[0]?.notes;
}

async function blurNotes() {
  fireEvent(screen.getByLabelText('Notes'), 'blur');
  await flushUpdates();
}

async function moveAppToBackground() {
  const {calls} = jest.mocked(AppState.addEventListener).mock;
  act(() => calls.forEach(([, listener]) => listener('background')));
  await flushUpdates();
}

describe('edited notes', () => {
  it.each([
    ['the field loses focus', blurNotes],
    ['Save notes is pressed', () => pressButton('Save notes')],
    ['Back is pressed', () => pressButton('Back')],
    ['another screen opens', () => pressButton('Contribute')],
    ['the app goes to the background', moveAppToBackground],
  ])('are saved when %s', async (_title, trigger) => {
    const dependencies = await renderEditedNotes('New notes');
    await trigger();
    expect(await loadNotes(dependencies)).toBe('New notes');
  });

  it('let Back return to the list without a question', async () => {
    await renderEditedNotes('New notes');
    await pressButton('Back');
    expect(screen.getByTestId('investments-total')).toBeOnTheScreen();
  });

  it('can be emptied', async () => {
    const dependencies = await renderEditedNotes('');
    await blurNotes();
    expect(await loadNotes(dependencies)).toBe('');
  });

  it('keep a trailing space while the app is in the background', async () => {
    await renderEditedNotes('Account: ');
    await moveAppToBackground();
    expect(screen.getByLabelText('Notes').props.value).toBe('Account: ');
  });

  it('keep what is typed while a save is in progress', async () => {
    await renderEditedNotes('New');
    fireEvent(screen.getByLabelText('Notes'), 'blur');
    fireEvent.changeText(screen.getByLabelText('Notes'), 'New notes');
    await flushUpdates();
    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('New notes');
  });

  it('are what the edit form starts with', async () => {
    await renderEditedNotes('New notes');
    await chooseMenuAction('Edit');
    expect(screen.getByText('Edit direction')).toBeOnTheScreen();
    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('New notes');
  });

  it('do not overwrite a later change in the edit form', async () => {
    const dependencies = await renderEditedNotes('New notes');
    await chooseMenuAction('Edit');
    await typeText('Notes', 'Newest notes');
    await pressButton('Save');
    await pressButton('Back');
    expect(await loadNotes(dependencies)).toBe('Newest notes');
  });
});

it('writes nothing when unchanged notes lose focus', async () => {
  const {repository} = await renderEditedNotes('Old notes');
  const write = jest.spyOn(repository, 'write');
  await blurNotes();
  expect(write).not.toHaveBeenCalled();
});

describe('after a failed save', () => {
  it('the text stays, with the error below it', async () => {
    failNextWrite(await renderEditedNotes('New notes'));
    await blurNotes();
    expect(screen.getByText("Couldn't save, try again")).toBeOnTheScreen();
    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('New notes');
  });

  it('Save notes tries again', async () => {
    const dependencies = await renderEditedNotes('New notes');
    failNextWrite(dependencies);
    await blurNotes();
    await pressButton('Save notes');
    expect(await loadNotes(dependencies)).toBe('New notes');
  });

  it('Back asks, and Keep editing keeps the text', async () => {
    failNextWrite(await renderEditedNotes('New notes'));
    await pressButton('Back');
    await pressButton('Keep editing');
    expect(screen.getByLabelText('Notes')).toHaveDisplayValue('New notes');
  });

  it('Leave without saving returns to the list with the old notes', async () => {
    const dependencies = await renderEditedNotes('New notes');
    failNextWrite(dependencies);
    await pressButton('Back');
    await pressButton('Leave without saving');
    expect(screen.getByTestId('investments-total')).toBeOnTheScreen();
    expect(await loadNotes(dependencies)).toBe('Old notes');
  });
});

describe('notes of 2,001 characters', () => {
  const text = 'n'.repeat(2001);

  it('show the limit while they are typed', async () => {
    await renderEditedNotes(text);
    expect(screen.getByText('Use at most 2,000 characters')).toBeOnTheScreen();
  });

  it('stay in the field, uncut, and are not stored', async () => {
    const dependencies = await renderEditedNotes(text);
    await blurNotes();
    expect(screen.getByLabelText('Notes')).toHaveDisplayValue(text);
    expect(await loadNotes(dependencies)).toBe('Old notes');
  });

  it('keep the edit form closed', async () => {
    await renderEditedNotes(text);
    await chooseMenuAction('Edit');
    expect(screen.getByText("Your notes aren't saved")).toBeOnTheScreen();
    expect(screen.queryByText('Edit direction')).toBeNull();
  });
});
