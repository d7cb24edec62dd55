"""The tables of the ERP's orders, quotes, invoices and credit memos."""

import datetime
from decimal import Decimal

from sqlalchemy.orm import Mapped, mapped_column

from orderlane.database import JsonObject
from orderlane.sync.models import SyncedModel


class Document(SyncedModel):
    __tablename__ = "documents"

    kind: Mapped[str]
    number: Mapped[str] = mapped_column(index=True)
    customer_id: Mapped[str] = mapped_column(index=True)
    bill_to_customer_id: Mapped[str] = mapped_column(index=True)
    status: Mapped[str]
    date: Mapped[datetime.date]
    due_date: Mapped[datetime.date | None]
    po: Mapped[str]
    ship_to_code: Mapped[str]
    warehouse: Mapped[str]
    salesperson_code: Mapped[str]
    order_number: Mapped[str | None]
    subtotal: Mapped[Decimal]
    discount: Mapped[Decimal]
    tax: Mapped[Decimal]
    freight: Mapped[Decimal]
    total: Mapped[Decimal]
    balance: Mapped[Decimal]
    local_id: Mapped[str | None] = mapped_column(index=True)
    lines: Mapped[list[JsonObject]]
