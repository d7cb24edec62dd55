import type { Draft } from '@/domain/draft';
import { applyDraftChanges } from '@/domain/draftChanges';
import { moveToWarehouse, repriceLines } from '@/domain/draftLines';
import type { Database } from '@/lib/db/database';
import { findShipTo, loadCustomerDefaults, loadDraftItems } from '@/lib/db/draftDefaults';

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
      const repricedDraft = { ...changes, lines: repriceLines(lines, saleItems) };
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
