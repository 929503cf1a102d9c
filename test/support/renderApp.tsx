import {render} from '@testing-library/react-native';
import {SafeAreaProvider} from 'react-native-safe-area-context';
import type {AppDependencies} from '@context/dependencies';
import {App} from '../../src/App';
import {
  createTestDependencies,
  type TestDependencies,
  type TestOptions,
} from './testDependencies';
import {flushUpdates} from './userActions';

export const SAFE_AREA_METRICS = {
  frame: {x: 0, y: 0, width: 390, height: 844},
  insets: {top: 47, bottom: 34, left: 0, right: 0},
};

/** Starts the app on existing dependencies, as after a restart. */
export async function launchApp(dependencies: AppDependencies): Promise<void> {
  render(
    <SafeAreaProvider initialMetrics={SAFE_AREA_METRICS}>
      <App dependencies={dependencies} />
    </SafeAreaProvider>,
  );
  await flushUpdates();
}

export async function renderApp(
  options?: TestOptions,
): Promise<TestDependencies> {
  const dependencies = await createTestDependencies(options);
  await launchApp(dependencies);
  return dependencies;
}
