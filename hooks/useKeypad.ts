import { useEffect, useState } from 'react';
import { Keyboard, type ScrollView, TextInput } from 'react-native';

export function useIsKeypadUp() {
  const [isUp, setUp] = useState(false);
  useEffect(() => {
    const listeners = [
      Keyboard.addListener('keyboardDidShow', () => setUp(true)),
      Keyboard.addListener('keyboardDidHide', () => setUp(false)),
    ];
    return () => listeners.forEach((listener) => listener.remove());
  }, []);
  return isUp;
}

/** Room for the keys and the help under a field. */
const UNDER_FIELD = 80;

/** Scrolls the field being typed in out from under the keypad, once the scroller has shrunk for it. */
export function revealFocusedField(scroller: ScrollView | null, scrolledBy: number) {
  if (!Keyboard.isVisible()) return;
  scroller?.getNativeScrollRef()?.measureInWindow((_x, top, _width, height) =>
    TextInput.State.currentlyFocusedInput()?.measureInWindow(
      (_x, fieldTop, _width, fieldHeight) => {
        const covered = fieldTop + fieldHeight + UNDER_FIELD - (top + height);
        if (covered > 0) scroller.scrollTo({ y: scrolledBy + Math.min(covered, fieldTop - top) });
      },
    ),
  );
}
