"""The read side of the ERP, in the mirror's own rows."""

from collections.abc import AsyncGenerator, AsyncIterator
from contextlib import asynccontextmanager
from typing import Protocol

from orderlane.customers.schemas import CustomerRow
from orderlane.documents.schemas import DocumentKind, DocumentRow
from orderlane.erp.connection import ErpConfig
from orderlane.erp.datasets import Dataset, MirrorWarning, ReadRequest, ReadResult
from orderlane.erp.sage100.reader import Sage100Reader
from orderlane.erp.sage100.table_readers import open_table_reader


class ErpReader(Protocol):
    """Every method raises ErpUnavailableError when a read fails or is incomplete."""

    def read_dataset(
        self, dataset: Dataset, request: ReadRequest
    ) -> AsyncGenerator[list[ReadResult], None]:
        """Yield the rows of `dataset` in batches of bounded size."""
        ...

    async def read_document(self, kind: DocumentKind, number: str) -> DocumentRow | None:
        """Return the document, or None when it is absent, malformed or a completed order.

        Orders and quotes share their numbers, so either kind finds both.
        """
        ...

    async def read_order_invoices(self, order_number: str) -> list[DocumentRow]:
        """Return the posted invoices that bill the order."""
        ...

    async def read_customer(self, customer_id: str) -> CustomerRow | None: ...

    async def check_tables(self) -> list[MirrorWarning]:
        """Read from every table, and return a warning for each missing optional one."""
        ...


@asynccontextmanager
async def open_erp_reader(config: ErpConfig) -> AsyncIterator[ErpReader]:
    async with open_table_reader(config) as table_reader:
        yield Sage100Reader(table_reader, config)


async def check_erp_connection(config: ErpConfig) -> list[MirrorWarning]:
    """Raise ErpUnavailableError, whose message names the cause, unless `config` works."""
    async with open_erp_reader(config) as reader:
        return await reader.check_tables()
