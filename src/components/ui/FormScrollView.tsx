import { useEffect, useRef } from 'react';
import {
  Keyboard,
  ScrollView,
  TextInput,
  type ScrollViewProps,
} from 'react-native';

/** Leaves the hint or error under a field visible too. */
const INPUT_CLEARANCE = 40;

function revealFocusedInput(scrollView: ScrollView | null) {
  const viewport = scrollView?.getNativeScrollRef();
  const input = TextInput.State.currentlyFocusedInput();
  if (!input || !viewport?.contains(input)) return;

  const overlap =
    input.getBoundingClientRect().bottom +
    INPUT_CLEARANCE -
    viewport.getBoundingClientRect().bottom;
  if (overlap > 0) scrollView?.scrollTo({ y: viewport.scrollTop + overlap });
}

/**
 * Keeps the focused field in view inside a `KeyboardFrame`. Android's scroll view does so by itself
 * when it shrinks; React Native's iOS one does not.
 */
export function FormScrollView(props: ScrollViewProps) {
  const scrollView = useRef<ScrollView>(null);

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () =>
      revealFocusedInput(scrollView.current),
    );
    return () => subscription.remove();
  }, []);

  return (
    <ScrollView
      ref={scrollView}
      keyboardShouldPersistTaps="handled"
      {...props}
    />
  );
}
