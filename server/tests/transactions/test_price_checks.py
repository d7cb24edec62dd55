import pytest
from sqlalchemy import select

from orderlane.erp.mirror.job import refresh_mirror
from orderlane.items.models import PriceRule
from tests.transactions.records import build_line, build_transaction, get_outcome

pytestmark = pytest.mark.usefixtures("worker")


async def test_a_changed_price_fails_with_both_prices(create_rep_without, sage):
    device = await create_rep_without("override_price")
    lines = [build_line(), build_line("SYR-VAN", unit_price="7.25", isPriceOverridden=True)]

    result = await device.push_transaction(build_transaction(lines=lines))

    assert get_outcome(result) == ("failed", "price_changed")
    assert result["priceChanges"] == [
        {"lineIndex": 1, "itemCode": "SYR-VAN", "oldPrice": "7.25", "newPrice": "8.00"}
    ]
    assert sage.operation_counts["CreateSalesOrder"] == 0


async def test_a_changed_price_makes_the_next_refresh_find_a_deleted_rule(
    create_rep_without, sage, session, engine, erp_config
):
    device = await create_rep_without("override_price")
    sage.company.delete_rows("IM_PriceCode", ItemCode="SYR-VAN")
    sage.company.upsert_row("CI_Item", ItemCode="SYR-VAN", DateUpdated="2020-01-01")
    for table in ["IM_AliasItem", "IM_ItemMemo"]:
        sage.company.delete_rows(table, ItemCode="SYR-VAN")
    lines = [build_line("SYR-VAN", qty="12", unit_price="7.50")]
    await device.push_transaction(build_transaction(lines=lines))

    await refresh_mirror(engine, erp_config)

    rules = select(PriceRule).filter_by(item_code="SYR-VAN", is_deleted=False)
    assert (await session.scalars(rules)).all() == []


async def test_accepted_prices_are_booked_as_a_new_version(create_rep_without):
    device = await create_rep_without("override_price")
    order = build_transaction(lines=[build_line(unit_price="45.00")])
    await device.push_transaction(order)

    result = await device.push_transaction(order, version=2, lines=[build_line()])

    assert (result["state"], result["bookedTotal"], result["priceChanges"]) == (
        "synced",
        "50.00",
        [],
    )


async def test_a_user_with_override_price_keeps_the_lines_price(rep):
    result = await rep.push_transaction(build_transaction(lines=[build_line(unit_price="45.00")]))

    assert result["bookedTotal"] == "45.00"


async def test_the_customers_own_discount_needs_no_permission(
    create_rep_without, sage, engine, erp_config
):
    device = await create_rep_without("override_price")
    sage.company.upsert_row(
        "AR_Customer", ARDivisionNo="01", CustomerNo="ALDER", CustomerDiscountRate="10"
    )
    await refresh_mirror(engine, erp_config)

    result = await device.push_transaction(build_transaction(discountPct="10"))

    assert result["bookedTotal"] == "45.00"
