import asyncio

import pytest
from sqlalchemy import text
from sqlalchemy.exc import DBAPIError

from orderlane.erp.sage100.writer import SageWriter
from orderlane.transactions.processing import process_submission
from tests.timeouts import TIMEOUT_SECONDS
from tests.transactions.records import build_transaction, find_erp_rows, get_outcome

TERMINATE_LOCK_HOLDERS = text(
    "SELECT pg_terminate_backend(pid, 5000) FROM pg_locks WHERE locktype = 'advisory' "
    "AND database = (SELECT oid FROM pg_database WHERE datname = current_database())"
)


@pytest.fixture
async def order(mirror, rep, settings):
    """An order that is stored, with no worker running."""
    order = build_transaction()
    settings.push_timeout_seconds = 0
    await rep.push_transaction(order)
    settings.push_timeout_seconds = TIMEOUT_SECONDS
    return order


def interrupt_once(monkeypatch, method_name, interrupt):
    """Call `interrupt` between the ERP's answer to `method_name` and the worker's next step."""
    method = getattr(SageWriter, method_name)

    async def call_and_interrupt(*arguments):
        monkeypatch.undo()
        result = await method(*arguments)
        await interrupt()
        return result

    monkeypatch.setattr(SageWriter, method_name, call_and_interrupt)


@pytest.mark.parametrize(
    "method_name", ["preview_transaction", "allocate_order_number", "create_order"]
)
async def test_a_worker_that_stops_after_any_step_leaves_one_order(
    order, rep, sage, engine, settings, start_worker, monkeypatch, method_name
):
    async def stop_worker():
        raise asyncio.CancelledError

    interrupt_once(monkeypatch, method_name, stop_worker)
    with pytest.raises(asyncio.CancelledError):
        await process_submission(engine, settings, order["localId"])

    async with start_worker():
        result = await rep.push_transaction(order)

    assert [row["SalesOrderNo"] for row in find_erp_rows(sage, order)] == [result["erpNumber"]]


async def test_a_worker_that_loses_its_lock_creates_nothing(
    order, sage, engine, session, settings, monkeypatch
):
    async def close_connection():
        await session.execute(TERMINATE_LOCK_HOLDERS)

    interrupt_once(monkeypatch, "preview_transaction", close_connection)

    with pytest.raises(DBAPIError):
        await process_submission(engine, settings, order["localId"])

    assert find_erp_rows(sage, order) == []


async def test_an_unexpected_exception_leaves_the_order_queued(
    order, rep, start_worker, monkeypatch
):
    async def raise_unexpected_error():
        raise ZeroDivisionError

    interrupt_once(monkeypatch, "create_order", raise_unexpected_error)

    async with start_worker():
        result = await rep.push_transaction(order)

    assert get_outcome(result) == ("queued", "internal_error")


async def test_a_create_that_commits_after_its_read_back_is_recognized(
    order, rep, sage, start_worker, monkeypatch
):
    async def find_nothing_once(*_):
        monkeypatch.undo()

    sage.faults.dropped_replies = ["CreateSalesOrder"]
    monkeypatch.setattr(SageWriter, "find_record", find_nothing_once)

    async with start_worker():
        await rep.push_transaction(order)
        result = await rep.push_transaction(order)

    assert sage.operation_counts["CreateSalesOrder"] == 2
    assert [row["SalesOrderNo"] for row in find_erp_rows(sage, order)] == [result["erpNumber"]]


async def test_two_workers_book_each_order_once(mirror, start_worker, rep, sage):
    sage.faults.delay_seconds = 0.01
    orders = [build_transaction() for _ in range(12)]

    async with start_worker(), start_worker():
        results = await rep.push(*orders)

    assert [result["state"] for result in results] == ["synced"] * 12
    assert sage.operation_counts["PreviewSalesOrder"] == 12
    assert sage.operation_counts["CreateSalesOrder"] == 12


@pytest.mark.parametrize(("customer_status", "expected_state"), [("A", "synced"), ("I", "failed")])
async def test_a_device_that_got_no_answer_pulls_the_result(
    order, rep, sage, engine, settings, customer_status, expected_state
):
    sage.company.upsert_row(
        "AR_Customer", ARDivisionNo="01", CustomerNo="ALDER", CustomerStatus=customer_status
    )
    await process_submission(engine, settings, order["localId"])

    page = (await rep.client.get("/sync/pull", headers=rep.headers)).json()

    [result] = page["changes"]["submissions"]
    assert (result["id"], result["state"]) == (order["localId"], expected_state)
