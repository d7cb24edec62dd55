import { render } from '@testing-library/react-native';

import { CameraPreview } from './camera';

jest.mock('expo-camera', () => ({ CameraView: jest.fn(() => null) }));

function renderPreview() {
  const onCodeDetected = jest.fn();
  render(<CameraPreview isTorchOn onCodeDetected={onCodeDetected} onError={jest.fn()} />);
  const [cameraProps] = jest.requireMock('expo-camera').CameraView.mock.lastCall;
  return { cameraProps, onCodeDetected };
}

test('turns the torch on', () => {
  expect(renderPreview().cameraProps.enableTorch).toBe(true);
});

test('scans the retail symbologies', () => {
  expect(renderPreview().cameraProps.barcodeScannerSettings.barcodeTypes).toEqual(
    expect.arrayContaining(['upc_a', 'upc_e', 'ean8', 'ean13', 'itf14', 'code128']),
  );
});

test.each([
  ['iOS', { data: '614141000036' }],
  ['Android', { data: '614 141 000036', raw: '614141000036' }],
])("reports a barcode's content on %s", (_platform, result) => {
  const { cameraProps, onCodeDetected } = renderPreview();
  cameraProps.onBarcodeScanned(result);
  expect(onCodeDetected).toHaveBeenCalledWith('614141000036');
});
