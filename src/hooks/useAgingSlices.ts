import { useTranslation } from 'react-i18next';

import type { ColorName } from '@/constants/theme';
import { type Aging, AGING_BUCKETS, type AgingBucket } from '@/domain/aging';

import { useFormatters } from './useFormatters';

const BUCKET_COLORS: Record<AgingBucket, ColorName> = {
  agingCurrent: 'chartGreen',
  aging30: 'primary',
  aging60: 'chartOrange',
  aging90: 'chartRed',
  agingOver: 'chartMaroon',
};

/** Returns the parts of an aging chart and its summary in words. A credit has no extent. */
export function useAgingSlices(aging: Aging) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const slices = AGING_BUCKETS.map((bucket) => ({
    bucket,
    amount: aging[bucket],
    value: Math.max(0, Number(aging[bucket])),
    color: BUCKET_COLORS[bucket],
  }));
  const amounts = slices.map(
    ({ bucket, amount }) => `${t(`customers.aging.long.${bucket}`)}: ${formatMoney(amount)}`,
  );
  return { slices, summary: t('customers.aging.summary', { amounts: amounts.join('; ') }) };
}
