import cases from '../../testdata/totals.json';
import { estimateTotals, getSignedTotals } from './totals';

test.each(cases)('$name', ({ lines, discountPct, freight, taxRatePct, expected }) => {
  const classifiedLines = lines.map((line) => ({ ...line, taxClass: line.taxable ? 'TX' : 'NT' }));

  const totals = estimateTotals(
    { lines: classifiedLines, discountPct, freight },
    { TX: taxRatePct },
  );

  expect(totals).toMatchObject(expected);
});

test.each([
  ['order', ['100.00', '-10.00', '7.20', '5.00', '102.20']],
  ['creditMemo', ['-100.00', '10.00', '-7.20', '-5.00', '-102.20']],
])('the signed amounts of the type %s add up to its total', (type, expectedAmounts) => {
  const totals = {
    subtotal: '100.00',
    discount: '10.00',
    tax: '7.20',
    freight: '5.00',
    total: '102.20',
  };

  expect(Object.values(getSignedTotals(type, totals))).toEqual(expectedAmounts);
});
