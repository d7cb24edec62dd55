import Big from 'big.js';

import { isDateInRange } from './dates';
import { QUANTITY_LIMITS } from './decimalInput';
import { roundDecimal, takePercent } from './decimals';

const CUSTOMER_SCOPES = ['customerItem', 'customerProductLine'] as const;
const SHARED_SCOPES = [
  'levelItem',
  'item',
  'levelProductLine',
  'levelPriceCode',
  'priceCode',
] as const;

type PriceScope = (typeof CUSTOMER_SCOPES | typeof SHARED_SCOPES)[number] | 'promotion';

export interface PriceRule {
  scope: PriceScope;
  customerId?: string | null;
  priceLevel?: string | null;
  itemCode?: string | null;
  productLine?: string | null;
  priceCode?: string | null;
  method: 'fixed' | 'discountPct' | 'markupPct';
  value: string;
  breakQty: string;
  startDate?: string | null;
  endDate?: string | null;
}

/** The server has already given a national account's member its bill-to's `priceLevel`. */
export interface PricingCustomer {
  id: string;
  priceLevel: string;
  nationalAccountId?: string | null;
}

interface PricingInput {
  customer: PricingCustomer;
  item: { id: string; productLine: string; priceCode: string; priceBase: string };
  rules: PriceRule[];
  orderDate: string;
  priceDecimals: number;
}

/** The unit price from `breakQty` up to the next tier, and the rule that sets it. */
export interface PriceTier {
  breakQty: string;
  unitPrice: string;
  rule: PriceRule | null;
}

/** Tiers in ascending order of `breakQty`. The first starts at 0. */
export type PriceTiers = [PriceTier, ...PriceTier[]];

function matchesRule(rule: PriceRule, { customer, item, orderDate }: PricingInput): boolean {
  return (
    (!rule.customerId || [customer.id, customer.nationalAccountId].includes(rule.customerId)) &&
    (!rule.priceLevel || rule.priceLevel === customer.priceLevel) &&
    (!rule.itemCode || rule.itemCode === item.id) &&
    (!rule.productLine || rule.productLine === item.productLine) &&
    (!rule.priceCode || rule.priceCode === item.priceCode) &&
    isDateInRange(orderDate, rule.startDate, rule.endDate)
  );
}

function applyRule({ method, value }: PriceRule, priceBase: string): Big {
  if (method === 'fixed') return Big(value);
  const difference = takePercent(priceBase, value);
  return method === 'markupPct' ? difference.plus(priceBase) : Big(priceBase).minus(difference);
}

/** Groups rules by descending priority. A customer's own rules precede its bill-to's. */
function groupByPriority(rules: PriceRule[], customer: PricingCustomer): PriceRule[][] {
  const customerGroups = [customer.id, customer.nationalAccountId].flatMap((customerId) =>
    CUSTOMER_SCOPES.map((scope) =>
      rules.filter((rule) => rule.scope === scope && rule.customerId === customerId),
    ),
  );
  const sharedGroups = SHARED_SCOPES.map((scope) => rules.filter((rule) => rule.scope === scope));
  return [...customerGroups, ...sharedGroups];
}

function calculateTier(rules: PriceRule[], breakQty: string, input: PricingInput): PriceTier {
  const { customer, item, priceDecimals } = input;
  const getPrice = (rule?: PriceRule) =>
    rule ? applyRule(rule, item.priceBase) : Big(item.priceBase);
  const reachedRules = rules
    .filter((rule) => Big(rule.breakQty).lte(breakQty))
    .sort((a, b) => Big(b.breakQty).cmp(a.breakQty) || getPrice(a).cmp(getPrice(b)));

  const [regularRule] = groupByPriority(reachedRules, customer).flat();
  const promotion = reachedRules.find(({ scope }) => scope === 'promotion');
  const rule = promotion && getPrice(promotion).lt(getPrice(regularRule)) ? promotion : regularRule;
  // The first tier of a quantity schedule often repeats the base price, which needs no reason.
  const isBasePrice = !rule || (Big(rule.breakQty).eq(0) && getPrice(rule).eq(item.priceBase));
  const unitPrice = roundDecimal(getPrice(rule), priceDecimals);
  return { breakQty, unitPrice, rule: isBasePrice ? null : rule };
}

/** Prices an item for every quantity at once, so that a quantity edit needs no query. */
export function buildPriceTiers(input: PricingInput): PriceTiers {
  const rules = input.rules.filter((rule) => matchesRule(rule, input));
  const breakQuantities = rules.map((rule) => rule.breakQty).sort((a, b) => Big(a).cmp(b));
  const tiers: PriceTiers = [calculateTier(rules, '0', input)];
  for (const breakQty of breakQuantities) {
    const tier = calculateTier(rules, breakQty, input);
    if (tier.rule !== tiers.at(-1)?.rule) tiers.push(tier);
  }
  return tiers;
}

export function findPriceTier(tiers: PriceTiers, qty: string): PriceTier {
  return tiers.filter((tier) => Big(tier.breakQty).lte(qty)).at(-1) ?? tiers[0];
}

/** Returns the quantity to show for a break. Sage's "above 11" arrives as 11.000001 and shows as 12. */
export function getDisplayedBreakQty({ breakQty }: PriceTier): string {
  const qty = Big(breakQty);
  const canBeTyped = qty.round(QUANTITY_LIMITS.decimalPlaces).eq(qty);
  return (canBeTyped ? qty : qty.round(0, Big.roundUp)).toFixed();
}

/** Returns the next lower price above `qty`, and how many more units it needs. */
export function findNextBreak(tiers: PriceTiers, qty: string) {
  const { unitPrice } = findPriceTier(tiers, qty);
  const nextTier = tiers.find(
    (tier) => Big(tier.breakQty).gt(qty) && Big(tier.unitPrice).lt(unitPrice),
  );
  if (!nextTier) return null;
  const breakQty = getDisplayedBreakQty(nextTier);
  return {
    breakQty,
    missingQty: Big(breakQty).minus(qty).toFixed(),
    unitPrice: nextTier.unitPrice,
  };
}
