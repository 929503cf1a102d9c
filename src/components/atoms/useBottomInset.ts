import {useEffect, useState} from 'react';
import {Keyboard, Platform} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';

/** A keyboard that is already open when a screen mounts sends no new event. */
function getKeyboardHeight(): number {
  return Keyboard.isVisible() ? (Keyboard.metrics()?.height ?? 0) : 0;
}

/**
 * Returns the height that the keyboard or the system bar covers at the bottom.
 * The window is edge-to-edge on both platforms, so neither resizes it.
 */
export function useBottomInset(): number {
  const {bottom} = useSafeAreaInsets();
  const [keyboardHeight, setKeyboardHeight] = useState(getKeyboardHeight);
  const isIos = Platform.OS === 'ios';

  useEffect(() => {
    const subscriptions = [
      Keyboard.addListener(
        isIos ? 'keyboardWillShow' : 'keyboardDidShow',
        event => setKeyboardHeight(event.endCoordinates.height),
      ),
      Keyboard.addListener(isIos ? 'keyboardWillHide' : 'keyboardDidHide', () =>
        setKeyboardHeight(0),
      ),
    ];
    return () => subscriptions.forEach(subscription => subscription.remove());
  }, [isIos]);

  // iOS counts the home indicator in the keyboard's height. Android leaves its
  // navigation bar out.
  return isIos ? Math.max(keyboardHeight, bottom) : keyboardHeight + bottom;
}
