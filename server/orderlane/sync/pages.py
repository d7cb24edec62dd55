"""Reads one table's part of a page. PostgreSQL builds the JSON, twice as fast as Pydantic."""

from typing import Any, NamedTuple

from pydantic.alias_generators import to_camel
from sqlalchemy import ColumnElement, Numeric, Text, cast, func, select

from orderlane.sync.snapshot import Snapshot
from orderlane.sync.tables import SyncedTable


class TablePage(NamedTuple):
    """`row_count` includes tombstones. `rows_json` is None when there is no live row."""

    rows_json: str | None
    deleted_ids: list[str] | None
    row_count: int
    last_revision: int
    last_row_id: str


def convert_to_wire_column(column: ColumnElement[Any], name: str) -> ColumnElement[Any]:
    value = cast(column, Text) if isinstance(column.type, Numeric) else column
    return value.label(to_camel(name))


async def read_table_page(snapshot: Snapshot, table: SyncedTable, limit: int) -> TablePage | None:
    """Return up to `limit` rows after the table's position, or None when there are none."""
    if not snapshot.has_changes(table):
        return None
    model, field_names = table.model, table.schema.model_fields
    column_names = dict.fromkeys([*field_names, "revision", "is_deleted"])
    page = (
        select(*(model.__table__.c[name] for name in column_names))
        .where(*snapshot.build_conditions(table))
        .order_by(model.revision, model.id)
        .limit(limit)
        .cte("page")
    )
    live_rows = (
        select(*(convert_to_wire_column(page.c[name], name) for name in field_names))
        .where(~page.c.is_deleted)
        .subquery("live_rows")
    )
    last_row = (
        select(page.c.revision, page.c.id)
        .order_by(page.c.revision.desc(), page.c.id.desc())
        .limit(1)
        .subquery("last_row")
    )
    result = await snapshot.session.execute(
        select(
            select(cast(func.json_agg(live_rows.table_valued()), Text)).scalar_subquery(),
            select(func.array_agg(page.c.id)).where(page.c.is_deleted).scalar_subquery(),
            select(func.count()).select_from(page).scalar_subquery(),
            last_row.c.revision,
            last_row.c.id,
        )
    )
    row = result.one_or_none()
    return TablePage(*row) if row else None
