import { useNavigation } from '@react-navigation/native';

import { StateBadge } from '@/components/StateBadge';
import { RowCard } from '@/components/ui/Card';
import { ListRow } from '@/components/ui/ListRow';
import { describeReason, describeRecord } from '@/lib/describeSync';
import { joinDetails } from '@/lib/formatters';
import type { RecordResult } from '@/lib/sync/report';
import { closeSyncSheet } from '@/stores/sync';

/** The records that a sync left without an ERP number, each with its reason. */
export function UnsentRecords({ results }: { results: RecordResult[] }) {
  const navigation = useNavigation();

  function openRecord({ type, localId, customerId }: RecordResult) {
    closeSyncSheet();
    if (type === 'customer') navigation.navigate('CustomerDetail', { customerId: localId });
    else if (type === 'signature') navigation.navigate('CustomerDetail', { customerId });
    else navigation.navigate('TransactionDetail', { localId });
  }

  return (
    <RowCard>
      {results.map((result) => (
        <ListRow
          key={result.localId}
          title={joinDetails(result.customerName, describeRecord(result))}
          subtitle={describeReason(result)}
          badge={<StateBadge state={result.state} errorCode={result.errorCode} />}
          onPress={() => openRecord(result)}
        />
      ))}
    </RowCard>
  );
}
