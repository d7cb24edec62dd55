import { useEffect, useEffectEvent } from 'react';
import { type ScrollView, TextInput } from 'react-native';
import { KeyboardEvents } from 'react-native-keyboard-controller';
import { useReducedMotion } from 'react-native-reanimated';

/** Leaves room for the hint or the error below a field. */
const INPUT_MARGIN = 40;

function scrollToFocusedInput(scrollView: ScrollView, animated: boolean): void {
  const viewport = scrollView.getNativeScrollRef();
  const input = TextInput.State.currentlyFocusedInput();
  if (!input || !viewport?.contains(input)) return;
  const inputBounds = input.getBoundingClientRect();
  const viewportBounds = viewport.getBoundingClientRect();
  const distance = Math.min(
    inputBounds.bottom + INPUT_MARGIN - viewportBounds.bottom,
    // A field that is taller than the viewport keeps its first line in view.
    inputBounds.top - viewportBounds.top,
  );
  if (distance > 0) scrollView.scrollTo({ y: viewport.scrollTop + distance, animated });
}

/** The keyboard shrinks a scroll view, and iOS does not then scroll to the focused field. */
export function useKeyboardScroll(getScrollView: () => ScrollView | null | undefined): void {
  const isMotionReduced = useReducedMotion();
  const onKeyboardShown = useEffectEvent(() => {
    const scrollView = getScrollView();
    if (scrollView) scrollToFocusedInput(scrollView, !isMotionReduced);
  });
  useEffect(() => {
    const subscription = KeyboardEvents.addListener('keyboardDidShow', () => onKeyboardShown());
    return () => subscription.remove();
  }, []);
}
