import { useTranslation } from 'react-i18next';

import { ContactActions } from '@/components/ContactActions';
import { ContactRows } from '@/components/ContactRows';
import { CustomerLink } from '@/components/CustomerLink';
import { HotlistButton } from '@/components/hotlists/HotlistButton';
import { NewTransactionButton } from '@/components/NewTransactionButton';
import { RecordScreen } from '@/components/RecordScreen';
import { Card, RowCard } from '@/components/ui/Card';
import { Header } from '@/components/ui/Header';
import { Screen, ScrollContent } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { Text } from '@/components/ui/Text';
import { useCanCreateTransaction } from '@/hooks/useCanCreateTransaction';
import { useLocalQuery } from '@/hooks/useLocalQuery';
import { type ContactWithCustomer, findContactWithCustomer } from '@/lib/db/contacts';
import type { ScreenProps } from '@/navigation/types';

interface ContactDetailProps {
  contactId: string;
  hasBackButton?: boolean;
}

export function ContactDetailScreen({ route }: ScreenProps<'ContactDetail'>) {
  return <ContactDetail contactId={route.params.contactId} />;
}

export function ContactDetail({ contactId, hasBackButton }: ContactDetailProps) {
  const { t } = useTranslation();
  const canCreateTransaction = useCanCreateTransaction();
  const query = useLocalQuery(['contact', contactId], (database) =>
    findContactWithCustomer(database, contactId),
  );
  return (
    <RecordScreen
      query={query}
      hasBackButton={hasBackButton}
      missingTitle={t('contacts.missing.title')}
      missingMessage={t('contacts.missing.message')}
    >
      {({ contact, customer }) => (
        <Screen
          header={
            <Header
              title={contact.name}
              subtitle={contact.title}
              hasBackButton={hasBackButton}
              actions={<HotlistButton kind="contact" memberId={contact.id} />}
            />
          }
          footer={canCreateTransaction && <NewTransactionButton customer={customer} />}
        >
          <ContactCards contact={contact} customer={customer} />
        </Screen>
      )}
    </RecordScreen>
  );
}

function ContactCards({ contact, customer }: ContactWithCustomer) {
  const { t } = useTranslation();
  const details = { ...contact, location: customer };
  return (
    <ScrollContent>
      <ContactActions details={details} />
      <RowCard>
        <CustomerLink customer={customer} relation={t('documents.facts.customer')} />
      </RowCard>
      <ContactRows details={details} />
      {contact.notes !== '' && (
        <Section title={t('contacts.notes')}>
          <Card>
            <Text selectable>{contact.notes}</Text>
          </Card>
        </Section>
      )}
    </ScrollContent>
  );
}
