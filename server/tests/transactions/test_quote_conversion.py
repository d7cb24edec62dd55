from datetime import UTC, datetime, timedelta

import pytest
from sqlalchemy import select

from orderlane.documents.models import Document
from tests.transactions.cards import charge_card, list_booked_amounts
from tests.transactions.records import build_line, build_transaction, get_outcome
from tests.transactions.submissions import update_submissions

pytestmark = pytest.mark.usefixtures("worker")


async def build_conversion(device, **quote_fields):
    result = await device.push_transaction(build_transaction(type="quote", **quote_fields))
    return build_transaction(quoteNumber=result["erpNumber"], **quote_fields)


def build_paid_conversion(conversion, amount):
    payment = {"method": "cash", "amount": amount, "checkNumber": ""}
    return build_transaction(quoteNumber=conversion["quoteNumber"], payment=payment)


async def push_with_dropped_request(device, sage, conversion):
    sage.faults.dropped_requests = ["UpdateSalesOrder"]
    await device.push_transaction(conversion)


async def expire_attempt(session):
    await update_submissions(session, attempted_at=datetime.now(UTC) - timedelta(minutes=6))


async def test_the_order_replaces_the_quote_in_the_mirror(rep, session):
    conversion = await build_conversion(rep, lines=[build_line(unit_price="45.00")], comment="Rush")

    result = await rep.push_transaction(conversion)

    kinds = await session.scalars(
        select(Document.kind).where(Document.number == result["erpNumber"], ~Document.is_deleted)
    )
    assert (result["erpNumber"], result["bookedTotal"]) == (conversion["quoteNumber"], "45.00")
    assert list(kinds) == ["order"]


async def test_the_credit_check_uses_the_quotes_own_total(rep):
    conversion = await build_conversion(rep, customerId="01-DOCK", lines=[build_line(qty="4")])

    result = await rep.push_transaction(conversion)

    assert (result["state"], result["errorParams"]["exposure"]) == ("hold", "1100.00")


async def test_a_conversion_whose_reply_is_lost_is_not_repeated(rep, sage):
    conversion = await build_conversion(rep)
    sage.faults.dropped_replies = ["UpdateSalesOrder"]
    await rep.push_transaction(conversion)

    result = await rep.push_transaction(conversion)

    assert (result["state"], sage.operation_counts["UpdateSalesOrder"]) == ("synced", 1)


async def test_a_quote_whose_price_the_office_changed_is_not_converted(rep, sage):
    conversion = await build_conversion(rep)
    line_key = {"SalesOrderNo": conversion["quoteNumber"], "LineKey": "000001"}
    sage.company.upsert_row("SO_SalesOrderDetail", **line_key, UnitPrice="55.00")

    result = await rep.push_transaction(conversion)

    assert get_outcome(result) == ("failed", "quote_changed")


async def test_a_second_conversion_gets_the_same_order(rep):
    conversion = await build_conversion(rep)
    await rep.push_transaction(conversion)

    result = await rep.push_transaction(build_transaction(quoteNumber=conversion["quoteNumber"]))

    assert (result["state"], result["erpNumber"]) == ("synced", conversion["quoteNumber"])


async def test_the_quote_of_another_customer_is_not_found(rep, portal):
    conversion = await build_conversion(rep)

    result = await portal.push_transaction(conversion, customerId="01-BAYVIEW")

    assert get_outcome(result) == ("failed", "quote_not_found")


async def test_a_conversion_needs_the_required_signature(rep, configure_company):
    conversion = await build_conversion(rep)
    await configure_company(require_signature=True)

    result = await rep.push_transaction(conversion)

    assert get_outcome(result) == ("failed", "signature_required")


async def test_of_two_concurrent_paid_conversions_one_fails(rep, sage):
    conversion = await build_conversion(rep)
    sage.faults.delay_seconds = 0.05

    results = await rep.push(
        build_paid_conversion(conversion, "10.00"), build_paid_conversion(conversion, "20.00")
    )

    assert sorted(map(get_outcome, results)) == [("failed", "quote_not_found"), ("synced", None)]


async def test_a_conversion_waits_while_another_has_an_unknown_outcome(rep, sage):
    conversion = await build_conversion(rep)
    await push_with_dropped_request(rep, sage, build_paid_conversion(conversion, "10.00"))

    result = await rep.push_transaction(conversion)

    assert get_outcome(result) == ("queued", "quote_conversion_pending")


async def test_an_update_is_not_repeated_while_the_erp_can_still_commit_it(rep, sage):
    conversion = await build_conversion(rep)
    await push_with_dropped_request(rep, sage, conversion)

    result = await rep.push_transaction(conversion)

    assert get_outcome(result) == ("queued", "outcome_unknown")


async def test_an_update_that_never_arrived_is_repeated_later(rep, sage, session):
    conversion = await build_conversion(rep)
    await push_with_dropped_request(rep, sage, conversion)
    await expire_attempt(session)

    result = await rep.push_transaction(conversion)

    assert get_outcome(result) == ("synced", None)


async def test_the_quotes_prices_are_checked_again_before_a_repeated_update(rep, sage, session):
    conversion = await build_conversion(rep)
    await push_with_dropped_request(rep, sage, conversion)
    await expire_attempt(session)
    line_key = {"SalesOrderNo": conversion["quoteNumber"], "LineKey": "000001"}
    sage.company.upsert_row("SO_SalesOrderDetail", **line_key, UnitPrice="55.00")

    result = await rep.push_transaction(conversion)

    assert get_outcome(result) == ("failed", "quote_changed")


async def test_a_deposit_whose_reply_is_lost_is_found_on_the_order(rep, sage):
    conversion = build_paid_conversion(await build_conversion(rep), "10.00")
    sage.faults.dropped_replies = ["UpdateSalesOrder"]
    await rep.push_transaction(conversion)

    result = await rep.push_transaction(conversion)

    assert get_outcome(result) == ("synced", None)


async def test_a_card_payment_whose_reply_is_lost_is_booked_once(rep, sage):
    conversion = await build_conversion(rep)
    await charge_card(rep, conversion, amount="10.00")
    sage.faults.dropped_replies = ["UpdateSalesOrder"]
    await rep.push_transaction(conversion)

    result = await rep.push_transaction(conversion)

    assert (result["state"], list_booked_amounts(sage)) == ("synced", [10])


async def test_a_payment_that_the_offices_own_conversion_lacks_goes_to_review(rep, sage):
    conversion = build_paid_conversion(await build_conversion(rep), "10.00")
    await push_with_dropped_request(rep, sage, conversion)
    number = conversion["quoteNumber"]
    sage.company.upsert_row("SO_SalesOrderHeader", SalesOrderNo=number, OrderType="S")

    result = await rep.push_transaction(conversion)

    assert (result["state"], result["errorParams"]) == ("review", {"quoteNumber": number})
