import { fireEvent, screen } from '@testing-library/react-native';
import { ScrollView, TextInput } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

import { pressButton } from '@/test/interactions';
import { renderApp } from '@/test/renderApp';

const INPUT_TOP = 500;
const INPUT_HEIGHT = 40;

/** React Native's Jest mock shares this function among all scroll views. */
const scrollTo = jest.mocked(ScrollView.prototype.scrollTo);

async function resizeSheet(height: number, isKeyboardVisible: boolean) {
  await renderApp();
  await pressButton('Filters');
  scrollTo.mockClear();
  jest.mocked(KeyboardController.isVisible).mockReturnValue(isKeyboardVisible);
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValue({
    measureLayout: (_, onSuccess) => onSuccess(0, INPUT_TOP, 100, INPUT_HEIGHT),
  } as ReturnType<typeof TextInput.State.currentlyFocusedInput>);

  const scrollView = screen.container.queryAll(({ type }) => type === 'RCTScrollView').at(-1);
  await fireEvent(scrollView!, 'layout', {
    nativeEvent: { layout: { height } },
  });
}

test('centers the focused field when the keyboard shrinks the sheet', async () => {
  await resizeSheet(240, true);

  expect(scrollTo).toHaveBeenCalledWith({ y: 400 });
});

test('keeps the scroll position when the sheet resizes without a keyboard', async () => {
  await resizeSheet(240, false);

  expect(scrollTo).not.toHaveBeenCalled();
});
