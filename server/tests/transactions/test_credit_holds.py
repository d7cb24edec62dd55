import asyncio

import pytest
from sqlalchemy import select, update

from orderlane.audit.models import AuditEvent
from orderlane.customers.models import Customer
from tests.transactions.records import build_dock_order, build_line, build_transaction, get_outcome
from tests.transactions.submissions import update_submissions

pytestmark = pytest.mark.usefixtures("worker")


async def test_a_hold_shows_its_arithmetic(rep):
    await rep.push_transaction(build_dock_order("1"))

    result = await rep.push_transaction(build_dock_order("4"))

    assert get_outcome(result) == ("hold", "credit_limit_exceeded")
    assert result["errorParams"] == {
        "creditLimit": "1000.00",
        "balance": "900.00",
        "openDocumentsTotal": "50.00",
        "pendingTotal": "0.00",
        "total": "200.00",
        "exposure": "1150.00",
    }


async def test_a_hold_shows_no_amount_without_view_balances(create_device):
    device = await create_device(permissions=["create_order", "view_all_items"])

    result = await device.push_transaction(build_dock_order("4"))

    assert (result["state"], result["errorParams"]) == ("hold", {})
    assert result["errorText"] == "Customer '01-DOCK' fails the credit check."


async def test_the_erps_credit_hold_holds_an_order(rep):
    result = await rep.push_transaction(build_transaction(customerId="01-NSHORE"))

    assert get_outcome(result) == ("hold", "credit_hold")


async def test_no_order_is_held_with_the_credit_check_off(rep, configure_company):
    await configure_company(check_credit=False)

    result = await rep.push_transaction(build_dock_order("4"))

    assert result["state"] == "synced"


async def test_one_of_two_users_gets_the_last_of_the_limit(rep, create_device, sage):
    other_rep = await create_device(user_name="other")
    sage.faults.delay_seconds = 0.05

    results = await asyncio.gather(
        rep.push_transaction(build_dock_order("2")),
        other_rep.push_transaction(build_dock_order("2")),
    )

    assert sorted(result["state"] for result in results) == ["hold", "synced"]


async def test_an_unconfirmed_order_that_the_mirror_holds_counts_once(rep, session):
    await rep.push_transaction(build_dock_order("1"))
    await update_submissions(session, state="review")

    result = await rep.push_transaction(build_dock_order("1"))

    assert result["state"] == "synced"


async def test_a_member_uses_the_limit_of_its_bill_to(rep, session):
    await session.execute(
        update(Customer).where(Customer.id == "01-ALDER").values(national_account_id="01-DOCK")
    )
    await session.commit()

    result = await rep.push_transaction(build_transaction(lines=[build_line(qty="3")]))

    assert (result["state"], result["errorParams"]["creditLimit"]) == ("hold", "1000.00")


async def test_an_override_needs_the_permission(rep):
    result = await rep.push_transaction(build_dock_order("4", overrideCredit=True))

    assert result["state"] == "hold"


async def test_an_override_is_booked(admin):
    result = await admin.push_transaction(build_dock_order("4", overrideCredit=True))

    assert result["state"] == "synced"


async def test_an_override_is_audited(admin, session):
    await admin.push_transaction(build_dock_order("4", overrideCredit=True))

    event = await session.scalar(select(AuditEvent))

    assert (event.action, event.subject) == ("credit_overridden", "01-DOCK")
    assert event.details["exposure"] == "1100.00"
