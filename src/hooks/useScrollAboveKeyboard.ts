import {useEffect, useEffectEvent, useState} from 'react';
import {Keyboard} from 'react-native';

/**
 * Returns the focus handlers of a multiline field, which iOS does not scroll into
 * view. `scrollToField` runs again once the keyboard has shortened the screen.
 */
export function useScrollAboveKeyboard(scrollToField: () => void) {
  const [isFocused, setIsFocused] = useState(false);
  const revealField = useEffectEvent(scrollToField);

  useEffect(() => {
    if (!isFocused) {
      return;
    }
    if (Keyboard.isVisible()) {
      revealField();
    }
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      revealField(),
    );
    return () => subscription.remove();
  }, [isFocused]);

  return {onFocus: () => setIsFocused(true), onBlur: () => setIsFocused(false)};
}
