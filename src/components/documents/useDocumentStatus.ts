import { useTranslation } from 'react-i18next';

import type { Tone } from '@/constants/theme';
import { getToday } from '@/domain/dates';
import { countOverdueDays } from '@/domain/documents';
import { useFormatters } from '@/hooks/useFormatters';
import type { DocumentRow } from '@/lib/api/generated';

const STATUS_TONES = {
  new: 'accent',
  open: 'success',
  hold: 'danger',
  backOrder: 'warning',
  unposted: 'neutral',
  paid: 'success',
  overdue: 'danger',
  expired: 'neutral',
  quote: 'accent',
  due: 'neutral',
  credit: 'success',
} as const satisfies Record<string, Tone>;

type DocumentHeader = Omit<DocumentRow, 'lines'>;

function getStatus({ kind, status }: DocumentHeader, isOverdue: boolean) {
  if (kind === 'quote') return isOverdue ? 'expired' : 'quote';
  if (kind === 'order' || status !== 'open') return status;
  if (kind === 'creditMemo') return 'credit';
  return isOverdue ? 'overdue' : 'due';
}

/** Returns a document's badge, and the phrase that says when it is or was due. */
export function useDocumentStatus(document: DocumentHeader) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { kind, date, dueDate } = document;
  const overdueDays = countOverdueDays(document, getToday());
  const status = getStatus(document, overdueDays > 0);

  function describeTiming(): string {
    if (!dueDate || kind === 'creditMemo' || status === 'paid') return formatDate(date);
    return overdueDays > 0
      ? t(`documents.overdue.${kind}`, { count: overdueDays })
      : t(`documents.due.${kind}`, { date: formatDate(dueDate) });
  }

  return {
    badge: { label: t(`documents.statuses.${status}`), tone: STATUS_TONES[status] },
    timing: describeTiming(),
    isOverdue: overdueDays > 0 && kind !== 'quote',
  };
}
