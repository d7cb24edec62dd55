import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DocumentList } from '@/components/documents/DocumentList';
import { buildInitialSearch, DocumentSearchBar } from '@/components/documents/DocumentSearchBar';
import { NoPermissionState } from '@/components/NoPermissionState';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { SplitView } from '@/components/ui/SplitView';
import { usePermission } from '@/hooks/useAccount';
import { useSplitSelection } from '@/hooks/useSplitSelection';
import type { DocumentGroup } from '@/lib/db/documentFilters';

import { DocumentDetail } from './DocumentDetail';

export function OpenOrdersScreen() {
  return <DocumentsScreen group="orders" />;
}

export function OpenInvoicesScreen() {
  return <DocumentsScreen group="invoices" />;
}

function DocumentsScreen({ group }: { group: DocumentGroup }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canView = usePermission(`view_${group}`);
  const [search, setSearch] = useState(buildInitialSearch(group));
  const { selectedId, selectRecord } = useSplitSelection((documentId) =>
    navigation.navigate('DocumentDetail', { documentId }),
  );
  const searchProps = { group, search, onSearchChange: setSearch };
  const header = (
    <Header title={t(`documents.${group}.title`)}>
      {canView && <DocumentSearchBar {...searchProps} />}
    </Header>
  );
  if (!canView) {
    return (
      <Screen header={header}>
        <NoPermissionState />
      </Screen>
    );
  }
  return (
    <SplitView
      list={
        <Screen header={header}>
          <DocumentList {...searchProps} selectedId={selectedId} onSelect={selectRecord} />
        </Screen>
      }
      detail={
        selectedId ? (
          <DocumentDetail key={selectedId} documentId={selectedId} hasBackButton={false} />
        ) : (
          <EmptyState
            icon={group === 'orders' ? 'cart-outline' : 'document-text-outline'}
            tone="neutral"
            title={t(`documents.${group}.choose`)}
            message={t('documents.chooseMessage')}
          />
        )
      }
    />
  );
}
