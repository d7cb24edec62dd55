"""What the mirror asks an ErpReader for, and what it gets besides rows."""

from collections.abc import Mapping
from dataclasses import dataclass
from datetime import date
from decimal import Decimal
from enum import Enum, auto
from typing import Literal

from orderlane.schemas import ApiModel


class Dataset(Enum):
    """Rows that are read together. `mirror/targets.py` lists the tables of each."""

    REFERENCE = auto()
    ACCOUNTS = auto()
    CUSTOMER_DETAILS = auto()
    CATALOG = auto()
    STOCK = auto()
    HISTORY = auto()


@dataclass(frozen=True)
class ReadRequest:
    """`updated_since` is None in a full scan.

    `invoice_balances` holds the mirror's unpaid invoices by number, with None for an unposted
    one, and `customer_balances` its non-zero balances by customer id. With them a refresh reads
    only the invoices and customers that changed.
    """

    today: date
    updated_since: date | None
    invoice_balances: Mapping[str, Decimal | None]
    customer_balances: Mapping[str, Decimal]


class MirrorWarning(ApiModel):
    code: Literal["invalid_row", "missing_table"]
    table: str
    key: str = ""
    message: str


@dataclass(frozen=True)
class InvalidRow:
    """A malformed ERP row. The stored rows with the id `row_id` or `{row_id}:…` are kept."""

    row_type: type[ApiModel]
    row_id: str
    warning: MirrorWarning


ReadResult = ApiModel | InvalidRow | MirrorWarning
