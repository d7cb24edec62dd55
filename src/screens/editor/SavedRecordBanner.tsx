import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { useTransactionRecord } from '@/hooks/useTransactionRecord';
import { describeErrorCode } from '@/lib/describeError';

/** The state of the open draft's saved version: unsent, refused, or booked by the office since. */
export function SavedRecordBanner({ localId }: { localId: string }) {
  const { t } = useTranslation();
  const { data: record } = useTransactionRecord(localId);
  if (record?.state === 'synced')
    return <Banner tone="danger" message={t('checkout.alreadySent')} />;
  if (record?.state !== 'draft') return null;
  if (!record.errorCode) return <Banner message={t('editor.unsentDraft')} />;

  const reason = describeErrorCode(record.errorCode, record.errorParams);
  return <Banner tone="warning" message={t('editor.previousRefusal', { reason })} />;
}
