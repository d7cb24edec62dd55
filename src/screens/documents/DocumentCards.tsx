import Big from 'big.js';
import { useTranslation } from 'react-i18next';

import { CustomerLink } from '@/components/CustomerLink';
import { useDocumentStatus } from '@/components/documents/useDocumentStatus';
import { TotalsCard } from '@/components/TotalsCard';
import { Badge } from '@/components/ui/Badge';
import { RowCard } from '@/components/ui/Card';
import { FactRow } from '@/components/ui/FactRow';
import { HeroCard } from '@/components/ui/HeroCard';
import { Section } from '@/components/ui/Section';
import { Column, Row } from '@/components/ui/Stack';
import { Text } from '@/components/ui/Text';
import { formatStreet } from '@/domain/addresses';
import { applyTypeSign } from '@/domain/totals';
import { useReferenceData } from '@/hooks/useCompany';
import { useFormatters } from '@/hooks/useFormatters';
import type { DocumentRow } from '@/lib/api/generated';
import type { DocumentDetails } from '@/lib/db/documents';
import { getReferenceName } from '@/lib/db/reference';
import { joinDetails } from '@/lib/formatters';

export function DocumentHero({ document }: { document: DocumentRow }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();
  const { badge, timing } = useDocumentStatus(document);
  const { kind, status, total, balance } = document;
  const isPaid = status === 'paid';
  const isPartial = !isPaid && !Big(balance).eq(total);
  return (
    <HeroCard>
      <Column gap="xs">
        <Row gap="sm" justify="space-between">
          <Text variant="caption" color="onHeroSecondary">
            {t(isPaid ? 'common.totals.total' : `documents.balances.${kind}`)}
          </Text>
          <Badge {...badge} />
        </Row>
        <Text variant="figure" color="onHero" isNumeric>
          {formatMoney(isPaid ? total : balance)}
        </Text>
        <Text variant="caption" color="onHeroSecondary">
          {joinDetails(timing, isPartial && t('documents.totalOf', { amount: formatMoney(total) }))}
        </Text>
      </Column>
    </HeroCard>
  );
}

export function DocumentCustomers({ customer, billTo }: DocumentDetails) {
  const { t } = useTranslation();
  if (!customer && !billTo) return null;
  return (
    <RowCard>
      {customer && <CustomerLink customer={customer} relation={t('documents.facts.customer')} />}
      {billTo && <CustomerLink customer={billTo} relation={t('customers.national.billTo')} />}
    </RowCard>
  );
}

export function DocumentAmounts({ document }: { document: DocumentRow }) {
  // The ERP stores a credit memo's amounts negative, and `TotalsCard` applies that sign itself.
  const removeSign = (amount: string) => applyTypeSign(document.kind, amount);
  const totals = {
    subtotal: removeSign(document.subtotal),
    discount: removeSign(document.discount),
    tax: removeSign(document.tax),
    freight: removeSign(document.freight),
    total: removeSign(document.total),
  };
  return (
    <TotalsCard
      type={document.kind}
      totals={totals}
      lineCount={document.lines.length}
      isEstimate={false}
    />
  );
}

export function DocumentFacts({ document, shipTo }: DocumentDetails) {
  const { t } = useTranslation();
  const { formatFullDate } = useFormatters();
  const { salespeople, warehouses } = useReferenceData();
  const { kind, dueDate } = document;
  const facts = [
    [t('documents.facts.date'), formatFullDate(document.date)],
    [t(`documents.dueDates.${kind}`), dueDate && formatFullDate(dueDate)],
    [t('documents.facts.po'), document.po],
    [t('common.types.order'), document.orderNumber],
    [
      t('documents.facts.shipTo'),
      shipTo ? joinDetails(shipTo.name, formatStreet(shipTo)) : document.shipToCode,
    ],
    [t('documents.facts.warehouse'), getReferenceName(warehouses, document.warehouse)],
    [
      t('customers.fields.salespersonCode'),
      getReferenceName(salespeople, document.salespersonCode),
    ],
  ] as const;
  return (
    <Section title={t('documents.facts.title')}>
      <RowCard>
        {facts.map(([label, value]) =>
          value ? <FactRow key={label} label={label} value={value} /> : null,
        )}
      </RowCard>
    </Section>
  );
}
