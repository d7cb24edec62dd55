"""Applies a device's hotlist operations."""

from collections.abc import Sequence

from sqlalchemy.ext.asyncio import AsyncSession

from orderlane.hotlists.models import Hotlist
from orderlane.hotlists.schemas import HotlistChange
from orderlane.sync.revisions import allocate_revision
from orderlane.users.models import User


def update_hotlist(hotlist: Hotlist, change: HotlistChange) -> None:
    if change.operation == "rename" and change.name:
        hotlist.name = change.name
    elif change.operation == "delete":
        hotlist.is_deleted = True
    elif change.operation == "add" and change.member_id:
        hotlist.member_ids = list(dict.fromkeys([*hotlist.member_ids, change.member_id]))
    elif change.operation == "remove":
        hotlist.member_ids = [
            member_id for member_id in hotlist.member_ids if member_id != change.member_id
        ]


async def apply_hotlist_changes(
    session: AsyncSession, user: User, changes: Sequence[HotlistChange]
) -> None:
    """Apply `changes` in order; repeating them gives the same result. The caller commits.

    A change to a deleted list, or to another user's, has no effect. Each named list of `user`
    gets a new revision even so, which makes the next pull replace the device's copy.
    """
    if not changes:
        return
    revision = await allocate_revision(session)
    for change in changes:
        hotlist = await session.get(Hotlist, change.hotlist_id)
        if hotlist is None and change.operation == "create" and change.kind and change.name:
            hotlist = Hotlist(
                id=change.hotlist_id,
                owner_id=user.id,
                kind=change.kind,
                name=change.name,
                member_ids=[],
                is_deleted=False,
            )
            session.add(hotlist)
        if hotlist is not None and hotlist.owner_id == user.id:
            update_hotlist(hotlist, change)
            hotlist.revision = revision
            await session.flush()
