import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { ItemListRow } from '@/components/ItemListRow';
import { NeverSyncedState } from '@/components/NeverSyncedState';
import { NoDataState } from '@/components/NoDataState';
import { ItemSearchField } from '@/components/scanning/ItemSearchField';
import { ScanButton } from '@/components/scanning/ScanButton';
import { NoMatchesState } from '@/components/ui/EmptyState';
import { PageHeader } from '@/components/ui/Header';
import { RecordList } from '@/components/ui/RecordList';
import { Screen } from '@/components/ui/Screen';
import { Column, Row } from '@/components/ui/Stack';
import { usePermission } from '@/hooks/useAccount';
import { useCompany } from '@/hooks/useCompany';
import { useFormatters } from '@/hooks/useFormatters';
import { useLocalQuery } from '@/hooks/useLocalQuery';
import { useSyncActions } from '@/hooks/useSyncActions';
import { findPricingCustomer } from '@/lib/db/itemDetails';

import { PricingCustomerButton } from './PricingCustomerButton';
import { useItemList } from './useItemList';
import { usePricingTarget } from './usePricingTarget';

interface ItemListProps {
  selectedCode: string | null;
  onOpenItem: (itemCode: string) => void;
}

/** Gives the search field its focus back when the user returns from a scanned item. */
function useScannerFocus() {
  const fieldRef = useRef<TextInput>(null);
  const isScanning = useRef(false);
  useFocusEffect(
    useCallback(() => {
      if (isScanning.current) fieldRef.current?.focus();
      isScanning.current = false;
    }, []),
  );
  function rememberScan() {
    isScanning.current = true;
  }
  return { fieldRef, rememberScan };
}

function NoItemsState() {
  const { t } = useTranslation();
  const canViewAllItems = usePermission('view_all_items');
  return (
    <NoDataState
      icon="cube-outline"
      title={t('items.empty.title')}
      message={t(canViewAllItems ? 'items.empty.message' : 'items.empty.restricted')}
    />
  );
}

export function ItemList({ selectedCode, onOpenItem }: ItemListProps) {
  const { t } = useTranslation();
  const { formatPrice } = useFormatters();
  const { hasSynced } = useCompany();
  const { refreshProps } = useSyncActions();
  const { fieldRef, rememberScan } = useScannerFocus();
  const [searchText, setSearchText] = useState('');
  const choice = usePricingTarget();
  const query = useItemList(searchText, choice.target);
  const { data: customer } = useLocalQuery(['pricingCustomer', choice.target], (database) =>
    findPricingCustomer(database, choice.target),
  );

  const header = (
    <PageHeader title={t('common.tabs.Items')}>
      <Row gap="sm">
        <Column grows>
          <ItemSearchField
            ref={fieldRef}
            placeholder={t('items.search')}
            value={searchText}
            onChangeText={setSearchText}
            onItemScanned={({ id }) => {
              rememberScan();
              onOpenItem(id);
            }}
          />
        </Column>
        <ScanButton mode="single" onItemScanned={({ id }) => onOpenItem(id)} />
      </Row>
      {hasSynced && (
        <PricingCustomerButton
          label={
            customer ? t('items.pricesFor', { name: customer.name }) : t('items.standardPrices')
          }
          color="accent"
          choice={choice}
        />
      )}
    </PageHeader>
  );
  const noDataState = searchText ? (
    <NoMatchesState onClear={() => setSearchText('')} />
  ) : (
    <NoItemsState />
  );
  return (
    <Screen header={header}>
      <RecordList
        {...refreshProps}
        query={query}
        getKey={({ item }) => item.id}
        emptyState={hasSynced ? noDataState : <NeverSyncedState />}
        renderRow={({ item, unitPrice, isBlocked }) => (
          <ItemListRow
            item={item}
            price={formatPrice(unitPrice)}
            isBlocked={isBlocked}
            isSelected={item.id === selectedCode}
            onPress={() => onOpenItem(item.id)}
          />
        )}
      />
    </Screen>
  );
}
