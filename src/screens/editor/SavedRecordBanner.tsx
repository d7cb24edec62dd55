import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { useTransactionRecord } from '@/hooks/useTransactionRecord';
import { describeErrorCode } from '@/lib/describeError';

/** Why the saved version of the open draft was refused, or that the office has booked it since. */
export function SavedRecordBanner({ localId }: { localId: string }) {
  const { t } = useTranslation();
  const { data: record } = useTransactionRecord(localId);
  if (record?.state === 'synced')
    return <Banner tone="danger" message={t('checkout.alreadySent')} />;
  if (!record?.errorCode) return null;

  const reason = describeErrorCode(record.errorCode, record.errorParams);
  return <Banner tone="warning" message={t('editor.previousRefusal', { reason })} />;
}
