import type { Draft } from '@/domain/draft';

import type { TransactionContent } from './generated';

export function buildTransactionContent(draft: Draft): TransactionContent {
  return {
    type: draft.type,
    customerId: draft.customerId,
    shipToCode: draft.shipToCode,
    salespersonCode: draft.salespersonCode,
    warehouse: draft.warehouse,
    orderDate: draft.orderDate,
    shipDate: draft.shipDate,
    po: draft.po,
    comment: draft.comment,
    discountPct: draft.discountPct,
    freight: draft.freight,
    lines: draft.lines.map((line) => ({
      itemCode: line.itemCode,
      description: line.description,
      qty: line.qty,
      unitPrice: line.unitPrice,
      isPriceOverridden: line.isPriceOverridden,
      discountable: line.discountable,
      dropShip: line.dropShip,
      warehouse: line.warehouse,
    })),
  };
}
