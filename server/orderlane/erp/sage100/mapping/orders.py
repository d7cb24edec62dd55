"""Orders, quotes and unposted invoices."""

from collections.abc import Iterator
from decimal import Decimal

from orderlane.decimals import round_decimal
from orderlane.documents.schemas import (
    DocumentKind,
    DocumentLine,
    DocumentRow,
    DocumentStatus,
    build_document_id,
)
from orderlane.erp.datasets import ReadResult
from orderlane.erp.sage100.mapping.common import get_customer_id, map_table
from orderlane.erp.sage100.mapping.documents import (
    build_document,
    get_invoice_id,
    get_invoice_kind,
)
from orderlane.erp.sage100.record import Record
from orderlane.erp.sage100.snapshot import Snapshot

# Master, repeating and prospect orders.
SKIPPED_ORDER_TYPES = {"M", "R", "P"}
CLOSED_ORDER_STATUS = "C"


def get_order_kind(header: Record) -> DocumentKind:
    return "quote" if header.get("OrderType") == "Q" else "order"


def get_order_id(header: Record) -> str:
    number = header.require_text("SalesOrderNo")
    return build_document_id(get_customer_id(header), get_order_kind(header), number)


def get_order_status(header: Record) -> DocumentStatus:
    if header.get("OrderStatus") == "H":
        return "hold"
    if header.get("OrderType") == "B":
        return "backOrder"
    return "new" if header.get("OrderStatus") == "N" else "open"


def calculate_unshipped_amount(line: DocumentLine) -> Decimal:
    if not line.shipped_qty:
        return line.extension
    return min(line.extension, max(line.qty - line.shipped_qty, Decimal(0)) * line.unit_price)


def calculate_order_balance(order: DocumentRow) -> Decimal:
    """Return the share of the total that belongs to quantities not yet shipped."""
    line_total = sum(line.extension for line in order.lines)
    if not line_total:
        return order.total
    unshipped_amount = sum(map(calculate_unshipped_amount, order.lines), Decimal(0))
    return round_decimal(order.total * unshipped_amount / line_total)


def build_order(snapshot: Snapshot, header: Record, _: str) -> Iterator[DocumentRow]:
    is_closed = header.get("OrderStatus") == CLOSED_ORDER_STATUS
    if is_closed or header.get("OrderType") in SKIPPED_ORDER_TYPES:
        return
    order = build_document(
        snapshot,
        header,
        snapshot.iterate("SO_SalesOrderDetail", header["SalesOrderNo"]),
        get_order_kind(header),
        get_order_status(header),
        header.get_date("ShipExpireDate"),
    )
    order.balance = calculate_order_balance(order)
    yield order


def build_unposted_invoice(
    snapshot: Snapshot, header: Record, row_id: str
) -> Iterator[DocumentRow]:
    number = header["InvoiceNo"]
    # While Sage posts an invoice, both tables hold it.
    if row_id not in map(get_invoice_id, snapshot.iterate("AR_OpenInvoice", number)):
        details = snapshot.iterate("SO_InvoiceDetail", number)
        due_date = header.get_date("InvoiceDueDate")
        yield build_document(
            snapshot, header, details, get_invoice_kind(header), "unposted", due_date
        )


def map_orders(snapshot: Snapshot) -> Iterator[ReadResult]:
    return map_table(snapshot, "SO_SalesOrderHeader", DocumentRow, get_order_id, build_order)


def map_unposted_invoices(snapshot: Snapshot) -> Iterator[ReadResult]:
    return map_table(
        snapshot, "SO_InvoiceHeader", DocumentRow, get_invoice_id, build_unposted_invoice
    )
