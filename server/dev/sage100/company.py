"""One company's tables. Every value is text, and an absent column is blank."""

from collections import defaultdict
from collections.abc import Callable, Mapping
from datetime import date
from decimal import Decimal

from dev.sage100.schema import INTERNAL_TABLES, SAGE_TABLES

Key = tuple[str, ...]
WriteListener = Callable[[str, str, Mapping[str, str]], None]


class Row(dict[str, str]):
    def __missing__(self, column: str) -> str:
        return ""

    def get_decimal(self, column: str) -> Decimal:
        return Decimal(self[column] or 0)

    def pick_columns(self, *columns: str) -> dict[str, str]:
        return {column: self[column] for column in columns}


class Table:
    def __init__(self, definition: str) -> None:
        key_columns, other_columns = definition.split(";")
        self.key_columns = key_columns.split()
        self.columns = [*self.key_columns, *other_columns.split()]
        self.rows: dict[Key, Row] = {}
        self.query_cache: dict[str, list[Row]] = {}
        self._indexes: dict[str, defaultdict[str, set[Key]]] = {}

    def build_key(self, values: Mapping[str, str]) -> Key:
        return tuple(values.get(column, "") for column in self.key_columns)

    def find_keys(self, column: str, value: str) -> set[Key]:
        """Look `value` up in an index on `column`, which is built on first use."""
        if column not in self._indexes:
            self._indexes[column] = defaultdict(set)
            for key, row in self.rows.items():
                self._indexes[column][row[column]].add(key)
        return self._indexes[column].get(value, set())

    def upsert(self, values: Mapping[str, str]) -> Row:
        for column in sorted(values.keys() - self.columns):
            if not column.startswith("UDF_"):
                raise ValueError(f"Column {column!r} is not one of {self.columns}.")
            self.columns.append(column)
        key = self.build_key(values)
        row = Row(self.rows.get(key, {}), **values)
        self.delete(key)
        self.rows[key] = row
        for column, index in self._indexes.items():
            index[row[column]].add(key)
        return row

    def delete(self, key: Key) -> None:
        self.query_cache.clear()
        row = self.rows.pop(key, None)
        if row is not None:
            for column, index in self._indexes.items():
                index[row[column]].discard(key)


class Company:
    """Returned rows are read-only: write with `upsert_row` and `delete_rows`."""

    def __init__(self) -> None:
        definitions = SAGE_TABLES | INTERNAL_TABLES
        self.tables = {name: Table(definition) for name, definition in definitions.items()}
        self.write_listener: WriteListener | None = None

    def get_row(self, table_name: str, *key: str) -> Row:
        """Return the row with `key`, or an empty row."""
        return self.tables[table_name].rows.get(key, Row())

    def find_rows(self, table_name: str, /, **values: str) -> list[Row]:
        """Return the rows that have all of `values`, in key order."""
        table = self.tables[table_name]
        key_sets = [table.find_keys(column, value) for column, value in values.items()]
        keys = set.intersection(*sorted(key_sets, key=len)) if key_sets else table.rows
        return [table.rows[key] for key in sorted(keys)]

    def upsert_row(self, table_name: str, /, **values: object) -> Row:
        """Insert a row, or merge `values` into the row with the same key."""
        table = self.tables[table_name]
        timestamp = {"DateUpdated": date.today()} if "DateUpdated" in table.columns else {}
        row = table.upsert({column: str(value) for column, value in (timestamp | values).items()})
        if self.write_listener:
            self.write_listener("upsert", table_name, row)
        return row

    def delete_rows(self, table_name: str, /, **values: str) -> None:
        table = self.tables[table_name]
        for row in self.find_rows(table_name, **values):
            table.delete(table.build_key(row))
            if self.write_listener:
                self.write_listener("delete", table_name, row)

    def consume_number(self, table_name: str, column: str) -> str:
        """Return the next unused seven-digit number. It is never returned again."""
        table = self.tables[table_name]
        number = int(self.get_row("NumberSequence", table_name)["LastNumber"] or 100_000) + 1
        while table.find_keys(column, f"{number:07}"):
            number += 1
        self.upsert_row("NumberSequence", TableName=table_name, LastNumber=number)
        return f"{number:07}"
