import { fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Platform, TextInput } from 'react-native';

import { FormScrollView } from './FormScrollView';

/** Returns the `scrollTo` mock of a view that shrank to 300 around a field of height 48. */
function shrinkAroundField({ fieldTop, offset }) {
  jest.replaceProperty(Platform, 'OS', 'ios');
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({
    measureLayout: (ancestor, onSuccess) => onSuccess(0, fieldTop, 320, 48),
  });
  const ref = createRef();
  render(<FormScrollView ref={ref} testID="form" />);
  const form = screen.getByTestId('form');
  fireEvent.scroll(form, { nativeEvent: { contentOffset: { y: offset } } });
  fireEvent(form, 'layout', { nativeEvent: { layout: { height: 300 } } });
  return ref.current.scrollTo;
}

it('scrolls to a focused field that the keyboard would cover', () => {
  const scrollTo = shrinkAroundField({ fieldTop: 500, offset: 0 });
  expect(scrollTo).toHaveBeenCalledWith({ y: 280, animated: false });
});

it('keeps its offset when the focused field stays visible', () => {
  const scrollTo = shrinkAroundField({ fieldTop: 500, offset: 400 });
  expect(scrollTo).not.toHaveBeenCalled();
});
