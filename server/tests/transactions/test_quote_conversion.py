import pytest
from sqlalchemy import select

from orderlane.documents.models import Document
from tests.transactions.records import build_line, build_transaction, get_outcome

pytestmark = pytest.mark.usefixtures("worker")


async def build_conversion(device, **quote_fields):
    result = await device.push_transaction(build_transaction(type="quote", **quote_fields))
    return build_transaction(quoteNumber=result["erpNumber"], **quote_fields)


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
