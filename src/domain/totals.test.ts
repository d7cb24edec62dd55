import cases from '../../testdata/totals.json';
import { estimateTotals } from './totals';

test.each(cases)('$name', ({ lines, discountPct, freight, taxRatePct, expected }) => {
  const classifiedLines = lines.map((line) => ({ ...line, taxClass: line.taxable ? 'TX' : 'NT' }));

  const totals = estimateTotals(
    { lines: classifiedLines, discountPct, freight },
    { TX: taxRatePct },
  );

  expect(totals).toMatchObject(expected);
});
