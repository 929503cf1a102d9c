import {act} from '@testing-library/react-native';
import {AppState} from 'react-native';
import {flushUpdates} from './userActions';

/** Tells every AppState listener that is still subscribed that the app is active. */
export async function returnToForeground(): Promise<void> {
  const {calls, results} = jest.mocked(AppState.addEventListener).mock;
  act(() => {
    calls.forEach(([eventType, listener], index) => {
      const isRemoved = results[index]!.value.remove.mock.calls.length > 0;
      if (eventType === 'change' && !isRemoved) {
        listener('active');
      }
    });
  });
  await flushUpdates();
}
