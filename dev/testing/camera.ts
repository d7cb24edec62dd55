import { act, waitFor } from '@testing-library/react-native';

import type { CameraPreviewProps } from '@/lib/device/services';

/** Pass `services` to `renderApp`; `showBarcodes` then reports codes to the open scanner. */
export function createTestCamera({ isPermitted = true } = {}) {
  const CameraPreview = jest.fn((_props: CameraPreviewProps) => null);
  const getPreviewProps = () => CameraPreview.mock.lastCall?.[0];

  async function showBarcodes(...codes: string[]) {
    await waitFor(() => expect(CameraPreview).toHaveBeenCalled());
    await act(async () => codes.forEach((code) => getPreviewProps()?.onCodeDetected(code)));
  }

  const services = { CameraPreview, requestCameraPermission: async () => isPermitted };
  return { services, showBarcodes, getPreviewProps };
}
