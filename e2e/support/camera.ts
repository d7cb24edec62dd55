import type { Page } from '@playwright/test';

/** Shows `code` to the stand-in camera, once the scanner is open. */
export async function scanBarcode(page: Page, code: string): Promise<void> {
  await page.getByTestId('camera-preview').waitFor();
  await page.evaluate((detail) => dispatchEvent(new CustomEvent('barcode', { detail })), code);
}

export async function denyCamera(page: Page): Promise<void> {
  await page.evaluate(() => localStorage.setItem('cameraPermission', 'denied'));
}
