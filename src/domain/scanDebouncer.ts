/** Longer than the 500 ms between expo-camera's reports of a barcode that has not moved. */
const REPEAT_GAP_MS = 1200;

/**
 * Returns a function that tells a new scan from a repeated report. A code counts again only after
 * it has been out of view, so holding the camera on one barcode is one scan.
 */
export function createScanDebouncer(): (code: string, timeMs: number) => boolean {
  const lastReportTimes = new Map<string, number>();
  return function isNewScan(code, timeMs) {
    const lastReportTime = lastReportTimes.get(code) ?? -Infinity;
    lastReportTimes.set(code, timeMs);
    return timeMs - lastReportTime >= REPEAT_GAP_MS;
  };
}
