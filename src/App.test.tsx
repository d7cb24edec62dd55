import { renderApp } from '@dev/testing/renderApp';
import { screen } from '@testing-library/react-native';

test('Home asks for a sync after the first sign-in', async () => {
  await renderApp({ hasSynced: false });

  expect(screen.getByText('Run Sync All to load your data.')).toBeOnTheScreen();
});
