import pytest

from orderlane.customers.models import Customer
from tests.transactions.records import build_customer, build_transaction, find_erp_rows, get_outcome

pytestmark = pytest.mark.usefixtures("worker")


async def test_a_new_customer_enters_the_mirror_with_the_result(rep, session):
    result = await rep.push_customer(build_customer(priceLevel="2"))

    customer = await session.get(Customer, result["customerId"])
    assert (customer.name, customer.price_level) == ("Tidewater Coffee", "2")
    assert (customer.local_id, customer.revision) == (result["id"], result["revision"])


async def test_a_rep_with_a_customer_list_can_order_for_a_new_customer(create_device):
    device = await create_device(customer_scope="list", allowed_customer_ids=[])
    customer = build_customer()

    results = await device.push(
        build_transaction(customerId=customer["localId"]), customers=[customer]
    )

    assert [result["state"] for result in results] == ["synced", "synced"]


async def test_field_scenario_3_an_order_waits_for_its_rejected_customer(rep):
    customer = build_customer(zip="00000")
    order = build_transaction(customerId=customer["localId"])

    results = await rep.push(order, build_transaction(), customers=[customer])

    assert [get_outcome(result) for result in results] == [
        ("failed", "erp_rejected"),
        ("queued", "customer_failed"),
        ("synced", None),
    ]
    assert results[1]["errorParams"] == {
        "customerName": "Tidewater Coffee",
        "reason": "The postal code 00000 is not on file.",
    }


async def test_field_scenario_3_the_order_syncs_once_its_customer_is_corrected(rep, sage):
    customer = build_customer(zip="00000")
    order = build_transaction(customerId=customer["localId"])
    await rep.push(order, customers=[customer])

    customer_result, order_result = await rep.push(
        order, customers=[{**customer, "version": 2, "zip": "97103"}]
    )

    [header] = find_erp_rows(sage, order)
    assert f"01-{header['CustomerNo']}" == customer_result["erpNumber"]
    assert order_result["customerId"] == customer_result["customerId"]


async def test_an_order_fails_when_its_customer_is_cancelled(rep):
    customer = build_customer(zip="00000")
    order = build_transaction(customerId=customer["localId"])
    await rep.push(order, customers=[customer])
    await rep.push_customer(customer, version=2, isCancelled=True)

    result = await rep.push_transaction(order)

    assert get_outcome(result) == ("failed", "customer_cancelled")


async def test_a_repeat_under_the_customers_erp_id_is_no_conflict(rep):
    customer = build_customer()
    order = build_transaction(customerId=customer["localId"])
    customer_result, _ = await rep.push(order, customers=[customer])

    result = await rep.push_transaction(order, customerId=customer_result["customerId"])

    assert get_outcome(result) == ("synced", None)


async def test_a_portal_user_cannot_create_a_customer(portal):
    result = await portal.push_customer(build_customer())

    assert get_outcome(result) == ("failed", "permission_denied")
