import {usePreventRemove} from '@react-navigation/native';

/** Ignores Back, Close and the swipe gesture while `isLocked` is true. */
export function useExitLock(isLocked: boolean): void {
  usePreventRemove(isLocked, () => undefined);
}
