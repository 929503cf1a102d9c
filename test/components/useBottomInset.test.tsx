import {renderHook} from '@testing-library/react-native';
import {Keyboard} from 'react-native';
import {SafeAreaInsetsContext} from 'react-native-safe-area-context';
import {useBottomInset} from '@components/atoms/useBottomInset';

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
