import { NavigationContainer } from '@react-navigation/native';
import { fireEvent, render, screen } from '@testing-library/react-native';
import type { ReactNode } from 'react';
import { Toaster } from 'sonner-native';

import { ModalLayer } from './ModalLayer';
import { Screen } from './Screen';
import { Text } from './Text';
import { ToastHost } from './ToastHost';

function buildApp(content: ReactNode) {
  return (
    <NavigationContainer>
      {content}
      <ToastHost />
    </NavigationContainer>
  );
}

function renderFooter(height: number) {
  const footer = <Text testID="footer" />;
  render(
    buildApp(
      <Screen header={null} footer={footer}>
        {null}
      </Screen>,
    ),
  );
  fireEvent(screen.getByTestId('footer'), 'layout', { nativeEvent: { layout: { height } } });
}

const getToasterProps = () => screen.UNSAFE_getByType(Toaster).props;

test("toasts appear above the screen's footer", () => {
  renderFooter(120);

  expect(getToasterProps()).toMatchObject({ position: 'bottom-center', offset: 128 });
});

test('toasts return to just above the tab bar when the footer is gone', () => {
  renderFooter(120);

  screen.rerender(buildApp(null));

  expect(getToasterProps()).toMatchObject({ position: 'bottom-center', offset: 66 });
});

test("toasts appear at the top while a layer's controls are at the bottom", () => {
  render(buildApp(<ModalLayer onRequestClose={jest.fn()}>{null}</ModalLayer>));

  expect(getToasterProps()).toMatchObject({ position: 'top-center' });
});
