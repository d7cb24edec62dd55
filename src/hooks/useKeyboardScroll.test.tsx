import { renderHook } from '@testing-library/react-native';
import { type HostInstance, type ScrollView, TextInput } from 'react-native';
import { KeyboardEvents } from 'react-native-keyboard-controller';

import { useKeyboardScroll } from './useKeyboardScroll';

/** Shows the keyboard below a viewport from y = 100 to 400, which is scrolled by 50. */
function showKeyboard(inputBounds: { top: number; bottom: number }, containsInput = true) {
  const input = { getBoundingClientRect: () => inputBounds };
  const viewport = {
    scrollTop: 50,
    contains: () => containsInput,
    getBoundingClientRect: () => ({ top: 100, bottom: 400 }),
  };
  const scrollView = { getNativeScrollRef: () => viewport, scrollTo: jest.fn() };
  // Jest has no layout, so these objects have only the members that the hook reads.
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue(input as HostInstance);
  renderHook(() => useKeyboardScroll(() => scrollView as unknown as ScrollView));
  (KeyboardEvents.addListener as jest.Mock).mock.lastCall[1]();
  return scrollView.scrollTo;
}

test('a field under the keyboard scrolls into view with room for its error', () => {
  expect(showKeyboard({ top: 500, bottom: 550 })).toHaveBeenCalledWith({ y: 240, animated: true });
});

test('a field taller than the viewport scrolls only to its first line', () => {
  expect(showKeyboard({ top: 200, bottom: 900 })).toHaveBeenCalledWith({ y: 150, animated: true });
});

test('a visible field does not scroll', () => {
  expect(showKeyboard({ top: 200, bottom: 250 })).not.toHaveBeenCalled();
});

test('a field outside the scroll view does not scroll it', () => {
  expect(showKeyboard({ top: 500, bottom: 550 }, false)).not.toHaveBeenCalled();
});
