"""Price rules. A method that needs the item's cost or unit becomes a rule for that one item."""

from collections.abc import Iterator
from decimal import ROUND_FLOOR, Decimal

from orderlane.decimals import round_decimal
from orderlane.erp.datasets import ReadResult
from orderlane.erp.sage100.mapping.common import (
    get_customer_id,
    get_item_code,
    map_table,
    normalize_price,
    normalize_quantity,
)
from orderlane.erp.sage100.mapping.items import get_unit_factor
from orderlane.erp.sage100.mapping.reference import get_price_decimals
from orderlane.erp.sage100.record import Record
from orderlane.erp.sage100.snapshot import Snapshot
from orderlane.items.schemas import PriceRuleRow, PriceScope

PRICE_CODE_RECORD = "0"
ITEM_RECORD = "1"
CUSTOMER_RECORD = "2"
TIER_COUNT = 5
QUANTITY_STEP = Decimal("0.000001")


def get_scope(rule: Record) -> PriceScope:
    record_type = rule.get_text("PriceCodeRecord")
    has_level = "CustomerPriceLevel" in rule
    if record_type == CUSTOMER_RECORD:
        return "customerItem"
    if record_type == ITEM_RECORD:
        return "levelItem" if has_level else "item"
    if record_type == PRICE_CODE_RECORD:
        return "levelPriceCode" if has_level else "priceCode"
    raise ValueError(f"PriceCodeRecord {record_type!r} is unknown.")


def get_rule_id(rule: Record) -> str:
    scope = get_scope(rule)
    if scope == "customerItem":
        return f"{get_customer_id(rule)}:{get_item_code(rule)}"
    subject = rule.require_text("ItemCode" if scope in ("levelItem", "item") else "PriceCode")
    return f"{scope}:{rule.get_text('CustomerPriceLevel')}:{subject}"


def iterate_tiers(rule: Record, factor: Decimal) -> Iterator[tuple[int, Decimal, Decimal]]:
    """Yield each tier's number, lowest quantity in the sales unit, and value."""
    break_qty = Decimal(0)
    for tier in range(1, TIER_COUNT + 1):
        upper_bound = rule.get_decimal(f"BreakQuantity{tier}")
        if not upper_bound:
            return
        yield tier, break_qty, rule.get_decimal(f"DiscountMarkup{tier}")
        break_qty = (upper_bound / factor).quantize(QUANTITY_STEP, ROUND_FLOOR) + QUANTITY_STEP


def calculate_fixed_price(snapshot: Snapshot, method: str, value: Decimal, item: Record) -> Decimal:
    match method:
        case "O":
            price = value
        case "P":
            price = item.get_decimal("StandardUnitPrice") - value
        case "C":
            price = item.get_decimal("StandardUnitCost") + value
        case "M":
            price = item.get_decimal("StandardUnitCost") * (1 + value / 100)
        case _:
            raise ValueError(f"PricingMethod {method!r} is unknown.")
    return round_decimal(price * get_unit_factor(item), get_price_decimals(snapshot))


def build_tiers(
    snapshot: Snapshot, rule: Record, row_id: str, item: Record
) -> Iterator[PriceRuleRow]:
    """`item` is empty for a rule that serves a whole price code."""
    scope = get_scope(rule)
    method = rule.get_text("PricingMethod")
    for tier, break_qty, value in iterate_tiers(rule, get_unit_factor(item)):
        if method != "D":
            value = calculate_fixed_price(snapshot, method, value, item)
        yield PriceRuleRow(
            id=f"{row_id}:{tier}",
            scope=scope,
            customer_id=get_customer_id(rule) if scope == "customerItem" else None,
            price_level=rule["CustomerPriceLevel"] if scope.startswith("level") else None,
            item_code=item.get("ItemCode"),
            product_line=None,
            price_code=rule["PriceCode"] if scope in ("levelPriceCode", "priceCode") else None,
            method="discountPct" if method == "D" else "fixed",
            value=normalize_quantity(value) if method == "D" else normalize_price(value),
            break_qty=normalize_quantity(break_qty),
            start_date=None,
            end_date=None,
        )


def build_item_rule(snapshot: Snapshot, rule: Record, row_id: str) -> Iterator[PriceRuleRow]:
    if rule["PriceCodeRecord"] != PRICE_CODE_RECORD:
        item = snapshot.find("CI_Item", get_item_code(rule))
        if item:
            yield from build_tiers(snapshot, rule, row_id, item)


def build_promotion(_: Snapshot, item: Record, row_id: str) -> Iterator[PriceRuleRow]:
    method = item.get_text("SaleMethod")
    if method == "P":
        value = normalize_price(item.get_decimal("SalesPromotionPrice") * get_unit_factor(item))
    elif method == "D":
        value = normalize_quantity(item.get_decimal("SalesPromotionDiscountPercent"))
    else:
        return
    start_date, end_date = item.get_date("SaleStartingDate"), item.get_date("SaleEndingDate")
    # A zero without dates is an item that was never on sale.
    if value or end_date:
        yield PriceRuleRow(
            id=row_id,
            scope="promotion",
            customer_id=None,
            price_level=None,
            item_code=get_item_code(item),
            product_line=None,
            price_code=None,
            method="fixed" if method == "P" else "discountPct",
            value=value,
            break_qty=Decimal(0),
            start_date=start_date,
            end_date=end_date,
        )


def map_item_rules(snapshot: Snapshot) -> Iterator[ReadResult]:
    yield from map_table(snapshot, "IM_PriceCode", PriceRuleRow, get_rule_id, build_item_rule)
    yield from map_table(
        snapshot,
        "CI_Item",
        PriceRuleRow,
        lambda item: f"promotion:{get_item_code(item)}",
        build_promotion,
    )
