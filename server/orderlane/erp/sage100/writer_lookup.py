"""Reads back what a create call may have stored, by number or by idempotency key."""

from dataclasses import dataclass

from orderlane.documents.schemas import ORDER_KINDS
from orderlane.erp.client_types import ErpRecord, RecordKind
from orderlane.erp.sage100.idempotency_key import decode_idempotency_key, encode_idempotency_key
from orderlane.erp.sage100.mapping.common import get_customer_id
from orderlane.erp.sage100.mapping.documents import get_invoice_kind
from orderlane.erp.sage100.mapping.orders import get_order_kind
from orderlane.erp.sage100.record import Record
from orderlane.erp.sage100.table_reader import TableReader, find_records
from orderlane.erp.sage100.writer_columns import build_customer_key

# In the order in which Sage moves a document, so that one moving between two reads is found.
ORDER_HEADER_TABLES = ("SO_SalesOrderHeader", "SO_SalesOrderHistoryHeader")
INVOICE_HEADER_TABLES = ("SO_InvoiceHeader", "AR_InvoiceHistoryHeader")
DOCUMENT_TABLES = ORDER_HEADER_TABLES + INVOICE_HEADER_TABLES
CUSTOMER_TABLES = ("AR_Customer",)


@dataclass
class RecordLookup:
    reader: TableReader
    key_field: str

    async def find_by_number(self, kind: RecordKind, number: str) -> ErpRecord | None:
        if kind == "customer":
            row = await self.find_first_row(CUSTOMER_TABLES, build_customer_key(number))
            return self.build_record("customer", row) if row else None
        if kind in ORDER_KINDS:
            row = await self.find_first_row(DOCUMENT_TABLES, {"SalesOrderNo": number})
            return self.build_record(get_order_kind(row), row) if row else None
        row = await self.find_first_row(INVOICE_HEADER_TABLES, {"InvoiceNo": number})
        return self.build_record(get_invoice_kind(row), row) if row else None

    async def find_by_key(self, kind: RecordKind, local_id: str) -> ErpRecord | None:
        tables = CUSTOMER_TABLES if kind == "customer" else DOCUMENT_TABLES
        row = await self.find_first_row(tables, {self.key_field: encode_idempotency_key(local_id)})
        if row is None:
            return None
        if kind == "customer":
            return self.build_record("customer", row)
        # An invoice that bills an order inherits that order's key.
        is_order = "SalesOrderNo" in row
        return self.build_record(get_order_kind(row) if is_order else get_invoice_kind(row), row)

    async def find_first_row(
        self, tables: tuple[str, ...], values: dict[str, str]
    ) -> Record | None:
        for table in tables:
            if rows := await find_records(self.reader, table, **values):
                return rows[0]
        return None

    def build_record(self, kind: RecordKind, row: Record) -> ErpRecord:
        customer_id = get_customer_id(row)
        number_column = "SalesOrderNo" if kind in ORDER_KINDS else "InvoiceNo"
        return ErpRecord(
            kind=kind,
            number=customer_id if kind == "customer" else row.get_text(number_column),
            customer_id=customer_id,
            local_id=decode_idempotency_key(row.get_text(self.key_field)),
        )
