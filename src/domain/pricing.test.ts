import cases from '../../testdata/pricing.json';
import { calculateExtension } from './decimals';
import { buildPriceTiers, findNextBreak, findPriceTier, type PriceRule } from './pricing';

function buildTiers(rules: Partial<PriceRule>[]) {
  return buildPriceTiers({
    customer: { id: 'MEMBER', priceLevel: '', nationalAccountId: 'BILL-TO' },
    item: { id: 'I1', productLine: 'PL1', priceCode: 'STD', priceBase: '8.00' },
    rules: rules.map((rule) => ({
      scope: 'item',
      method: 'fixed',
      value: '0',
      breakQty: '0',
      ...rule,
    })),
    orderDate: '2027-03-15',
    priceDecimals: 2,
  });
}

test.each(cases)('pricing $name', ({ item, rules, qty, expected, ...input }) => {
  // JSON imports widen the rules' literal types to string.
  const tiers = buildPriceTiers({
    ...input,
    item: { ...item, id: item.code },
    rules: rules as PriceRule[],
  });

  const { unitPrice } = findPriceTier(tiers, qty);

  expect({ unitPrice, extension: calculateExtension(qty, unitPrice) }).toEqual(expected);
});

test("a national account's member takes its bill-to's customer price", () => {
  const tiers = buildTiers([
    { value: '6.00' },
    { scope: 'customerItem', customerId: 'BILL-TO', value: '7.00' },
  ]);

  expect(findPriceTier(tiers, '1').unitPrice).toBe('7.00');
});

test("a member's own price precedes its bill-to's lower one", () => {
  const tiers = buildTiers([
    { scope: 'customerItem', customerId: 'BILL-TO', value: '7.00' },
    { scope: 'customerItem', customerId: 'MEMBER', value: '7.50' },
  ]);

  expect(findPriceTier(tiers, '1').unitPrice).toBe('7.50');
});

test("the next break counts whole units above Sage's upper bound", () => {
  const tiers = buildTiers([{ value: '7.50', breakQty: '11.000001' }]);

  expect(findNextBreak(tiers, '10')).toEqual({
    breakQty: '12',
    missingQty: '2',
    unitPrice: '7.50',
  });
});

test('a break that a promotion undercuts is not offered', () => {
  const tiers = buildTiers([
    { value: '7.50', breakQty: '12' },
    { scope: 'promotion', value: '7.00' },
  ]);

  expect(findNextBreak(tiers, '10')).toBeNull();
});
