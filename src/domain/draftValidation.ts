import type { Draft, DraftLine, TransactionType } from './draft';
import { getRestriction } from './draftLines';
import type { SaleItems } from './saleItem';

export type DraftProblem =
  | { kind: 'noLines' | 'type' | 'customer' | 'salesperson' | 'warehouse' }
  | { kind: 'inactive' | 'blocked' | 'lineWarehouse'; line: DraftLine };

interface DraftRules {
  saleItems: SaleItems;
  allowedTypes: TransactionType[];
  isCustomerActive: boolean;
  requiresSalesperson: boolean;
  requiresWarehouse: boolean;
}

/** Returns the first reason why the server would refuse `draft`, or null. */
export function findDraftProblem(draft: Draft, rules: DraftRules): DraftProblem | null {
  if (!rules.isCustomerActive) return { kind: 'customer' };
  if (!rules.allowedTypes.includes(draft.type)) return { kind: 'type' };
  if (draft.lines.length === 0) return { kind: 'noLines' };
  // The ERP keeps a quote's own header and lines.
  if (draft.quoteNumber) return null;
  if (rules.requiresSalesperson && !draft.salespersonCode) return { kind: 'salesperson' };
  for (const line of draft.lines) {
    const restriction = getRestriction(rules.saleItems.get(line.itemCode));
    if (restriction) return { kind: restriction, line };
    if (rules.requiresWarehouse && !line.warehouse)
      return draft.warehouse ? { kind: 'lineWarehouse', line } : { kind: 'warehouse' };
  }
  return null;
}
