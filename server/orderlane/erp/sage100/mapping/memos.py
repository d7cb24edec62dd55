"""Memos and user-defined fields, of customers and items alike."""

from collections.abc import Iterator

from orderlane.erp.sage100.mapping.common import get_customer_id
from orderlane.erp.sage100.record import BLANK_DATE, Record
from orderlane.erp.sage100.snapshot import Snapshot
from orderlane.memos.schemas import ExtraFieldRow, MemoDisplay, MemoRow

AUTO_DISPLAYS: dict[str, MemoDisplay] = {"Y": "always", "D": "byDates"}
EXTRA_FIELD_PREFIX = "UDF_"
ACRONYMS = {"EIN", "GTIN", "ID", "MSDS", "PDF", "PO", "SDS", "SKU", "UPC", "URL"}


def get_owner(record: Record) -> tuple[str | None, str | None]:
    """Return the customer id and the item code, of which one is None."""
    if "ItemCode" in record:
        return None, record["ItemCode"]
    return get_customer_id(record), None


def get_owner_id(record: Record) -> str:
    """An item code can equal a customer id, and their rows share a table."""
    customer_id, item_code = get_owner(record)
    return customer_id or f"item:{item_code}"


def build_memo(_: Snapshot, memo: Record, row_id: str) -> Iterator[MemoRow]:
    customer_id, item_code = get_owner(memo)
    yield MemoRow(
        id=row_id,
        customer_id=customer_id,
        item_code=item_code,
        title=memo.get_text("MemoDesc") or memo.get_text("MemoCode"),
        text=memo.get_text("MemoText"),
        auto_display=AUTO_DISPLAYS.get(memo.get_text("AutoDisplaySetting"), "never"),
        reminder_start_date=memo.get_date("ReminderStartDate"),
        reminder_end_date=memo.get_date("ReminderEndDate"),
        expiration_date=memo.get_date("ExpirationDate"),
    )


def format_label(words: list[str]) -> str:
    label = " ".join(word if word in ACRONYMS else word.lower() for word in words if word)
    return label[:1].upper() + label[1:]


def build_extra_fields(snapshot: Snapshot, owner: Record, row_id: str) -> Iterator[ExtraFieldRow]:
    customer_id, item_code = get_owner(owner)
    for column, value in owner.items():
        if not column.startswith(EXTRA_FIELD_PREFIX):
            continue
        words = column.removeprefix(EXTRA_FIELD_PREFIX).upper().split("_")
        is_internal = column == snapshot.config.idempotency_key_field or "COST" in words
        if not is_internal and not value.startswith(BLANK_DATE.isoformat()):
            yield ExtraFieldRow(
                id=f"{row_id}:{column}",
                customer_id=customer_id,
                item_code=item_code,
                label=format_label(words),
                value=value.removesuffix(" 00:00:00").removesuffix("T00:00:00"),
            )
