import type { Draft } from '@/domain/draft';
import { MAX_LINE_COUNT } from '@/domain/draftLines';
import { matchPastedRow, type PastedLine } from '@/domain/pastedOrder';
import { splitPastedRows } from '@/domain/pastedRows';
import { AppError } from '@/lib/api/errors';

import type { Database } from './database';
import { loadDraftItems } from './draftDefaults';
import { findItemsByBarcode } from './items';

/** Returns one result for each non-empty row of `text`, in order. */
export async function matchPastedOrder(
  database: Database,
  draft: Draft,
  text: string,
): Promise<PastedLine[]> {
  const rows = splitPastedRows(text);
  const rowCount = rows.filter((row) => !row.isHeader).length;
  if (rowCount > MAX_LINE_COUNT)
    throw new AppError('too_many_lines', `${rowCount} pasted rows exceed ${MAX_LINE_COUNT}.`);

  const itemCodes = new Map<string, string[]>();
  for (const code of new Set(rows.flatMap((row) => row.readings.map((reading) => reading.code)))) {
    const items = await findItemsByBarcode(database, code);
    itemCodes.set(
      code,
      items.map((item) => item.id),
    );
  }
  const requests = [...itemCodes.values()].flat().map((itemCode) => ({ itemCode }));
  const saleItems = await loadDraftItems(database, draft, requests);
  const findItems = (code: string) =>
    (itemCodes.get(code) ?? []).flatMap((itemCode) => saleItems.get(itemCode) ?? []);

  const headerIndex = rows.findIndex((row) => row.isHeader);
  return rows.map((row, index) => {
    const outcome = matchPastedRow(row, findItems);
    const isTitle = index < headerIndex && outcome.status === 'unknown';
    return {
      rowNumber: row.rowNumber,
      text: row.text,
      ...(isTitle ? { status: 'header' } : outcome),
    };
  });
}
