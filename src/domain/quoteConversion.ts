import Big from 'big.js';

import type { Draft, DraftLine } from './draft';
import type { SaleItems } from './saleItem';

type QuoteLine = Pick<
  DraftLine,
  'itemCode' | 'description' | 'unit' | 'qty' | 'unitPrice' | 'warehouse'
>;

interface Quote extends Pick<
  Draft,
  'po' | 'shipToCode' | 'warehouse' | 'salespersonCode' | 'freight'
> {
  number: string;
  lines: QuoteLine[];
}

/** The ERP changes only the quote's type, PO and ship date, so its lines keep their prices. */
export function buildQuoteConversion(
  quote: Quote,
  saleItems: SaleItems,
  emptyOrder: Draft,
  createLineId: () => string,
): Draft {
  const { number: quoteNumber, po, shipToCode, warehouse, salespersonCode, freight } = quote;
  const lines = quote.lines
    .filter((line) => Big(line.qty).gt(0))
    .map(({ itemCode, description, unit, qty, unitPrice, warehouse }): DraftLine => ({
      id: createLineId(),
      itemCode,
      description,
      unit,
      qty,
      unitPrice,
      warehouse,
      itemType: saleItems.get(itemCode)?.type ?? 'regular',
      taxClass: saleItems.get(itemCode)?.taxClass ?? '',
      isPriceOverridden: false,
      discountable: false,
      dropShip: false,
    }));
  return { ...emptyOrder, quoteNumber, po, shipToCode, warehouse, salespersonCode, freight, lines };
}
