"""What a device pushes or recalculates, and the results that it receives."""

from datetime import date
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from orderlane.error_codes import ErrorCode
from orderlane.schemas import ApiModel, DecimalString

TransactionType = Literal["order", "quote", "invoice", "creditMemo"]
SubmissionKind = Literal["transaction", "customer"]
SubmissionState = Literal["queued", "synced", "failed", "hold", "review", "cancelled"]
NonNegativeDecimal = Annotated[DecimalString, Field(ge=0)]


class TransactionLine(ApiModel):
    item_code: str
    description: str
    qty: Annotated[DecimalString, Field(gt=0, le=99_999)]
    unit_price: NonNegativeDecimal
    is_price_overridden: bool
    discountable: bool
    drop_ship: bool
    warehouse: str


class TransactionContent(ApiModel):
    """`customer_id` is an ERP customer's id or a pushed customer's `local_id`."""

    type: TransactionType
    customer_id: str
    ship_to_code: str
    salesperson_code: str
    warehouse: str
    order_date: date
    ship_date: date
    po: str = Field(max_length=30)
    comment: str = Field(max_length=2000)
    discount_pct: Annotated[DecimalString, Field(ge=0, le=100)]
    freight: NonNegativeDecimal
    lines: list[TransactionLine] = Field(min_length=1)


class Totals(ApiModel):
    """Amounts are positive for every transaction type."""

    subtotal: DecimalString
    discount: DecimalString
    tax: DecimalString
    freight: DecimalString
    total: DecimalString


class Recalculation(ApiModel):
    """`unit_prices` has one price for each requested line, in order."""

    unit_prices: list[DecimalString]
    totals: Totals


class OfflinePayment(ApiModel):
    method: Literal["cash", "check"]
    amount: Annotated[DecimalString, Field(gt=0)]
    check_number: str


class PushedRecord(ApiModel):
    """`was_sent_before` is true when an earlier push of any version may have arrived."""

    local_id: UUID
    version: int = Field(ge=1)
    was_sent_before: bool
    is_cancelled: bool


class PushedTransaction(PushedRecord, TransactionContent):
    """An order with a `quote_number` turns that ERP quote into an order."""

    total: DecimalString
    override_credit: bool
    quote_number: str | None
    payment: OfflinePayment | None
    signature_id: UUID | None
    confirmation_email: str | None
    language: Literal["en", "es"]


class PushedCustomer(PushedRecord):
    name: str = Field(min_length=1, max_length=50)
    address1: str = Field(max_length=40)
    address2: str = Field(max_length=40)
    city: str = Field(max_length=30)
    state: str = Field(max_length=2)
    zip: str = Field(max_length=10)
    country: str = Field(max_length=3)
    phone: str = Field(max_length=20)
    email: str = Field(max_length=250)
    salesperson_code: str
    tax_schedule: str
    terms_code: str
    price_level: str = Field(max_length=1)


class PriceChange(ApiModel):
    line_index: int
    item_code: str
    old_price: DecimalString
    new_price: DecimalString


class SubmissionRow(ApiModel):
    """A pushed record's result, in a push response and in a pull. The id is its `local_id`.

    For a synced customer, `customer_id` is the id that replaces its `local_id`.
    """

    id: str
    kind: SubmissionKind
    version: int
    revision: int
    state: SubmissionState
    customer_id: str
    erp_number: str | None
    booked_total: DecimalString | None
    error_code: ErrorCode | None
    error_text: str | None
    error_params: dict[str, str]
    price_changes: list[PriceChange]
