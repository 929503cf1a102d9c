import {Appearance} from 'react-native';
import {deviceSystemSettings} from '@device/deviceSystemSettings';

it.each([
  ['light', 'light'],
  ['dark', 'dark'],
  ['system', 'unspecified'],
] as const)('applies the %s theme as "%s"', (preference, expectedScheme) => {
  const setColorScheme = jest.spyOn(Appearance, 'setColorScheme');

  deviceSystemSettings.applyTheme(preference);

  expect(setColorScheme).toHaveBeenLastCalledWith(expectedScheme);
});
