import pytest
from sqlalchemy import delete, update

from orderlane.customers.models import Customer, PurchaseHistory
from orderlane.items.models import Item, PurchaseControl
from orderlane.reference.models import ErpOptions
from tests.transactions.records import build_line, build_transaction, find_erp_rows, get_outcome

pytestmark = pytest.mark.usefixtures("worker")

CASH = {"method": "cash", "amount": "5.00", "checkNumber": ""}


def build_portal_order(**fields):
    lines = [build_line("COF-ESP-5", unit_price="43.20")]
    return build_transaction(**{"customerId": "01-BAYVIEW", "lines": lines, **fields})


@pytest.mark.parametrize(
    ("permission", "fields"),
    [
        ("create_order", {"type": "order"}),
        ("create_quote", {"type": "quote"}),
        ("create_invoice", {"type": "invoice"}),
        ("create_credit_memo", {"type": "creditMemo"}),
        ("create_payment", {"payment": CASH}),
        ("override_price", {"discountPct": "1"}),
        ("override_price", {"freight": "0.01"}),
    ],
)
async def test_a_missing_permission_fails_the_record(create_rep_without, permission, fields):
    device = await create_rep_without(permission)

    result = await device.push_transaction(build_transaction(**fields))

    assert (result["state"], result["errorParams"]) == ("failed", {"permission": permission})


@pytest.mark.parametrize(
    ("fields", "error_code"),
    [
        ({"customerId": "01-OLDMILL"}, "customer_inactive"),
        ({"customerId": "01-NOBODY"}, "customer_not_allowed"),
        ({"lines": [build_line("SYR-HAZ")]}, "item_inactive"),
        ({"lines": [build_line("NO-SUCH-ITEM")]}, "item_not_allowed"),
        ({"salespersonCode": ""}, "salesperson_required"),
        ({"type": "quote", "payment": CASH}, "payment_not_allowed"),
    ],
)
async def test_a_violated_rule_fails_the_record(rep, fields, error_code):
    result = await rep.push_transaction(build_transaction(**fields))

    assert get_outcome(result) == ("failed", error_code)


@pytest.mark.parametrize(
    ("setting", "error_code"),
    [("require_warehouse", "warehouse_required"), ("require_signature", "signature_required")],
)
async def test_a_company_requirement_is_enforced(rep, configure_company, setting, error_code):
    await configure_company(**{setting: True})

    result = await rep.push_transaction(build_transaction(lines=[build_line(warehouse="")]))

    assert get_outcome(result) == ("failed", error_code)


async def test_an_invoice_fails_on_a_site_without_sdata(rep, session):
    await session.execute(update(ErpOptions).values(can_create_invoices=False))
    await session.commit()

    result = await rep.push_transaction(build_transaction(type="invoice"))

    assert get_outcome(result) == ("failed", "invoices_unavailable")


@pytest.mark.parametrize(
    ("mode", "basis", "control", "error_code"),
    [
        (
            "deny",
            "customer",
            {"customer_id": "01-ALDER", "item_code": "TEA-CHAI-6"},
            "item_blocked",
        ),
        ("deny", "customer", {"customer_id": "01-DOCK", "item_code": "TEA-CHAI-6"}, None),
        ("deny", "state", {"state": "ZZ", "product_line": "LINE"}, "item_blocked"),
        ("allow", "customer", {"customer_id": "01-ALDER", "item_code": "SYR-VAN"}, "item_blocked"),
        ("allow", "customer", {"customer_id": "01-ALDER", "product_line": "LINE"}, None),
        ("off", "customer", {"customer_id": "01-ALDER", "item_code": "TEA-CHAI-6"}, None),
    ],
)
async def test_purchase_controls_decide_an_item(rep, session, mode, basis, control, error_code):
    await session.execute(
        update(ErpOptions).values(purchase_control_mode=mode, purchase_control_basis=basis)
    )
    await session.execute(update(Customer).values(state="ZZ"))
    await session.execute(update(Item).values(product_line="LINE"))
    session.add(PurchaseControl(id="control", revision=0, **control))
    await session.commit()

    result = await rep.push_transaction(build_transaction())

    assert result["errorCode"] == error_code


async def test_a_portal_order_takes_the_customers_salesperson(portal, sage, session):
    await session.execute(update(Customer).values(salesperson_code="01-0100"))
    await session.commit()
    order = build_portal_order(salespersonCode="09-9999")

    await portal.push_transaction(order)

    assert find_erp_rows(sage, order)[0]["SalespersonNo"] == "0100"


async def test_field_scenario_10_a_push_for_another_customer_is_refused(portal):
    result = await portal.push_transaction(build_portal_order(customerId="01-ALDER"))

    assert get_outcome(result) == ("failed", "customer_not_allowed")


async def test_a_portal_user_cannot_order_an_item_that_it_never_bought(portal, session):
    await session.execute(delete(PurchaseHistory).where(PurchaseHistory.item_code == "COF-ESP-5"))
    await session.commit()

    result = await portal.push_transaction(build_portal_order())

    assert get_outcome(result) == ("failed", "item_not_allowed")
