import { Camera, CameraView, type BarcodeSettings } from 'expo-camera';
import { StyleSheet } from 'react-native';

import type { CameraPreviewProps } from './services';

const SCANNER_SETTINGS: BarcodeSettings = {
  barcodeTypes: [
    'upc_a',
    'upc_e',
    'ean8',
    'ean13',
    'itf14',
    'code39',
    'code93',
    'code128',
    'datamatrix',
    'qr',
  ],
};

export async function requestCameraPermission(): Promise<boolean> {
  return (await Camera.requestCameraPermissionsAsync()).granted;
}

export function CameraPreview({ isTorchOn, onCodeDetected, onError }: CameraPreviewProps) {
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      enableTorch={isTorchOn}
      barcodeScannerSettings={SCANNER_SETTINGS}
      // On Android, `data` is formatted for display and `raw` is what the barcode holds.
      onBarcodeScanned={({ data, raw }) => onCodeDetected(raw ?? data)}
      onMountError={onError}
    />
  );
}
