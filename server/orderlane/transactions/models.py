"""Pushed records on their way to the ERP."""

from datetime import datetime
from decimal import Decimal

from sqlalchemy import ForeignKey, func
from sqlalchemy.orm import Mapped, mapped_column

from orderlane.database import JsonObject
from orderlane.sync.models import SyncedModel


class Submission(SyncedModel):
    __tablename__ = "submissions"

    user_id: Mapped[str] = mapped_column(ForeignKey("users.id"), index=True)
    kind: Mapped[str]
    version: Mapped[int]
    payload: Mapped[JsonObject]
    state: Mapped[str] = mapped_column(index=True)
    customer_id: Mapped[str] = mapped_column(index=True)
    erp_number: Mapped[str | None]
    booked_total: Mapped[Decimal | None]
    error_code: Mapped[str | None]
    error_text: Mapped[str | None]
    error_params: Mapped[JsonObject] = mapped_column(default=dict)
    price_changes: Mapped[list[JsonObject]] = mapped_column(default=list)
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())
