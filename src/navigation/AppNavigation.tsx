import {DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {useTheme} from '@context/theme';
import {RootNavigator} from './RootNavigator';

export function AppNavigation() {
  const {colors, scheme} = useTheme();
  const navigationTheme = {
    ...DefaultTheme,
    dark: scheme === 'dark',
    colors: {...DefaultTheme.colors, background: colors.background},
  };
  return (
    <NavigationContainer
      theme={navigationTheme}
      documentTitle={{enabled: false}}>
      <RootNavigator />
    </NavigationContainer>
  );
}
