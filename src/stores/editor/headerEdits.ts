import type { Draft } from '@/domain/draft';
import { applyDraftChanges } from '@/domain/draftChanges';
import { moveToWarehouse, removeAcceptedPrices, repriceLines } from '@/domain/draftLines';
import { findShipTo } from '@/lib/db/customers';
import type { Database } from '@/lib/db/database';
import { loadCustomerDefaults, loadDraftItems } from '@/lib/db/draftDefaults';

import { setDraftContent, updateDraft } from '../draft';
import { applyEdit, type EditorContext, enqueueEdit } from './editQueue';

type BuyerChanges = Partial<Draft> & Pick<Draft, 'warehouse'>;

/** Applies changes that prices or purchase controls depend on, and reprices every line. */
function changeBuyer(database: Database, loadChanges: (draft: Draft) => Promise<BuyerChanges>) {
  return enqueueEdit(
    async (draft) => {
      const changes = await loadChanges(draft);
      const saleItems = await loadDraftItems(database, { ...draft, ...changes }, draft.lines);
      return { changes, saleItems };
    },
    (draft, { changes, saleItems }) => {
      const { lines = draft.lines } = moveToWarehouse(draft, changes.warehouse);
      const hasNewCustomer = changes.customerId !== undefined;
      const buyerLines = hasNewCustomer ? removeAcceptedPrices(lines) : lines;
      const repricedDraft = { ...changes, lines: repriceLines(buyerLines, saleItems) };
      setDraftContent({ draft: applyDraftChanges(draft, repricedDraft), saleItems, notices: [] });
    },
  );
}

export async function changeCustomer({ database, user }: EditorContext, customerId: string) {
  await changeBuyer(database, async (draft) =>
    customerId === draft.customerId
      ? { warehouse: draft.warehouse }
      : loadCustomerDefaults(database, user, customerId),
  );
}

export async function changeShipTo(database: Database, shipToCode: string) {
  await changeBuyer(database, async (draft) => {
    const shipTo = await findShipTo(database, draft.customerId, shipToCode);
    return { shipToCode, warehouse: shipTo?.warehouse || draft.warehouse };
  });
}

export function changeWarehouse(warehouse: string): void {
  applyEdit((draft) => updateDraft(moveToWarehouse(draft, warehouse)));
}
