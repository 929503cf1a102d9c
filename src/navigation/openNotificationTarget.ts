import {
  StackActions,
  type NavigationContainerRef,
} from '@react-navigation/native';
import type {NotificationTarget} from '@services/notifier';
import type {RootStackParamList} from './routes';

/** The screens that open others and have no unsaved input to ask about. */
const UNGUARDED_ROUTES: readonly string[] = [
  'Tabs',
  'GoalDetail',
  'AssetDetail',
  'DirectionDetail',
  'Insights',
  'Settings',
  'Categories',
] satisfies (keyof RootStackParamList)[];

/** Opens the screen of a tapped notification without dropping typed input. */
export function openNotificationTarget(
  navigation: NavigationContainerRef<RootStackParamList>,
  target: NotificationTarget,
): void {
  const routes = navigation.getRootState()?.routes ?? [];
  const routeNames = routes.map(({name}) => name);
  if (!routeNames.includes('Tabs')) {
    return;
  }
  if (target.kind === 'daily') {
    if (!routeNames.includes('Entry')) {
      navigation.navigate('Entry', {template: {type: 'expense'}});
    }
    return;
  }
  // The top screen asks before it discards input. A form under another one
  // cannot, since iOS presents no dialog from a covered screen.
  const coveredRouteNames = routeNames.slice(0, -1);
  if (coveredRouteNames.every(name => UNGUARDED_ROUTES.includes(name))) {
    navigation.dispatch(
      StackActions.popTo('Tabs', {
        screen: 'History',
        params: {filter: {range: target.range}},
      }),
    );
  }
}
