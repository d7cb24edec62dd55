import pytest

from orderlane.erp.sage100.soap_contract import parse_contract
from tests.accounts import get_error
from tests.transactions.records import build_line, build_transaction

pytestmark = pytest.mark.usefixtures("mirror")


async def test_a_recalculation_returns_the_erps_prices_and_totals(rep):
    lines = [
        build_line("SYR-VAN", "12", "8.00"),
        build_line(unit_price="40.00", isPriceOverridden=True, discountable=False),
    ]

    response = await rep.recalculate(build_transaction(lines=lines, discountPct="10", freight="5"))

    assert response.json() == {
        "unitPrices": ["7.50", "40.00"],
        "totals": {
            "subtotal": "130.00",
            "discount": "9.00",
            "tax": "0.00",
            "freight": "5.00",
            "total": "126.00",
        },
    }


async def test_a_credit_memo_has_positive_totals(rep):
    response = await rep.recalculate(build_transaction(type="creditMemo"))

    assert response.json()["totals"]["total"] == "50.00"


async def test_an_override_without_the_permission_gets_the_erps_price(portal):
    line = build_line("COF-ESP-5", unit_price="1.00", isPriceOverridden=True)

    response = await portal.recalculate(build_transaction(customerId="01-BAYVIEW", lines=[line]))

    assert response.json()["unitPrices"] == ["43.20"]


async def test_field_scenario_10_a_recalculation_for_another_customer_is_refused(portal):
    response = await portal.recalculate(build_transaction(customerId="01-ALDER"))

    assert get_error(response) == (403, "customer_not_allowed")


async def test_control_characters_do_not_fail_a_recalculation(rep):
    response = await rep.recalculate(build_transaction(po="A\x00\x01B"))

    assert response.json()["totals"]["total"] == "50.00"


async def test_a_recalculation_reports_an_erp_that_is_down(rep, sage):
    sage.faults.is_down = True

    response = await rep.recalculate(build_transaction())

    assert get_error(response) == (502, "erp_unavailable")


async def test_an_outage_does_not_reveal_the_erps_address(portal, sage):
    parse_contract.cache_clear()
    sage.faults.is_down = True

    response = await portal.recalculate(build_transaction(customerId="01-BAYVIEW"))

    assert response.json()["message"] == "The ERP gave no usable answer."
