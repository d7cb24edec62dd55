import pytest

from orderlane.company.models import CompanySettings
from orderlane.customers.models import (
    Contact,
    Customer,
    CustomerBalance,
    CustomerSales,
    PurchaseHistory,
    ShipTo,
)
from orderlane.documents.models import Document
from orderlane.hotlists.models import Hotlist
from orderlane.items.models import (
    Item,
    ItemAlias,
    PriceLevelOverride,
    PriceRule,
    PurchaseControl,
    WarehouseQuantity,
)
from orderlane.memos.models import ExtraField, Memo
from tests.sync.rows import save_row, update_user


async def save_customer_records(session, customer_id, **customer_values):
    """Save a customer and one row of each related table, all with the id `customer_id`."""
    await save_row(session, Customer, customer_id, **customer_values)
    for model in (CustomerBalance, CustomerSales, Item):
        await save_row(session, model, customer_id)
    for model in (
        ShipTo,
        Contact,
        PriceLevelOverride,
        PriceRule,
        PurchaseControl,
        Memo,
        ExtraField,
        Document,
    ):
        await save_row(session, model, customer_id, customer_id=customer_id)
    for model in (PurchaseHistory, ItemAlias):
        await save_row(session, model, customer_id, customer_id=customer_id, item_code=customer_id)
    await save_row(session, WarehouseQuantity, customer_id, item_code=customer_id)


def list_tables_with_row(device, row_id):
    return {table for table, rows in device.rows.items() if row_id in rows}


async def test_field_scenario_10_a_portal_user_pulls_only_the_allowed_customer(
    session, create_device
):
    await save_customer_records(session, "C100")
    await save_customer_records(session, "C200")
    device = await create_device("portal", allowed_customer_ids=["C100"])

    await device.pull_all_pages()

    assert list_tables_with_row(device, "C200") == set()
    assert list_tables_with_row(device, "C100") == {
        "customers",
        "shipTos",
        "items",
        "itemAliases",
        "priceRules",
        "priceLevelOverrides",
        "purchaseControls",
        "purchaseHistory",
        "documents",
    }


@pytest.mark.parametrize("allowed_customer_ids", [None, []])
async def test_a_portal_user_without_allowed_customers_pulls_none(
    session, create_device, allowed_customer_ids
):
    await save_customer_records(session, "C100")
    device = await create_device("portal", allowed_customer_ids=allowed_customer_ids)

    await device.pull_all_pages()

    assert list_tables_with_row(device, "C100") == set()


@pytest.mark.parametrize(
    ("permission", "expected_tables"),
    [
        ("view_balances", {"customerBalances", "customerSales"}),
        ("view_contacts", {"contacts"}),
        ("view_stock", {"warehouseQuantities"}),
        ("view_memos", {"memos", "extraFields"}),
        ("view_orders", {"documents", "purchaseHistory"}),
    ],
)
async def test_a_revoked_permission_removes_its_tables(
    session, create_device, permission, expected_tables
):
    await save_customer_records(session, "C100")
    device = await create_device()
    await device.pull_all_pages()
    tables_before = list_tables_with_row(device, "C100")

    await update_user(
        session, device.user, permissions=list(set(device.user.permissions) - {permission})
    )
    await device.pull_all_pages()

    assert tables_before - list_tables_with_row(device, "C100") == expected_tables


@pytest.mark.parametrize(
    ("permission", "expected_kinds"),
    [("view_orders", ["order", "quote"]), ("view_invoices", ["creditMemo", "invoice"])],
)
async def test_documents_are_filtered_by_kind(session, create_device, permission, expected_kinds):
    for kind in ("order", "quote", "invoice", "creditMemo"):
        await save_row(session, Document, kind, kind=kind)
    device = await create_device(permissions=[permission])

    await device.pull_all_pages()

    assert device.list_ids("documents") == expected_kinds


async def test_a_member_pulls_only_the_prices_of_its_bill_to(session, create_device):
    await save_customer_records(session, "PARENT")
    await save_row(session, Customer, "MEMBER", national_account_id="PARENT")
    device = await create_device("portal", allowed_customer_ids=["MEMBER"])

    await device.pull_all_pages()

    assert list_tables_with_row(device, "PARENT") == {"priceRules", "priceLevelOverrides"}


@pytest.mark.parametrize(
    ("role", "expected_levels"), [("portal", ["1", "2"]), ("rep", ["1", "2", "3"])]
)
async def test_level_rules_are_limited_to_the_levels_in_scope(
    session, create_device, role, expected_levels
):
    await save_row(session, Customer, "C100", price_level="1")
    await save_row(session, PriceLevelOverride, "O", customer_id="C100", price_level="2")
    await save_row(session, CompanySettings, "company", default_price_level="3")
    await save_row(session, Customer, "C200", price_level="4")
    for level in "1234":
        await save_row(session, PriceRule, level, scope="levelProductLine", price_level=level)
    device = await create_device(role, customer_scope="list", allowed_customer_ids=["C100"])

    await device.pull_all_pages()

    assert device.list_ids("priceRules") == expected_levels


async def test_a_changed_price_level_replaces_the_level_rules(session, create_device):
    await save_row(session, Customer, "C100", price_level="1")
    for level in "12":
        await save_row(session, PriceRule, level, scope="levelProductLine", price_level=level)
    device = await create_device("portal", allowed_customer_ids=["C100"])
    await device.pull_all_pages()

    await save_row(session, Customer, "C100", price_level="2")
    await device.pull_all_pages()

    assert device.list_ids("priceRules") == ["2"]


async def test_a_first_purchase_brings_its_item_to_a_portal_user(session, create_device):
    await save_row(session, Item, "TEA")
    device = await create_device("portal", allowed_customer_ids=["C100"])
    await device.pull_all_pages()

    await save_row(session, PurchaseHistory, "H", customer_id="C100", item_code="TEA")
    await device.pull_all_pages()

    assert device.list_ids("items") == ["TEA"]


async def test_a_user_pulls_only_their_own_record_and_hotlists(session, create_device):
    device = await create_device("admin")
    other_device = await create_device()
    await save_row(session, Hotlist, "own", owner_id=device.user.id)
    await save_row(session, Hotlist, "other", owner_id=other_device.user.id)

    await device.pull_all_pages()

    assert (device.list_ids("users"), device.list_ids("hotlists")) == ([device.user.id], ["own"])


async def test_field_scenario_6_a_granted_old_customer_arrives_whole(session, create_device):
    await save_customer_records(session, "OLD")
    device = await create_device(customer_scope="list", allowed_customer_ids=[])
    await device.pull_all_pages()

    await update_user(session, device.user, allowed_customer_ids=["OLD"])
    await device.pull_all_pages()

    assert list_tables_with_row(device, "OLD") >= {
        "customers",
        "shipTos",
        "priceRules",
        "documents",
    }


async def test_field_scenario_25_a_reassigned_customer_moves_between_devices(
    session, create_device
):
    await save_customer_records(session, "C100", salesperson_code="S1")
    first = await create_device(user_name="a", customer_scope="salesperson", salesperson_code="S1")
    second = await create_device(user_name="b", customer_scope="salesperson", salesperson_code="S2")
    await first.pull_all_pages()
    await second.pull_all_pages()
    expected_tables = list_tables_with_row(first, "C100")

    await save_row(session, Customer, "C100", salesperson_code="S2")
    await first.pull_all_pages()
    await second.pull_all_pages()

    assert list_tables_with_row(first, "C100") == {"items", "warehouseQuantities"}
    assert list_tables_with_row(second, "C100") == expected_tables
