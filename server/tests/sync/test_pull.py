import asyncio
from decimal import Decimal

import pytest
from sqlalchemy import text, update

from orderlane.customers.models import Customer
from orderlane.documents.models import Document
from orderlane.items.models import Item, PriceRule
from orderlane.reference.models import Warehouse
from orderlane.sync.reset import reset_sync
from orderlane.sync.revisions import allocate_revision
from orderlane.sync.schemas import PullResponse
from orderlane.sync.tables import SYNCED_TABLES
from tests.accounts import create_auth_headers
from tests.sync.rows import build_row, delete_row, save_row, save_rows


def build_private_values(table, user):
    """Return the required columns of `table` that its pulled schema omits."""
    return {
        "submissions": {"user_id": user.id, "payload": {}},
        "cardPayments": {"user_id": user.id},
    }.get(table.name, {})


async def test_the_page_of_every_table_matches_its_schema(session, create_device):
    device = await create_device("admin")
    for table in SYNCED_TABLES[1:]:
        values = build_row(table.model, "A", owner_id=device.user.id).model_dump()
        values |= build_private_values(table, device.user)
        session.add(table.model(**values | {"revision": await allocate_revision(session)}))
    await session.commit()

    page = await device.pull_page()

    assert len(page["changes"]) == 25
    assert page == PullResponse.model_validate(page).model_dump(mode="json", by_alias=True)


async def test_a_compact_page_has_its_rows_as_arrays(session, client, create_device):
    await save_row(session, Warehouse, "000", name='Main "A"')
    device = await create_device()

    response = await client.get("/sync/pull", params={"compact": True}, headers=device.headers)

    page = response.json()
    assert page["changes"] == {}
    assert page["fieldNames"]["warehouses"] == ["id", "name"]
    assert page["compactChanges"]["warehouses"] == [["000", 'Main "A"']]


async def test_a_decimal_arrives_as_an_exact_string(session, create_device):
    await save_row(session, Item, "A", price_base=Decimal("0.000001"))
    device = await create_device()

    await device.pull_all_pages()

    assert device.rows["items"]["A"]["priceBase"] == "0.000001"


async def test_a_second_pull_brings_only_the_changed_row(session, create_device):
    await save_rows(session, Item, ["A", "B"])
    device = await create_device()
    await device.pull_all_pages()
    await save_row(session, Item, "B", description="Changed")

    page = await device.pull_page()

    assert {table: [row["id"] for row in rows] for table, rows in page["changes"].items()} == {
        "items": ["B"]
    }
    assert page["startedResets"] == []


async def test_field_scenario_6_one_revision_of_12000_items_crosses_pages(session, create_device):
    device = await create_device()
    await save_rows(session, Item, [f"I{number}" for number in range(12_000)])
    await device.pull_all_pages()
    revision = await allocate_revision(session)
    await session.execute(update(Item).values(description="Changed", revision=revision))
    await session.commit()

    pages = [await device.pull_page() for _ in range(3)]

    assert [(page["hasMore"], page["remainingCount"]) for page in pages] == [
        (True, 7000),
        (True, 2000),
        (False, 0),
    ]
    assert [row["description"] for row in device.rows["items"].values()] == ["Changed"] * 12_000


async def test_field_scenario_7_a_deleted_rule_and_a_completed_order_leave(session, create_device):
    await save_row(session, PriceRule, "R")
    await save_row(session, Document, "D")
    device = await create_device()
    await device.pull_all_pages()
    await delete_row(session, PriceRule, "R")
    await delete_row(session, Document, "D")

    page = await device.pull_page()

    assert page["deletions"] == [
        {"table": "priceRules", "ids": ["R"]},
        {"table": "documents", "ids": ["D"]},
    ]


async def test_a_page_holds_at_most_1000_documents(session, create_device):
    device = await create_device()
    await device.pull_all_pages()
    await save_rows(session, Document, [f"D{number}" for number in range(2500)])

    pages = [await device.pull_page() for _ in range(3)]

    assert [(len(page["changes"]["documents"]), page["remainingCount"]) for page in pages] == [
        (1000, 1500),
        (1000, 500),
        (500, 0),
    ]


async def test_a_first_pull_skips_tombstones(session, create_device):
    await save_row(session, Item, "A")
    await delete_row(session, Item, "A")
    device = await create_device()

    assert (await device.pull_page())["deletions"] == []


async def test_a_row_deleted_between_pages_of_a_first_pull_leaves(session, settings, create_device):
    settings.pull_page_size = 2
    await save_rows(session, Item, ["A", "B", "C"])
    device = await create_device()
    await device.pull_page()

    await delete_row(session, Item, "A")
    await device.pull_all_pages()

    assert device.list_ids("items") == ["B", "C"]


async def test_concurrent_writers_lose_no_row(session_factory, settings, create_device):
    settings.pull_page_size = 7
    device = await create_device()

    async def write_items(writer_number):
        async with session_factory() as session:
            for number in range(15):
                await save_rows(session, Item, [f"{number}-{writer_number}-{end}" for end in "ab"])

    writers = asyncio.gather(*map(write_items, range(6)))
    while not writers.done():
        await device.pull_page()
    await writers
    await device.pull_all_pages()

    assert len(device.rows["items"]) == 180


async def test_the_transactions_scope_leaves_other_tables_pending(session, create_device):
    device = await create_device()
    await device.pull_all_pages()
    await save_rows(session, Customer, ["C100", "C200"])
    await save_row(session, Document, "D")

    quick_page = await device.pull_page("transactions")
    full_page = await device.pull_page()

    assert (list(quick_page["changes"]), quick_page["pendingCount"]) == (["documents"], 2)
    assert (list(full_page["changes"]), full_page["pendingCount"]) == (["customers"], 0)


async def test_documents_have_a_revision_only_when_complete(session, settings, create_device):
    settings.pull_page_size = 2
    device = await create_device()
    await save_rows(session, Document, ["A", "B", "C"])

    pages = [await device.pull_page("transactions") for _ in range(2)]

    assert [page["documentsRevision"] for page in pages] == [None, 2]


async def test_reset_sync_resends_every_table(session, settings, create_device):
    device = await create_device()
    await device.pull_all_pages()
    await reset_sync(session)
    device.headers = await create_auth_headers(session, settings, device.user)

    assert len((await device.pull_page())["startedResets"]) == 25


async def test_a_cursor_ahead_of_the_server_removes_rows_lost_in_a_restore(session, create_device):
    device = await create_device()
    await save_row(session, Item, "A")
    await device.pull_all_pages()
    await session.execute(text("DELETE FROM items; UPDATE sync_state SET revision = 1"))
    await session.commit()

    await device.pull_all_pages()

    assert device.list_ids("items") == []


@pytest.mark.parametrize("since", ["2027-03-12T10:00:00Z", "W10=", "é"])
async def test_an_invalid_cursor_is_refused(client, create_device, since):
    device = await create_device()

    response = await client.get("/sync/pull", params={"since": since}, headers=device.headers)

    assert (response.status_code, response.json()["params"]) == (422, {"field": "since"})
