"""Reads one table's part of a page. PostgreSQL builds the JSON, twice as fast as Pydantic."""

from collections.abc import Sequence
from functools import cache
from typing import Any, NamedTuple

from pydantic.alias_generators import to_camel
from sqlalchemy import ColumnElement, Numeric, Select, Text, cast, func, select, true
from sqlalchemy.dialects.postgresql import aggregate_order_by

from orderlane.schemas import ApiModel
from orderlane.sync.models import SyncedModel
from orderlane.sync.snapshot import Snapshot
from orderlane.sync.tables import SyncedTable


class TablePage(NamedTuple):
    """`row_count` includes tombstones. `rows_json` is None when there is no live row."""

    rows_json: str | None
    deleted_ids: Sequence[str] | None
    row_count: int
    last_revision: int
    last_row_id: str


def convert_to_wire_column(column: ColumnElement[Any], name: str) -> ColumnElement[Any]:
    value = cast(column, Text) if isinstance(column.type, Numeric) else column
    return value.label(to_camel(name))


@cache
def select_wire_rows(
    model: type[SyncedModel], schema: type[ApiModel]
) -> Select[Any, int, str, bool]:
    """Select the rows of `model` in cursor order, with the fields of `schema` as one record."""
    columns = (
        convert_to_wire_column(model.__table__.c[name], name) for name in schema.model_fields
    )
    wire_row = select(*columns).correlate(model).lateral("wire_row")
    return (
        select(wire_row.table_valued().label("fields"), model.revision, model.id, model.is_deleted)
        .select_from(model)
        .join(wire_row, true())
        .order_by(model.revision, model.id)
    )


async def read_table_page(snapshot: Snapshot, table: SyncedTable, limit: int) -> TablePage | None:
    """Return up to `limit` rows after the table's position, or None when there are none."""
    if not snapshot.has_changes(table):
        return None
    rows = select_wire_rows(table.model, table.schema).where(*snapshot.build_conditions(table))
    page = rows.limit(limit).subquery("page").c
    descending_ids = func.array_agg(
        aggregate_order_by(page.id, page.revision.desc(), page.id.desc())
    )
    result = await snapshot.session.execute(
        select(
            cast(func.array_to_json(func.array_agg(page.fields).filter(~page.is_deleted)), Text),
            func.array_agg(page.id).filter(page.is_deleted),
            func.count(),
            func.max(page.revision),
            descending_ids[1],
        )
    )
    table_page = TablePage(*result.one())
    return table_page if table_page.row_count else None
