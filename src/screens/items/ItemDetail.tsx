import { keepPreviousData } from '@tanstack/react-query';
import Big from 'big.js';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ExtraFields } from '@/components/ExtraFields';
import { HotlistButton } from '@/components/hotlists/HotlistButton';
import { Memos } from '@/components/Memos';
import { Banner } from '@/components/ui/Banner';
import { EmptyState } from '@/components/ui/EmptyState';
import { Header } from '@/components/ui/Header';
import { QueryView } from '@/components/ui/QueryView';
import { Screen, ScrollContent } from '@/components/ui/Screen';
import { useCanCreateTransaction } from '@/hooks/useCanCreateTransaction';
import { useLocalQuery } from '@/hooks/useLocalQuery';
import { loadItemDetails, type ItemDetails } from '@/lib/db/itemDetails';
import { describeRestriction } from '@/lib/describeAvailability';
import { joinDetails } from '@/lib/formatters';
import type { ScreenProps } from '@/navigation/types';
import { useDraft } from '@/stores/draft';

import { AddItemBar } from './AddItemBar';
import { ItemFacts } from './ItemFacts';
import { PriceCard } from './PriceCard';
import { QuantityBreaks } from './QuantityBreaks';
import { StockTable } from './StockTable';
import { usePricingTarget } from './usePricingTarget';

interface ItemDetailProps {
  itemCode: string;
  customerId?: string;
  hasBackButton?: boolean;
}

function RestrictionBanner({ details: { item, saleItem, customer } }: { details: ItemDetails }) {
  const { t } = useTranslation();
  if (saleItem.restriction) {
    return (
      <Banner
        tone="warning"
        message={describeRestriction(saleItem.restriction, item.description)}
      />
    );
  }
  return (
    customer?.status === 'inactive' && (
      <Banner tone="warning" message={t('errors.customer_inactive')} />
    )
  );
}

export function ItemDetail({ itemCode, customerId, hasBackButton }: ItemDetailProps) {
  const { t } = useTranslation();
  const canCreateTransactions = useCanCreateTransaction();
  const choice = usePricingTarget(customerId);
  const query = useLocalQuery(
    ['item', itemCode, choice.target],
    (database) => loadItemDetails(database, itemCode, choice.target),
    { placeholderData: keepPreviousData },
  );
  const [qty, setQty] = useState('1');

  // Add merges the quantity into the open draft's line, so the two reach a break together.
  const draft = useDraft();
  const joinsDraft = draft?.customerId === choice.target.customerId && !draft?.quoteNumber;
  const draftLine = joinsDraft ? draft.lines.find((line) => line.itemCode === itemCode) : undefined;
  const lineQty = Big(qty)
    .plus(draftLine?.qty ?? 0)
    .toFixed();

  const { data } = query;
  const header = (
    <Header
      title={data?.item.description || itemCode}
      subtitle={data ? joinDetails(itemCode, data.item.unit) : undefined}
      hasBackButton={hasBackButton}
      actions={data && <HotlistButton kind="item" memberId={itemCode} />}
    />
  );
  const footer = data && canCreateTransactions && (
    <AddItemBar
      details={data}
      draftLine={draftLine}
      qty={qty}
      lineQty={lineQty}
      onQtyChange={setQty}
    />
  );
  return (
    <Screen header={header} footer={footer}>
      <QueryView query={query}>
        {(details) =>
          details ? (
            <ScrollContent>
              <RestrictionBanner details={details} />
              <PriceCard details={details} qty={lineQty} choice={choice} />
              <Memos itemCode={itemCode} />
              <QuantityBreaks
                tiers={details.saleItem.tiers}
                qty={lineQty}
                addedQty={draftLine?.qty ?? '0'}
                onQtyChange={setQty}
              />
              <StockTable details={details} />
              <ItemFacts details={details} />
              <ExtraFields itemCode={itemCode} />
            </ScrollContent>
          ) : (
            <EmptyState
              icon="cube-outline"
              tone="neutral"
              title={t('items.missing.title')}
              message={t('items.missing.message')}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}

export function ItemDetailScreen({ route: { params } }: ScreenProps<'ItemDetail'>) {
  return <ItemDetail key={params.itemCode} {...params} />;
}
