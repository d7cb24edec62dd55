import { useTranslation } from 'react-i18next';

import { InactiveCustomerBanner } from '@/components/NewTransactionButton';
import { Button } from '@/components/ui/Button';
import { Row } from '@/components/ui/Stack';
import { useTransactionStarter } from '@/hooks/useTransactionStarter';
import type { DocumentRow } from '@/lib/api/generated';
import type { Customer } from '@/lib/db/customers';

interface DocumentActionsProps {
  document: DocumentRow;
  customer: Customer;
}

export function DocumentActions({ document, customer }: DocumentActionsProps) {
  const { t } = useTranslation();
  const { reorderLines, convertQuote } = useTransactionStarter();
  const isInactive = customer.status === 'inactive';
  const isQuote = document.kind === 'quote';
  return (
    <>
      {isInactive && <InactiveCustomerBanner />}
      <Row gap="sm" align="stretch">
        <Button
          grows
          variant={isQuote ? 'secondary' : 'primary'}
          icon={isQuote ? undefined : 'repeat-outline'}
          label={t('documents.reorder')}
          isDisabled={isInactive}
          onPress={() => reorderLines(document)}
        />
        {isQuote && (
          <Button
            grows
            label={t('documents.convertQuote')}
            isDisabled={isInactive}
            onPress={() => convertQuote(document)}
          />
        )}
      </Row>
    </>
  );
}
