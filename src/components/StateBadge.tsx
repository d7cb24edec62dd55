import { useTranslation } from 'react-i18next';

import type { Tone } from '@/constants/theme';
import type { TransactionState } from '@/domain/transactionStates';

import { Badge } from './ui/Badge';

export const STATE_TONES: Record<TransactionState, Tone> = {
  draft: 'neutral',
  queued: 'accent',
  syncing: 'accent',
  hold: 'warning',
  failed: 'danger',
  synced: 'success',
};

export function StateBadge({ state }: { state: TransactionState }) {
  const { t } = useTranslation();
  return <Badge tone={STATE_TONES[state]} label={t(`transactions.states.${state}`)} />;
}
