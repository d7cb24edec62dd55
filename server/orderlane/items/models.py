"""The tables of items, stock and prices."""

import datetime
from decimal import Decimal

from sqlalchemy.orm import Mapped, mapped_column

from orderlane.sync.models import SyncedModel


class Item(SyncedModel):
    __tablename__ = "items"

    description: Mapped[str]
    extended_description: Mapped[str]
    type: Mapped[str]
    product_line: Mapped[str]
    price_code: Mapped[str]
    tax_class: Mapped[str]
    unit: Mapped[str]
    price_base: Mapped[Decimal]
    srp: Mapped[Decimal]
    default_warehouse: Mapped[str]
    is_inactive: Mapped[bool]
    is_drop_ship: Mapped[bool]
    is_discountable: Mapped[bool]


class ItemAlias(SyncedModel):
    __tablename__ = "item_aliases"

    item_code: Mapped[str] = mapped_column(index=True)
    alias: Mapped[str]
    customer_id: Mapped[str | None]


class WarehouseQuantity(SyncedModel):
    __tablename__ = "warehouse_quantities"

    item_code: Mapped[str] = mapped_column(index=True)
    warehouse: Mapped[str]
    on_hand: Mapped[Decimal]
    on_order: Mapped[Decimal]
    committed: Mapped[Decimal]
    back_ordered: Mapped[Decimal]


class PriceRule(SyncedModel):
    __tablename__ = "price_rules"

    scope: Mapped[str]
    customer_id: Mapped[str | None]
    price_level: Mapped[str | None]
    item_code: Mapped[str | None]
    product_line: Mapped[str | None]
    price_code: Mapped[str | None]
    method: Mapped[str]
    value: Mapped[Decimal]
    break_qty: Mapped[Decimal]
    start_date: Mapped[datetime.date | None]
    end_date: Mapped[datetime.date | None]


class PriceLevelOverride(SyncedModel):
    __tablename__ = "price_level_overrides"

    customer_id: Mapped[str] = mapped_column(index=True)
    product_line: Mapped[str]
    price_level: Mapped[str]
    start_date: Mapped[datetime.date | None]
    end_date: Mapped[datetime.date | None]


class PurchaseControl(SyncedModel):
    __tablename__ = "purchase_controls"

    customer_id: Mapped[str | None] = mapped_column(index=True)
    state: Mapped[str | None]
    item_code: Mapped[str | None]
    product_line: Mapped[str | None]
