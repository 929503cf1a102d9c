import {renderHook, screen} from '@testing-library/react-native';
import {AccessibilityInfo, Keyboard} from 'react-native';
import {SafeAreaInsetsContext} from 'react-native-safe-area-context';
import {useBottomInset} from '@components/atoms/useBottomInset';
import {createI18n} from '@i18n/createI18n';
import {createDateFormatter} from '@i18n/dateFormatter';
import {buildGoal} from '../support/builders';
import {EN_GB} from '../support/locales';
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

it('clears a keyboard that was open before the screen mounted', () => {
  jest.spyOn(Keyboard, 'isVisible').mockReturnValueOnce(true);
  jest
    .spyOn(Keyboard, 'metrics')
    .mockReturnValueOnce({height: 291, width: 390, screenX: 0, screenY: 553});

  const {result} = renderHook(useBottomInset, {
    wrapper: ({children}) => (
      <SafeAreaInsetsContext value={{top: 47, bottom: 34, left: 0, right: 0}}>
        {children}
      </SafeAreaInsetsContext>
    ),
  });

  expect(result.current).toBe(291);
});

it('shows 12:30 pm on a 12-hour clock in a 24-hour region', () => {
  const locale = {...EN_GB, uses24HourClock: false};
  const {t} = createI18n(locale);

  const {formatTime} = createDateFormatter(locale, '2027-03-14', t);

  expect(formatTime('12:30')).toMatch(/^12:30\spm$/);
});
