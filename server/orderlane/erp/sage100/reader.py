"""The ErpReader for Sage 100."""

from collections.abc import AsyncGenerator, Iterable
from contextlib import closing
from dataclasses import dataclass
from datetime import date
from itertools import chain, islice

from orderlane.customers.schemas import CustomerRow
from orderlane.documents.schemas import ORDER_KINDS, DocumentKind, DocumentRow
from orderlane.erp.connection import ErpConfig
from orderlane.erp.datasets import Dataset, MirrorWarning, ReadRequest, ReadResult
from orderlane.erp.ids import split_id
from orderlane.erp.sage100.assumptions import OPTIONAL_TABLES
from orderlane.erp.sage100.datasets import (
    DATASET_READERS,
    ORDER_TABLES,
    POSTED_INVOICE_TABLES,
    UNPOSTED_INVOICE_TABLES,
)
from orderlane.erp.sage100.mapping.customers import map_customers
from orderlane.erp.sage100.mapping.invoices import map_posted_invoices
from orderlane.erp.sage100.mapping.orders import map_orders, map_unposted_invoices
from orderlane.erp.sage100.snapshot import Snapshot
from orderlane.erp.sage100.table_keys import TABLE_KEYS
from orderlane.erp.sage100.table_reader import MissingTableError, TableReader, probe_table

BATCH_SIZE = 1000


def build_missing_table_warnings(tables: Iterable[str]) -> list[MirrorWarning]:
    return [
        MirrorWarning(code="missing_table", table=table, message=str(MissingTableError(table)))
        for table in sorted(tables)
    ]


@dataclass
class Sage100Reader:
    table_reader: TableReader
    config: ErpConfig

    def open_snapshot(self, today: date) -> closing[Snapshot]:
        return closing(Snapshot(self.table_reader, self.config, today))

    async def read_dataset(
        self, dataset: Dataset, request: ReadRequest
    ) -> AsyncGenerator[list[ReadResult], None]:
        with self.open_snapshot(request.today) as snapshot:
            rows = await DATASET_READERS[dataset](snapshot, request)
            results = chain(build_missing_table_warnings(snapshot.missing_tables), rows)
            while batch := list(islice(results, BATCH_SIZE)):
                yield batch

    async def read_document(self, kind: DocumentKind, number: str) -> DocumentRow | None:
        with self.open_snapshot(date.today()) as snapshot:
            if kind in ORDER_KINDS:
                for table in ORDER_TABLES:
                    await snapshot.load_matching(table, "SalesOrderNo", [number])
                orders = map_orders(snapshot)
                return next((row for row in orders if isinstance(row, DocumentRow)), None)
            for table in (*UNPOSTED_INVOICE_TABLES, *POSTED_INVOICE_TABLES):
                await snapshot.load_matching(table, "InvoiceNo", [number])
            rows = chain(map_unposted_invoices(snapshot), map_posted_invoices(snapshot, [number]))
            return next(
                (row for row in rows if isinstance(row, DocumentRow) and row.kind == kind), None
            )

    async def read_order_invoices(self, order_number: str) -> list[DocumentRow]:
        with self.open_snapshot(date.today()) as snapshot:
            await snapshot.load_matching("AR_InvoiceHistoryHeader", "SalesOrderNo", [order_number])
            numbers = list(snapshot.iterate_invoice_numbers())
            for table in POSTED_INVOICE_TABLES:
                await snapshot.load_matching(table, "InvoiceNo", numbers)
            return [
                row
                for row in map_posted_invoices(snapshot, numbers)
                if isinstance(row, DocumentRow)
                and (row.kind, row.order_number) == ("invoice", order_number)
            ]

    async def read_customer(self, customer_id: str) -> CustomerRow | None:
        _, number = split_id(customer_id)
        with self.open_snapshot(date.today()) as snapshot:
            await snapshot.load_matching("AR_BillToSoldTo", "SoldToCustomerNo", [number])
            bill_to_numbers = snapshot.iterate_column("AR_BillToSoldTo", "BillToCustomerNo")
            await snapshot.load_matching("AR_Customer", "CustomerNo", [number, *bill_to_numbers])
            customers = (row for row in map_customers(snapshot) if isinstance(row, CustomerRow))
            return next((customer for customer in customers if customer.id == customer_id), None)

    async def check_tables(self) -> list[MirrorWarning]:
        missing_tables = []
        for table in TABLE_KEYS:
            try:
                await probe_table(self.table_reader, table)
            except MissingTableError:
                if table not in OPTIONAL_TABLES:
                    raise
                missing_tables.append(table)
        return build_missing_table_warnings(missing_tables)
