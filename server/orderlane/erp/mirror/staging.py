"""Temporary tables in which PostgreSQL compares a read with the mirror."""

from collections.abc import Iterable, Sequence
from functools import cache
from typing import Any

import psycopg
import sqlalchemy as sa
from psycopg import sql
from psycopg.types.json import Jsonb
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.schema import CreateTable

from orderlane.schemas import ApiModel
from orderlane.sync.models import SyncedModel

METADATA = sa.MetaData()


def define_temporary_table(name: str, *columns: sa.Column[Any]) -> sa.Table:
    return sa.Table(name, METADATA, *columns, prefixes=["TEMPORARY"])


def define_id_table(name: str) -> sa.Table:
    return define_temporary_table(
        name, sa.Column("table_name", sa.Text), sa.Column("id", sa.Text(collation="C"))
    )


# The ids, or id prefixes, of rows whose ERP row is malformed.
INVALID_IDS = define_id_table("mirror_invalid_ids")
# The ids that an earlier read of the same refresh lacked.
MISSING_IDS = define_id_table("mirror_missing_ids")


@cache
def get_staged_table(model: type[SyncedModel]) -> sa.Table:
    """Return the table for the rows of the current read."""
    columns = [
        sa.Column(column.name, column.type)
        for column in model.__table__.columns
        if column.name not in ("revision", "is_deleted")
    ]
    return define_temporary_table(f"mirror_staged_{model.__tablename__}", *columns)


@cache
def get_changes_table(model: type[SyncedModel]) -> sa.Table:
    """Return the table for the rows to write, tombstones included."""
    columns = [
        sa.Column(column.name, column.type, primary_key=column.name == "id")
        for column in get_staged_table(model).columns
    ]
    is_deleted = sa.Column("is_deleted", sa.Boolean)
    return define_temporary_table(f"mirror_changes_{model.__tablename__}", *columns, is_deleted)


async def reset_tables(session: AsyncSession, tables: Iterable[sa.Table]) -> None:
    for table in tables:
        await session.execute(sa.text(f"DROP TABLE IF EXISTS pg_temp.{table.name}"))
        await session.execute(CreateTable(table))


async def copy_rows(session: AsyncSession, table: sa.Table, rows: Sequence[ApiModel]) -> None:
    fields = type(rows[0]).model_fields
    json_names = {column.name for column in table.columns if isinstance(column.type, JSONB)}
    statement = sql.SQL("COPY {} ({}) FROM STDIN").format(
        sql.Identifier(table.name), sql.SQL(", ").join(map(sql.Identifier, fields))
    )
    connection = (await (await session.connection()).get_raw_connection()).driver_connection
    assert isinstance(connection, psycopg.AsyncConnection)
    async with connection.cursor() as cursor, cursor.copy(statement) as copy:
        for row in rows:
            values = vars(row)
            if json_names:
                wire_values = row.model_dump(mode="json", by_alias=True, include=json_names)
                values = values | {name: Jsonb(wire_values[name]) for name in json_names}
            await copy.write_row([values[name] for name in fields])
