import { fireEvent, renderAsync, screen } from '@testing-library/react-native';
import { ScrollView, TextInput } from 'react-native';
import { SheetScrollView } from './SheetScrollView.js';

async function resizeScrollView({ focusedInput, height }) {
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue(focusedInput);
  await renderAsync(<SheetScrollView />);
  const scrollView = screen.UNSAFE_getByType(ScrollView);
  scrollView.instance.scrollTo.mockClear();
  fireEvent(scrollView, 'layout', { nativeEvent: { layout: { height } } });
  return scrollView.instance.scrollTo;
}

test('scrolls the focused input into the space that the keyboard leaves', async () => {
  const focusedInput = { measureLayout: (_, onSuccess) => onSuccess(0, 500, 350, 96) };

  const scrollTo = await resizeScrollView({ focusedInput, height: 200 });

  expect(scrollTo).toHaveBeenCalledWith({ y: 428, animated: false });
});

test('keeps its offset when no input has the focus', async () => {
  const scrollTo = await resizeScrollView({ focusedInput: null, height: 200 });

  expect(scrollTo).not.toHaveBeenCalled();
});
