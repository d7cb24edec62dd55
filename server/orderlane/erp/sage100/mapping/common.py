"""Ids, number formats and the handling of malformed rows, which every mapping shares."""

from collections.abc import Callable, Iterable, Iterator
from decimal import Decimal
from functools import lru_cache

from orderlane.decimals import MAX_DECIMAL_PLACES, ZERO_AMOUNT, round_decimal
from orderlane.erp.datasets import InvalidRow, MirrorWarning, ReadResult
from orderlane.erp.sage100.idempotency_key import decode_idempotency_key
from orderlane.erp.sage100.record import Record
from orderlane.erp.sage100.snapshot import Snapshot, get_key
from orderlane.schemas import ApiModel

RowBuilder = Callable[[Snapshot, Record, str], Iterable[ApiModel]]


def get_customer_key(record: Record) -> tuple[str, str]:
    return record.get_text("ARDivisionNo"), record.get_text("CustomerNo")


def get_customer_id(record: Record) -> str:
    return f"{record.get_text('ARDivisionNo')}-{record.require_text('CustomerNo')}"


def find_related_customer_id(record: Record, role: str) -> str | None:
    """Return the id in the columns of `role`, which is `BillTo` or `SoldTo`."""
    number = record.get_text(f"{role}CustomerNo")
    return f"{record.get_text(f'{role}DivisionNo')}-{number}" if number else None


def get_salesperson_code(record: Record) -> str:
    number = record.get_text("SalespersonNo")
    return f"{record.get_text('SalespersonDivisionNo')}-{number}" if number else ""


def get_item_code(record: Record) -> str:
    return record.require_text("ItemCode")


def build_child_id(
    get_parent_id: Callable[[Record], str], *columns: str
) -> Callable[[Record], str]:
    """Return a function that appends the values of `columns` to a record's parent id."""
    return lambda record: ":".join([get_parent_id(record), *map(record.get_text, columns)])


def find_local_id(snapshot: Snapshot, record: Record) -> str | None:
    return decode_idempotency_key(record.get_text(snapshot.config.idempotency_key_field))


@lru_cache(maxsize=1024)
def normalize_quantity(value: Decimal) -> Decimal:
    """Drop trailing zeros, whose count differs between SData and SQL."""
    return round_decimal(value, MAX_DECIMAL_PLACES).normalize() + 0


def normalize_price(value: Decimal) -> Decimal:
    """Drop trailing zeros beyond the second decimal place."""
    return normalize_quantity(value) + ZERO_AMOUNT


def get_amount(record: Record, *columns: str) -> Decimal:
    return round_decimal(sum(map(record.get_decimal, columns), Decimal(0)))


def map_record(
    snapshot: Snapshot,
    table: str,
    record: Record,
    row_type: type[ApiModel],
    get_row_id: Callable[[Record], str],
    build_rows: RowBuilder,
) -> Iterable[ReadResult]:
    """Return all the rows of `record`, or one InvalidRow when a value is malformed."""
    row_id = ""
    try:
        row_id = get_row_id(record)
        return list(build_rows(snapshot, record, row_id))
    except (ValueError, ArithmeticError) as error:
        key = ";".join(get_key(table, record))
        warning = MirrorWarning(code="invalid_row", table=table, key=key, message=str(error))
        return [InvalidRow(row_type, row_id, warning)]


def map_table(
    snapshot: Snapshot,
    table: str,
    row_type: type[ApiModel],
    get_row_id: Callable[[Record], str],
    build_rows: RowBuilder,
) -> Iterator[ReadResult]:
    for record in snapshot.iterate(table):
        yield from map_record(snapshot, table, record, row_type, get_row_id, build_rows)
