import { createTestCamera } from '@dev/testing/camera';
import { seedCatalog } from '@dev/testing/catalog';
import { createTestDatabase } from '@dev/testing/database';
import { createTestServices } from '@dev/testing/services';
import { act, fireEvent, renderAsync, screen, waitFor } from '@testing-library/react-native';
import { useState, type ReactElement } from 'react';
import { toast } from 'sonner-native';

import { AccountContext } from '@/hooks/useAccount';
import { ServicesContext } from '@/hooks/useServices';
import { createApiClient } from '@/lib/api/client';
import '@/locales';

import { BarcodeScanner } from './BarcodeScanner';
import { ItemSearchField } from './ItemSearchField';
import type { ScanHandler } from './useCodeLookup';

async function renderScanner(buildElement: (onItemScanned: ScanHandler) => ReactElement) {
  const camera = createTestCamera();
  const services = createTestServices(camera.services);
  const { searchIndex, httpAdapter: adapter } = services;
  const database = await createTestDatabase();
  await seedCatalog(database);
  await searchIndex.update(database);
  const serverUrl = 'http://localhost:1';
  const client = createApiClient({ serverUrl, adapter });
  const scannedCodes: string[] = [];
  await renderAsync(
    <ServicesContext value={services}>
      <AccountContext value={{ key: 'test', serverUrl, database, searchIndex, client }}>
        {buildElement(({ id }) => void scannedCodes.push(id))}
      </AccountContext>
    </ServicesContext>,
  );
  return { ...camera, scannedCodes };
}

describe('the camera', () => {
  const renderCamera = (mode: 'single' | 'continuous') =>
    renderScanner((onItemScanned) => (
      <BarcodeScanner mode={mode} onItemScanned={onItemScanned} onClose={jest.fn()} />
    ));

  test('field scenario 16: reports an item once for five reports of its barcode', async () => {
    const { showBarcodes, scannedCodes } = await renderCamera('continuous');
    await showBarcodes(...Array<string>(5).fill('614141000036'), '036000291452');
    await waitFor(() => expect(scannedCodes).toEqual(['SYR-VAN', 'COF-ESP-5']));
  });

  test('reports only the first of two items in single mode', async () => {
    const { showBarcodes, scannedCodes } = await renderCamera('single');
    await showBarcodes('614141000036', '036000291452', '999');
    await screen.findByText(/Unknown code 999/);
    expect(scannedCodes).toEqual(['SYR-VAN']);
  });
});

describe('an attached scanner', () => {
  function ControlledField({ onItemScanned }: { onItemScanned: ScanHandler }) {
    const [query, setQuery] = useState('');
    return (
      <ItemSearchField
        placeholder="Search"
        value={query}
        onChangeText={setQuery}
        onItemScanned={onItemScanned}
      />
    );
  }
  const renderField = () =>
    renderScanner((onItemScanned) => <ControlledField onItemScanned={onItemScanned} />);

  /** Each of `fieldTexts` is what the native field holds when Enter arrives. */
  async function submitTexts(...fieldTexts: string[]) {
    await act(async () => {
      for (const text of fieldTexts) {
        fireEvent.changeText(screen.getByLabelText('Search'), text);
        fireEvent(screen.getByLabelText('Search'), 'submitEditing', { nativeEvent: { text } });
      }
    });
  }

  test('field scenario 17: two codes that arrive before the field clears are two lookups', async () => {
    const { scannedCodes } = await renderField();
    await submitTexts('614141000036', '614141000036036000291452');
    await waitFor(() => expect(scannedCodes).toEqual(['SYR-VAN', 'COF-ESP-5']));
    expect(screen.getByLabelText('Search')).toHaveDisplayValue('');
  });

  test('one code scanned twice is two lookups', async () => {
    const { scannedCodes } = await renderField();
    await submitTexts('614141000036', '614141000036');
    await waitFor(() => expect(scannedCodes).toEqual(['SYR-VAN', 'SYR-VAN']));
  });

  test('an unknown code is reported and leaves the field', async () => {
    const showWarning = jest.spyOn(toast, 'warning').mockReturnValue(1);
    await renderField();
    await submitTexts('4006381333931');
    await waitFor(() =>
      expect(showWarning).toHaveBeenCalledWith(
        'Unknown code 4006381333931. Try searching by name.',
      ),
    );
    expect(screen.getByLabelText('Search')).toHaveDisplayValue('');
  });
});
