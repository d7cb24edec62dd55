from datetime import date, timedelta

import pytest

from tests.transactions.records import build_line, build_transaction, find_erp_rows

pytestmark = pytest.mark.usefixtures("worker")


def build_promotion_order(sage, day_offset):
    """Put the item on sale at 40.00 for one day, and return an order dated that day."""
    day = (date.today() + timedelta(day_offset)).isoformat()
    sage.company.upsert_row(
        "CI_Item",
        ItemCode="TEA-CHAI-6",
        SaleMethod="P",
        SalesPromotionPrice="40.00",
        SaleStartingDate=day,
        SaleEndingDate=day,
    )
    lines = [build_line(unit_price="40.00")]
    return build_transaction(customerId="01-BAYVIEW", orderDate=day, lines=lines)


@pytest.mark.parametrize(
    ("day_offset", "expected_code"),
    [(-8, "price_changed"), (-7, None), (1, None), (2, "price_changed")],
)
async def test_an_order_date_selects_a_promotion_only_near_today(
    portal, sage, day_offset, expected_code
):
    result = await portal.push_transaction(build_promotion_order(sage, day_offset))

    assert result["errorCode"] == expected_code


@pytest.mark.parametrize(("role", "expected_price"), [("portal", "50.00"), ("rep", "40.00")])
async def test_a_recalculation_by_an_old_date_needs_override_price(
    create_device, sage, role, expected_price
):
    device = await create_device(role, allowed_customer_ids=["01-BAYVIEW"])

    response = await device.recalculate(build_promotion_order(sage, -30))

    assert response.json()["unitPrices"] == [expected_price]


async def test_an_old_order_is_booked_with_its_own_date(portal, sage):
    order = build_transaction(customerId="01-BAYVIEW", orderDate="2020-01-02")

    await portal.push_transaction(order)

    assert find_erp_rows(sage, order)[0]["OrderDate"] == "2020-01-02"
