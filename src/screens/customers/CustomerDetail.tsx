import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DocumentList } from '@/components/documents/DocumentList';
import { buildInitialSearch, DocumentSearchBar } from '@/components/documents/DocumentSearchBar';
import { HotlistButton } from '@/components/hotlists/HotlistButton';
import { NewTransactionButton } from '@/components/NewTransactionButton';
import { RecordScreen } from '@/components/RecordScreen';
import { Header } from '@/components/ui/Header';
import { Screen } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { usePermission } from '@/hooks/useAccount';
import { useCanCreateTransaction } from '@/hooks/useCanCreateTransaction';
import { useReferenceData } from '@/hooks/useCompany';
import { useCustomer } from '@/hooks/useCustomer';
import { type Customer, hasErpNumber } from '@/lib/db/customers';
import type { DocumentSearch } from '@/lib/db/documentFilters';
import { getReferenceName } from '@/lib/db/reference';
import { joinDetails } from '@/lib/formatters';
import type { ScreenProps } from '@/navigation/types';

import { HistoryTab } from './HistoryTab';
import { OverviewTab } from './OverviewTab';

const TABS = ['overview', 'orders', 'invoices', 'history'] as const;

type Tab = (typeof TABS)[number];

interface CustomerDetailProps {
  customerId: string;
  hasBackButton?: boolean;
}

export function CustomerDetailScreen({ route }: ScreenProps<'CustomerDetail'>) {
  const { customerId } = route.params;
  return <CustomerDetail key={customerId} customerId={customerId} />;
}

export function CustomerDetail({ customerId, hasBackButton }: CustomerDetailProps) {
  const { t } = useTranslation();
  const query = useCustomer(customerId);
  return (
    <RecordScreen
      query={query}
      hasBackButton={hasBackButton}
      missingTitle={t('customers.missing.title')}
      missingMessage={t('customers.missing.message')}
    >
      {(customer) => <LoadedCustomer customer={customer} hasBackButton={hasBackButton} />}
    </RecordScreen>
  );
}

function useAvailableTabs(customer: Customer): Tab[] {
  const canViewOrders = usePermission('view_orders');
  const canViewInvoices = usePermission('view_invoices');
  if (customer.pending) return ['overview'];
  const isAllowed = {
    overview: true,
    orders: canViewOrders,
    invoices: canViewInvoices,
    history: canViewOrders,
  };
  return TABS.filter((tab) => isAllowed[tab]);
}

function LoadedCustomer({
  customer,
  hasBackButton,
}: {
  customer: Customer;
  hasBackButton?: boolean;
}) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { paymentTerms } = useReferenceData();
  const canCreateTransaction = useCanCreateTransaction();
  const tabs = useAvailableTabs(customer);
  const [tab, setTab] = useState<Tab>('overview');
  const [searches, setSearches] = useState({
    orders: buildInitialSearch('orders'),
    invoices: buildInitialSearch('invoices'),
  });
  const documentProps = (tab === 'orders' || tab === 'invoices') && {
    group: tab,
    customerId: customer.id,
    search: searches[tab],
    onSearchChange: (search: DocumentSearch) => setSearches({ ...searches, [tab]: search }),
  };

  const header = (
    <Header
      title={customer.name}
      subtitle={
        hasErpNumber(customer)
          ? joinDetails(customer.id, getReferenceName(paymentTerms, customer.termsCode))
          : t('customers.numberPending')
      }
      hasBackButton={hasBackButton}
      actions={<HotlistButton kind="customer" memberId={customer.id} />}
    >
      {tabs.length > 1 && (
        <>
          <SegmentedControl
            options={tabs.map((value) => ({ value, label: t(`customers.tabs.${value}`) }))}
            value={tab}
            onChange={setTab}
          />
          {documentProps && <DocumentSearchBar {...documentProps} />}
        </>
      )}
    </Header>
  );
  return (
    <Screen
      header={header}
      footer={canCreateTransaction && <NewTransactionButton customer={customer} />}
    >
      {tab === 'overview' && <OverviewTab customer={customer} />}
      {documentProps && (
        <DocumentList
          key={tab}
          {...documentProps}
          onSelect={(documentId) => navigation.navigate('DocumentDetail', { documentId })}
        />
      )}
      {tab === 'history' && <HistoryTab customerId={customer.id} />}
    </Screen>
  );
}
