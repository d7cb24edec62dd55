import pytest

from tests.transactions.records import build_customer, build_transaction

pytestmark = pytest.mark.usefixtures("worker")

NEXT_ORDER_NUMBER = "0900001"


@pytest.fixture
def conflicting_order(sage):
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


async def test_a_review_can_end_with_a_new_number(rep, admin, conflicting_order):
    order = build_transaction()
    in_review = await rep.push_transaction(order)

    await admin.resolve(in_review, "createNew")

    result = await rep.push_transaction(order)
    assert (in_review["state"], result["state"]) == ("review", "synced")
    assert result["erpNumber"] != NEXT_ORDER_NUMBER


@pytest.mark.parametrize("typed_number", ["0900001", "900001", " #900001 "])
async def test_a_link_accepts_the_number_as_typed(rep, admin, conflicting_order, typed_number):
    result = await rep.push_transaction(build_transaction())

    response = await admin.resolve(result, "link", erpNumber=typed_number)

    assert response.json()["erpNumber"] == NEXT_ORDER_NUMBER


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


async def test_a_link_refuses_the_order_of_another_customer(rep, admin, conflicting_order):
    result = await rep.push_transaction(build_transaction(customerId="01-DOCK"))

    response = await admin.resolve(result, "link", erpNumber=NEXT_ORDER_NUMBER)

    assert response.json()["code"] == "erp_record_not_found"


async def test_a_link_refuses_the_order_of_another_submission(rep, admin, conflicting_order):
    result = await rep.push_transaction(build_transaction())
    other_result = await rep.push_transaction(build_transaction())

    response = await admin.resolve(result, "link", erpNumber=other_result["erpNumber"])

    assert response.json()["code"] == "erp_record_already_linked"
