export type SourceName = 'items' | 'customers' | 'contacts';

/** A table whose rows contribute to a source's text. */
export interface Dependency {
  table: string;
  columns: string[];
  /** Returns a SELECT of the source rowids that the trigger's `row` contributes to. */
  selectRowids(row: 'old' | 'new'): string;
}

export interface Source {
  name: SourceName;
  /** An SQL expression over the table `name`: all the text by which a row is found. */
  text: string;
  dependencies: Dependency[];
}

const CODE_PUNCTUATION = ['-', '/', '.', '_', ' ', '#', '*'].map((mark) => [mark, '']);

/** What keyboards leave out and Unicode does not count as an accent. */
const PLAIN_SPELLINGS = Object.entries({
  "''": '',
  '’': '',
  ß: 'ss',
  æ: 'ae',
  Æ: 'ae',
  œ: 'oe',
  Œ: 'oe',
  ø: 'o',
  Ø: 'o',
  ł: 'l',
  Ł: 'l',
});

function replaceAll(column: string, replacements: string[][]): string {
  return replacements.reduce((text, [from, to]) => `replace(${text}, '${from}', '${to}')`, column);
}

export function removeCodePunctuation(column: string): string {
  return replaceAll(column, CODE_PUNCTUATION);
}

/** Returns the code with and without its punctuation. */
function spellCode(column: string): string {
  const hasPunctuation = `${column} GLOB '*[${CODE_PUNCTUATION.map(([mark]) => mark).join('')}]*'`;
  return `iif(${hasPunctuation}, ${column} || ' ' || ${removeCodePunctuation(column)}, ${column})`;
}

/** Returns the name with its plain spelling. The condition spares most rows the replacements. */
function spellName(column: string): string {
  const mayDiffer = `length(${column}) < octet_length(${column}) OR instr(${column}, '''')`;
  return `iif(${mayDiffer}, ${column} || ' ' || ${replaceAll(column, PLAIN_SPELLINGS)}, ${column})`;
}

const selectOwnRowid = (row: string) => `SELECT ${row}.rowid`;

export const SOURCES: Source[] = [
  {
    name: 'items',
    text: `concat_ws(' ', ${spellCode('id')}, ${spellName('description')}, (
      SELECT group_concat(${spellCode('alias')}, ' ') FROM item_aliases WHERE itemCode = items.id
    ))`,
    dependencies: [
      { table: 'items', columns: ['id', 'description'], selectRowids: selectOwnRowid },
      {
        table: 'item_aliases',
        columns: ['itemCode', 'alias'],
        selectRowids: (row) => `SELECT rowid FROM items WHERE id = ${row}.itemCode`,
      },
    ],
  },
  {
    name: 'customers',
    text: `concat_ws(' ', ${spellCode('id')}, ${spellName('name')})`,
    dependencies: [{ table: 'customers', columns: ['id', 'name'], selectRowids: selectOwnRowid }],
  },
  {
    name: 'contacts',
    text: `concat_ws(' ', ${spellName('name')}, (
      SELECT ${spellName('customers.name')} FROM customers WHERE customers.id = customerId
    ))`,
    dependencies: [
      { table: 'contacts', columns: ['name', 'customerId'], selectRowids: selectOwnRowid },
      {
        table: 'customers',
        columns: ['id', 'name'],
        selectRowids: (row) => `SELECT rowid FROM contacts WHERE customerId = ${row}.id`,
      },
    ],
  },
];
