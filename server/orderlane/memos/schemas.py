"""The pulled rows of the memos and extra fields of customers and items."""

import datetime
from typing import Literal

from orderlane.schemas import ApiModel

MemoDisplay = Literal["always", "never", "byDates"]


class MemoRow(ApiModel):
    """Exactly one of `customer_id` and `item_code` is set."""

    id: str
    customer_id: str | None
    item_code: str | None
    title: str
    text: str
    auto_display: MemoDisplay
    reminder_start_date: datetime.date | None
    reminder_end_date: datetime.date | None
    expiration_date: datetime.date | None


class ExtraFieldRow(ApiModel):
    """Exactly one of `customer_id` and `item_code` is set."""

    id: str
    customer_id: str | None
    item_code: str | None
    label: str
    value: str
