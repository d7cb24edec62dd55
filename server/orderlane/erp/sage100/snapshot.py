"""The rows of one read, joined in a temporary file so that memory does not grow with them."""

import sqlite3
from collections.abc import Iterable, Iterator
from datetime import date
from heapq import merge
from itertools import groupby

from pydantic_core import from_json, to_json

from orderlane.erp.connection import ErpConfig
from orderlane.erp.sage100.assumptions import OPTIONAL_TABLES
from orderlane.erp.sage100.record import Record
from orderlane.erp.sage100.table_keys import CUSTOMER, TABLE_KEYS
from orderlane.erp.sage100.table_reader import Condition, MissingTableError, OneOf, TableReader

# 25 item codes keep an SData query under the 2,048 bytes that IIS accepts by default.
VALUES_PER_REQUEST = 25
KEY_SEPARATOR = "\x01"
INVOICE_TABLES = ("AR_OpenInvoice", "AR_InvoiceHistoryHeader")
SCHEMA = """
CREATE TABLE records (table_name, key, customer, record, PRIMARY KEY (table_name, key))
    WITHOUT ROWID;
CREATE INDEX customer_index ON records (table_name, customer) WHERE customer IS NOT NULL;
"""
MAX_CHARACTER = "\U0010ffff"


def encode_key(parts: Iterable[str]) -> str:
    return "".join(part + KEY_SEPARATOR for part in parts)


def get_key(table: str, record: Record) -> list[str]:
    return [record.get_text(column) for column in TABLE_KEYS[table]]


def encode_record(table: str, record: Record) -> tuple[str, str, str | None, bytes]:
    customer = encode_key(map(record.get_text, CUSTOMER)) if table in INVOICE_TABLES else None
    return table, encode_key(get_key(table, record)), customer, to_json(record)


class Snapshot:
    """A row that is loaded again replaces its earlier copy, which removes repeats of paging."""

    def __init__(self, reader: TableReader, config: ErpConfig, today: date) -> None:
        self.reader = reader
        self.config = config
        self.today = today
        self.missing_tables: set[str] = set()
        # With an empty name, SQLite spills to a file that it deletes on close.
        self.database = sqlite3.connect("")
        self.database.executescript(SCHEMA)

    def close(self) -> None:
        self.database.close()

    async def load(self, table: str, *conditions: Condition) -> None:
        try:
            async for page in self.reader.read_pages(table, *conditions):
                self.database.executemany(
                    "REPLACE INTO records VALUES (?, ?, ?, ?)",
                    (encode_record(table, record) for record in page),
                )
        except MissingTableError:
            if table not in OPTIONAL_TABLES:
                raise
            self.missing_tables.add(table)

    async def load_matching(self, table: str, column: str, values: Iterable[str] | None) -> None:
        """Load the rows whose `column` is in `values`, or every row when `values` is None."""
        if values is None:
            await self.load(table)
            return
        distinct_values = sorted(set(values) - {""})
        for start in range(0, len(distinct_values), VALUES_PER_REQUEST):
            batch = tuple(distinct_values[start : start + VALUES_PER_REQUEST])
            await self.load(table, OneOf(column, batch))

    def iterate(self, table: str, *key_prefix: str) -> Iterator[Record]:
        """Yield, in key order, the rows whose key starts with `key_prefix`."""
        prefix = encode_key(key_prefix)
        rows = self.database.execute(
            "SELECT record FROM records WHERE table_name = ? AND key BETWEEN ? AND ? ORDER BY key",
            (table, prefix, prefix + MAX_CHARACTER),
        )
        return (Record(from_json(record)) for (record,) in rows)

    def iterate_column(self, table: str, column: str) -> Iterator[str]:
        return (record.get_text(column) for record in self.iterate(table))

    def iterate_invoice_numbers(self) -> Iterator[str]:
        """Yield each number of a posted invoice once, in ascending order."""
        numbers = merge(*(self.iterate_column(table, "InvoiceNo") for table in INVOICE_TABLES))
        return (number for number, _ in groupby(numbers))

    def iterate_for_customer(self, table: str, division: str, number: str) -> Iterator[Record]:
        """Yield a customer's rows of one of the INVOICE_TABLES."""
        rows = self.database.execute(
            "SELECT record FROM records INDEXED BY customer_index"
            " WHERE table_name = ? AND customer = ? ORDER BY key",
            (table, encode_key([division, number])),
        )
        return (Record(from_json(record)) for (record,) in rows)

    def find(self, table: str, *key: str) -> Record:
        """Return the row with `key`, or an empty record."""
        row = self.database.execute(
            "SELECT record FROM records WHERE table_name = ? AND key = ?", (table, encode_key(key))
        ).fetchone()
        return Record(from_json(row[0]) if row else {})
