import { useTranslation } from 'react-i18next';

import { OrderSignatureCard } from '@/components/OrderSignatureCard';
import { RecordScreen } from '@/components/RecordScreen';
import { Banner } from '@/components/ui/Banner';
import { Header } from '@/components/ui/Header';
import { CardList } from '@/components/ui/RecordList';
import { Screen } from '@/components/ui/Screen';
import { usePermission } from '@/hooks/useAccount';
import { useLocalQuery } from '@/hooks/useLocalQuery';
import { type DocumentDetails, findDocumentDetails } from '@/lib/db/documents';
import type { ScreenProps } from '@/navigation/types';

import { DocumentActions } from './DocumentActions';
import { DocumentAmounts, DocumentCustomers, DocumentFacts, DocumentHero } from './DocumentCards';
import { DocumentLineRow } from './DocumentLineRow';

interface DocumentDetailProps {
  documentId: string;
  hasBackButton?: boolean;
}

export function DocumentDetailScreen({ route }: ScreenProps<'DocumentDetail'>) {
  return <DocumentDetail documentId={route.params.documentId} />;
}

export function DocumentDetail({ documentId, hasBackButton }: DocumentDetailProps) {
  const { t } = useTranslation();
  const query = useLocalQuery(['documentDetails', documentId], (database) =>
    findDocumentDetails(database, documentId),
  );
  return (
    <RecordScreen
      query={query}
      hasBackButton={hasBackButton}
      missingTitle={t('documents.missing.title')}
      missingMessage={t('documents.missing.message')}
    >
      {(details) => <LoadedDocument details={details} hasBackButton={hasBackButton} />}
    </RecordScreen>
  );
}

function LoadedDocument({
  details,
  hasBackButton,
}: {
  details: DocumentDetails;
  hasBackButton?: boolean;
}) {
  const { t } = useTranslation();
  const { document, customer } = details;
  const { kind, number, lines } = document;
  const canReorder = usePermission('create_order') && kind !== 'creditMemo' && lines.length > 0;
  return (
    <Screen
      header={
        <Header
          title={t(`documents.titles.${kind}`, { number })}
          subtitle={customer?.name}
          hasBackButton={hasBackButton}
        />
      }
      footer={canReorder && customer && <DocumentActions document={document} customer={customer} />}
    >
      <CardList
        rows={[...lines.entries()]}
        getKey={([index]) => String(index)}
        getSectionTitle={() => t('common.lineCount', { count: lines.length })}
        renderRow={([, line]) => <DocumentLineRow document={document} line={line} />}
        header={
          <>
            <DocumentHero document={document} />
            <DocumentCustomers {...details} />
            {lines.length === 0 && <Banner tone="neutral" message={t('documents.noLines')} />}
          </>
        }
        footer={
          <>
            <DocumentAmounts document={document} />
            {kind === 'order' && <OrderSignatureCard document={document} />}
            <DocumentFacts {...details} />
          </>
        }
      />
    </Screen>
  );
}
