"""The choice of TableReader."""

from collections.abc import AsyncIterator
from contextlib import asynccontextmanager

from orderlane.erp.connection import ErpConfig
from orderlane.erp.sage100.sdata_client import open_sdata_client
from orderlane.erp.sage100.sdata_reader import SDataTableReader
from orderlane.erp.sage100.sql_reader import open_sql_reader
from orderlane.erp.sage100.table_reader import TableReader


@asynccontextmanager
async def open_table_reader(config: ErpConfig) -> AsyncIterator[TableReader]:
    if config.table_reader == "sql":
        async with open_sql_reader(config) as reader:
            yield reader
    else:
        async with open_sdata_client(config) as client:
            yield SDataTableReader(client)
