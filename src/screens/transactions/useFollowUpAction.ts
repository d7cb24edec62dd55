import { useTranslation } from 'react-i18next';

import { isCancelledByOffice } from '@/domain/transactionStates';
import { usePermission } from '@/hooks/useAccount';
import { useLocalQuery } from '@/hooks/useLocalQuery';
import { useTransactionStarter } from '@/hooks/useTransactionStarter';
import { findOpenQuote } from '@/lib/db/quoteConversions';
import type { TransactionRecord } from '@/lib/db/schema';

/**
 * Returns the action that starts an order from `record`, or null. A record that may still be booked
 * has none, because sending both would double the order.
 */
export function useFollowUpAction(record: TransactionRecord | null | undefined) {
  const { t } = useTranslation();
  const { reorderLines, convertQuote } = useTransactionStarter();
  const canOrder = usePermission('create_order');
  const quoteNumber = record?.type === 'quote' ? record.erpNumber : null;
  const { data: quote } = useLocalQuery(['openQuote', quoteNumber], async (database) =>
    record && quoteNumber ? findOpenQuote(database, record.customerId, quoteNumber) : null,
  );

  if (!canOrder || !record) return null;
  if (quote) return { label: t('documents.convertQuote'), onPress: () => convertQuote(quote) };
  const isSale = record.type === 'order' || record.type === 'invoice';
  if (!isSale || (record.state !== 'synced' && !isCancelledByOffice(record))) return null;
  return {
    label: t('transactions.reorder'),
    icon: 'repeat-outline',
    onPress: () => reorderLines(record),
  } as const;
}
