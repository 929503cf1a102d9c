import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import {useDependencies} from '@context/dependencies';
import {useTheme} from '@context/theme';
import {useReminderRefresh} from '@hooks/useReminderRefresh';
import {openNotificationTarget} from './openNotificationTarget';
import {RootNavigator} from './RootNavigator';
import type {RootStackParamList} from './routes';

export function AppNavigation() {
  const {colors, scheme} = useTheme();
  const {notifier} = useDependencies();
  const navigationRef = useNavigationContainerRef<RootStackParamList>();
  const [isReady, setIsReady] = useState(false);
  useReminderRefresh();

  // Subscribing reports the tap that launched the app, so it waits for routes.
  useEffect(() => {
    if (isReady) {
      return notifier.subscribeToPress(target =>
        openNotificationTarget(navigationRef, target),
      );
    }
  }, [isReady, notifier, navigationRef]);

  const navigationTheme = {
    ...DefaultTheme,
    dark: scheme === 'dark',
    colors: {...DefaultTheme.colors, background: colors.background},
  };
  return (
    <NavigationContainer
      ref={navigationRef}
      theme={navigationTheme}
      documentTitle={{enabled: false}}
      onReady={() => setIsReady(true)}>
      <RootNavigator />
    </NavigationContainer>
  );
}
