"""Price levels by product line, resolved for the members of national accounts."""

from collections.abc import Iterator

from orderlane.erp.datasets import ReadResult
from orderlane.erp.sage100.mapping.common import get_customer_id, get_customer_key, map_table
from orderlane.erp.sage100.mapping.customers import find_bill_to_link, get_bill_to_key
from orderlane.erp.sage100.record import Record
from orderlane.erp.sage100.snapshot import Snapshot
from orderlane.items.schemas import PriceLevelOverrideRow

TABLE = "AR_PriceLevelByCustPriceCode"


def build_overrides(
    snapshot: Snapshot, customer: Record, customer_id: str
) -> Iterator[PriceLevelOverrideRow]:
    """A member without a level takes its bill-to's overrides of the other product lines."""
    overrides = list(snapshot.iterate(TABLE, *get_customer_key(customer)))
    if "PriceLevel" not in customer and (link := find_bill_to_link(snapshot, customer)):
        own_lines = {override.get("ProductLine") for override in overrides}
        inherited = snapshot.iterate(TABLE, *get_bill_to_key(link))
        overrides += [row for row in inherited if row.get("ProductLine") not in own_lines]
    for override in overrides:
        product_line = override.require_text("ProductLine")
        start_date = override.get_date("EffectiveDate")
        yield PriceLevelOverrideRow(
            id=f"{customer_id}:{product_line}:{start_date or ''}",
            customer_id=customer_id,
            product_line=product_line,
            price_level=override.get_text("PriceLevel"),
            start_date=start_date,
            end_date=override.get_date("EndDate"),
        )


def map_price_level_overrides(snapshot: Snapshot) -> Iterator[ReadResult]:
    return map_table(
        snapshot, "AR_Customer", PriceLevelOverrideRow, get_customer_id, build_overrides
    )
