import {useEffect, type ReactNode} from 'react';
import {StatusBar, StyleSheet, useColorScheme, View} from 'react-native';
import {THEMES, type Theme} from '@constants/themes';
import type {ThemePreference} from '@ledger/settings';
import {createRequiredContext} from './createRequiredContext';
import {useDependencies} from './dependencies';

const [ThemeContext, useTheme] = createRequiredContext<Theme>('ThemeContext');
export {useTheme};

interface ThemeProviderProps {
  preference: ThemePreference;
  children: ReactNode;
}

export function ThemeProvider({preference, children}: ThemeProviderProps) {
  const {systemSettings} = useDependencies();
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = preference === 'system' ? systemScheme : preference;
  const backgroundColor = THEMES[scheme].colors.background;

  useEffect(() => {
    systemSettings.applyTheme(preference);
  }, [systemSettings, preference]);

  return (
    <ThemeContext value={THEMES[scheme]}>
      <StatusBar
        barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'}
      />
      {/* Covers the native launch screen, which stays behind the root view. */}
      <View style={[styles.root, {backgroundColor}]}>{children}</View>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  root: {flex: 1},
});
