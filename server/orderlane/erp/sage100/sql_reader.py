"""The TableReader for the SQL database of Sage 100 Premium. It issues only SELECT statements."""

import asyncio
import operator
from collections.abc import AsyncGenerator, AsyncIterator, Generator, Sequence
from concurrent.futures import Executor, ThreadPoolExecutor
from contextlib import asynccontextmanager
from dataclasses import dataclass

import sqlalchemy as sa
from sqlalchemy.exc import DBAPIError, SQLAlchemyError

from orderlane.erp.connection import ErpConfig
from orderlane.erp.errors import ErpUnavailableError
from orderlane.erp.sage100.record import Record
from orderlane.erp.sage100.table_reader import Comparison, Condition, MissingTableError

PAGE_SIZE = 2000
# PostgreSQL serves a replica of the Sage tables, and the tests.
SUPPORTED_BACKENDS = ("mssql", "postgresql")
# In seconds. By default pymssql waits for a blocked query without limit.
DRIVER_TIMEOUTS = {"pymssql": {"login_timeout": 10, "timeout": 120}}


def build_clause(condition: Condition) -> sa.ColumnElement[bool]:
    column: sa.ColumnClause[object] = sa.column(condition.column)
    if isinstance(condition, Comparison):
        clause: sa.ColumnElement[bool] = getattr(operator, condition.operator)(
            column, condition.value
        )
        return clause
    return column.in_(condition.values)


def build_record(columns: Sequence[str], values: Sequence[object]) -> Record:
    # SQL Server text can hold NUL, which PostgreSQL text cannot.
    return Record(
        (column, text)
        for column, value in zip(columns, values, strict=True)
        if value is not None and (text := str(value).replace("\0", "").strip())
    )


@dataclass
class SqlTableReader:
    engine: sa.Engine
    company_code: str
    executor: Executor

    async def read_pages(
        self, table: str, *conditions: Condition
    ) -> AsyncGenerator[list[Record], None]:
        pages = self.fetch_pages(table, conditions)
        loop = asyncio.get_running_loop()
        try:
            while page := await loop.run_in_executor(self.executor, lambda: next(pages, None)):
                yield page
        except SQLAlchemyError as error:
            cause = error.orig if isinstance(error, DBAPIError) else error
            raise ErpUnavailableError(f"The SQL read of {table} failed: {cause}") from error
        finally:
            self.executor.submit(pages.close)

    def fetch_pages(
        self, table: str, conditions: Sequence[Condition]
    ) -> Generator[list[Record], None, None]:
        database = "MAS_SYSTEM" if table.startswith("SY_") else f"MAS_{self.company_code}"
        schema = f"{database}.dbo"
        statement = (
            sa.select(sa.text("*"))
            .select_from(sa.table(table, schema=schema))
            .where(*map(build_clause, conditions))
        )
        with self.engine.connect() as connection:
            if not sa.inspect(connection).has_table(table, schema):
                raise MissingTableError(table)
            with connection.execution_options(yield_per=PAGE_SIZE).execute(statement) as result:
                columns = list(result.keys())
                for rows in result.partitions():
                    yield [build_record(columns, row) for row in rows]


def create_engine(sql_url: str) -> sa.Engine:
    try:
        url = sa.make_url(sql_url)
        if url.get_backend_name() not in SUPPORTED_BACKENDS:
            raise ErpUnavailableError("sqlUrl must start with mssql+pymssql://.")
        connect_args = DRIVER_TIMEOUTS.get(url.get_driver_name(), {})
        return sa.create_engine(url, hide_parameters=True, connect_args=connect_args)
    except ImportError as error:
        raise ErpUnavailableError(f"The SQL driver {error.name!r} is not installed.") from error
    except (SQLAlchemyError, ValueError):
        # The original message can quote the URL with its password.
        raise ErpUnavailableError("sqlUrl is not a valid SQLAlchemy URL.") from None


@asynccontextmanager
async def open_sql_reader(config: ErpConfig) -> AsyncIterator[SqlTableReader]:
    engine = create_engine(config.sql_url.get_secret_value())
    # One thread runs every driver call, so cleanup follows a query that outlives a cancellation.
    executor = ThreadPoolExecutor(max_workers=1)
    try:
        yield SqlTableReader(engine, config.company_code, executor)
    finally:
        executor.submit(engine.dispose)
        executor.shutdown(wait=False)
