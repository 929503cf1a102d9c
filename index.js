import {useState} from 'react';
import {AppRegistry} from 'react-native';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import {createDeviceDependencies} from '@device/deviceDependencies';
import {getDeviceLocale} from '@device/deviceLocale';
import {refreshReminders} from '@hooks/refreshReminders';
import {name as appName} from './app.json';
import {App} from './src/App';

const deviceDependencies = createDeviceDependencies();

/** On Android this module outlives a change of the device's language. */
function getCurrentDependencies() {
  return {...deviceDependencies, locale: getDeviceLocale()};
}

function Root() {
  const [dependencies] = useState(getCurrentDependencies);
  return (
    <SafeAreaProvider>
      <App dependencies={dependencies} />
    </SafeAreaProvider>
  );
}

deviceDependencies.notifier.registerEventHandlers({
  onDelivery: () => refreshReminders(getCurrentDependencies()),
});
AppRegistry.registerComponent(appName, () => Root);
