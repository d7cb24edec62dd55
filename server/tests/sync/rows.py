"""Rows for any synced table, with a sample value in each column that a test does not name."""

import datetime
from decimal import Decimal
from types import NoneType
from typing import Annotated, Literal, get_args, get_origin

from orderlane.sync.revisions import allocate_revision, delete_rows, upsert_rows
from orderlane.sync.tables import SYNCED_TABLES

SCHEMAS = {table.model: table.schema for table in SYNCED_TABLES}
SAMPLE_VALUES = {
    str: "",
    int: 1,
    bool: False,
    Decimal: Decimal("1.50"),
    datetime.date: datetime.date(2027, 3, 12),
    list: [],
    dict: {},
}


def build_sample_value(annotation):
    origin, arguments = get_origin(annotation), get_args(annotation)
    if NoneType in arguments:
        return None
    if origin is Literal:
        return arguments[0]
    if origin is Annotated:
        return build_sample_value(arguments[0])
    return SAMPLE_VALUES[origin or annotation]


def build_row(model, row_id, **values):
    fields = SCHEMAS[model].model_fields
    sample_values = {
        name: build_sample_value(field.annotation)
        for name, field in fields.items()
        if field.is_required()
    }
    return SCHEMAS[model](**{**sample_values, "id": row_id, **values})


async def save_rows(session, model, row_ids, **values):
    rows = [build_row(model, row_id, **values) for row_id in row_ids]
    await upsert_rows(session, model, rows, await allocate_revision(session))
    await session.commit()


async def save_row(session, model, row_id, **values):
    await save_rows(session, model, [row_id], **values)


async def delete_row(session, model, row_id):
    await delete_rows(session, model, [row_id], await allocate_revision(session))
    await session.commit()


async def update_user(session, user, **values):
    user.revision = await allocate_revision(session)
    for name, value in values.items():
        setattr(user, name, value)
    await session.commit()
