import {useEffect, type ReactNode} from 'react';
import {StatusBar, useColorScheme} from 'react-native';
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

  useEffect(() => {
    systemSettings.applyTheme(preference);
  }, [systemSettings, preference]);

  return (
    <ThemeContext value={THEMES[scheme]}>
      <StatusBar
        barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'}
      />
      {children}
    </ThemeContext>
  );
}
