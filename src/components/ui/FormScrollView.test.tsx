import { render, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, ScrollView, TextInput } from 'react-native';

import { FormScrollView } from './FormScrollView';

/** The viewport ends at y = 400 and is scrolled by 100 points. Returns the `scrollTo` mock. */
function showKeyboard({ inputBottom = 500, isDescendant = true } = {}) {
  render(<FormScrollView />);
  const scrollView = screen.UNSAFE_getByType(ScrollView).instance;
  scrollView.scrollTo = jest.fn();
  scrollView.getNativeScrollRef = () => ({
    scrollTop: 100,
    contains: () => isDescendant,
    getBoundingClientRect: () => ({ bottom: 400 }),
  });
  Object.assign(TextInput.State, {
    currentlyFocusedInput: () => ({
      getBoundingClientRect: () => ({ bottom: inputBottom }),
    }),
  });

  DeviceEventEmitter.emit('keyboardDidShow', {});
  return scrollView.scrollTo;
}

it('scrolls a covered input and its hint into view', () => {
  expect(showKeyboard({ inputBottom: 500 })).toHaveBeenCalledWith({ y: 240 });
});

it('does not scroll for a visible input', () => {
  expect(showKeyboard({ inputBottom: 300 })).not.toHaveBeenCalled();
});

it('does not scroll for an input of another screen', () => {
  expect(showKeyboard({ isDescendant: false })).not.toHaveBeenCalled();
});
