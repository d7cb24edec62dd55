import { openSettings } from 'expo-linking';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { toast } from 'sonner-native';

import { IconButton } from '@/components/ui/IconButton';
import { useServices } from '@/hooks/useServices';
import { requestConfirmation } from '@/stores/confirmation';

import { BarcodeScanner, type BarcodeScannerProps } from './BarcodeScanner';

/** Opens the scanner, or the hint that leads to the system settings when the camera is denied. */
export function ScanButton(scannerProps: Omit<BarcodeScannerProps, 'onClose'>) {
  const { t } = useTranslation();
  const { requestCameraPermission } = useServices();
  const [isOpen, setIsOpen] = useState(false);

  async function openScanner() {
    Keyboard.dismiss();
    if (await requestCameraPermission()) return setIsOpen(true);
    const isConfirmed = await requestConfirmation({
      title: t('items.scanner.denied.title'),
      message: t('items.scanner.denied.message'),
      confirmLabel: t('items.scanner.denied.openSettings'),
      cancelLabel: t('items.scanner.searchInstead'),
    });
    if (isConfirmed) await openSettings();
  }

  return (
    <>
      <IconButton
        variant="accent"
        icon="barcode-outline"
        label={t('items.scanner.title')}
        onPress={() => openScanner().catch(() => toast.error(t('items.scanner.cameraFailed')))}
      />
      {isOpen && <BarcodeScanner {...scannerProps} onClose={() => setIsOpen(false)} />}
    </>
  );
}
