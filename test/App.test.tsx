import {screen} from '@testing-library/react-native';
import {FakePager} from './fakes/fakeViews';
import {buildMovement} from './support/builders';
import {loadLedger} from './support/ledgerAssertions';
import {ES_MX} from './support/locales';
import {launchApp, renderApp} from './support/renderApp';
import {createTestDependencies} from './support/testDependencies';
import {pressButton} from './support/userActions';

afterEach(() => jest.restoreAllMocks());

it('seeds the default categories once', async () => {
  const dependencies = await renderApp({isFirstLaunch: true});
  screen.unmount();
  await launchApp(dependencies);
  expect((await loadLedger(dependencies)).categories).toHaveLength(16);
});

it("seeds the default categories in the device's language", async () => {
  const dependencies = await renderApp({isFirstLaunch: true, locale: ES_MX});
  expect((await loadLedger(dependencies)).categories[0]?.name).toBe('Sueldo');
});

it('shows the stored data after a failed start is retried', async () => {
  const dependencies = await createTestDependencies({
    ledger: {movements: [buildMovement('income', 50_00)]},
  });
  jest
    .spyOn(dependencies.repository, 'open')
    .mockRejectedValueOnce(new Error('database is locked'));
  await launchApp(dependencies);
  expect(screen.getByText("Fourfold couldn't start")).toBeOnTheScreen();

  await pressButton('Try again');
  expect(screen.getByTestId('hub-balance')).toHaveTextContent('€50.00');
});

it('does not mistake unreadable settings for a first launch', async () => {
  const dependencies = await createTestDependencies();
  jest
    .spyOn(dependencies.settingsStore, 'read')
    .mockRejectedValue(new Error('I/O error'));
  await launchApp(dependencies);
  expect(screen.getByText("Fourfold couldn't start")).toBeOnTheScreen();
});

it('keeps the ledger and asks for the currency again when the settings are corrupt', async () => {
  const dependencies = await createTestDependencies({
    ledger: {movements: [buildMovement('income', 50_00)]},
  });
  await dependencies.settingsStore.write('{"currency":');
  await launchApp(dependencies);
  await pressButton('Next');
  await pressButton('Next');
  await pressButton('Start');
  expect(screen.getByTestId('hub-balance')).toHaveTextContent('£50.00');
});

it('recovers from a render error on retry', async () => {
  // React logs every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const Pager = jest.fn<
    ReturnType<typeof FakePager>,
    Parameters<typeof FakePager>
  >(() => {
    throw new Error('native view is missing');
  });
  await launchApp({
    ...(await createTestDependencies({isFirstLaunch: true})),
    Pager,
  });
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();

  Pager.mockImplementation(FakePager);
  await pressButton('Try again');
  expect(screen.getByText('Your money, by hand')).toBeOnTheScreen();
});
