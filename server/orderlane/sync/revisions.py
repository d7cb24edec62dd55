"""Writes to synced tables."""

from collections.abc import Sequence

from sqlalchemy import func, select, tuple_, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.ext.asyncio import AsyncSession

from orderlane.database import JsonObject
from orderlane.schemas import ApiModel
from orderlane.sync.models import SyncedModel, SyncState

REVISION_CHANNEL = "orderlane_revision"


async def notify_listeners(session: AsyncSession, submission_id: str = "") -> None:
    """On commit, wake every socket and worker, and the push that waits for `submission_id`."""
    await session.execute(select(func.pg_notify(REVISION_CHANNEL, submission_id)))


async def allocate_revision(session: AsyncSession, submission_id: str = "") -> int:
    """Increment the revision and lock its row until `session` commits.

    Call this before writing or locking a synced row, and commit without an ERP call in between:
    every other writer waits for that commit, which is what makes revisions commit in order.
    The commit notifies listeners, with `submission_id` when the revision answers a submission.
    """
    with session.no_autoflush:
        result = await session.execute(
            update(SyncState).values(revision=SyncState.revision + 1).returning(SyncState.revision)
        )
        await notify_listeners(session, submission_id)
    return result.scalar_one()


def build_column_values(row: ApiModel) -> JsonObject:
    """Return `row` by column name, with nested values in their wire format for JSONB columns."""
    wire_values = row.model_dump(mode="json", by_alias=True).values()
    return {
        name: wire_value if isinstance(wire_value, list | dict) else value
        for (name, value), wire_value in zip(row, wire_values, strict=True)
    }


async def upsert_rows(
    session: AsyncSession, model: type[SyncedModel], rows: Sequence[ApiModel], revision: int
) -> None:
    """Insert or update `rows`. An unchanged row keeps its revision."""
    if not rows:
        return
    names = [*type(rows[0]).model_fields, "is_deleted"]
    statement = insert(model)
    stored_values = tuple_(*(model.__table__.c[name] for name in names))
    new_values = tuple_(*(statement.excluded[name] for name in names))
    await session.execute(
        statement.on_conflict_do_update(
            index_elements=[model.id],
            set_={name: statement.excluded[name] for name in [*names, "revision"]},
            where=stored_values.is_distinct_from(new_values),
        ),
        [{**build_column_values(row), "revision": revision, "is_deleted": False} for row in rows],
    )


async def delete_rows(
    session: AsyncSession, model: type[SyncedModel], row_ids: Sequence[str], revision: int
) -> None:
    await session.execute(
        update(model)
        .where(model.id.in_(row_ids), ~model.is_deleted)
        .values(is_deleted=True, revision=revision)
    )
