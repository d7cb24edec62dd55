import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { ContactActions } from '@/components/ContactActions';
import { ContactRows } from '@/components/ContactRows';
import { ExtraFields } from '@/components/ExtraFields';
import { Memos } from '@/components/Memos';
import { Banner } from '@/components/ui/Banner';
import { RowCard } from '@/components/ui/Card';
import { FactRow } from '@/components/ui/FactRow';
import { InitialsTile } from '@/components/ui/IconTile';
import { ListRow } from '@/components/ui/ListRow';
import { QueryView } from '@/components/ui/QueryView';
import { ScrollContent } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { usePermission } from '@/hooks/useAccount';
import { useReferenceData } from '@/hooks/useCompany';
import { useLocalQuery } from '@/hooks/useLocalQuery';
import type { ContactRow } from '@/lib/api/generated';
import { loadCustomerOverview } from '@/lib/db/customerOverview';
import type { Customer } from '@/lib/db/customers';
import { getReferenceName } from '@/lib/db/reference';

import { BalanceCard } from './BalanceCard';
import { NationalAccountSection } from './NationalAccountSection';
import { PendingCustomerCard } from './PendingCustomerCard';
import { SalesCard } from './SalesCard';
import { ShipToSection } from './ShipToSection';

export function OverviewTab({ customer }: { customer: Customer }) {
  const { t } = useTranslation();
  const canViewBalances = usePermission('view_balances');
  const canViewContacts = usePermission('view_contacts');
  const query = useLocalQuery(
    ['customerOverview', customer.id, customer.nationalAccountId],
    (database) => loadCustomerOverview(database, customer),
  );
  const details = { ...customer, location: customer };
  return (
    <QueryView query={query}>
      {({ balances, credit, sales, contacts, shipTos, billTo, members }) => (
        <ScrollContent>
          {customer.pending && <PendingCustomerCard pending={customer.pending} />}
          <ContactActions details={details} />
          {canViewBalances && credit?.isOnCreditHold && (
            <Banner tone="danger" message={t('customers.balance.creditHold')} />
          )}
          <Memos customerId={customer.id} />
          {canViewBalances && balances && <BalanceCard balances={balances} credit={credit} />}
          {sales && <SalesCard sales={sales} />}
          <ContactRows details={details} />
          {canViewContacts && <ContactSection contacts={contacts} />}
          <ShipToSection shipTos={shipTos} />
          <NationalAccountSection billTo={billTo} members={members} />
          <AccountSection customer={customer} />
          <ExtraFields customerId={customer.id} />
        </ScrollContent>
      )}
    </QueryView>
  );
}

function ContactSection({ contacts }: { contacts: ContactRow[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (contacts.length === 0) return null;
  return (
    <Section title={t('contacts.title')}>
      <RowCard>
        {contacts.map(({ id, name, title }) => (
          <ListRow
            key={id}
            title={name}
            subtitle={title}
            leading={<InitialsTile name={name} tone="neutral" />}
            hasChevron
            onPress={() => navigation.navigate('ContactDetail', { contactId: id })}
          />
        ))}
      </RowCard>
    </Section>
  );
}

function AccountSection({ customer }: { customer: Customer }) {
  const { t } = useTranslation();
  const { salespeople, paymentTerms, taxSchedules } = useReferenceData();
  const facts = [
    ['salespersonCode', getReferenceName(salespeople, customer.salespersonCode)],
    ['termsCode', getReferenceName(paymentTerms, customer.termsCode)],
    ['taxSchedule', getReferenceName(taxSchedules, customer.taxSchedule)],
    ['priceLevel', customer.priceLevel],
  ] as const;
  return (
    <Section title={t('customers.account')}>
      <RowCard>
        {facts.map(([field, value]) => (
          <FactRow
            key={field}
            label={t(`customers.fields.${field}`)}
            value={value || t('common.none')}
          />
        ))}
      </RowCard>
    </Section>
  );
}
