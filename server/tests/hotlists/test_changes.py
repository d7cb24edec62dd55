import pytest

from orderlane.hotlists.models import Hotlist
from orderlane.hotlists.schemas import HotlistChange
from orderlane.hotlists.service import apply_hotlist_changes
from tests.accounts import create_user


def build_change(operation, name=None, member_id=None):
    return HotlistChange(
        hotlist_id="H", operation=operation, kind="item", name=name, member_id=member_id
    )


CHANGES = [
    build_change("create", name="Coffee"),
    build_change("add", member_id="A"),
    build_change("add", member_id="B"),
    build_change("remove", member_id="A"),
    build_change("rename", name="Tea"),
]


async def apply_and_load(session, user, changes):
    await apply_hotlist_changes(session, user, changes)
    await session.commit()
    return await session.get(Hotlist, "H", populate_existing=True)


@pytest.mark.parametrize("push_count", [1, 2])
async def test_changes_apply_in_order_however_often_they_are_pushed(session, push_count):
    user = await create_user(session)

    for _ in range(push_count):
        hotlist = await apply_and_load(session, user, CHANGES)

    assert (hotlist.name, hotlist.member_ids) == ("Tea", ["B"])


async def test_a_repeated_create_does_not_restore_a_deleted_list(session):
    user = await create_user(session)
    await apply_and_load(session, user, [*CHANGES, build_change("delete")])

    assert (await apply_and_load(session, user, CHANGES)).is_deleted


async def test_a_change_to_another_users_list_has_no_effect(session):
    await apply_and_load(session, await create_user(session), CHANGES)
    other_user = await create_user(session, "admin")

    assert not (await apply_and_load(session, other_user, [build_change("delete")])).is_deleted


async def test_a_change_to_an_unknown_list_has_no_effect(session):
    user = await create_user(session)

    assert await apply_and_load(session, user, [build_change("add", member_id="A")]) is None
