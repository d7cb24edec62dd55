import pytest
from sqlalchemy import func, select

from orderlane.advisory_locks import build_lock_key
from orderlane.audit.models import AuditEvent
from orderlane.transactions.processing import build_lock_name
from tests.transactions.records import build_customer, build_line, build_transaction, get_outcome

pytestmark = pytest.mark.usefixtures("worker")

NEXT_ORDER_NUMBER = "0900001"


def build_held_order():
    return build_transaction(customerId="01-DOCK", lines=[build_line(qty="4")], total="200.00")


@pytest.fixture
def take_next_number(sage):
    """The office enters an order for 01-ALDER under the number that the next push receives."""

    def allocate_taken_number(*_):
        del sage.company.consume_number
        return NEXT_ORDER_NUMBER

    sage.company.upsert_row(
        "SO_SalesOrderHeader",
        SalesOrderNo=NEXT_ORDER_NUMBER,
        ARDivisionNo="01",
        CustomerNo="ALDER",
        OrderDate="2027-03-12",
    )
    sage.company.consume_number = allocate_taken_number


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


async def test_a_released_hold_is_booked_and_audited(rep, admin, session):
    order = build_held_order()

    await admin.resolve(await rep.push_transaction(order), "release")

    event = await session.scalar(select(AuditEvent))
    assert get_outcome(await rep.push_transaction(order)) == ("synced", None)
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

    assert (response.status_code, response.json()["code"]) == (409, "submission_changed")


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


async def test_a_review_can_end_with_a_new_number(rep, admin, take_next_number):
    order = build_transaction()
    in_review = await rep.push_transaction(order)

    await admin.resolve(in_review, "createNew")

    result = await rep.push_transaction(order)
    assert (in_review["state"], result["state"]) == ("review", "synced")
    assert result["erpNumber"] != NEXT_ORDER_NUMBER


@pytest.mark.parametrize("typed_number", ["0900001", "900001", " #900001 "])
async def test_a_link_accepts_the_number_as_typed(rep, admin, take_next_number, typed_number):
    result = await rep.push_transaction(build_transaction())

    response = await admin.resolve(result, "link", erpNumber=typed_number)

    assert response.json()["erpNumber"] == NEXT_ORDER_NUMBER


async def test_a_link_refuses_the_order_of_another_customer(rep, admin, take_next_number):
    result = await rep.push_transaction(build_transaction(customerId="01-DOCK"))

    response = await admin.resolve(result, "link", erpNumber=NEXT_ORDER_NUMBER)

    assert response.json()["code"] == "erp_record_not_found"


async def test_a_link_refuses_the_order_of_another_submission(rep, admin, take_next_number):
    result = await rep.push_transaction(build_transaction())
    other_result = await rep.push_transaction(build_transaction())

    response = await admin.resolve(result, "link", erpNumber=other_result["erpNumber"])

    assert response.json()["code"] == "erp_record_already_linked"


async def test_a_rep_cannot_release_a_hold(rep):
    result = await rep.push_transaction(build_held_order())

    response = await rep.resolve(result, "release")

    assert response.status_code == 403


@pytest.mark.parametrize("typed_number", ["01-0001001", "01-1001", "1001"])
async def test_a_link_accepts_a_customers_number_as_typed(rep, admin, sage, typed_number):
    customer = build_customer()
    sage.faults.dropped_replies = ["CreateCustomer"]
    await rep.push_customer(customer)
    sage.company.upsert_row("AR_Customer", ARDivisionNo="01", CustomerNo="0001001", Comment="")

    response = await admin.resolve(
        await rep.push_customer(customer), "link", erpNumber=typed_number
    )

    assert response.json()["customerId"] == "01-0001001"
