import {
  type DecimalInput,
  type DecimalInputError,
  parseLimitedDecimal,
  QUANTITY_LIMITS,
} from './decimalInput';
import type { PastedRow } from './pastedRows';
import type { SaleItem } from './saleItem';

export interface PastedChoice {
  item: SaleItem;
  qty: string;
}

type RowOutcome =
  | { status: 'matched'; choice: PastedChoice }
  | { status: 'ambiguous' | 'noQuantity'; choices: PastedChoice[] }
  | { status: 'invalidQuantity'; quantityText: string; error: DecimalInputError }
  | { status: 'restricted'; item: SaleItem }
  | { status: 'unknown' | 'header' };

export type PastedLine = Pick<PastedRow, 'rowNumber' | 'text'> & RowOutcome;

function removeDuplicateChoices(choices: PastedChoice[]): PastedChoice[] {
  return [
    ...new Map(choices.map((choice) => [`${choice.item.id} ${choice.qty}`, choice])).values(),
  ];
}

/** Pasted text has its author's number format, so `1,200` and `1.200` both read two ways. */
function parseQuantity(text: string): DecimalInput[] {
  const parseText = (input: string, decimalSeparator: string) =>
    parseLimitedDecimal(input, decimalSeparator, QUANTITY_LIMITS);
  const input = parseText(text, '');
  if (input.error !== 'ambiguous') return [input];
  return [parseText(text.replace(/[.,]/, ''), '.'), parseText(text.replace(',', '.'), '.')];
}

/** A row is matched only when it has exactly one item and exactly one number. It never guesses. */
export function matchPastedRow(
  { isHeader, readings }: PastedRow,
  findItems: (code: string) => SaleItem[],
): RowOutcome {
  if (isHeader) return { status: 'header' };
  const matches = readings.flatMap(({ code, quantityTexts }) =>
    findItems(code).map((item) => ({ item, quantityTexts })),
  );
  const [firstMatch] = matches;
  if (!firstMatch) return { status: 'unknown' };
  const sellableMatches = matches.filter(({ item }) => !item.restriction);
  if (sellableMatches.length === 0) return { status: 'restricted', item: firstMatch.item };

  const candidates = sellableMatches.flatMap(({ item, quantityTexts }) =>
    quantityTexts.flatMap((quantityText) =>
      parseQuantity(quantityText).map((input) => ({ item, quantityText, ...input })),
    ),
  );
  if (candidates.length === 0) {
    const choices = sellableMatches.map(({ item }) => ({ item, qty: '1' }));
    return { status: 'noQuantity', choices: removeDuplicateChoices(choices) };
  }
  const choices = removeDuplicateChoices(
    candidates.flatMap(({ item, value }) => (value === null ? [] : [{ item, qty: value }])),
  );
  const [choice, ...otherChoices] = choices;
  const invalid = candidates.find(({ error }) => error !== null);
  if (!choice && invalid?.error)
    return { status: 'invalidQuantity', quantityText: invalid.quantityText, error: invalid.error };
  const isCertain =
    otherChoices.length === 0 && !invalid && matches.length === sellableMatches.length;
  return choice && isCertain ? { status: 'matched', choice } : { status: 'ambiguous', choices };
}
