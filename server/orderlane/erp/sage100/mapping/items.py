"""Items, aliases and stock, in the sales unit."""

from collections.abc import Iterator
from decimal import Decimal

from orderlane.erp.datasets import ReadResult
from orderlane.erp.sage100 import assumptions
from orderlane.erp.sage100.mapping.common import (
    build_child_id,
    get_customer_id,
    get_item_code,
    map_table,
    normalize_price,
    normalize_quantity,
)
from orderlane.erp.sage100.mapping.memos import build_extra_fields, build_memo, get_owner_id
from orderlane.erp.sage100.record import Record
from orderlane.erp.sage100.snapshot import Snapshot
from orderlane.items.schemas import ItemAliasRow, ItemRow, ItemType, WarehouseQuantityRow
from orderlane.memos.schemas import ExtraFieldRow, MemoRow

COMMENT_ITEM_TYPE = "4"
CHARGE_ITEM_TYPE = "3"
NON_STOCK_TYPES: dict[str, ItemType] = {CHARGE_ITEM_TYPE: "charge", "5": "misc"}


def get_unit_factor(item: Record) -> Decimal:
    """Return the count of standard units in the sales unit of `item`."""
    factor = item.get_decimal(assumptions.SALES_UNIT_FACTOR_COLUMN)
    if factor < 0:
        raise ValueError(f"{assumptions.SALES_UNIT_FACTOR_COLUMN} is negative.")
    return factor or Decimal(1)


def build_item(snapshot: Snapshot, item: Record, row_id: str) -> Iterator[ItemRow]:
    if item.get_text("ItemType") == COMMENT_ITEM_TYPE:
        return
    factor = get_unit_factor(item)
    stock_type: ItemType = "kit" if item.get_text("ProductType") == "K" else "regular"
    extended = snapshot.find("CI_ExtendedDescription", item.get_text("ExtendedDescriptionKey"))
    yield ItemRow(
        id=row_id,
        description=item.get_text("ItemCodeDesc"),
        extended_description=extended.get_text("ExtendedDescriptionText"),
        type=NON_STOCK_TYPES.get(item.get_text("ItemType"), stock_type),
        product_line=item.get_text("ProductLine"),
        price_code=item.get_text("PriceCode"),
        tax_class=item.get_text("TaxClass"),
        unit=item.get_text("SalesUnitOfMeasure") or item.get_text("StandardUnitOfMeasure"),
        price_base=normalize_price(item.get_decimal("StandardUnitPrice") * factor),
        srp=normalize_price(item.get_decimal("SuggestedRetailPrice") * factor),
        default_warehouse=item.get_text("DefaultWarehouseCode"),
        is_inactive=item.get_flag("InactiveItem"),
        is_drop_ship=item.get_flag("DropShip"),
        is_discountable=item.get_text("AllowTradeDiscount") != "N",
    )


def get_alias_id(alias: Record) -> str:
    is_customer_alias = alias.get_text("Type") == assumptions.CUSTOMER_ALIAS_TYPE
    owner_id = f"{get_customer_id(alias)}:" if is_customer_alias else ""
    return f"{owner_id}{get_item_code(alias)}:{alias.require_text('AliasItemNo')}"


def build_alias(_: Snapshot, alias: Record, row_id: str) -> Iterator[ItemAliasRow]:
    alias_type = alias.get_text("Type")
    if alias_type != assumptions.VENDOR_ALIAS_TYPE:
        is_customer_alias = alias_type == assumptions.CUSTOMER_ALIAS_TYPE
        yield ItemAliasRow(
            id=row_id,
            item_code=get_item_code(alias),
            alias=alias["AliasItemNo"],
            customer_id=get_customer_id(alias) if is_customer_alias else None,
        )


def build_stock(snapshot: Snapshot, stock: Record, row_id: str) -> Iterator[WarehouseQuantityRow]:
    factor = get_unit_factor(snapshot.find("CI_Item", get_item_code(stock)))
    yield WarehouseQuantityRow(
        id=row_id,
        item_code=get_item_code(stock),
        warehouse=stock.require_text("WarehouseCode"),
        on_hand=normalize_quantity(stock.get_decimal("QuantityOnHand") / factor),
        on_order=normalize_quantity(stock.get_decimal("QuantityOnPurchaseOrder") / factor),
        committed=normalize_quantity(stock.get_decimal("QuantityOnSalesOrder") / factor),
        back_ordered=normalize_quantity(stock.get_decimal("QuantityOnBackOrder") / factor),
    )


def map_items(snapshot: Snapshot) -> Iterator[ReadResult]:
    get_memo_id = build_child_id(get_owner_id, "MemoCode", "SeqNo")
    yield from map_table(snapshot, "CI_Item", ItemRow, get_item_code, build_item)
    yield from map_table(snapshot, "CI_Item", ExtraFieldRow, get_owner_id, build_extra_fields)
    yield from map_table(snapshot, "IM_AliasItem", ItemAliasRow, get_alias_id, build_alias)
    yield from map_table(snapshot, "IM_ItemMemo", MemoRow, get_memo_id, build_memo)


def map_stock(snapshot: Snapshot) -> Iterator[ReadResult]:
    get_row_id = build_child_id(get_item_code, "WarehouseCode")
    return map_table(snapshot, "IM_ItemWarehouse", WarehouseQuantityRow, get_row_id, build_stock)
