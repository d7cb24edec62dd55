"""What each customer bought, and when it is due again."""

from collections import defaultdict
from collections.abc import Iterator
from dataclasses import dataclass
from datetime import date, timedelta
from decimal import Decimal
from itertools import pairwise
from math import ceil
from statistics import median, median_low

from orderlane.customers.schemas import PurchaseHistoryRow
from orderlane.erp.datasets import ReadResult
from orderlane.erp.sage100.mapping.common import (
    get_customer_id,
    get_customer_key,
    map_table,
    normalize_price,
    normalize_quantity,
)
from orderlane.erp.sage100.mapping.invoices import iterate_history_lines
from orderlane.erp.sage100.mapping.items import CHARGE_ITEM_TYPE, COMMENT_ITEM_TYPE
from orderlane.erp.sage100.record import Record
from orderlane.erp.sage100.snapshot import Snapshot

MIN_DATES_FOR_SUGGESTION = 3
SUGGESTED_INTERVAL_COUNT = 3


@dataclass
class Purchase:
    qty: Decimal = Decimal(0)
    unit_price: Decimal = Decimal(0)


def summarize_purchases(
    customer_id: str, item_code: str, purchases: dict[date, Purchase]
) -> PurchaseHistoryRow:
    dates = sorted(purchases)
    last_date = dates[-1]
    interval = None
    if len(dates) >= MIN_DATES_FOR_SUGGESTION:
        interval = timedelta(ceil(median((end - start).days for start, end in pairwise(dates))))
    return PurchaseHistoryRow(
        id=f"{customer_id}:{item_code}",
        customer_id=customer_id,
        item_code=item_code,
        purchase_count=len(dates),
        last_date=last_date,
        last_qty=normalize_quantity(purchases[last_date].qty),
        last_unit_price=normalize_price(purchases[last_date].unit_price),
        # The lower median is a quantity that the customer has ordered, never half a case.
        usual_qty=normalize_quantity(median_low(purchase.qty for purchase in purchases.values())),
        interval_days=interval.days if interval else None,
        due_date=last_date + interval if interval else None,
        last_suggestion_date=last_date + interval * SUGGESTED_INTERVAL_COUNT if interval else None,
    )


def build_purchase_history(
    snapshot: Snapshot, customer: Record, customer_id: str
) -> Iterator[PurchaseHistoryRow]:
    purchases: dict[str, dict[date, Purchase]] = defaultdict(lambda: defaultdict(Purchase))
    customer_key = get_customer_key(customer)
    for header in snapshot.iterate_for_customer("AR_InvoiceHistoryHeader", *customer_key):
        if header.get("InvoiceType") != "IN":
            continue
        for line in iterate_history_lines(snapshot, header):
            qty = line.get_decimal("QuantityShipped")
            is_goods = line.get("ItemType") not in (CHARGE_ITEM_TYPE, COMMENT_ITEM_TYPE)
            if qty > 0 and is_goods and "ItemCode" in line:
                purchase = purchases[line["ItemCode"]][header.require_date("InvoiceDate")]
                purchase.qty += qty
                purchase.unit_price = line.get_decimal("UnitPrice")
    for item_code, item_purchases in purchases.items():
        yield summarize_purchases(customer_id, item_code, item_purchases)


def map_purchase_history(snapshot: Snapshot) -> Iterator[ReadResult]:
    return map_table(
        snapshot, "AR_Customer", PurchaseHistoryRow, get_customer_id, build_purchase_history
    )
