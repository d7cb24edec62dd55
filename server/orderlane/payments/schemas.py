"""Card payments."""

from typing import Literal

from orderlane.schemas import ApiModel, DecimalString

CardPaymentStatus = Literal["pending", "approved", "declined", "voided"]


class CardPaymentRow(ApiModel):
    """The id is the attempt's idempotency key."""

    id: str
    transaction_local_id: str
    amount: DecimalString
    status: CardPaymentStatus
    last_four_digits: str
    message: str
