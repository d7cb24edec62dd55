"""The tables of the memos and extra fields of customers and items."""

import datetime

from sqlalchemy.orm import Mapped

from orderlane.sync.models import SyncedModel


class Memo(SyncedModel):
    __tablename__ = "memos"

    customer_id: Mapped[str | None]
    item_code: Mapped[str | None]
    title: Mapped[str]
    text: Mapped[str]
    auto_display: Mapped[str]
    reminder_start_date: Mapped[datetime.date | None]
    reminder_end_date: Mapped[datetime.date | None]
    expiration_date: Mapped[datetime.date | None]


class ExtraField(SyncedModel):
    __tablename__ = "extra_fields"

    customer_id: Mapped[str | None]
    item_code: Mapped[str | None]
    label: Mapped[str]
    value: Mapped[str]
