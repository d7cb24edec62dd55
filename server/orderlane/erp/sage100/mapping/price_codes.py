"""The rules of price codes, each of which serves many items."""

from collections import defaultdict
from collections.abc import Iterator
from functools import partial

from orderlane.erp.datasets import ReadResult
from orderlane.erp.sage100.mapping.common import get_item_code, map_record
from orderlane.erp.sage100.mapping.items import get_unit_factor
from orderlane.erp.sage100.mapping.prices import PRICE_CODE_RECORD, build_tiers, get_rule_id
from orderlane.erp.sage100.record import Record
from orderlane.erp.sage100.snapshot import Snapshot
from orderlane.items.schemas import PriceRuleRow

ITEM_DEPENDENT_METHODS = {"C", "M", "P"}


def has_unit_conversion(item: Record) -> bool:
    try:
        return get_unit_factor(item) != 1
    except ValueError:
        # The item is reported when its own rule is built.
        return True


def map_rule(snapshot: Snapshot, rule: Record, item: Record) -> Iterator[ReadResult]:
    def get_row_id(rule: Record) -> str:
        return f"{get_rule_id(rule)}:{get_item_code(item)}" if item else get_rule_id(rule)

    build_rows = partial(build_tiers, item=item)
    yield from map_record(snapshot, "IM_PriceCode", rule, PriceRuleRow, get_row_id, build_rows)


def map_price_code_rules(snapshot: Snapshot, has_all_items: bool) -> Iterator[ReadResult]:
    """Yield one rule per price code where that is exact, and otherwise one per item.

    Quantity breaks and fixed prices are per standard unit, so one item with another sales unit
    splits the rule. Without all items that is unknown, and such rules wait for the full scan.
    """
    converted_codes = {
        item.get_text("PriceCode")
        for item in snapshot.iterate("CI_Item")
        if has_unit_conversion(item)
    }
    per_item_rules: dict[str, list[Record]] = defaultdict(list)
    for rule in snapshot.iterate("IM_PriceCode", PRICE_CODE_RECORD):
        price_code = rule.get_text("PriceCode")
        if rule.get("PricingMethod") in ITEM_DEPENDENT_METHODS or price_code in converted_codes:
            per_item_rules[price_code].append(rule)
        elif has_all_items:
            yield from map_rule(snapshot, rule, Record())
    for item in snapshot.iterate("CI_Item"):
        for rule in per_item_rules.get(item.get_text("PriceCode"), []):
            yield from map_rule(snapshot, rule, item)
