import pytest
from sqlalchemy import select

from orderlane.audit.models import AuditEvent
from tests.accounts import get_error
from tests.transactions.cards import (
    DECLINED_CARD,
    build_order_of_150,
    charge_card,
    create_pending_payment,
    list_booked_amounts,
    list_unresolved_payments,
    resolve_payment,
)
from tests.transactions.records import build_line

pytestmark = pytest.mark.usefixtures("worker")


async def test_field_scenario_23_the_server_attaches_the_approval_to_the_resumed_order(rep, sage):
    order = build_order_of_150()
    await charge_card(rep, order)

    result = await rep.push_transaction(order)

    [authorization] = sage.company.find_rows("CardAuthorization")
    [payment] = sage.company.find_rows("SO_SalesOrderPayment")
    assert payment["CreditCardTransactionID"] == authorization["CreditCardTransactionID"]
    assert payment["SalesOrderNo"] == authorization["SalesOrderNo"] == result["erpNumber"]


async def test_an_invoice_takes_its_card_payment(rep, sage):
    invoice = build_order_of_150(type="invoice")
    await charge_card(rep, invoice)

    await rep.push_transaction(invoice)

    assert list_booked_amounts(sage, "SO_InvoicePayment") == [75]


async def test_a_declined_payment_is_not_attached(rep, sage):
    order = build_order_of_150()
    await charge_card(rep, order, card_number=DECLINED_CARD)

    result = await rep.push_transaction(order)

    assert (result["state"], list_booked_amounts(sage)) == ("synced", [])


@pytest.mark.parametrize(
    "changes",
    [
        {"isCancelled": True},
        {"lines": [build_line(qty="1")]},
        {"customerId": "02-CEDAR"},
        {"type": "quote"},
    ],
    ids=["deleted", "lowered", "other customer", "other type"],
)
async def test_a_payment_locks_its_transaction(rep, changes):
    order = build_order_of_150()
    await charge_card(rep, order)

    result = await rep.push_transaction(order, **changes)

    assert (result["state"], result["errorCode"]) == ("failed", "locked_by_payment")


async def test_an_administrator_cannot_cancel_a_paid_submission(rep, admin):
    order = build_order_of_150()
    await charge_card(rep, order)
    result = await rep.push_transaction(order, salespersonCode="")

    assert get_error(await admin.resolve(result, "cancel")) == (422, "locked_by_payment")


async def test_a_voided_payment_unlocks_its_transaction(rep, admin):
    order = build_order_of_150()
    await resolve_payment(admin, (await charge_card(rep, order)).json(), "voided")

    assert (await rep.push_transaction(order, isCancelled=True))["state"] == "cancelled"


async def test_a_transaction_waits_for_its_pending_payment(rep, sage):
    order = build_order_of_150()
    await create_pending_payment(rep, sage, order)

    result = await rep.push_transaction(order)

    assert (result["state"], result["errorCode"]) == ("queued", "payment_pending")


@pytest.mark.parametrize(("outcome", "expected"), [("approved", [75]), ("notCharged", [])])
async def test_a_resolution_releases_the_waiting_transaction(rep, admin, sage, outcome, expected):
    order = build_order_of_150()
    payment = await create_pending_payment(rep, sage, order)
    await rep.push_transaction(order)

    references = {"authorizationNumber": "100001", "gatewayTransactionId": "0100001"}
    await resolve_payment(admin, payment, outcome, **references)

    result = await rep.push_transaction(order)
    assert (result["state"], list_booked_amounts(sage)) == ("synced", expected)


async def test_an_approval_needs_the_gateways_references(rep, admin, sage):
    payment = await create_pending_payment(rep, sage, build_order_of_150())

    assert get_error(await resolve_payment(admin, payment, "approved")) == (422, "invalid_request")


async def test_a_reference_that_the_erp_refuses_can_be_corrected(rep, admin, sage):
    order = build_order_of_150()
    payment = await create_pending_payment(rep, sage, order)
    references = {"authorizationNumber": "100001", "gatewayTransactionId": "mistyped"}
    await resolve_payment(admin, payment, "approved", **references)
    result = await rep.push_transaction(order)
    [listed_payment] = await list_unresolved_payments(admin)

    references["gatewayTransactionId"] = "0100001"
    await resolve_payment(admin, payment, "approved", **references)
    await admin.resolve(result, "retry")
    await rep.push_transaction(order)

    assert (listed_payment["isCorrectable"], list_booked_amounts(sage)) == (True, [75])


async def test_references_that_the_erp_has_not_refused_cannot_be_replaced(rep, admin):
    payment = (await charge_card(rep, build_order_of_150())).json()

    references = {"authorizationNumber": "1", "gatewayTransactionId": "2"}
    response = await resolve_payment(admin, payment, "approved", **references)

    assert get_error(response) == (409, "payment_changed")


async def test_a_payment_is_resolved_once(rep, admin, sage):
    payment = await create_pending_payment(rep, sage, build_order_of_150())
    await resolve_payment(admin, payment, "notCharged")

    response = await resolve_payment(admin, payment, "notCharged")

    assert get_error(response) == (409, "payment_changed")


async def test_a_resolution_is_audited(rep, admin, sage, session):
    payment = await create_pending_payment(rep, sage, build_order_of_150())

    await resolve_payment(admin, payment, "notCharged")

    event = await session.scalar(select(AuditEvent).filter_by(action="payment_resolved"))
    assert (event.subject, event.details["outcome"]) == ("01-ALDER", "notCharged")


async def test_the_administrator_sees_pending_and_unbooked_payments_only(rep, admin, sage):
    booked_order = build_order_of_150()
    await charge_card(rep, booked_order)
    await rep.push_transaction(booked_order)
    await charge_card(rep, build_order_of_150(), card_number=DECLINED_CARD)
    await charge_card(rep, build_order_of_150(customerId="02-CEDAR"))
    await create_pending_payment(rep, sage, build_order_of_150())

    payments = await list_unresolved_payments(admin)

    assert [(payment["customerName"], payment["status"]) for payment in payments] == [
        ("Cedar Ridge Lodge", "approved"),
        ("Alder Grove Market", "pending"),
    ]


async def test_a_repeated_cancellation_returns_its_stored_refusal(rep):
    order = build_order_of_150()
    await charge_card(rep, order)
    await rep.push_transaction(order, isCancelled=True)

    result = await rep.push_transaction(order, isCancelled=True)

    assert (result["state"], result["errorCode"]) == ("failed", "locked_by_payment")


async def test_an_administrator_cannot_book_a_refused_cancellation(rep, admin):
    order = build_order_of_150()
    await charge_card(rep, order)
    result = await rep.push_transaction(order, isCancelled=True)

    assert get_error(await admin.resolve(result, "retry")) == (409, "submission_changed")
