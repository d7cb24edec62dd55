"""Reads one table's part of a page. PostgreSQL builds the JSON, twice as fast as Pydantic."""

from collections.abc import Sequence
from typing import Any, NamedTuple

from sqlalchemy import ColumnElement, Numeric, Text, cast, func, select
from sqlalchemy.dialects.postgresql import aggregate_order_by

from orderlane.sync.snapshot import Snapshot
from orderlane.sync.tables import SyncedTable


class TablePage(NamedTuple):
    """`rows_json` is an array of arrays, or None without live rows. `row_count` has tombstones."""

    rows_json: str | None
    deleted_ids: Sequence[str] | None
    row_count: int
    last_revision: int
    last_row_id: str


def convert_to_wire_value(column: ColumnElement[Any]) -> ColumnElement[Any]:
    return cast(column, Text) if isinstance(column.type, Numeric) else column


async def read_table_page(snapshot: Snapshot, table: SyncedTable, limit: int) -> TablePage | None:
    """Return up to `limit` rows after the table's position, or None when there are none."""
    if not snapshot.has_changes(table):
        return None
    model = table.model
    rows = select(model.__table__).where(*snapshot.build_conditions(table))
    page = rows.order_by(model.revision, model.id).limit(limit).subquery("page").c
    wire_row = func.json_build_array(
        *(convert_to_wire_value(page[name]) for name in table.schema.model_fields)
    )
    ordered_ids = func.array_agg(aggregate_order_by(page.id, page.revision, page.id))
    result = await snapshot.session.execute(
        select(
            cast(func.json_agg(wire_row).filter(~page.is_deleted), Text),
            func.array_agg(page.id).filter(page.is_deleted),
            func.count(),
            func.max(page.revision),
            ordered_ids[func.count()],
        )
    )
    table_page = TablePage(*result.one())
    return table_page if table_page.row_count else None
