import {screen, waitFor} from '@testing-library/react-native';
import {createPickedFile} from '../fakes/fakeFileAccess';
import {buildMixedLedger} from '../support/backups';
import {renderApp} from '../support/renderApp';
import {failNextWrite} from '../support/testDependencies';
import {flushUpdates, pressButton, typeText} from '../support/userActions';

const CONFIRMATION_LABEL = 'Type ERASE to confirm';

async function openErase() {
  const dependencies = await renderApp({ledger: buildMixedLedger()});
  await pressButton('Settings');
  await pressButton('Erase all data');
  return dependencies;
}

async function confirmErase() {
  await typeText(CONFIRMATION_LABEL, 'ERASE');
  await pressButton('Erase all data');
}

function getEraseButton() {
  return screen.getByRole('button', {name: 'Erase all data'});
}

describe('the confirmation', () => {
  it('lists what will be erased', async () => {
    await openErase();

    expect(screen.getByLabelText('Movements: 5')).toBeVisible();
  });

  it.each(['', 'ERAS', 'erase', 'ERASED'])('is not given by %j', async text => {
    await openErase();

    await typeText(CONFIRMATION_LABEL, text);

    expect(getEraseButton()).toBeDisabled();
  });

  it('is given with the space that a keyboard suggestion adds', async () => {
    await openErase();

    await typeText(CONFIRMATION_LABEL, 'ERASE ');

    expect(getEraseButton()).toBeEnabled();
  });

  it('says why lower case is not accepted', async () => {
    await openErase();

    await typeText(CONFIRMATION_LABEL, 'erase');

    expect(screen.getByText('Type exactly ERASE, in capitals')).toBeVisible();
  });
});

describe('an erase', () => {
  it('returns to onboarding with a toast', async () => {
    await openErase();

    await confirmErase();

    expect(screen.getByRole('button', {name: 'Next'})).toBeVisible();
    expect(screen.getByText('All data erased')).toBeOnTheScreen();
  });

  it('is undone by restoring a backup without a restart', async () => {
    const {fileAccess} = await openErase();
    await pressButton('Export a backup first');
    await confirmErase();

    const {name, text} = fileAccess.savedFiles[0]!;
    fileAccess.fileToPick = createPickedFile(name, text);
    await pressButton('Next');
    await pressButton('Next');
    await pressButton('Restore from a backup');
    await pressButton('Choose file');
    await pressButton('Replace all data');

    expect(await screen.findByTestId('hub-balance')).toHaveTextContent(
      '€1,073.50',
    );
  });

  it('keeps the form and says so when the write fails', async () => {
    failNextWrite(await openErase());

    await confirmErase();

    expect(screen.getByText("Couldn't save, try again")).toBeVisible();
    expect(screen.getByLabelText(CONFIRMATION_LABEL)).toHaveDisplayValue(
      'ERASE',
    );
  });

  it('says that the records are erased when only the cleanup fails', async () => {
    const {fileAccess} = await openErase();
    jest
      .spyOn(fileAccess, 'deleteTemporaryFiles')
      .mockRejectedValue(new Error('EACCES'));

    await confirmErase();

    expect(screen.getByText(/^Your records are erased, but/)).toBeOnTheScreen();
  });
});

describe('the export before an erase', () => {
  it('shows a toast and the time of the backup', async () => {
    await openErase();

    await pressButton('Export a backup first');

    expect(screen.getByText('Backup exported')).toBeOnTheScreen();
    expect(screen.getByText('Last backup: Today, 14:05')).toBeVisible();
  });

  it('shows neither a success nor an error when it is cancelled', async () => {
    const {fileAccess} = await openErase();
    fileAccess.saveOutcome = 'cancelled';

    await pressButton('Export a backup first');

    expect(screen.queryByText(/Backup exported|Couldn't/)).toBeNull();
  });

  describe('while the share sheet has not answered', () => {
    const answerCallbacks: ((outcome: 'cancelled') => void)[] = [];

    async function startExport() {
      const {fileAccess} = await openErase();
      const saveFile = jest
        .spyOn(fileAccess, 'saveFile')
        .mockImplementation(
          () => new Promise(resolve => answerCallbacks.push(resolve)),
        );
      await pressButton('Export a backup first');
      return saveFile;
    }

    async function cancelExports() {
      answerCallbacks.splice(0).forEach(answer => answer('cancelled'));
      await flushUpdates();
    }

    it('ignores a second tap', async () => {
      const saveFile = await startExport();

      await pressButton('Export a backup first');
      await cancelExports();

      expect(saveFile).toHaveBeenCalledTimes(1);
    });

    it('disables Erase, which would delete the unsaved file', async () => {
      await startExport();

      await typeText(CONFIRMATION_LABEL, 'ERASE');

      expect(getEraseButton()).toBeDisabled();
      await cancelExports();
    });

    it('becomes available again after a timeout', async () => {
      const saveFile = await startExport();

      await waitFor(() =>
        expect(screen.queryByLabelText('Loading')).toBeNull(),
      );
      await pressButton('Export a backup first');
      await cancelExports();

      expect(saveFile).toHaveBeenCalledTimes(2);
    });
  });

  it('shows an error when the file cannot be saved', async () => {
    const {fileAccess} = await openErase();
    jest.spyOn(fileAccess, 'saveFile').mockRejectedValue(new Error('ENOSPC'));

    await pressButton('Export a backup first');

    expect(
      screen.getByText("Couldn't export the backup, try again"),
    ).toBeOnTheScreen();
  });
});
