"""Card payment attempts."""

from datetime import datetime
from decimal import Decimal

from sqlalchemy import ForeignKey, func
from sqlalchemy.orm import Mapped, mapped_column

from orderlane.sync.models import SyncedModel


class CardPayment(SyncedModel):
    """The id is the attempt's idempotency key. `vault_token` refers to the ERP's card vault.

    A payment that was recovered from a device after a restore has no `vault_token`.
    """

    __tablename__ = "card_payments"

    user_id: Mapped[str] = mapped_column(ForeignKey("users.id"), index=True)
    transaction_local_id: Mapped[str] = mapped_column(index=True)
    amount: Mapped[Decimal]
    status: Mapped[str]
    last_four_digits: Mapped[str]
    message: Mapped[str]
    created_at: Mapped[datetime] = mapped_column(server_default=func.now())

    transaction_type: Mapped[str] = mapped_column(default="")
    customer_id: Mapped[str] = mapped_column(default="")
    payment_type: Mapped[str] = mapped_column(default="")
    vault_token: Mapped[str] = mapped_column(default="")
    authorization_number: Mapped[str] = mapped_column(default="")
    gateway_transaction_id: Mapped[str] = mapped_column(default="")
    is_gateway_call_finished: Mapped[bool] = mapped_column(default=False)
