"""Hashes of a user's access scope. A table whose hash changes is sent again."""

from hashlib import blake2b
from uuid import UUID

from sqlalchemy import ScalarSelect, SelectBase, func, literal, select
from sqlalchemy.dialects.postgresql import aggregate_order_by
from sqlalchemy.ext.asyncio import AsyncSession

from orderlane.sync.filters import IdSet
from orderlane.sync.tables import SYNCED_TABLES
from orderlane.users import access
from orderlane.users.models import User

SCOPE_HASH_BYTES = 8


def list_restricted_id_sets(user: User) -> dict[IdSet, SelectBase]:
    id_sets: dict[IdSet, SelectBase] = {}
    if not access.has_all_customers(user):
        id_sets["customers"] = access.select_customer_ids(user)
        id_sets["bill_tos"] = access.select_bill_to_ids(user)
        id_sets["price_levels"] = access.select_price_levels(user)
    if not access.has_permission(user, "view_all_items"):
        id_sets["items"] = access.select_item_codes(user)
    return id_sets


def select_digest(ids: SelectBase) -> ScalarSelect[str]:
    row_id = ids.subquery().c[0].collate("C")
    joined_ids = func.string_agg(row_id.distinct(), aggregate_order_by(literal("\n"), row_id))
    return select(func.md5(func.coalesce(joined_ids, ""))).scalar_subquery()


async def load_id_set_digests(session: AsyncSession, user: User) -> dict[IdSet, str]:
    id_sets = list_restricted_id_sets(user)
    if not id_sets:
        return {}
    result = await session.execute(select(*map(select_digest, id_sets.values())))
    return dict(zip(id_sets, result.one(), strict=True))


async def load_scope_hashes(session: AsyncSession, user: User, database_id: UUID) -> dict[str, str]:
    """Return the scope hash of each synced table, by table name."""
    digests = await load_id_set_digests(session, user)
    scope_hashes = {}
    for table in SYNCED_TABLES:
        parts = [str(database_id), user.id, *table.field_names]
        if table.filters:
            parts += sorted(user.permissions)
        for row_filter in table.filters:
            parts += [digests.get(id_set, "unrestricted") for id_set in row_filter.id_sets]
        scope_hash = blake2b(" ".join(parts).encode(), digest_size=SCOPE_HASH_BYTES)
        scope_hashes[table.name] = scope_hash.hexdigest()
    return scope_hashes
