import pytest

from orderlane.erp.datasets import Dataset
from orderlane.items.schemas import PriceLevelOverrideRow, PriceRuleRow
from tests.mirror.sage_rows import (
    CUSTOMER,
    UNBOUNDED,
    add_customer,
    add_item,
    add_member,
    add_rule,
)


@pytest.fixture
def read_rules(read_rows):
    return lambda *fields: read_rows(Dataset.CATALOG, PriceRuleRow, *fields)


@pytest.mark.parametrize(
    ("record_type", "key", "expected"),
    [
        (2, {"ItemCode": "TEA", **CUSTOMER}, ("customerItem", "01-A", None, "TEA", None)),
        (1, {"ItemCode": "TEA", "CustomerPriceLevel": 2}, ("levelItem", None, "2", "TEA", None)),
        (1, {"ItemCode": "TEA"}, ("item", None, None, "TEA", None)),
        (0, {"PriceCode": "P", "CustomerPriceLevel": 2}, ("levelPriceCode", None, "2", None, "P")),
        (0, {"PriceCode": "P"}, ("priceCode", None, None, None, "P")),
    ],
)
async def test_maps_the_record_type_to_a_scope(company, read_rules, record_type, key, expected):
    add_item(company, PriceCode="P")
    add_rule(company, record_type, "D", (UNBOUNDED, 10), **key)

    rules = await read_rules("scope", "customer_id", "price_level", "item_code", "price_code")

    assert rules == [expected]


async def test_turns_upper_bounds_into_lower_bounds(company, read_rules):
    add_item(company)
    add_rule(company, 1, "O", (11, 8), (47, "7.5"), (UNBOUNDED, 7), (0, 0), ItemCode="TEA")

    assert await read_rules("break_qty", "value") == [
        ("0", "8.00"),
        ("11.000001", "7.50"),
        ("47.000001", "7.00"),
    ]


@pytest.mark.parametrize(
    ("method", "expected"),
    [
        ("O", ("fixed", "10.00")),
        ("D", ("discountPct", "10")),
        ("P", ("fixed", "15.00")),
        ("C", ("fixed", "22.35")),
        ("M", ("fixed", "13.58")),
    ],
)
async def test_resolves_each_pricing_method(company, read_rules, method, expected):
    add_item(company, StandardUnitPrice=25, StandardUnitCost="12.345")
    add_rule(company, 1, method, (UNBOUNDED, 10), ItemCode="TEA")

    assert await read_rules("method", "value") == [expected]


async def test_rounds_to_the_company_price_decimals(company, read_rules):
    company.upsert_row("CI_Options", NumberOfDecimalPlacesInPrice=4)
    add_item(company, StandardUnitCost="12.345")
    add_rule(company, 1, "M", (UNBOUNDED, 10), ItemCode="TEA")

    assert await read_rules("value") == [("13.5795",)]


async def test_converts_prices_and_breaks_to_the_sales_unit(company, read_rules):
    add_item(company, SalesUMConvFctr=12)
    add_rule(company, 1, "O", (23, 2), (UNBOUNDED, "1.5"), ItemCode="TEA")

    assert await read_rules("break_qty", "value") == [("0", "24.00"), ("1.916667", "18.00")]


async def test_resolves_a_cost_rule_of_a_price_code_for_each_item(company, read_rules):
    add_item(company, "COF", PriceCode="P", StandardUnitCost=10)
    add_item(company, "TEA", PriceCode="P", StandardUnitCost=20)
    add_item(company, "CUP", PriceCode="Q", StandardUnitCost=30)
    add_rule(company, 0, "M", (UNBOUNDED, 50), PriceCode="P")

    assert await read_rules("scope", "item_code", "value") == [
        ("priceCode", "COF", "15.00"),
        ("priceCode", "TEA", "30.00"),
    ]


async def test_splits_a_price_code_rule_when_sales_units_differ(company, read_rules):
    add_item(company, "CASE", PriceCode="P", SalesUMConvFctr=12)
    add_item(company, "EACH", PriceCode="P")
    add_rule(company, 0, "D", (24, 0), (UNBOUNDED, 5), PriceCode="P")

    assert await read_rules("item_code", "break_qty") == [
        ("CASE", "0"),
        ("CASE", "2.000001"),
        ("EACH", "0"),
        ("EACH", "24.000001"),
    ]


@pytest.mark.parametrize(
    ("method", "expected"),
    [
        ("P", [("promotion", "fixed", "18.00", "2027-03-01", "2027-03-31")]),
        ("D", [("promotion", "discountPct", "15", "2027-03-01", "2027-03-31")]),
        ("N", []),
    ],
)
async def test_maps_a_sale_to_a_promotion(company, read_rules, method, expected):
    add_item(
        company,
        SalesUMConvFctr=6,
        SaleMethod=method,
        SalesPromotionPrice=3,
        SalesPromotionDiscountPercent=15,
        SaleStartingDate="2027-03-01",
        SaleEndingDate="2027-03-31",
    )

    assert await read_rules("scope", "method", "value", "start_date", "end_date") == expected


async def test_a_sale_method_without_values_is_no_promotion(company, read_rules):
    add_item(company, SaleMethod="P")

    assert await read_rules() == []


async def test_only_a_member_without_a_level_inherits_level_overrides(company, read_rows):
    add_customer(company)
    add_member(company, "B")
    add_member(company, "C", PriceLevel=1)
    company.upsert_row("AR_PriceLevelByCustPriceCode", **CUSTOMER, ProductLine="COF", PriceLevel=3)

    rows = await read_rows(Dataset.ACCOUNTS, PriceLevelOverrideRow, "customer_id", "price_level")

    assert rows == [("01-A", "3"), ("01-B", "3")]
