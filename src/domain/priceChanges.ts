import Big from 'big.js';

import type { DraftLine } from './draft';

export interface PriceChange {
  lineIndex: number;
  itemCode: string;
  oldPrice: string;
  newPrice: string;
}

/** Compares `lines` with the ERP's price for each of them. */
export function findPriceChanges(lines: DraftLine[], erpPrices: string[]): PriceChange[] {
  return lines.flatMap(({ itemCode, unitPrice: oldPrice }, lineIndex) => {
    const newPrice = erpPrices[lineIndex];
    return newPrice === undefined || Big(newPrice).eq(oldPrice)
      ? []
      : [{ lineIndex, itemCode, oldPrice, newPrice }];
  });
}

export function applyPriceChanges(lines: DraftLine[], changes: PriceChange[]): DraftLine[] {
  const newPrices = new Map(changes.map((change) => [change.lineIndex, change.newPrice]));
  return lines.map((line, index) => {
    const erpPrice = newPrices.get(index);
    if (erpPrice === undefined) return line;
    const devicePrice = line.acceptedPrice?.devicePrice ?? line.unitPrice;
    return {
      ...line,
      unitPrice: erpPrice,
      isPriceOverridden: false,
      acceptedPrice: { devicePrice, erpPrice },
    };
  });
}
