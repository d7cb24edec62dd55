import Big from 'big.js';

import { getDisplayedBreakQty, type PriceTier } from '@/domain/pricing';
import { i18n } from '@/locales';

import { type Formatters, joinDetails } from './formatters';

/** Names the rule behind a price in a few words, such as "Price level 2". */
export function describePriceSource({ rule, breakQty }: PriceTier): string {
  if (!rule) return i18n.t('editor.priceSources.base');
  if (rule.scope === 'promotion') return i18n.t('editor.priceSources.promotion');
  if (rule.customerId) return i18n.t('editor.priceSources.customer');
  if (rule.priceLevel) return i18n.t('editor.priceSources.level', { level: rule.priceLevel });
  return i18n.t(Big(breakQty).gt(0) ? 'editor.priceSources.quantity' : 'editor.priceSources.item');
}

/** Explains a price in full, such as "Customer price · 10% off · from 12". */
export function describePriceReason(tier: PriceTier, formatters: Formatters): string {
  const { formatNumber, formatDate } = formatters;
  const { rule } = tier;
  return joinDetails(
    describePriceSource(tier),
    rule &&
      rule.method !== 'fixed' &&
      Big(rule.value).gt(0) &&
      i18n.t(`editor.priceDetails.${rule.method}`, { percent: formatNumber(rule.value) }),
    Big(tier.breakQty).gt(0) &&
      i18n.t('editor.priceDetails.fromQty', { qty: formatNumber(getDisplayedBreakQty(tier)) }),
    rule?.endDate && i18n.t('editor.priceDetails.until', { date: formatDate(rule.endDate) }),
  );
}
