import pytest

from orderlane.customers.models import CustomerBalance
from orderlane.documents.models import Document
from orderlane.erp.mirror.job import open_refresh_session
from orderlane.erp.reader import open_erp_reader
from orderlane.erp.sage100.sdata_reader import SDataTableReader
from orderlane.items.models import Item, PriceRule
from orderlane.memos.models import Memo
from orderlane.sync.revisions import allocate_revision, upsert_rows
from tests.mirror.sage_rows import (
    UNBOUNDED,
    add_customer,
    add_item,
    add_order,
    add_receivable,
    add_rule,
)


@pytest.fixture
def run_after_first_page(monkeypatch):
    """Run an async `action` once, after the next first page of `table` is read."""
    read_pages = SDataTableReader.read_pages

    def install(table, action):
        async def read_pages_with_action(reader, name, *conditions):
            async for page in read_pages(reader, name, *conditions):
                yield page
                if name == table and SDataTableReader.read_pages is not read_pages:
                    monkeypatch.setattr(SDataTableReader, "read_pages", read_pages)
                    await action()

        monkeypatch.setattr(SDataTableReader, "read_pages", read_pages_with_action)

    return install


@pytest.fixture
def store_order(config, session):
    """Put an order in the mirror as the submission worker does."""

    async def store(number):
        async with open_erp_reader(config) as reader:
            order = await reader.read_document("order", number)
        await upsert_rows(session, Document, [order], await allocate_revision(session))
        await session.commit()

    return store


async def test_a_row_that_paging_skips_is_not_deleted(sage, company, mirror, run_after_first_page):
    sage.faults.max_page_size = 2
    for code in "ABCD":
        add_item(company, code)
    await mirror.scan()
    [*_, revision] = await mirror.list_values(Item.revision)

    async def delete_first_item():
        company.delete_rows("CI_Item", ItemCode="A")

    run_after_first_page("CI_Item", delete_first_item)
    await mirror.scan()

    assert await mirror.list_values(Item.id) == ["B", "C", "D"]
    assert await mirror.list_values(Item.revision) == [revision] * 3


async def test_a_read_that_fails_midway_deletes_nothing(
    sage, company, mirror, run_after_first_page
):
    sage.faults.max_page_size = 2
    for code in "ABCD":
        add_item(company, code)
    await mirror.scan()

    async def lock_items():
        sage.faults.failing_tables = ["CI_Item"]

    run_after_first_page("CI_Item", lock_items)
    status = await mirror.scan()

    assert await mirror.list_values(Item.id) == ["A", "B", "C", "D"]
    assert status.error_text == "SData reported ApplicationDiagnosis: CI_Item is locked."


async def test_the_next_success_clears_the_error(sage, mirror):
    sage.faults.is_down = True
    assert (await mirror.scan()).error_code == "erp_unavailable"

    sage.faults.is_down = False
    status = await mirror.refresh()

    assert (status.error_code, status.full_scan_requested_at) == (None, None)


async def test_an_order_stored_during_the_read_is_not_overwritten(
    company, mirror, run_after_first_page, store_order
):
    add_order(company, CustomerPONo="old")

    async def update_order():
        add_order(company, CustomerPONo="new")
        await store_order("0000001")

    run_after_first_page("SO_SalesOrderHeader", update_order)
    await mirror.scan()

    assert await mirror.list_values(Document.po) == ["new"]


async def test_an_order_stored_during_the_read_is_not_missing(
    sage, company, mirror, run_after_first_page, store_order
):
    async def create_order():
        add_order(company)
        await store_order("0000001")
        sage.operation_counts.clear()

    run_after_first_page("SO_SalesOrderHeader", create_order)
    await mirror.scan()

    assert await mirror.list_values(Document.number) == ["0000001"]
    assert sage.operation_counts["SO_SalesOrderHeader"] == 0


async def test_a_malformed_row_is_reported_and_kept_while_the_rest_changes(company, mirror):
    for code in ("TEA", "TEA-2", "TEA-3"):
        add_item(company, code)
    await mirror.scan()

    add_item(company, "TEA", StandardUnitPrice="NaN")
    add_item(company, "TEA-2", StandardUnitPrice=21)
    company.delete_rows("CI_Item", ItemCode="TEA-3")
    status = await mirror.scan()

    assert await mirror.list_values(Item.price_base) == [20, 21]
    assert status.warnings == [
        {
            "code": "invalid_row",
            "table": "CI_Item",
            "key": "TEA",
            "message": "StandardUnitPrice is out of range.",
        }
    ]


async def test_a_malformed_tier_keeps_all_tiers_of_its_rule(company, mirror):
    add_item(company)
    add_rule(company, 1, "O", (11, 8), (UNBOUNDED, 7), ItemCode="TEA")
    await mirror.scan()

    add_rule(company, 1, "O", (11, 9), (UNBOUNDED, "seven"), ItemCode="TEA")
    await mirror.scan()

    assert await mirror.list_values(PriceRule.value) == [8, 7]


async def test_a_malformed_receivable_keeps_the_stored_balance(company, mirror):
    add_customer(company)
    add_receivable(company)
    await mirror.scan()

    add_receivable(company, InvoiceDueDate="31/03/2027")
    await mirror.scan()

    assert await mirror.list_values(CustomerBalance.balance) == [100]
    assert await mirror.list_values(Document.balance) == [100]


async def test_a_warning_lasts_until_a_full_scan_finds_its_row_corrected(company, mirror):
    add_item(company, StandardUnitPrice="free", DateUpdated="2020-01-01")
    await mirror.scan()
    assert len((await mirror.refresh()).warnings) == 1

    add_item(company)

    assert (await mirror.scan()).warnings == []


async def test_a_missing_optional_table_does_not_stop_the_scan(sage, company, mirror):
    add_item(company)
    company.upsert_row("IM_ItemMemo", ItemCode="TEA", MemoCode="M")
    sage.faults.missing_tables = ["IM_ItemMemo"]

    status = await mirror.scan()

    assert [warning["table"] for warning in status.warnings] == ["IM_ItemMemo"]
    assert (await mirror.list_values(Item.id), await mirror.list_values(Memo.id)) == (["TEA"], [])


async def test_a_second_refresh_does_not_start_while_one_runs(sage, engine, mirror):
    async with open_refresh_session(engine):
        await mirror.scan()

    assert sage.operation_counts == {}


async def test_a_refresh_that_becomes_due_runs_during_the_full_scan(
    company, config, mirror, run_after_first_page
):
    await mirror.scan()

    async def create_order_and_end_interval():
        add_order(company)
        config.refresh_interval_seconds = 0

    # The scan reads stock after orders.
    run_after_first_page("IM_ItemWarehouse", create_order_and_end_interval)
    await mirror.scan()

    assert await mirror.list_values(Document.number) == ["0000001"]


async def test_refreshes_during_a_full_scan_leave_it_only_the_real_deletions(
    company, config, mirror
):
    for code in "AB":
        add_item(company, code, DateUpdated="2020-01-01")
    await mirror.scan()
    company.delete_rows("CI_Item", ItemCode="A")
    config.refresh_interval_seconds = 0

    await mirror.scan()

    assert await mirror.list_values(Item.id) == ["B"]
