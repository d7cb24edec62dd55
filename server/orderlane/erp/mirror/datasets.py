"""The refresh of one dataset: read, compare, confirm deletions, write."""

import asyncio
from contextlib import aclosing

from sqlalchemy import insert, select
from sqlalchemy.ext.asyncio import AsyncSession

from orderlane.erp.datasets import Dataset, InvalidRow, MirrorWarning, ReadRequest
from orderlane.erp.mirror.changes import (
    defer_unconfirmed_deletions,
    find_batch_end,
    find_changes,
    keep_invalid_rows,
    write_changes,
)
from orderlane.erp.mirror.staging import (
    INVALID_IDS,
    MISSING_IDS,
    copy_rows,
    get_changes_table,
    get_staged_table,
    reset_tables,
)
from orderlane.erp.mirror.status import limit_warnings
from orderlane.erp.mirror.targets import TARGETS
from orderlane.erp.reader import ErpReader
from orderlane.sync.models import SyncState
from orderlane.sync.revisions import allocate_revision

MAX_READ_COUNT = 3
ROWS_PER_REVISION = 5000


async def stage_dataset(
    session: AsyncSession, reader: ErpReader, dataset: Dataset, request: ReadRequest
) -> list[MirrorWarning]:
    models = {target.row_type: target.model for target in TARGETS[dataset]}
    await reset_tables(session, [INVALID_IDS, *map(get_staged_table, models.values())])
    await reset_tables(session, map(get_changes_table, models.values()))
    await session.commit()
    warnings: list[MirrorWarning] = []
    async with aclosing(reader.read_dataset(dataset, request)) as batches:
        async for batch in batches:
            invalid_rows = [row for row in batch if isinstance(row, InvalidRow)]
            table_warnings = [row for row in batch if isinstance(row, MirrorWarning)]
            warnings = limit_warnings(
                [*warnings, *table_warnings, *(row.warning for row in invalid_rows)]
            )
            if invalid_rows:
                invalid_ids = [
                    {"table_name": models[row.row_type].__tablename__, "id": row.row_id}
                    for row in invalid_rows
                ]
                await session.execute(insert(INVALID_IDS), invalid_ids)
            for row_type, model in models.items():
                if rows := [row for row in batch if isinstance(row, row_type)]:
                    await copy_rows(session, get_staged_table(model), rows)
            # Mapping is CPU-bound, and submissions share this event loop.
            await asyncio.sleep(0)
    return warnings


async def write_in_one_revision(
    session: AsyncSession, dataset: Dataset, base_revision: int
) -> None:
    revision = None
    for target in TARGETS[dataset]:
        if last_id := await find_batch_end(session, target.model, "", row_count=None):
            revision = revision or await allocate_revision(session)
            await write_changes(session, target.model, ("", last_id), revision, base_revision)
    await session.commit()


async def write_in_batches(session: AsyncSession, dataset: Dataset, base_revision: int) -> None:
    for target in TARGETS[dataset]:
        after_id = ""
        while last_id := await find_batch_end(session, target.model, after_id, ROWS_PER_REVISION):
            revision = await allocate_revision(session)
            await write_changes(session, target.model, (after_id, last_id), revision, base_revision)
            await session.commit()
            after_id = last_id


async def refresh_dataset(
    session: AsyncSession, reader: ErpReader, dataset: Dataset, request: ReadRequest
) -> list[MirrorWarning]:
    """Bring the tables of `dataset` up to date. Nothing is written before a read is complete.

    Paging can skip a row, so a missing row triggers another read, and only a row that two reads
    lack is deleted.
    """
    await reset_tables(session, [MISSING_IDS])
    for _ in range(MAX_READ_COUNT):
        base_revision = (await session.execute(select(SyncState.revision))).scalar_one()
        warnings = await stage_dataset(session, reader, dataset, request)
        unconfirmed_count = 0
        for target in TARGETS[dataset]:
            scope = target.incremental_scope if request.updated_since else target.full_scope
            await find_changes(session, target.model, scope, base_revision)
            await keep_invalid_rows(session, target.model)
            unconfirmed_count += await defer_unconfirmed_deletions(session, target.model)
        await session.commit()
        if not unconfirmed_count:
            break
    # An order leaves in the commit that adds its invoice to the balance, so it counts once.
    write = write_in_one_revision if dataset is Dataset.ACCOUNTS else write_in_batches
    await write(session, dataset, base_revision)
    return warnings
