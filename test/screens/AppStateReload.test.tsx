import {screen} from '@testing-library/react-native';
import {renderApp} from '../support/renderApp';
import {openTab, pressButton, typeText} from '../support/userActions';

async function createGoalWithFailingReload() {
  const {settingsStore} = await renderApp();
  await openTab('Savings');
  await pressButton('New goal');
  await typeText('Name', 'Car');
  await typeText(/^Target/, '100');
  jest.spyOn(settingsStore, 'read').mockRejectedValueOnce(new Error('I/O'));
  await pressButton('Save');
}

it('offers a retry when the settings and the catalog fail to reload', async () => {
  await createGoalWithFailingReload();
  expect(screen.getByRole('button', {name: 'Try again'})).toBeOnTheScreen();
});
