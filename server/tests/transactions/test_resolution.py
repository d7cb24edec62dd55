import pytest
from sqlalchemy import func, select

from orderlane.advisory_locks import build_lock_key
from orderlane.audit.models import AuditEvent
from orderlane.transactions.processing import build_lock_name
from tests.accounts import get_error
from tests.transactions.records import (
    build_customer,
    build_dock_order,
    build_line,
    build_transaction,
    get_outcome,
)

pytestmark = pytest.mark.usefixtures("worker")


def build_held_order():
    return build_dock_order("4", total="200.00")


async def test_the_list_names_the_user_the_customer_and_the_reason(rep, admin):
    await rep.push(build_held_order(), build_transaction())

    page = await admin.list_submissions()

    [row] = page["submissions"]
    assert (row["userName"], row["customerName"]) == ("Test User", "Dockside Bakery")
    assert (row["type"], row["total"], row["errorCode"]) == (
        "order",
        "200.00",
        "credit_limit_exceeded",
    )
    assert row["actions"] == ["release", "retry", "cancel"]


async def test_the_list_filters_by_state_and_counts_every_state(rep, admin):
    customer = build_customer(zip="00000")
    order = build_transaction(customerId=customer["localId"])
    await rep.push(order, build_transaction(lines=[]), customers=[customer])

    page = await admin.list_submissions(state="queued")

    assert [row["customerName"] for row in page["submissions"]] == ["Tidewater Coffee"]
    assert page["counts"] == {"queued": 1, "hold": 0, "failed": 2, "review": 0}


async def test_an_invalid_record_can_only_be_cancelled(rep, admin):
    await rep.push_transaction(build_transaction(lines=[]))

    [row] = (await admin.list_submissions())["submissions"]

    assert (row["type"], row["actions"]) == (None, ["cancel"])


async def test_a_released_hold_is_booked(rep, admin):
    order = build_held_order()

    await admin.resolve(await rep.push_transaction(order), "release")

    assert get_outcome(await rep.push_transaction(order)) == ("synced", None)


async def test_a_release_is_audited(rep, admin, session):
    await admin.resolve(await rep.push_transaction(build_held_order()), "release")

    event = await session.scalar(select(AuditEvent))

    assert (event.actor_user_name, event.action) == ("office", "credit_overridden")


async def test_a_retried_hold_is_checked_again(rep, admin):
    order = build_held_order()

    response = await admin.resolve(await rep.push_transaction(order), "retry")

    assert response.json()["state"] == "queued"
    assert (await rep.push_transaction(order))["state"] == "hold"


async def test_a_release_does_not_apply_to_a_newer_version(rep, admin):
    order = build_held_order()
    seen_result = await rep.push_transaction(order)
    await rep.push_transaction(order, version=2, lines=[build_line(qty="400")])

    response = await admin.resolve(seen_result, "release")

    assert get_error(response) == (409, "submission_changed")


async def test_a_cancelled_submission_is_final(rep, admin):
    order = build_held_order()
    await admin.resolve(await rep.push_transaction(order), "cancel")

    result = await rep.push_transaction(order, version=2)

    assert result["state"] == "cancelled"


async def test_a_submission_of_unknown_outcome_cannot_be_cancelled(rep, admin, sage):
    sage.faults.dropped_requests = ["SO_InvoiceHeaderSPECIAL"]
    result = await rep.push_transaction(build_transaction(type="invoice"))

    response = await admin.resolve(result, "cancel")

    assert response.status_code == 409


async def test_no_action_applies_while_a_worker_holds_the_submission(rep, admin, session):
    result = await rep.push_transaction(build_held_order())
    lock_key = build_lock_key(build_lock_name(result["id"]))
    await session.execute(select(func.pg_advisory_xact_lock(lock_key)))

    response = await admin.resolve(result, "cancel")

    assert response.status_code == 409
