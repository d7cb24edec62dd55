import Big from 'big.js';
import { randomUUID } from 'expo-crypto';

import { QUANTITY_LIMITS } from '@/domain/decimalInput';
import type { Draft, DraftLine } from '@/domain/draft';
import { applyDraftChanges } from '@/domain/draftChanges';
import {
  createLine,
  getRestriction,
  type ItemQuantity,
  mapLines,
  MAX_LINE_COUNT,
  repriceLine,
} from '@/domain/draftLines';
import type { SaleRestriction } from '@/domain/purchaseControl';
import type { SaleItems } from '@/domain/saleItem';
import { AppError } from '@/lib/api/errors';
import type { Database } from '@/lib/db/database';
import { loadDraftItems } from '@/lib/db/draftDefaults';

import { getDraft, setDraftContent, updateDraft, useDraftStore } from '../draft';
import { applyEdit, enqueueEdit } from './editQueue';

/** What to do for an item that already has a line. */
type DuplicateMode = 'addLine' | 'addQuantity' | 'setQuantity';

export interface AddResult {
  /** The lines that were created or changed. */
  lines: DraftLine[];
  refusals: { description: string; restriction: SaleRestriction }[];
}

function storeLines(draft: Draft, lines: DraftLine[], loadedItems: SaleItems): void {
  if (lines.length > MAX_LINE_COUNT)
    throw new AppError('too_many_lines', `${lines.length} lines exceed ${MAX_LINE_COUNT}.`);
  const saleItems = new Map([...useDraftStore.getState().saleItems, ...loadedItems]);
  setDraftContent({ draft: applyDraftChanges(draft, { lines }), saleItems });
}

function mergeQuantity(line: DraftLine, qty: string, mode: DuplicateMode): DraftLine {
  const mergedQty = mode === 'addQuantity' ? Big(line.qty).plus(qty) : Big(qty);
  return mergedQty.gt(QUANTITY_LIMITS.max) ? line : { ...line, qty: mergedQty.toFixed() };
}

/** Adds the items that can be sold. Past the line limit it rejects and adds none. */
export function addItems(
  database: Database,
  requests: ItemQuantity[],
  mode: DuplicateMode,
): Promise<AddResult | null> {
  return enqueueEdit(
    (draft) => loadDraftItems(database, draft, requests),
    (draft, saleItems) => {
      if (draft.quoteNumber) return null;
      const lines = [...draft.lines];
      const result: AddResult = { lines: [], refusals: [] };
      for (const { itemCode, qty } of requests) {
        const item = saleItems.get(itemCode);
        const restriction = getRestriction(item);
        if (restriction)
          result.refusals.push({ description: item?.description ?? itemCode, restriction });
        if (restriction || !item) continue;

        const index =
          mode === 'addLine' ? -1 : lines.findIndex((line) => line.itemCode === itemCode);
        const existingLine = lines[index];
        const line = existingLine
          ? repriceLine(mergeQuantity(existingLine, qty, mode), item)
          : createLine(randomUUID(), item, qty, draft.warehouse);
        lines[existingLine ? index : lines.length] = line;
        result.lines.push(line);
      }
      if (result.lines.length > 0) storeLines(draft, lines, saleItems);
      return result;
    },
  );
}

/** Changes one line and reprices only that line. */
export function changeLine(lineId: string, changes: Partial<DraftLine>): void {
  applyEdit((draft) => {
    const { saleItems } = useDraftStore.getState();
    const lines = mapLines(draft.lines, (line) =>
      line.id === lineId
        ? repriceLine({ ...line, ...changes }, saleItems.get(line.itemCode))
        : line,
    );
    updateDraft({ lines });
  });
}

export function removeLines(isRemoved: (line: DraftLine) => boolean): void {
  applyEdit(({ lines }) => {
    if (lines.some(isRemoved)) updateDraft({ lines: lines.filter((line) => !isRemoved(line)) });
  });
}

/** Removes `line`, and returns the function that puts it back at its current price. */
export function removeLine(database: Database, line: DraftLine): () => Promise<unknown> {
  const localId = getDraft()?.localId;
  const index = getDraft()?.lines.findIndex(({ id }) => id === line.id) ?? 0;
  removeLines(({ id }) => id === line.id);
  return () =>
    enqueueEdit(
      (draft) => loadDraftItems(database, draft, [line]),
      (draft, saleItems) => {
        if (draft.localId !== localId || draft.lines.some(({ id }) => id === line.id)) return;
        const lines = [...draft.lines];
        lines.splice(index, 0, repriceLine(line, saleItems.get(line.itemCode)));
        storeLines(draft, lines, saleItems);
      },
    );
}
