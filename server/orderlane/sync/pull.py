"""Builds one page of a pull."""

from collections.abc import Sequence
from dataclasses import dataclass, field
from typing import NamedTuple

from pydantic_core import from_json, to_json
from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from orderlane.erp.models import MirrorStatus
from orderlane.sync.cursor import Cursor, TablePosition, encode_cursor
from orderlane.sync.pages import read_table_page
from orderlane.sync.schemas import PullMetadata, PullScope, TableDeletions
from orderlane.sync.snapshot import Snapshot, open_snapshot
from orderlane.sync.tables import DOCUMENTS, SYNCED_TABLES, TRANSACTION_TABLES, SyncedTable


@dataclass
class Page:
    row_count: int = 0
    is_full: bool = False
    rows_json: dict[str, str] = field(default_factory=dict)
    field_names: dict[str, list[str]] = field(default_factory=dict)
    deletions: list[TableDeletions] = field(default_factory=list)
    started_resets: list[str] = field(default_factory=list)
    finished_resets: list[str] = field(default_factory=list)


class SerializedPage(NamedTuple):
    """`body` is the JSON of the compact `PullResponse`."""

    metadata: PullMetadata
    body: bytes


async def fill_page(snapshot: Snapshot, tables: Sequence[SyncedTable], page_size: int) -> Page:
    """Read `tables` in order until the page is full, and advance `snapshot.positions`."""
    page = Page()
    for table in tables:
        position = snapshot.get_position(table)
        if table.name not in snapshot.positions:
            page.started_resets.append(table.name)
        limit = min(page_size - page.row_count, table.max_page_row_count)
        if table_page := await read_table_page(snapshot, table, limit):
            page.row_count += table_page.row_count
            if table_page.rows_json:
                page.rows_json[table.name] = table_page.rows_json
                page.field_names[table.name] = table.field_names
            if table_page.deleted_ids:
                page.deletions.append(
                    TableDeletions(table=table.name, ids=list(table_page.deleted_ids))
                )
            if table_page.row_count == limit:
                page.is_full = True
                snapshot.positions[table.name] = position._replace(
                    revision=table_page.last_revision, row_id=table_page.last_row_id
                )
                break
        if position.reset_revision is not None:
            page.finished_resets.append(table.name)
        snapshot.positions[table.name] = TablePosition(
            position.scope_hash, snapshot.revision, None, None
        )
    return page


def get_documents_revision(snapshot: Snapshot) -> int | None:
    position = snapshot.get_position(DOCUMENTS)
    is_complete = position.row_id is None and position.reset_revision is None
    return position.revision if is_complete else None


def serialize_response(metadata: PullMetadata, rows_json: dict[str, str]) -> str:
    """Return a compact `PullResponse` without parsing the JSON that PostgreSQL built."""
    changes = ",".join(f'"{name}":{rows}' for name, rows in rows_json.items())
    metadata_members = metadata.model_dump_json(by_alias=True).removeprefix("{")
    return f'{{"changes":{{}},"compactChanges":{{{changes}}},{metadata_members}'


def expand_rows(compact_body: bytes) -> bytes:
    """Return the `PullResponse` that has the rows of `compact_body` as objects, in `changes`."""
    response = from_json(compact_body)
    changes = {
        table: [dict(zip(response["fieldNames"][table], row, strict=True)) for row in rows]
        for table, rows in response["compactChanges"].items()
    }
    return to_json(response | {"changes": changes, "compactChanges": {}})


async def pull_page(
    session: AsyncSession, user_id: str, cursor: Cursor, scope: PullScope, page_size: int
) -> SerializedPage:
    """Return the page that follows `cursor`."""
    snapshot = await open_snapshot(session, user_id, cursor)
    tables = TRANSACTION_TABLES if scope == "transactions" else SYNCED_TABLES
    page = await fill_page(snapshot, tables, page_size)
    has_more = page.is_full
    remaining_count = cursor.remaining_count - page.row_count if has_more else 0
    if has_more and remaining_count <= 0:
        remaining_count = await snapshot.count_changes(tables)
    metadata = PullMetadata(
        cursor=encode_cursor(Cursor(positions=snapshot.positions, remaining_count=remaining_count)),
        has_more=has_more,
        remaining_count=remaining_count,
        pending_count=0 if has_more else await snapshot.count_changes(SYNCED_TABLES),
        field_names=page.field_names,
        deletions=page.deletions,
        started_resets=page.started_resets,
        finished_resets=page.finished_resets,
        documents_revision=get_documents_revision(snapshot),
        erp_refreshed_at=await session.scalar(select(MirrorStatus.last_refresh_at)),
    )
    # Unlike a rollback, a commit keeps psycopg's prepared statements.
    await session.commit()
    return SerializedPage(metadata, serialize_response(metadata, page.rows_json).encode())
