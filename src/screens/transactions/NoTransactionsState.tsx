import { useTranslation } from 'react-i18next';

import { NeverSyncedState } from '@/components/NeverSyncedState';
import { EmptyState, NoMatchesState } from '@/components/ui/EmptyState';
import { useCanCreateTransaction } from '@/hooks/useCanCreateTransaction';
import { useCompany } from '@/hooks/useCompany';
import { useTransactionStarter } from '@/hooks/useTransactionStarter';
import type { TransactionFilter } from '@/lib/db/transactionList';

interface NoTransactionsStateProps {
  filter: TransactionFilter;
  searchText: string;
  onClearSearch: () => void;
  onShowAll: () => void;
}

export function NoTransactionsState({
  filter,
  searchText,
  onClearSearch,
  onShowAll,
}: NoTransactionsStateProps) {
  const { t } = useTranslation();
  const { hasSynced } = useCompany();
  const { startTransaction } = useTransactionStarter();
  const canCreate = useCanCreateTransaction();

  if (!hasSynced) return <NeverSyncedState />;
  if (searchText.trim()) return <NoMatchesState onClear={onClearSearch} />;
  if (filter !== 'all') {
    const action = {
      label: t('transactions.showAll'),
      onPress: onShowAll,
    };
    return (
      <EmptyState
        icon="checkmark-done-outline"
        tone="success"
        title={t('transactions.emptyFilter.title')}
        message={t(`transactions.emptyFilter.${filter}`)}
        action={action}
      />
    );
  }
  const action = canCreate
    ? ({ label: t('common.newTransaction'), icon: 'add', onPress: startTransaction } as const)
    : undefined;
  return (
    <EmptyState
      icon="receipt-outline"
      title={t('transactions.empty.title')}
      message={t(canCreate ? 'transactions.empty.message' : 'transactions.empty.noPermission')}
      action={action}
    />
  );
}
