"""What the ERP's write interface takes and returns."""

from dataclasses import dataclass
from decimal import Decimal
from typing import Literal, NamedTuple

from pydantic import SecretStr

from orderlane.transactions.schemas import PushedTransaction

RecordKind = Literal["order", "quote", "invoice", "creditMemo", "customer"]


@dataclass(frozen=True)
class ErpRecord:
    """A customer's `number` is its id. `local_id` is None without an idempotency key."""

    kind: RecordKind
    number: str
    customer_id: str
    local_id: str | None


class PricedLine(NamedTuple):
    item_code: str
    qty: Decimal
    unit_price: Decimal


@dataclass(frozen=True)
class OrderSummary:
    """`lines` omits comments and other lines without a positive quantity."""

    lines: list[PricedLine]
    total: Decimal
    has_payment: bool


@dataclass(frozen=True)
class CardCharge:
    """An approved card payment. `payment_type` is the ERP's code for cards."""

    payment_type: str
    token: str
    authorization_number: str
    transaction_id: str
    amount: Decimal


@dataclass(frozen=True)
class NewDocument:
    """`payment_type` is the ERP's code for the method of `transaction.payment`."""

    transaction: PushedTransaction
    payment_type: str
    card_charges: tuple[CardCharge, ...] = ()


@dataclass(frozen=True)
class CardAuthorizationRequest:
    """`order_number` is None for an invoice."""

    payment_type: str
    token: str
    security_code: SecretStr
    amount: Decimal
    customer_id: str
    cardholder_name: str
    postal_code: str
    order_number: str | None


@dataclass(frozen=True)
class CardAuthorization:
    is_approved: bool
    authorization_number: str
    transaction_id: str
    message: str
