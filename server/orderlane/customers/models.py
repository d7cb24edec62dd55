"""The tables of customers and what belongs to them."""

import datetime
from decimal import Decimal

from sqlalchemy.orm import Mapped, mapped_column

from orderlane.database import JsonObject
from orderlane.sync.models import SyncedModel


class Customer(SyncedModel):
    __tablename__ = "customers"

    division: Mapped[str]
    number: Mapped[str]
    name: Mapped[str]
    address1: Mapped[str]
    address2: Mapped[str]
    city: Mapped[str]
    state: Mapped[str]
    zip: Mapped[str]
    country: Mapped[str]
    phone: Mapped[str]
    email: Mapped[str]
    tax_schedule: Mapped[str]
    terms_code: Mapped[str]
    price_level: Mapped[str]
    salesperson_code: Mapped[str] = mapped_column(index=True)
    primary_ship_to_code: Mapped[str]
    discount_pct: Mapped[Decimal]
    status: Mapped[str]
    national_account_id: Mapped[str | None] = mapped_column(index=True)
    local_id: Mapped[str | None]


class CustomerBalance(SyncedModel):
    __tablename__ = "customer_balances"

    credit_limit: Mapped[Decimal]
    is_on_credit_hold: Mapped[bool]
    balance: Mapped[Decimal]
    past_due: Mapped[Decimal]
    aging_current: Mapped[Decimal]
    aging30: Mapped[Decimal]
    aging60: Mapped[Decimal]
    aging90: Mapped[Decimal]
    aging_over: Mapped[Decimal]


class CustomerSales(SyncedModel):
    __tablename__ = "customer_sales"

    sales_period: Mapped[Decimal]
    sales_ytd: Mapped[Decimal]
    sales_lytd: Mapped[Decimal]
    months: Mapped[list[JsonObject]]


class ShipTo(SyncedModel):
    __tablename__ = "ship_tos"

    customer_id: Mapped[str] = mapped_column(index=True)
    code: Mapped[str]
    name: Mapped[str]
    address1: Mapped[str]
    address2: Mapped[str]
    city: Mapped[str]
    state: Mapped[str]
    zip: Mapped[str]
    country: Mapped[str]
    phone: Mapped[str]
    warehouse: Mapped[str]
    tax_schedule: Mapped[str]


class Contact(SyncedModel):
    __tablename__ = "contacts"

    customer_id: Mapped[str] = mapped_column(index=True)
    name: Mapped[str]
    title: Mapped[str]
    phone: Mapped[str]
    email: Mapped[str]
    notes: Mapped[str]


class PurchaseHistory(SyncedModel):
    __tablename__ = "purchase_history"

    customer_id: Mapped[str] = mapped_column(index=True)
    item_code: Mapped[str]
    purchase_count: Mapped[int]
    last_date: Mapped[datetime.date]
    last_qty: Mapped[Decimal]
    last_unit_price: Mapped[Decimal]
    usual_qty: Mapped[Decimal]
    interval_days: Mapped[int | None]
    due_date: Mapped[datetime.date | None]
    last_suggestion_date: Mapped[datetime.date | None]
