"""The interface through which Sage tables are read."""

import re
from collections.abc import AsyncGenerator
from contextlib import aclosing
from dataclasses import dataclass
from datetime import date
from typing import Literal, Protocol

from orderlane.erp.errors import ErpUnavailableError
from orderlane.erp.sage100.record import Record

COLUMN_NAME_PATTERN = re.compile("[A-Za-z][A-Za-z0-9_]*")

Operator = Literal["eq", "ne", "lt", "le", "gt", "ge"]
Value = str | int | date


@dataclass(frozen=True)
class ColumnCondition:
    column: str

    def __post_init__(self) -> None:
        if not COLUMN_NAME_PATTERN.fullmatch(self.column):
            raise ErpUnavailableError(f"{self.column!r} is not a valid column name.")


@dataclass(frozen=True)
class Comparison(ColumnCondition):
    operator: Operator
    value: Value


@dataclass(frozen=True)
class OneOf(ColumnCondition):
    values: tuple[str, ...]


Condition = Comparison | OneOf


class MissingTableError(ErpUnavailableError):
    def __init__(self, table: str) -> None:
        super().__init__(f"The table {table} does not exist, or the ERP user cannot read it.")


class TableReader(Protocol):
    def read_pages(self, table: str, *conditions: Condition) -> AsyncGenerator[list[Record], None]:
        """Yield the rows that meet all `conditions`, in no particular order.

        A concurrent write can skip or repeat a row. Raises ErpUnavailableError when the read
        is incomplete.
        """
        ...


async def find_records(reader: TableReader, table: str, **values: str) -> list[Record]:
    """Return the rows whose columns equal `values`."""
    conditions = [Comparison(column, "eq", value) for column, value in values.items()]
    return [record async for page in reader.read_pages(table, *conditions) for record in page]


async def probe_table(reader: TableReader, table: str) -> None:
    """Read one page of `table`, which raises when the table is not readable."""
    async with aclosing(reader.read_pages(table)) as pages:
        await anext(pages, None)
