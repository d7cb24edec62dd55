import { useTranslation } from 'react-i18next';

import { isCancelledByOffice } from '@/domain/transactionStates';
import { useFormatters } from '@/hooks/useFormatters';
import type { TransactionRecord } from '@/lib/db/schema';
import { useIsOnline } from '@/stores/connectivity';
import { useSettings } from '@/stores/settings';

import { describeProblem } from './describeProblem';

export type StepStatus = 'done' | 'active' | 'upcoming' | 'hold' | 'superseded' | 'failed';

interface Step {
  title: string;
  detail?: string | null;
  status: StepStatus;
}

export function useTimelineSteps(record: TransactionRecord): Step[] {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const isOnline = useIsOnline();
  const sendAutomatically = useSettings((settings) => settings.sendAutomatically);
  const { state, sentAt, syncedAt } = record;
  const problem = describeProblem(record);
  const hasServerAnswer = record.resultRevision > 0 && record.sentVersion === record.version;

  function buildSendStep(): Step {
    if (state === 'syncing') return { title: t('transactions.timeline.sending'), status: 'active' };
    if (state === 'draft')
      return {
        title: t('transactions.timeline.notSent'),
        detail: t('transactions.timeline.finishDraft'),
        status: 'upcoming',
      };
    if (hasServerAnswer || state === 'synced' || state === 'failed') {
      return {
        title: t('transactions.timeline.sent'),
        detail: sentAt && formatDateTime(sentAt),
        status: 'done',
      };
    }
    if (state === 'hold')
      return { title: t('transactions.timeline.heldOnDevice'), detail: problem, status: 'hold' };
    const hint = sendAutomatically && !isOnline ? 'sendsWhenOnline' : 'sendsOnSync';
    return {
      title: t('transactions.timeline.waiting'),
      detail: problem ?? t(`transactions.timeline.${hint}`),
      status: 'active',
    };
  }

  function buildBookingStep(): Step {
    if (state === 'synced') {
      return {
        title: t('transactions.timeline.booked', { number: record.erpNumber }),
        detail: problem ?? (syncedAt && formatDateTime(syncedAt)),
        status: problem ? 'superseded' : 'done',
      };
    }
    if (isCancelledByOffice(record))
      return { title: t('transactions.timeline.cancelled'), detail: problem, status: 'failed' };
    if (state === 'failed')
      return { title: t('transactions.timeline.rejected'), detail: problem, status: 'failed' };
    if (!hasServerAnswer || state === 'draft')
      return { title: t('transactions.timeline.booking'), status: 'upcoming' };
    if (state === 'hold')
      return { title: t('transactions.timeline.heldByOffice'), detail: problem, status: 'hold' };
    return { title: t('transactions.timeline.waitingForErp'), detail: problem, status: 'active' };
  }

  return [
    {
      title: t('transactions.timeline.saved'),
      detail: formatDateTime(record.savedAt),
      status: 'done',
    },
    buildSendStep(),
    buildBookingStep(),
  ];
}
