import {screen} from '@testing-library/react-native';
import {buildMovement} from '../support/builders';
import {renderApp} from '../support/renderApp';
import type {TestDependencies} from '../support/testDependencies';
import {flushUpdates, pressButton, typeText} from '../support/userActions';

async function openIncome() {
  const dependencies = await renderApp({
    ledger: {movements: [buildMovement('income', 2000_00)]},
  });
  await pressButton(/^Salary, /);
  return dependencies;
}

/** The next write stays pending until the returned function rejects it. */
function suspendNextWrite({repository}: TestDependencies) {
  let rejectWrite: (error: Error) => void;
  jest.spyOn(repository, 'write').mockImplementationOnce(
    () =>
      new Promise((_resolve, reject) => {
        rejectWrite = reject;
      }),
  );
  return async function failWrite() {
    rejectWrite(new Error('disk full'));
    await flushUpdates();
  };
}

describe('Close while a save is pending', () => {
  it('keeps an unedited form open to show that the save failed', async () => {
    const failWrite = suspendNextWrite(await openIncome());
    await pressButton('Duplicate');
    await pressButton('Save');
    await pressButton('Close');
    await failWrite();
    expect(screen.getByText("Couldn't save, try again")).toBeOnTheScreen();
  });

  it('does not offer to discard what is being written', async () => {
    const failWrite = suspendNextWrite(await openIncome());
    await typeText('Amount', '2500');
    await pressButton('Save');
    await pressButton('Close');
    expect(screen.queryByRole('button', {name: 'Discard'})).toBeNull();
    await failWrite();
  });
});

it('closes again after the save has failed', async () => {
  const failWrite = suspendNextWrite(await openIncome());
  await pressButton('Save');
  await failWrite();
  await pressButton('Close');
  expect(screen.queryByTestId('entry-amount')).toBeNull();
});
