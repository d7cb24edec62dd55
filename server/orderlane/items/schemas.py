"""The pulled rows of items, stock and prices."""

import datetime
from typing import Literal

from orderlane.schemas import ApiModel, DecimalString

ItemType = Literal["regular", "kit", "misc", "charge"]
PriceMethod = Literal["fixed", "discountPct", "markupPct"]
PriceScope = Literal[
    "customerItem",
    "customerProductLine",
    "levelItem",
    "item",
    "levelProductLine",
    "levelPriceCode",
    "priceCode",
    "promotion",
]


class ItemRow(ApiModel):
    """The id is the item code. Prices are per sales `unit`."""

    id: str
    description: str
    extended_description: str
    type: ItemType
    product_line: str
    price_code: str
    tax_class: str
    unit: str
    price_base: DecimalString
    srp: DecimalString
    default_warehouse: str
    is_inactive: bool
    is_drop_ship: bool
    is_discountable: bool


class ItemAliasRow(ApiModel):
    id: str
    item_code: str
    alias: str
    customer_id: str | None


class WarehouseQuantityRow(ApiModel):
    """`on_order` is on purchase orders; `committed` is on sales orders."""

    id: str
    item_code: str
    warehouse: str
    on_hand: DecimalString
    on_order: DecimalString
    committed: DecimalString
    back_ordered: DecimalString


class PriceRuleRow(ApiModel):
    id: str
    scope: PriceScope
    customer_id: str | None
    price_level: str | None
    item_code: str | None
    product_line: str | None
    price_code: str | None
    method: PriceMethod
    value: DecimalString
    break_qty: DecimalString
    start_date: datetime.date | None
    end_date: datetime.date | None


class PriceLevelOverrideRow(ApiModel):
    id: str
    customer_id: str
    product_line: str
    price_level: str
    start_date: datetime.date | None
    end_date: datetime.date | None


class PurchaseControlRow(ApiModel):
    """Pairs a customer or a ship-to state with an item or a product line."""

    id: str
    customer_id: str | None
    state: str | None
    item_code: str | None
    product_line: str | None
