import asyncio
from datetime import UTC, datetime, timedelta

import pytest
from pydantic import SecretStr
from sqlalchemy import delete, update

from dev.sage100.posting import complete_order, post_invoice
from orderlane.documents.models import Document
from orderlane.erp.connection import save_erp_config
from orderlane.erp.mirror.job import refresh_mirror
from orderlane.sync.reset import reset_sync
from orderlane.transactions.models import NumberReservation, Submission
from orderlane.transactions.processing import process_submission
from tests.transactions.records import (
    build_customer,
    build_line,
    build_transaction,
    find_erp_rows,
    get_outcome,
)


async def update_submissions(session, **values):
    await session.execute(update(Submission).values(**values))
    await session.commit()


async def restore_backup_without_submissions(session):
    await session.execute(delete(Submission))
    await session.execute(delete(NumberReservation))
    await session.commit()


@pytest.fixture
def lose_reply(mirror, rep, sage, start_worker):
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


async def test_an_order_that_moved_to_history_is_reconciled(lose_reply, push_again, sage):
    order = build_transaction()
    await lose_reply(order)
    number = find_erp_rows(sage, order)[0]["SalesOrderNo"]
    complete_order(sage.company, number)

    result = await push_again(order)

    assert (result["state"], result["erpNumber"]) == ("synced", number)
    assert sage.operation_counts["CreateSalesOrder"] == 1


async def test_field_scenario_21_a_booked_order_is_not_held_against_itself(
    lose_reply, push_again, engine, erp_config
):
    order = build_transaction(customerId="01-DOCK", lines=[build_line(qty="2")], total="100.00")
    await lose_reply(order)
    await refresh_mirror(engine, erp_config)

    result = await push_again(order)

    assert get_outcome(result) == ("synced", None)


async def test_field_scenario_22_an_overwritten_key_needs_a_link(
    lose_reply, push_again, admin, sage
):
    order = build_transaction()
    await lose_reply(order)
    number = find_erp_rows(sage, order)[0]["SalesOrderNo"]
    sage.company.upsert_row("SO_SalesOrderHeader", SalesOrderNo=number, Comment="Call first")

    result = await push_again(order)
    linked = (await admin.resolve(result, "link", erpNumber=number)).json()

    assert get_outcome(result) == ("review", "outcome_unknown")
    assert (linked["state"], linked["erpNumber"]) == ("synced", number)
    assert sage.operation_counts["CreateSalesOrder"] == 1


async def test_an_invoice_whose_reply_is_lost_is_found_after_posting(lose_reply, push_again, sage):
    invoice = build_transaction(type="invoice")
    await lose_reply(invoice, "SO_InvoiceHeaderSPECIAL")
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


async def test_an_invoice_needs_no_review_after_an_sdata_outage(worker, rep, sage):
    sage.faults.has_sdata = False
    invoice = build_transaction(type="invoice")
    await rep.push_transaction(invoice)
    sage.faults.has_sdata = True

    result = await rep.push_transaction(invoice)

    assert result["state"] == "synced"


async def test_a_customer_whose_reply_is_lost_is_created_once(worker, rep, sage):
    sage.faults.dropped_replies = ["CreateCustomer"]
    customer = build_customer()
    await rep.push_customer(customer)

    result = await rep.push_customer(customer)

    [row] = find_erp_rows(sage, customer, "AR_Customer")
    assert result["customerId"] == f"01-{row['CustomerNo']}"


@pytest.mark.parametrize("transaction_type", ["order", "invoice"])
async def test_a_record_that_a_restored_database_lacks_is_found_by_key(
    worker, rep, session, transaction_type
):
    transaction = build_transaction(type=transaction_type)
    first_result = await rep.push_transaction(transaction)
    await restore_backup_without_submissions(session)

    result = await rep.push_transaction(transaction, wasSentBefore=True)

    assert (result["state"], result["erpNumber"]) == ("synced", first_result["erpNumber"])


async def test_a_submission_that_a_backup_shows_as_queued_is_not_booked_again(
    mirror, start_worker, rep, sage, session, engine, settings
):
    order = build_transaction()
    async with start_worker():
        await rep.push_transaction(order)
    await session.execute(delete(NumberReservation))
    await update_submissions(session, state="queued", attempted_at=None, erp_number=None)

    await reset_sync(session)
    await session.commit()
    await process_submission(engine, settings, order["localId"])

    assert (await session.get(Submission, order["localId"])).state == "synced"
    assert len(find_erp_rows(sage, order)) == 1


async def test_two_workers_book_each_order_once(mirror, start_worker, rep, sage):
    sage.faults.delay_seconds = 0.01
    orders = [build_transaction() for _ in range(12)]

    async with start_worker(), start_worker():
        results = await rep.push(*orders)

    assert [result["state"] for result in results] == ["synced"] * 12
    assert sage.operation_counts["PreviewSalesOrder"] == 12
    assert sage.operation_counts["CreateSalesOrder"] == 12


async def test_an_order_stays_queued_while_the_erp_is_down(worker, rep, sage):
    sage.faults.is_down = True
    order = build_transaction()

    while_down = await rep.push_transaction(order)
    sage.faults.is_down = False
    after_recovery = await rep.push_transaction(order)

    assert get_outcome(while_down) == ("queued", "erp_unavailable")
    assert get_outcome(after_recovery) == ("synced", None)


async def test_a_wrong_erp_password_fails_no_order(worker, rep, session, settings, erp_config):
    erp_config.password = SecretStr("wrong")
    await save_erp_config(session, settings, erp_config)
    await session.commit()

    result = await rep.push_transaction(build_transaction())

    assert get_outcome(result) == ("queued", "erp_unavailable")


@pytest.mark.parametrize(("retry_in_seconds", "state"), [(60, "queued"), (-1, "synced")])
async def test_a_submission_is_retried_only_after_its_backoff(
    mirror, rep, session, engine, settings, retry_in_seconds, state
):
    settings.push_timeout_seconds = 0
    result = await rep.push_transaction(build_transaction())
    retry_at = datetime.now(UTC) + timedelta(seconds=retry_in_seconds)
    await update_submissions(session, retry_at=retry_at)

    await process_submission(engine, settings, result["id"])

    assert (await session.get(Submission, result["id"])).state == state


async def test_a_retry_with_the_same_outcome_keeps_the_revision(worker, rep, sage):
    sage.faults.is_down = True
    order = build_transaction()
    first_result = await rep.push_transaction(order)

    result = await rep.push_transaction(order)

    assert result["revision"] == first_result["revision"]


async def test_a_changed_secret_key_fails_no_order(worker, rep, session, settings, erp_config):
    old_settings = settings.model_copy(update={"secret_key": SecretStr("o" * 32)})
    await save_erp_config(session, old_settings, erp_config)
    await session.commit()

    result = await rep.push_transaction(build_transaction())

    assert get_outcome(result) == ("queued", "erp_credentials_required")


async def test_the_cause_of_an_outage_is_logged_and_not_sent_to_the_user(worker, rep, sage, caplog):
    sage.faults.is_down = True

    result = await rep.push_transaction(build_transaction())

    assert result["errorText"] == "The ERP gave no usable answer."
    assert "503" in caplog.text


async def test_a_completed_order_is_not_an_open_document(lose_reply, push_again, sage, session):
    order = build_transaction()
    await lose_reply(order)
    complete_order(sage.company, "0020012")

    await push_again(order)

    assert (await session.get(Document, "01-ALDER:order:0020012")).is_deleted
