import pytest

from tests.accounts import get_error
from tests.transactions.cards import build_charge, build_order_of_150, list_charged_amounts

pytestmark = pytest.mark.usefixtures("mirror")


@pytest.fixture
async def charge(rep):
    return await build_charge(rep, build_order_of_150())


async def check_charge(device, charge):
    body = {"transactionLocalId": charge["transaction"]["localId"]}
    return await device.post(f"/payments/card/{charge['idempotencyKey']}/check", body)


async def test_a_check_returns_an_approval_without_charging_again(rep, sage, charge):
    await rep.post("/payments/card", charge)

    payment = (await check_charge(rep, charge)).json()

    assert (payment["status"], payment["amount"]) == ("approved", "75.00")
    assert list_charged_amounts(sage) == [75]


async def test_a_check_leaves_an_unknown_result_pending(rep, sage, charge):
    sage.faults.dropped_replies = ["PreAuthorizeCreditCard"]
    await rep.post("/payments/card", charge)

    assert (await check_charge(rep, charge)).json()["status"] == "pending"


async def test_a_request_that_arrives_after_its_check_charges_nothing(rep, sage, charge):
    check = await check_charge(rep, charge)

    late_response = await rep.post("/payments/card", charge)

    assert (check.json()["status"], late_response.json()["status"]) == ("voided", "voided")
    assert list_charged_amounts(sage) == []


async def test_a_voided_attempt_does_not_block_a_new_one(rep, sage, charge):
    await check_charge(rep, charge)

    await rep.post("/payments/card", await build_charge(rep, charge["transaction"]))

    assert list_charged_amounts(sage) == [75]


async def test_another_users_payment_is_not_found(rep, admin, charge):
    await rep.post("/payments/card", charge)

    assert get_error(await check_charge(admin, charge)) == (404, "not_found")
