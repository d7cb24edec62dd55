"""The pulled rows of customers and what belongs to them."""

import datetime
from typing import Literal

from orderlane.schemas import ApiModel, DecimalString

CustomerStatus = Literal["active", "inactive"]


class MonthlySales(ApiModel):
    """`month` is `YYYY-MM`."""

    month: str
    amount: DecimalString


class CustomerRow(ApiModel):
    """The id is `{division}-{number}`. `price_level` is the bill-to's where the member has none."""

    id: str
    division: str
    number: str
    name: str
    address1: str
    address2: str
    city: str
    state: str
    zip: str
    country: str
    phone: str
    email: str
    tax_schedule: str
    terms_code: str
    price_level: str
    salesperson_code: str
    primary_ship_to_code: str
    discount_pct: DecimalString
    status: CustomerStatus
    national_account_id: str | None
    local_id: str | None


class CustomerBalanceRow(ApiModel):
    """The id is the customer's. Aging buckets and `past_due` come from open invoices."""

    id: str
    credit_limit: DecimalString
    is_on_credit_hold: bool
    balance: DecimalString
    past_due: DecimalString
    aging_current: DecimalString
    aging30: DecimalString
    aging60: DecimalString
    aging90: DecimalString
    aging_over: DecimalString


class CustomerSalesRow(ApiModel):
    """The id is the customer's."""

    id: str
    sales_period: DecimalString
    sales_ytd: DecimalString
    sales_lytd: DecimalString
    months: list[MonthlySales]


class ShipToRow(ApiModel):
    id: str
    customer_id: str
    code: str
    name: str
    address1: str
    address2: str
    city: str
    state: str
    zip: str
    country: str
    phone: str
    warehouse: str
    tax_schedule: str


class ContactRow(ApiModel):
    id: str
    customer_id: str
    name: str
    title: str
    phone: str
    email: str
    notes: str


class PurchaseHistoryRow(ApiModel):
    """One customer's purchases of one item. The last three fields need three purchase dates."""

    id: str
    customer_id: str
    item_code: str
    purchase_count: int
    last_date: datetime.date
    last_qty: DecimalString
    last_unit_price: DecimalString
    usual_qty: DecimalString
    interval_days: int | None
    due_date: datetime.date | None
    last_suggestion_date: datetime.date | None
