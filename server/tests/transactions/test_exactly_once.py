import asyncio
from datetime import UTC, datetime, timedelta

import pytest

from dev.sage100.posting import complete_order, post_invoice
from orderlane.documents.models import Document
from orderlane.erp.mirror.job import refresh_mirror
from tests.transactions.records import (
    build_customer,
    build_dock_order,
    build_line,
    build_transaction,
    find_erp_rows,
    get_outcome,
)
from tests.transactions.submissions import update_submissions


@pytest.fixture
def push_with_dropped_reply(mirror, rep, sage, start_worker):
    """Push a record whose create call commits without a reply, and stop the worker."""

    async def push_transaction(transaction, operation="CreateSalesOrder"):
        sage.faults.dropped_replies = [operation]
        async with start_worker():
            return await rep.push_transaction(transaction)

    return push_transaction


@pytest.fixture
def push_again(rep, start_worker):
    async def push_transaction(transaction):
        async with start_worker():
            return await rep.push_transaction(transaction, wasSentBefore=True)

    return push_transaction


async def test_field_scenario_1_retries_after_a_lost_reply_get_the_one_order(worker, rep, sage):
    sage.faults.dropped_replies = ["CreateSalesOrder"]
    order = build_transaction()
    first_result = await rep.push_transaction(order)

    retries = await asyncio.gather(rep.push_transaction(order), rep.push_transaction(order))

    [header] = find_erp_rows(sage, order)
    assert get_outcome(first_result) == ("queued", "erp_unavailable")
    assert [result["erpNumber"] for result in retries] == [header["SalesOrderNo"]] * 2


async def test_a_lost_request_is_repeated_under_the_same_number(worker, rep, sage):
    sage.faults.dropped_requests = ["CreateSalesOrder"]
    order = build_transaction()
    await rep.push_transaction(order)

    result = await rep.push_transaction(order)

    assert result["state"] == "synced"
    assert sage.operation_counts["GetNextSalesOrderNo"] == 1


async def test_a_repeated_create_keeps_the_approved_price(
    mirror, start_worker, create_device, sage
):
    device = await create_device(permissions=["create_order", "view_all_items"])
    sage.faults.dropped_requests = ["CreateSalesOrder"]
    order = build_transaction()
    async with start_worker():
        await device.push_transaction(order)
    sage.company.upsert_row("CI_Item", ItemCode="TEA-CHAI-6", StandardUnitPrice="60.00")

    async with start_worker():
        result = await device.push_transaction(order)

    assert result["bookedTotal"] == "50.00"


async def test_an_order_that_moved_to_history_is_reconciled(
    push_with_dropped_reply, push_again, sage
):
    order = build_transaction()
    await push_with_dropped_reply(order)
    number = find_erp_rows(sage, order)[0]["SalesOrderNo"]
    complete_order(sage.company, number)

    result = await push_again(order)

    assert (result["state"], result["erpNumber"]) == ("synced", number)
    assert sage.operation_counts["CreateSalesOrder"] == 1


async def test_field_scenario_21_a_booked_order_is_not_held_against_itself(
    push_with_dropped_reply, push_again, engine, erp_config
):
    order = build_transaction(customerId="01-DOCK", lines=[build_line(qty="2")], total="100.00")
    await push_with_dropped_reply(order)
    await refresh_mirror(engine, erp_config)

    result = await push_again(order)

    assert get_outcome(result) == ("synced", None)


async def test_field_scenario_22_an_overwritten_key_needs_a_link(
    push_with_dropped_reply, push_again, admin, sage
):
    order = build_transaction()
    await push_with_dropped_reply(order)
    number = find_erp_rows(sage, order)[0]["SalesOrderNo"]
    sage.company.upsert_row("SO_SalesOrderHeader", SalesOrderNo=number, Comment="Call first")

    result = await push_again(order)
    linked = (await admin.resolve(result, "link", erpNumber=number)).json()

    assert get_outcome(result) == ("review", "outcome_unknown")
    assert (linked["state"], linked["erpNumber"]) == ("synced", number)
    assert sage.operation_counts["CreateSalesOrder"] == 1


async def test_an_invoice_whose_reply_is_lost_is_found_after_posting(
    push_with_dropped_reply, push_again, sage
):
    invoice = build_transaction(type="invoice")
    await push_with_dropped_reply(invoice, "SO_InvoiceHeaderSPECIAL")
    number = find_erp_rows(sage, invoice, "SO_InvoiceHeader")[0]["InvoiceNo"]
    post_invoice(sage.company, number)

    result = await push_again(invoice)

    assert (result["state"], result["erpNumber"]) == ("synced", number)


async def test_an_invoice_of_unknown_outcome_is_not_posted_again(worker, rep, sage, session):
    sage.faults.dropped_requests = ["SO_InvoiceHeaderSPECIAL"]
    invoice = build_transaction(type="invoice")
    await rep.push_transaction(invoice)

    while_searching = await rep.push_transaction(invoice)
    await update_submissions(session, attempted_at=datetime.now(UTC) - timedelta(minutes=6))
    after_search = await rep.push_transaction(invoice)

    assert get_outcome(while_searching) == ("queued", "outcome_unknown")
    assert get_outcome(after_search) == ("review", "outcome_unknown")
    assert sage.operation_counts["SO_InvoiceHeaderSPECIAL"] == 1


async def test_a_customer_whose_reply_is_lost_is_created_once(worker, rep, sage):
    sage.faults.dropped_replies = ["CreateCustomer"]
    customer = build_customer()
    await rep.push_customer(customer)

    result = await rep.push_customer(customer)

    [row] = find_erp_rows(sage, customer, "AR_Customer")
    assert result["customerId"] == f"01-{row['CustomerNo']}"


async def test_a_completed_order_is_not_an_open_document(
    push_with_dropped_reply, push_again, sage, session
):
    order = build_transaction()
    await push_with_dropped_reply(order)
    complete_order(sage.company, "0020012")

    await push_again(order)

    assert (await session.get(Document, "01-ALDER:order:0020012")).is_deleted


async def test_a_completed_order_counts_as_exposure_until_the_next_refresh(
    push_with_dropped_reply, push_again, sage, engine, erp_config
):
    order = build_dock_order("2")
    await push_with_dropped_reply(order)
    await refresh_mirror(engine, erp_config)
    complete_order(sage.company, "0020012")
    await push_again(order)

    result = await push_again(build_dock_order("1"))

    assert get_outcome(result) == ("hold", "credit_limit_exceeded")
