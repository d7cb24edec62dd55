import { useTranslation } from 'react-i18next';

import type { Tone } from '@/constants/theme';
import { isCancelledByOffice, type TransactionState } from '@/domain/transactionStates';

import { Badge } from './ui/Badge';

export const STATE_TONES: Record<TransactionState, Tone> = {
  draft: 'neutral',
  queued: 'accent',
  syncing: 'accent',
  hold: 'warning',
  failed: 'danger',
  synced: 'success',
};

interface StateBadgeProps {
  state: TransactionState;
  errorCode?: string | null;
}

export function StateBadge({ state, errorCode }: StateBadgeProps) {
  const { t } = useTranslation();
  const stateName = isCancelledByOffice({ errorCode }) ? 'cancelled' : state;
  return <Badge tone={STATE_TONES[state]} label={t(`transactions.states.${stateName}`)} />;
}
