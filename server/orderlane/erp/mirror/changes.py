"""The difference between the staged rows and a mirrored table, found and written in SQL.

`base_revision` is the revision at which the read began. A row with a later one was written by the
submission worker from newer data, and is left alone.
"""

import sqlalchemy as sa
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from orderlane.erp.mirror.staging import (
    INVALID_IDS,
    MISSING_IDS,
    get_changes_table,
    get_staged_table,
)
from orderlane.sync.models import SyncedModel

Model = type[SyncedModel]


async def find_changes(
    session: AsyncSession, model: Model, scope: sa.ColumnElement[bool], base_revision: int
) -> None:
    """Fill the changes table with new and changed rows, and tombstones for those in `scope`."""
    staged, changes = get_staged_table(model), get_changes_table(model)
    stored_columns = [model.__table__.c[name] for name in staged.c.keys()]  # noqa: SIM118
    is_current = sa.exists().where(
        model.id == staged.c.id,
        (model.revision > base_revision)
        | (
            ~model.is_deleted
            & sa.tuple_(*stored_columns).is_not_distinct_from(sa.tuple_(*staged.c))
        ),
    )
    changed_rows = sa.select(*staged.c, sa.false()).where(~is_current)
    missing_rows = sa.select(*stored_columns, sa.true()).where(
        scope,
        ~model.is_deleted,
        model.revision <= base_revision,
        ~sa.exists().where(staged.c.id == model.id),
    )
    await session.execute(sa.text(f"ANALYZE {staged.name}"))
    for rows in (changed_rows, missing_rows):
        await session.execute(
            insert(changes).from_select(list(changes.c), rows).on_conflict_do_nothing()
        )


async def keep_invalid_rows(session: AsyncSession, model: Model) -> None:
    """Withdraw the tombstones of rows that the read lacks because they are malformed."""
    changes = get_changes_table(model)
    # The range lets the primary key find each prefix: ";" is the character after ":".
    await session.execute(
        sa.delete(changes).where(
            changes.c.is_deleted,
            INVALID_IDS.c.table_name == model.__tablename__,
            changes.c.id.between(INVALID_IDS.c.id, INVALID_IDS.c.id + ";"),
            sa.func.starts_with(changes.c.id + ":", INVALID_IDS.c.id + ":"),
        )
    )


async def defer_unconfirmed_deletions(session: AsyncSession, model: Model) -> int:
    """Withdraw the tombstones of rows that are missing for the first time, and count them."""
    changes = get_changes_table(model)
    was_missing = sa.exists().where(
        MISSING_IDS.c.table_name == model.__tablename__, MISSING_IDS.c.id == changes.c.id
    )
    withdrawn = (
        sa.delete(changes).where(changes.c.is_deleted, ~was_missing).returning(changes.c.id).cte()
    )
    recorded = (
        sa.insert(MISSING_IDS)
        .from_select(list(MISSING_IDS.c), sa.select(sa.literal(model.__tablename__), withdrawn))
        .returning(MISSING_IDS.c.id)
        .cte()
    )
    result = await session.execute(sa.select(sa.func.count()).select_from(recorded))
    return result.scalar_one()


async def find_batch_end(
    session: AsyncSession, model: Model, after_id: str, row_count: int | None
) -> str | None:
    """Return the last id of the next `row_count` changes, or None when none remain."""
    changes = get_changes_table(model)
    batch = (
        sa.select(changes.c.id)
        .where(changes.c.id > after_id)
        .order_by(changes.c.id)
        .limit(row_count)
    ).subquery()
    last_id: str | None = await session.scalar(sa.select(sa.func.max(batch.c.id)))
    return last_id


async def write_changes(
    session: AsyncSession,
    model: Model,
    id_range: tuple[str, str],
    revision: int,
    base_revision: int,
) -> None:
    """Write, in key order, the changes after the first id of `id_range` up to its second."""
    changes = get_changes_table(model)
    names = [*changes.c.keys(), "revision"]
    rows = (
        sa.select(changes, sa.literal(revision))
        .where(changes.c.id > id_range[0], changes.c.id <= id_range[1])
        .order_by(changes.c.id)
    )
    statement = insert(model).from_select(names, rows)
    await session.execute(
        statement.on_conflict_do_update(
            index_elements=[model.id],
            set_={name: statement.excluded[name] for name in names},
            where=model.revision <= base_revision,
        )
    )
