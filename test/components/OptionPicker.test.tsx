import {screen} from '@testing-library/react-native';
import {AccessibilityInfo} from 'react-native';
import {buildGoal} from '../support/builders';
import {renderApp} from '../support/renderApp';
import {chooseOption, pressButton} from '../support/userActions';

it('offers the options of a picker in a menu while VoiceOver is on', async () => {
  jest.mocked(AccessibilityInfo.isScreenReaderEnabled).mockResolvedValue(true);
  await renderApp({
    ledger: {goals: [buildGoal(), buildGoal({id: 'car', name: 'Car'})]},
  });
  await pressButton('To savings');

  await pressButton('Goal');
  expect(screen.getByRole('button', {name: 'Cancel'})).toBeOnTheScreen();
  await chooseOption('Car');

  expect(screen.getByRole('button', {name: 'Goal'})).toHaveAccessibilityValue({
    text: /Car/,
  });
});
