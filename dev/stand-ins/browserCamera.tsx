import { useEffect } from 'react';

import type { CameraPreviewProps } from '@/lib/device/services';

/** Set `localStorage.cameraPermission = 'denied'` to refuse the camera. */
export async function requestBrowserCameraPermission(): Promise<boolean> {
  return localStorage.getItem('cameraPermission') !== 'denied';
}

/** Reports the code of each `dispatchEvent(new CustomEvent('barcode', { detail: code }))`. */
export function BrowserCameraPreview({ onCodeDetected }: CameraPreviewProps) {
  useEffect(() => {
    const reportCode = (event: Event) =>
      event instanceof CustomEvent && onCodeDetected(event.detail);
    window.addEventListener('barcode', reportCode);
    return () => window.removeEventListener('barcode', reportCode);
  }, [onCodeDetected]);
  return (
    <div
      data-testid="camera-preview"
      style={{ position: 'absolute', inset: 0, background: '#5B6470' }}
    />
  );
}
