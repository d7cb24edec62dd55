"""What a device pushes or recalculates, and the results that it receives."""

from datetime import date
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field, WrapValidator

from orderlane.error_codes import ErrorCode
from orderlane.field_types import BoundedDecimal, MultilineText, RecordId, SingleLineText
from orderlane.hotlists.schemas import HotlistChange
from orderlane.schemas import ApiModel, DecimalString

TransactionType = Literal["order", "quote", "invoice", "creditMemo"]
SubmissionKind = Literal["transaction", "customer"]
SubmissionState = Literal["queued", "synced", "failed", "hold", "review", "cancelled"]
NonNegativeDecimal = Annotated[BoundedDecimal, Field(ge=0)]

# Unlike `SkipValidation`, this keeps the reference to the item's schema in the OpenAPI file.
DEFER_VALIDATION = WrapValidator(lambda value, _validate: value)

MAX_RECORD_COUNT = 100
MAX_LINE_COUNT = 2000
MAX_CARD_PAYMENT_COUNT = 100
MAX_VERSION = 2**31 - 1


class TransactionLine(ApiModel):
    item_code: SingleLineText
    description: SingleLineText
    qty: Annotated[BoundedDecimal, Field(gt=0, le=99_999)]
    unit_price: NonNegativeDecimal
    is_price_overridden: bool
    discountable: bool
    drop_ship: bool
    warehouse: SingleLineText


class TransactionContent(ApiModel):
    """`customer_id` is an ERP customer's id or a pushed customer's `local_id`."""

    type: TransactionType
    customer_id: RecordId
    ship_to_code: SingleLineText
    salesperson_code: SingleLineText
    warehouse: SingleLineText
    order_date: date
    ship_date: date
    po: SingleLineText = Field(max_length=30)
    comment: MultilineText = Field(max_length=2000)
    discount_pct: Annotated[BoundedDecimal, Field(ge=0, le=100)]
    freight: NonNegativeDecimal
    lines: list[TransactionLine] = Field(min_length=1, max_length=MAX_LINE_COUNT)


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
    amount: Annotated[BoundedDecimal, Field(gt=0)]
    check_number: SingleLineText


class PushedCardPayment(ApiModel):
    """A card payment as the device knows it. The id is the attempt's idempotency key."""

    id: UUID
    amount: Annotated[BoundedDecimal, Field(gt=0)]
    status: Literal["pending", "approved"]
    last_four_digits: SingleLineText = Field(max_length=4)


class PushedRecord(ApiModel):
    """`was_sent_before` is true when an earlier push of any version may have arrived."""

    local_id: UUID
    version: int = Field(ge=1, le=MAX_VERSION)
    was_sent_before: bool
    is_cancelled: bool


class PushedTransaction(PushedRecord, TransactionContent):
    """An order with a `quote_number` turns that ERP quote into an order.

    The server books its own card payments, and uses `card_payments` to detect a lost one.
    """

    total: NonNegativeDecimal
    override_credit: bool
    quote_number: SingleLineText | None
    payment: OfflinePayment | None
    card_payments: list[PushedCardPayment] = Field(max_length=MAX_CARD_PAYMENT_COUNT)
    signature_id: UUID | None
    confirmation_email: SingleLineText | None
    language: Literal["en", "es"]


class PushedCustomer(PushedRecord):
    name: SingleLineText = Field(min_length=1, max_length=50)
    address1: SingleLineText = Field(max_length=40)
    address2: SingleLineText = Field(max_length=40)
    city: SingleLineText = Field(max_length=30)
    state: SingleLineText = Field(max_length=2)
    zip: SingleLineText = Field(max_length=10)
    country: SingleLineText = Field(max_length=3)
    phone: SingleLineText = Field(max_length=20)
    email: SingleLineText = Field(max_length=250)
    salesperson_code: SingleLineText
    tax_schedule: SingleLineText
    terms_code: SingleLineText
    price_level: SingleLineText = Field(max_length=1)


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


class PushRequest(ApiModel):
    """The service validates each record by itself, so that an invalid one fails alone."""

    customers: list[Annotated[PushedCustomer, DEFER_VALIDATION]]
    transactions: list[Annotated[PushedTransaction, DEFER_VALIDATION]]
    hotlist_changes: list[Annotated[HotlistChange, DEFER_VALIDATION]]


class PushResponse(ApiModel):
    """One result for each customer and then each transaction, in request order."""

    results: list[SubmissionRow]
