import {screen, waitFor} from '@testing-library/react-native';
import {loadSettings} from '@services/settings';
import {buildMovement} from '../support/builders';
import {renderApp} from '../support/renderApp';
import type {TestOptions} from '../support/testDependencies';
import {
  chooseOption,
  flushUpdates,
  pressButton,
  typeText,
} from '../support/userActions';

async function openSettings(options?: TestOptions) {
  const dependencies = await renderApp(options);
  await pressButton('Settings');
  return dependencies;
}

async function pickCurrency(label: string) {
  await pressButton('Currency');
  await typeText('Search', label.slice(0, 3));
  await chooseOption(label);
}

function getRow(name: string) {
  return screen.getByRole('button', {name});
}

describe('currency', () => {
  it('says that amounts are relabelled and not converted', async () => {
    await openSettings();

    await pickCurrency('GBP · Pound Sterling');

    expect(
      screen.getByText(
        'Amounts are relabelled, not converted: €100.00 becomes £100.00.',
      ),
    ).toBeOnTheScreen();
  });

  it('relabels a balance of €12.50 as £12.50', async () => {
    await openSettings({ledger: {movements: [buildMovement('income', 12_50)]}});

    await pickCurrency('GBP · Pound Sterling');
    await pressButton('Change currency');
    await pressButton('Back');

    expect(screen.getByTestId('hub-balance')).toHaveTextContent('£12.50');
  });

  it('keeps the currency when the dialog is cancelled', async () => {
    const dependencies = await openSettings();

    await pickCurrency('GBP · Pound Sterling');
    await pressButton('Cancel');

    expect((await loadSettings(dependencies)).currency).toBe('EUR');
  });

  it('asks nothing when the current currency is picked again', async () => {
    await openSettings();

    await pickCurrency('EUR · Euro');

    expect(screen.queryByRole('button', {name: 'Change currency'})).toBeNull();
  });
});

describe('preferences', () => {
  it('stores Sunday as the first day of the week', async () => {
    const dependencies = await openSettings();

    await pressButton('First day of the week');
    await chooseOption('Sunday');

    expect((await loadSettings(dependencies)).weekStart).toBe(7);
  });

  it('applies the dark theme to native views at once', async () => {
    const dependencies = await openSettings();

    await pressButton('Theme');
    await chooseOption('Dark');

    expect(dependencies.systemSettings.applyTheme).toHaveBeenLastCalledWith(
      'dark',
    );
  });

  it('reports a failed write and keeps showing the old value', async () => {
    const dependencies = await openSettings();
    jest
      .spyOn(dependencies.settingsStore, 'write')
      .mockRejectedValue(new Error('Simulated failure'));

    await pressButton('Theme');
    await chooseOption('Dark');

    expect(screen.getByText("Couldn't save, try again")).toBeOnTheScreen();
    expect(getRow('Theme')).toHaveAccessibilityValue({text: 'System'});
  });

  it('opens the balance correction', async () => {
    await openSettings({ledger: {movements: [buildMovement('income', 12_50)]}});

    await pressButton('Correct balance');

    expect(screen.getByRole('radio', {name: 'Negative'})).toBeOnTheScreen();
  });
});

describe('your data', () => {
  it.each([
    [null, 'Never'],
    ['2027-03-13T23:30:00.000Z', 'Today'],
    ['2027-03-13T22:30:00.000Z', 'Yesterday'],
    ['2027-03-11T20:00:00.000Z', '3 days ago'],
    ['2026-11-02T12:00:00.000Z', '2 Nov 2026'],
  ])(
    'on 14 March shows a last backup of %s as "%s"',
    async (lastBackupAt, text) => {
      await openSettings({settings: {lastBackupAt}});

      expect(getRow('Export backup')).toHaveAccessibilityValue({text});
    },
  );

  it('shows "Today" after an export', async () => {
    await openSettings();

    await pressButton('Export backup');

    expect(getRow('Export backup')).toHaveAccessibilityValue({text: 'Today'});
  });

  it('disables "Erase all data" until an export has finished', async () => {
    const dependencies = await openSettings();
    let cancelExport = () => {};
    jest.spyOn(dependencies.fileAccess, 'saveFile').mockReturnValue(
      new Promise(resolve => {
        cancelExport = () => resolve('cancelled');
      }),
    );

    await pressButton('Export backup');
    expect(getRow('Erase all data')).toBeDisabled();

    cancelExport();
    await flushUpdates();
    expect(getRow('Erase all data')).toBeEnabled();
  });

  it('enables "Export CSV" again if the share sheet never answers', async () => {
    const {fileAccess} = await openSettings({
      ledger: {movements: [buildMovement('income', 12_50)]},
    });
    jest.spyOn(fileAccess, 'saveFile').mockReturnValue(new Promise(() => {}));

    await pressButton('Export CSV');

    await waitFor(() => expect(getRow('Export CSV')).toBeEnabled());
  });

  it('exports a CSV file', async () => {
    const dependencies = await openSettings({
      ledger: {movements: [buildMovement('income', 12_50)]},
    });

    await pressButton('Export CSV');

    expect(dependencies.fileAccess.savedFiles).toMatchObject([
      {name: expect.stringMatching(/\.csv$/)},
    ]);
  });
});

describe('about', () => {
  it("shows the app's version", async () => {
    await openSettings();

    expect(screen.getByText('Fourfold 1.2.3')).toBeOnTheScreen();
  });

  it('says in the privacy statement that exports are not encrypted', async () => {
    await openSettings();

    await pressButton('Privacy');

    expect(screen.getByText(/CSV files are not encrypted/)).toBeOnTheScreen();
  });
});
