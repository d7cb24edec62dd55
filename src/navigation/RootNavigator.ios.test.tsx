import { renderApp } from '@dev/testing/renderApp';
import { screen } from '@testing-library/react-native';
import { ScreenStackItem } from 'react-native-screens';

jest.mock('react-native-reanimated', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-reanimated'),
  useReducedMotion: () => true,
}));

test('with reduced motion, a screen opens without a transition', async () => {
  await renderApp();

  expect(screen.UNSAFE_getByType(ScreenStackItem).props.stackAnimation).toBe('none');
});
