from datetime import UTC, datetime, timedelta
from uuid import uuid4

import pytest
from sqlalchemy import delete, update

from orderlane.payments.models import CardPayment
from orderlane.sync.models import SyncState
from orderlane.transactions.models import NumberReservation, Submission
from tests.accounts import get_error
from tests.transactions.cards import (
    build_order_of_150,
    charge_card,
    list_booked_amounts,
    list_charged_amounts,
    list_unresolved_payments,
    resolve_payment,
)
from tests.transactions.records import get_outcome

pytestmark = pytest.mark.usefixtures("worker")

REFERENCES = {"authorizationNumber": "100001", "gatewayTransactionId": "0100001"}


async def restore_empty_backup(session, age=timedelta(0)):
    for model in (CardPayment, Submission, NumberReservation):
        await session.execute(delete(model))
    await session.execute(update(SyncState).values(reset_at=datetime.now(UTC) - age))
    await session.commit()


async def pay_order(device, **fields):
    """Return the order as the device pushes it after a charge of 75.00."""
    order = build_order_of_150(**fields)
    return {**order, "cardPayments": [(await charge_card(device, order)).json()]}


def build_order_with_unanswered_charge():
    payment = {"id": str(uuid4()), "amount": "75.00", "status": "pending", "lastFourDigits": "1111"}
    return build_order_of_150(cardPayments=[payment])


@pytest.fixture
async def order_with_lost_payment(rep, session):
    order = await pay_order(rep)
    await restore_empty_backup(session)
    return order


async def test_a_transaction_waits_for_its_lost_payment(rep, order_with_lost_payment):
    result = await rep.push_transaction(order_with_lost_payment)

    assert get_outcome(result) == ("queued", "payment_pending")


async def test_the_administrator_sees_a_lost_payment(rep, admin, order_with_lost_payment):
    await rep.push_transaction(order_with_lost_payment)

    [payment] = await list_unresolved_payments(admin)

    names = ("status", "amount", "lastFourDigits", "customerName", "isRecovered")
    expected = ["pending", "75.00", "1111", "Alder Grove Market", True]
    assert [payment[name] for name in names] == expected


@pytest.mark.parametrize(
    ("transaction_type", "table_name"),
    [("order", "SO_SalesOrderPayment"), ("invoice", "SO_InvoicePayment")],
)
async def test_a_confirmed_lost_payment_is_booked(
    rep, admin, sage, session, transaction_type, table_name
):
    transaction = await pay_order(rep, type=transaction_type)
    await restore_empty_backup(session)
    await rep.push_transaction(transaction)

    await resolve_payment(admin, transaction["cardPayments"][0], "approved", **REFERENCES)
    await rep.push_transaction(transaction)

    assert list_booked_amounts(sage, table_name) == [75]


async def test_a_lost_payment_prevents_a_second_charge(rep, sage, order_with_lost_payment):
    response = await charge_card(rep, order_with_lost_payment)

    assert (response.json()["status"], list_charged_amounts(sage)) == ("pending", [75])


async def test_a_transaction_booked_with_its_payment_needs_no_confirmation(rep, session):
    order = await pay_order(rep)
    await rep.push_transaction(order)
    await restore_empty_backup(session)

    result = await rep.push_transaction(order, wasSentBefore=True)

    assert get_outcome(result) == ("synced", None)


async def test_an_approved_payment_is_recovered_after_the_recovery_period(rep, session):
    order = await pay_order(rep)
    await restore_empty_backup(session, age=timedelta(days=31))

    assert get_outcome(await rep.push_transaction(order)) == ("queued", "payment_pending")


@pytest.mark.parametrize(
    ("days_since_restore", "expected"),
    [(29, ("queued", "payment_pending")), (31, ("synced", None))],
)
async def test_an_unanswered_charge_is_recovered_only_in_the_recovery_period(
    rep, session, days_since_restore, expected
):
    await restore_empty_backup(session, age=timedelta(days=days_since_restore))

    result = await rep.push_transaction(build_order_with_unanswered_charge())

    assert get_outcome(result) == expected


async def test_a_converted_quote_does_not_hide_a_lost_payment(rep, session):
    quote = await rep.push_transaction(build_order_of_150(type="quote"))
    conversion = await pay_order(rep, quoteNumber=quote["erpNumber"])
    await restore_empty_backup(session)
    await rep.push_transaction(build_order_of_150(quoteNumber=quote["erpNumber"]))

    assert get_outcome(await rep.push_transaction(conversion)) == ("queued", "payment_pending")


async def test_the_administrator_sees_a_lost_payment_that_a_booked_version_lacks(
    rep, admin, order_with_lost_payment
):
    await rep.push_transaction(order_with_lost_payment, cardPayments=[], po="BEFORE")

    await rep.push_transaction(order_with_lost_payment, version=2)

    [payment] = await list_unresolved_payments(admin)
    assert (payment["amount"], payment["submissionState"]) == ("75.00", "synced")


async def test_a_check_does_not_void_a_lost_payment(rep, order_with_lost_payment):
    payment_id = order_with_lost_payment["cardPayments"][0]["id"]
    body = {"transactionLocalId": order_with_lost_payment["localId"]}

    response = await rep.post(f"/payments/card/{payment_id}/check", body)

    assert get_error(response) == (409, "payment_lost")


async def test_a_changed_payment_status_is_no_version_conflict(rep):
    order = await pay_order(rep)
    pending_payment = {**order["cardPayments"][0], "status": "pending"}
    await rep.push_transaction(order, cardPayments=[pending_payment])

    assert get_outcome(await rep.push_transaction(order)) == ("synced", None)
