import asyncio

import pytest

from orderlane.items.models import Item
from tests.sync.rows import save_row, save_rows, update_user


@pytest.fixture
async def device(app, session, settings, create_device):
    """A device that has the first of four pages of items, with the second one read ahead."""
    device = await create_device()
    await device.pull_all_pages()
    await save_rows(session, Item, list("ABCDEFG"), description="Old")
    settings.pull_page_size = 2
    await device.pull_page()
    [task] = app.state.read_ahead_cache.tasks.values()
    await asyncio.wait([task])
    return device


async def test_the_page_that_was_read_ahead_is_sent(session, device):
    await save_row(session, Item, "C", description="New")

    page = await device.pull_page()

    assert [row["id"] for row in page["changes"]["items"]] == ["C", "D"]


async def test_a_row_changed_after_its_page_was_read_ahead_follows(session, device):
    await save_row(session, Item, "C", description="New")

    await device.pull_all_pages()

    assert device.rows["items"]["C"]["description"] == "New"


async def test_a_page_read_ahead_is_not_sent_after_the_access_changes(session, device):
    await update_user(session, device.user, permissions=[])

    page = await device.pull_page()

    assert "items" not in page["changes"]


async def test_a_page_read_ahead_is_not_sent_to_another_user(device, create_device):
    portal_device = await create_device("portal", allowed_customer_ids=[])
    portal_device.cursor = device.cursor

    page = await portal_device.pull_page()

    assert "items" not in page["changes"]
