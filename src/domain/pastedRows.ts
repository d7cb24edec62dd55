import { normalizeTypedText } from './typedText';

/** One way to read a row: a possible item code, and the texts that can be its quantity. */
export interface RowReading {
  code: string;
  quantityTexts: string[];
}

export interface PastedRow {
  rowNumber: number;
  text: string;
  isHeader: boolean;
  readings: RowReading[];
}

interface Columns {
  delimiter: string;
  count: number;
  codeIndex: number;
  quantityIndex: number;
}

const CELL_DELIMITERS = ['\t', ';', '|'];
const QUOTED_CELL = /"(?:[^"]|"")*"/g;
/** A spreadsheet quotes a cell that holds a line break. */
const QUOTED_INNER_CELL = /[\t,;]"[^"]*"(?=[\t,;\r\n]|$)/g;
const QUANTITY_HEADING = /^(order(ed)? )?(qty|quantity|cant|cantidad|units|unidades)\b(?!.*hand)/i;
const CODE_HEADING = /\b(code|sku|upc|barcode|alias|c[oó]digo|(item|part) ?(no|number|#))/i;
const LIST_MARKER = /^(?:>\s*)*(?:(?:[-*•·]|\d+[.)])\s+)?/;
const UNIT_SUFFIX = /(\d)\s*(ea|each|pcs?|units?|cs|cases?|bags?|box(es)?|uds?|unidades|cajas?)$/i;
/** A size such as "750 ml" or "case of 12" belongs to a description and is not a quantity. */
const PACK_SIZE = /\s\d[\d.,]*\s(lbs?|oz|ml|kg|g|l)\b|\bof \d+(?=\s|,|$)/gi;
const LEADING_QUANTITY = /^(\d[\d.,]*) ?[x*] (.+)$/i;
const TRAILING_QUANTITY = /^(.+) [x*] ?(\d[\d.,]*)$/i;
const NUMBER = /^[-+(]?[\d.,' ]*\d[\d.,]*[-)]?$/;
const BARCODE = /^\d{8,}$/;

function normalizeText(text: string): string {
  return normalizeTypedText(text)
    .replace(/[\u200c\u200d]/g, '')
    .replace(/×/g, ' x ')
    .replace(QUOTED_INNER_CELL, (cell) => cell.replace(/[\r\n]+/g, ' '));
}

/** Splits at each delimiter outside a quoted cell. A quote inside a cell, as in `12"`, is text. */
function splitCells(text: string, delimiter: string): string[] {
  const cellPattern = new RegExp(` *(?:"((?:[^"]|"")*)" *|([^${delimiter}]*))[${delimiter}]`, 'g');
  return [...(text + delimiter).matchAll(cellPattern)].map(([, quotedCell, plainCell = '']) =>
    (quotedCell ?? plainCell).trim(),
  );
}

function findDelimiter(text: string): string | undefined {
  const unquotedText = text.replace(QUOTED_CELL, '');
  const delimiter = CELL_DELIMITERS.find((candidate) => unquotedText.includes(candidate));
  return delimiter ?? (unquotedText !== text && unquotedText.includes(',') ? ',' : undefined);
}

/** A comma separates words, except inside a number that stands beside other words. */
function splitWords(text: string): string[] {
  const words = text
    .replace(PACK_SIZE, ' ')
    .split(/[\s:=]+/)
    .filter(Boolean);
  return words
    .map((word) => word.replace(/^["(]|[",.)]+$/g, ''))
    .flatMap((word) => (words.length > 1 && NUMBER.test(word) ? [word] : word.split(',')));
}

function parseColumns(text: string): Columns | null {
  const delimiter = findDelimiter(text) ?? (text.includes(',') ? ',' : ' ');
  const cells = splitCells(text, delimiter);
  const quantityIndex = cells.findIndex((cell) => QUANTITY_HEADING.test(cell));
  if (quantityIndex < 0 || cells.some((cell) => NUMBER.test(cell) || /: *\d/.test(cell)))
    return null;
  const codeIndex = cells.findIndex((cell) => CODE_HEADING.test(cell));
  return { delimiter, count: cells.length, codeIndex, quantityIndex };
}

function removeUnit(cell: string): string {
  return cell.replace(UNIT_SUFFIX, '$1');
}

/** Returns null for a row that does not fit the header, such as one with an unquoted comma. */
function readByColumns(text: string, columns: Columns): RowReading[] | null {
  if (columns.delimiter === ' ' || !text.includes(columns.delimiter)) return null;
  const cells = splitCells(text, columns.delimiter);
  if (cells.slice(columns.count).some(Boolean)) return null;
  const quantityTexts = [removeUnit(cells[columns.quantityIndex] ?? '')].filter(Boolean);
  return cells
    .filter((_, index) =>
      columns.codeIndex < 0 ? index !== columns.quantityIndex : index === columns.codeIndex,
    )
    .map((code) => ({ code, quantityTexts }));
}

function listQuantityTexts(cells: string[]): string[] {
  return cells.map(removeUnit).filter((cell) => NUMBER.test(cell) && !BARCODE.test(cell));
}

/** Without a header, any cell can be the code, and any other number its quantity. */
function readCells(cells: string[]): RowReading[] {
  return cells.map((code, codeIndex) => ({
    code,
    quantityTexts: listQuantityTexts(cells.filter((_, index) => index !== codeIndex)),
  }));
}

/** Reads `10 x CODE` or `CODE x 10`, in which the marked number is never the code. */
function readMarkedText(itemText: string, quantityText: string): RowReading[] {
  return [{ code: itemText, quantityTexts: [] }, ...readCells(splitWords(itemText))].map(
    ({ code, quantityTexts }) => ({ code, quantityTexts: [quantityText, ...quantityTexts] }),
  );
}

function readByContent(rowText: string): RowReading[] {
  const delimiter = findDelimiter(rowText.trim());
  if (delimiter) return readCells(splitCells(rowText, delimiter));

  const text = rowText.trim().replace(/\s+/g, ' ').replace(LIST_MARKER, '');
  const [, leadingQty, textAfter] = LEADING_QUANTITY.exec(text) ?? [];
  if (leadingQty && textAfter) return readMarkedText(textAfter, leadingQty);
  const [, textBefore, trailingQty] = TRAILING_QUANTITY.exec(text) ?? [];
  if (trailingQty && textBefore) return readMarkedText(textBefore, trailingQty);

  // A code can contain spaces, so the words before or after a quantity count as one code too.
  const words = splitWords(text);
  return [
    ...readCells(words),
    { code: words.slice(1).join(' '), quantityTexts: listQuantityTexts(words.slice(0, 1)) },
    { code: words.slice(0, -1).join(' '), quantityTexts: listQuantityTexts(words.slice(-1)) },
  ];
}

/** Splits pasted text into its non-empty rows, each with every way to read it. */
export function splitPastedRows(pastedText: string): PastedRow[] {
  const rows: PastedRow[] = [];
  let columns: Columns | null = null;
  const rowTexts = normalizeText(pastedText).split(/\r\n|[\r\n\u2028]/);
  for (const [index, text] of rowTexts.entries()) {
    if (!/[\p{L}\d]/u.test(text)) continue;
    const header = parseColumns(text);
    columns = header ?? columns;
    const readings = header
      ? []
      : ((columns && readByColumns(text, columns)) ?? readByContent(text));
    rows.push({
      rowNumber: index + 1,
      text: text.trim().replace(/\s+/g, ' '),
      isHeader: header !== null,
      readings: readings.filter(({ code }) => code !== ''),
    });
  }
  return rows;
}
