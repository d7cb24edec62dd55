import { createTestCamera } from '@dev/testing/camera';
import { renderItemsTab } from '@dev/testing/catalog';
import { renderApp } from '@dev/testing/renderApp';
import { pressButton, pressTab } from '@dev/testing/userActions';
import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { openSettings } from 'expo-linking';

jest.mock('expo-linking', () => ({ openSettings: jest.fn() }));

const getSearchField = () => screen.getByLabelText('Name, code or alias');
const findHeading = (name: string) => screen.findByRole('heading', { name });

async function openScanner(options?: { isPermitted: boolean }) {
  const camera = createTestCamera(options);
  await renderItemsTab({ services: camera.services });
  await pressButton('Scan barcode');
  return camera;
}

test('asks for Sync All before the first sync', async () => {
  await renderApp({ hasSynced: false });
  await pressTab('Items');
  expect(await findHeading('Not synced yet')).toBeOnTheScreen();
});

test('keeps a search that is not a code after Enter', async () => {
  await renderItemsTab();
  await userEvent.type(getSearchField(), 'roast', { submitEditing: true });
  await waitFor(() => expect(screen.queryByText('Vanilla Syrup')).toBeNull());
  expect(screen.getByText('Espresso Roast, 5 lb')).toBeOnTheScreen();
  expect(getSearchField()).toHaveDisplayValue('roast');
});

test('clears a search without matches on request', async () => {
  await renderItemsTab();
  await userEvent.type(getSearchField(), 'tea');
  await findHeading('No matches');
  await userEvent.press(screen.getByText('Clear search'));
  expect(await screen.findByText('Vanilla Syrup')).toBeOnTheScreen();
});

test('opens the item of a scanned barcode', async () => {
  const { showBarcodes } = await openScanner();
  await showBarcodes('0614141000036');
  expect(await findHeading('Vanilla Syrup')).toBeOnTheScreen();
  expect(screen.queryByRole('heading', { name: 'Scan barcode' })).toBeNull();
});

test('stays open and says so after an unknown code', async () => {
  const { showBarcodes } = await openScanner();
  await showBarcodes('999');
  expect(await screen.findByText('Unknown code 999. Try searching by name.')).toBeOnTheScreen();
});

test('asks which item a shared alias means', async () => {
  const { showBarcodes } = await openScanner();
  await showBarcodes('SYRUP');
  await findHeading('Which item?');
  await pressButton(/Hazelnut Syrup/);
  expect(await findHeading('Hazelnut Syrup')).toBeOnTheScreen();
});

test('turns the torch on', async () => {
  const { getPreviewProps } = await openScanner();
  await pressButton('Turn light on');
  expect(getPreviewProps()?.isTorchOn).toBe(true);
});

test('says so when the camera does not start', async () => {
  const { getPreviewProps } = await openScanner();
  await findHeading('Scan barcode');
  await act(async () => getPreviewProps()?.onError());
  expect(screen.getByText("The camera isn't available. You can still search.")).toBeOnTheScreen();
});

test('opens the system settings from the hint of a denied camera', async () => {
  await openScanner({ isPermitted: false });
  await pressButton('Open Settings');
  expect(openSettings).toHaveBeenCalledTimes(1);
});
