from datetime import date
from decimal import Decimal

import pytest

from dev.sage100.demo.build import build_small_company
from dev.sage100.posting import complete_order
from orderlane.customers.models import Contact, Customer, CustomerBalance
from orderlane.documents.models import Document
from orderlane.erp.mirror import datasets
from orderlane.items.models import Item, PriceRule, WarehouseQuantity
from tests.accounts import create_auth_headers, create_user
from tests.mirror.sage_rows import (
    CUSTOMER,
    UNBOUNDED,
    add_customer,
    add_history,
    add_item,
    add_member,
    add_order,
    add_receivable,
    add_rule,
)

NOT_UPDATED = {"DateUpdated": "2020-01-01"}


@pytest.fixture(autouse=True)
def customer(company):
    add_customer(company, **NOT_UPDATED)


async def test_no_change_allocates_no_revision(sage, mirror):
    sage.company = build_small_company(date.today())
    await mirror.scan()
    revision = await mirror.get_revision()

    statuses = [await mirror.refresh(), await mirror.scan()]

    assert [status.error_text for status in statuses] == [None, None]
    assert await mirror.get_revision() == revision > 0


async def test_writes_only_the_changed_row(company, mirror):
    add_item(company, "COF")
    add_item(company, "TEA")
    await mirror.scan()
    [_, revision] = await mirror.list_values(Item.revision)

    add_item(company, "COF", StandardUnitPrice=21)
    await mirror.refresh()

    assert await mirror.list_values(Item.revision) == [await mirror.get_revision(), revision]
    assert await mirror.list_values(Item.price_base) == [21, 20]


async def test_writes_batches_in_key_order(company, mirror, monkeypatch):
    monkeypatch.setattr(datasets, "ROWS_PER_REVISION", 2)
    for code in "ECADB":
        add_item(company, code)

    await mirror.scan()

    revisions = await mirror.list_values(Item.revision)
    assert [revision - revisions[0] for revision in revisions] == [0, 0, 1, 1, 2]


async def test_a_change_without_date_updated_waits_for_the_full_scan(company, mirror):
    add_item(company, **NOT_UPDATED)
    await mirror.scan()
    add_item(company, StandardUnitPrice=21, **NOT_UPDATED)

    await mirror.refresh()
    assert await mirror.list_values(Item.price_base) == [20]

    await mirror.scan()
    assert await mirror.list_values(Item.price_base) == [21]


async def test_a_refresh_reads_updated_rows_of_unchanged_parents(company, mirror):
    add_item(company, SalesUMConvFctr=12, **NOT_UPDATED)
    await mirror.scan()

    company.upsert_row("AR_CustomerContact", **CUSTOMER, ContactCode="1", ContactName="Luis")
    company.upsert_row("IM_ItemWarehouse", ItemCode="TEA", WarehouseCode="000", QuantityOnHand=24)
    add_rule(company, 1, "O", (UNBOUNDED, "1.5"), ItemCode="TEA")
    await mirror.refresh()

    assert await mirror.list_values(Contact.name) == ["Luis"]
    assert await mirror.list_values(WarehouseQuantity.on_hand) == [2]
    assert await mirror.list_values(PriceRule.value) == [18]


async def test_a_refresh_gives_a_bill_to_level_to_unchanged_members(company, mirror):
    add_member(company, "B", **NOT_UPDATED)
    await mirror.scan()

    add_customer(company, PriceLevel=3)
    await mirror.refresh()

    assert await mirror.list_values(Customer.price_level) == ["3", "3"]


async def test_an_updated_member_keeps_the_level_of_its_unchanged_bill_to(company, mirror):
    add_customer(company, PriceLevel=3, **NOT_UPDATED)
    await mirror.scan()

    add_member(company, "B")
    await mirror.refresh()

    assert await mirror.list_values(Customer.price_level) == ["3", "3"]


async def test_a_refresh_clears_the_balance_of_a_purged_invoice(company, mirror):
    add_receivable(company)
    await mirror.scan()

    company.delete_rows("AR_OpenInvoice")
    await mirror.refresh()

    assert await mirror.list_values(CustomerBalance.balance) == [0]


async def test_a_refresh_removes_an_ended_promotion(company, mirror):
    add_item(company, SaleMethod="P", SalesPromotionPrice=15)
    await mirror.scan()

    add_item(company, SaleMethod="N")
    await mirror.refresh()

    assert (await mirror.get_row(PriceRule, "promotion:TEA")).is_deleted


async def test_a_refresh_sees_a_payment_of_an_old_invoice(company, mirror):
    add_receivable(company, InvoiceDate="2020-01-01", **NOT_UPDATED)
    add_history(company, InvoiceDate="2020-01-01", **NOT_UPDATED)
    await mirror.scan()

    add_receivable(company, InvoiceDate="2020-01-01", Balance=0, **NOT_UPDATED)
    await mirror.refresh()

    assert await mirror.list_values(Document.status) == ["paid"]
    assert await mirror.list_values(CustomerBalance.balance) == [0]


async def test_a_refresh_does_not_read_the_lines_of_unchanged_invoices(sage, company, mirror):
    add_receivable(company, InvoiceDate="2020-01-01")
    await mirror.scan()
    sage.operation_counts.clear()

    await mirror.refresh()

    assert sage.operation_counts["AR_InvoiceHistoryDetail"] == 0
    assert await mirror.list_values(Document.status) == ["open"]


async def test_an_invoiced_order_leaves_in_the_revision_that_raises_the_balance(company, mirror):
    add_order(company)
    await mirror.scan()

    invoice_number = complete_order(company, "0000001")
    await mirror.refresh()

    order = await mirror.get_row(Document, "01-A:order:0000001")
    invoice = await mirror.get_row(Document, f"01-A:invoice:{invoice_number}")
    balance = await mirror.get_row(CustomerBalance, "01-A")
    assert (order.is_deleted, invoice.status, balance.balance) == (True, "open", Decimal(100))
    assert order.revision == invoice.revision == balance.revision


async def test_a_row_that_returns_is_live_again(company, mirror):
    add_item(company)
    await mirror.scan()
    company.delete_rows("CI_Item")
    await mirror.scan()

    add_item(company)
    await mirror.refresh()

    assert await mirror.list_values(Item.id) == ["TEA"]


async def test_field_scenario_7_a_pull_removes_a_deleted_rule_and_a_completed_order(
    company, mirror, client, session, settings
):
    headers = await create_auth_headers(session, settings, await create_user(session))
    add_item(company)
    add_rule(company, 2, "D", (UNBOUNDED, 10), ItemCode="TEA", **CUSTOMER)
    add_order(company)
    await mirror.scan()
    cursor = (await client.get("/sync/pull", headers=headers)).json()["cursor"]

    company.delete_rows("IM_PriceCode")
    complete_order(company, "0000001")
    await mirror.scan()
    page = (await client.get("/sync/pull", params={"since": cursor}, headers=headers)).json()

    assert {deletion["table"]: deletion["ids"] for deletion in page["deletions"]} == {
        "priceRules": ["01-A:TEA:1"],
        "documents": ["01-A:order:0000001"],
    }
