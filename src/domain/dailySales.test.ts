import { sumDailySales } from './dailySales';

function buildSale(type: string, total: string, day = 12, bookedTotal: string | null = null) {
  return {
    type,
    totals: { total },
    bookedTotal,
    savedAt: new Date(2027, 2, day, 23, 30).toISOString(),
  };
}

function sumToday(sales: ReturnType<typeof buildSale>[]) {
  return sumDailySales(sales, '2027-03-12').at(-1)?.amount;
}

test('adds orders and invoices, and subtracts credit memos', () => {
  expect(
    sumToday([
      buildSale('order', '100.10'),
      buildSale('invoice', '50.20'),
      buildSale('creditMemo', '20.00'),
    ]),
  ).toBe('130.30');
});

test('leaves out quotes', () => {
  expect(sumToday([buildSale('quote', '900.00')])).toBe('0.00');
});

test('prefers the booked total', () => {
  expect(sumToday([buildSale('order', '100.00', 12, '108.00')])).toBe('108.00');
});

test("puts a late sale on the device's own day", () => {
  const [firstDay] = sumDailySales([buildSale('order', '40.00', 6)], '2027-03-12');

  expect(firstDay).toEqual({ date: '2027-03-06', amount: '40.00', transactionCount: 1 });
});
