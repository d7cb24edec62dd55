import { createScanDebouncer } from './scanDebouncer';

function listScans(reports: [code: string, timeMs: number][]) {
  const isNewScan = createScanDebouncer();
  return reports.filter(([code, timeMs]) => isNewScan(code, timeMs)).map(([code]) => code);
}

test('field scenario 16: five reports of one barcode in 200 ms are one scan', () => {
  expect(listScans([0, 50, 100, 150, 200].map((timeMs) => ['A', timeMs]))).toEqual(['A']);
});

test('a barcode that stays in view for seconds is one scan', () => {
  expect(listScans([0, 600, 1200, 1800, 2400, 3000].map((timeMs) => ['A', timeMs]))).toEqual(['A']);
});

test('a barcode that left the view counts again', () => {
  expect(
    listScans([
      ['A', 0],
      ['A', 1500],
    ]),
  ).toEqual(['A', 'A']);
});

test('two barcodes in view are one scan each', () => {
  expect(
    listScans([
      ['A', 0],
      ['B', 30],
      ['A', 60],
      ['B', 90],
    ]),
  ).toEqual(['A', 'B']);
});
