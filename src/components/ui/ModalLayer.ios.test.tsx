import { fireEvent, render, screen } from '@testing-library/react-native';
import { Keyboard, Modal } from 'react-native';

import { ModalLayer } from './ModalLayer';
import { Text } from './Text';

function renderLayer(onRequestClose = jest.fn()) {
  render(
    <ModalLayer onRequestClose={onRequestClose}>
      <Text testID="content" />
    </ModalLayer>,
  );
}

test('a layer presents no view controller that would block the next one', () => {
  renderLayer();

  expect(screen.getByTestId('content')).toBeVisible();
  expect(screen.UNSAFE_queryByType(Modal)).toBeNull();
});

test('opening a layer closes the keyboard that would cover it', () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  renderLayer();

  expect(dismissKeyboard).toHaveBeenCalledTimes(1);
});

test("VoiceOver's escape gesture closes the layer", () => {
  const onRequestClose = jest.fn();
  renderLayer(onRequestClose);

  fireEvent(screen.getByTestId('content'), 'accessibilityEscape');

  expect(onRequestClose).toHaveBeenCalledTimes(1);
});
