"""Pushed records on their way to the ERP."""

from datetime import datetime
from decimal import Decimal

from sqlalchemy import ForeignKey, func
from sqlalchemy.orm import Mapped, mapped_column

from orderlane.database import Base, JsonObject
from orderlane.sync.models import SyncedModel


class Submission(SyncedModel):
    """The id is the record's `local_id`. `payload` is empty for a record that is not valid."""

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

    # Set from just before a create call until its outcome is known.
    attempted_at: Mapped[datetime | None]
    # The end of the backoff. A queued submission without one has had no answer yet.
    retry_at: Mapped[datetime | None]
    retry_count: Mapped[int] = mapped_column(default=0)
    # The content that passed the checks, which every repeat of the create call sends unchanged.
    approved_payload: Mapped[JsonObject] = mapped_column(default=dict)
    # The total that passed the credit check, which counts as exposure until it is booked.
    approved_total: Mapped[Decimal | None]
    is_credit_overridden: Mapped[bool] = mapped_column(default=False)


class NumberReservation(Base):
    """The ERP number of a record. A card payment reserves one before the record is pushed."""

    __tablename__ = "number_reservations"

    local_id: Mapped[str] = mapped_column(primary_key=True)
    number: Mapped[str]
