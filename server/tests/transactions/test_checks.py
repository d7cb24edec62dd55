import pytest
from sqlalchemy import delete, select, update

from orderlane.customers.models import Customer, PurchaseHistory
from orderlane.erp.mirror.job import refresh_mirror
from orderlane.items.models import Item, PriceRule, PurchaseControl
from orderlane.reference.models import ErpOptions
from orderlane.users.permissions import DEFAULT_PERMISSIONS
from tests.transactions.records import build_line, build_transaction, find_erp_rows, get_outcome

pytestmark = pytest.mark.usefixtures("worker")

CASH = {"method": "cash", "amount": "5.00", "checkNumber": ""}


def build_portal_order(**fields):
    lines = [build_line("COF-ESP-5", unit_price="43.20")]
    return build_transaction(**{"customerId": "01-BAYVIEW", "lines": lines, **fields})


@pytest.fixture
def create_rep_without(create_device):
    async def create(permission):
        permissions = [name for name in DEFAULT_PERMISSIONS["rep"] if name != permission]
        return await create_device(permissions=permissions)

    return create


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
async def test_a_broken_rule_fails_the_record(rep, fields, error_code):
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


async def test_a_changed_price_makes_the_next_refresh_find_a_deleted_rule(
    create_rep_without, sage, session, engine, erp_config
):
    device = await create_rep_without("override_price")
    sage.company.delete_rows("IM_PriceCode", ItemCode="SYR-VAN")
    sage.company.upsert_row("CI_Item", ItemCode="SYR-VAN", DateUpdated="2020-01-01")
    for table in ["IM_AliasItem", "IM_ItemMemo"]:
        sage.company.delete_rows(table, ItemCode="SYR-VAN")
    lines = [build_line("SYR-VAN", qty="12", unit_price="7.50")]
    await device.push_transaction(build_transaction(lines=lines))

    await refresh_mirror(engine, erp_config)

    rules = select(PriceRule).filter_by(item_code="SYR-VAN", is_deleted=False)
    assert (await session.scalars(rules)).all() == []


async def test_a_changed_price_fails_with_both_prices(create_rep_without, sage):
    device = await create_rep_without("override_price")
    lines = [build_line(), build_line("SYR-VAN", unit_price="7.25", isPriceOverridden=True)]

    result = await device.push_transaction(build_transaction(lines=lines))

    assert get_outcome(result) == ("failed", "price_changed")
    assert result["priceChanges"] == [
        {"lineIndex": 1, "itemCode": "SYR-VAN", "oldPrice": "7.25", "newPrice": "8.00"}
    ]
    assert sage.operation_counts["CreateSalesOrder"] == 0


async def test_accepted_prices_are_booked_as_a_new_version(create_rep_without):
    device = await create_rep_without("override_price")
    order = build_transaction(lines=[build_line(unit_price="45.00")])
    await device.push_transaction(order)

    result = await device.push_transaction(order, version=2, lines=[build_line()])

    assert (result["state"], result["bookedTotal"], result["priceChanges"]) == (
        "synced",
        "50.00",
        [],
    )


async def test_a_user_with_override_price_keeps_the_lines_price(rep):
    result = await rep.push_transaction(build_transaction(lines=[build_line(unit_price="45.00")]))

    assert result["bookedTotal"] == "45.00"


async def test_the_customers_own_discount_needs_no_permission(
    create_rep_without, sage, engine, erp_config
):
    device = await create_rep_without("override_price")
    sage.company.upsert_row(
        "AR_Customer", ARDivisionNo="01", CustomerNo="ALDER", CustomerDiscountRate="10"
    )
    await refresh_mirror(engine, erp_config)

    result = await device.push_transaction(build_transaction(discountPct="10"))

    assert result["bookedTotal"] == "45.00"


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
