"""Card payment attempts."""

from decimal import Decimal

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from orderlane.sync.models import SyncedModel


class CardPayment(SyncedModel):
    __tablename__ = "card_payments"

    user_id: Mapped[str] = mapped_column(ForeignKey("users.id"), index=True)
    transaction_local_id: Mapped[str] = mapped_column(index=True)
    amount: Mapped[Decimal]
    status: Mapped[str]
    last_four_digits: Mapped[str]
    message: Mapped[str]
