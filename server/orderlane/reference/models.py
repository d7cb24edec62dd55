"""The tables of the ERP's code tables and options."""

from sqlalchemy.orm import Mapped

from orderlane.database import JsonObject
from orderlane.sync.models import SyncedModel


class Salesperson(SyncedModel):
    __tablename__ = "salespeople"

    name: Mapped[str]


class Warehouse(SyncedModel):
    __tablename__ = "warehouses"

    name: Mapped[str]


class PaymentTerms(SyncedModel):
    __tablename__ = "payment_terms"

    name: Mapped[str]
    days_before_due: Mapped[int]


class TaxSchedule(SyncedModel):
    __tablename__ = "tax_schedules"

    name: Mapped[str]
    rates: Mapped[JsonObject]


class ErpOptions(SyncedModel):
    __tablename__ = "erp_options"

    price_decimals: Mapped[int]
    purchase_control_mode: Mapped[str]
    purchase_control_basis: Mapped[str]
    can_create_invoices: Mapped[bool]
