"""Posted invoices: the receivable in AR_OpenInvoice joined with its lines from history."""

from collections.abc import Iterable, Iterator
from decimal import Decimal
from functools import partial

from orderlane.documents.schemas import DocumentRow
from orderlane.erp.datasets import ReadResult
from orderlane.erp.sage100.mapping.common import get_amount, get_customer_key, map_record
from orderlane.erp.sage100.mapping.documents import (
    SUBTOTAL_COLUMNS,
    build_document,
    get_invoice_id,
    get_invoice_kind,
)
from orderlane.erp.sage100.record import Record
from orderlane.erp.sage100.snapshot import Snapshot

AMOUNT_COLUMNS = (*SUBTOTAL_COLUMNS, "DiscountAmt", "SalesTaxAmt", "FreightAmt", "Balance")
# History also keeps deleted invoices, under other types.
POSTED_INVOICE_TYPES = {"IN", "CM", "DM", "AD", "FC"}
ORIGINAL_INVOICE_TYPES = {"IN", "CM"}


def get_sold_to_key(invoice: Record) -> tuple[str, str]:
    if "SoldToCustomerNo" in invoice:
        return invoice.get_text("SoldToDivisionNo"), invoice["SoldToCustomerNo"]
    return get_customer_key(invoice)


def iterate_history_lines(snapshot: Snapshot, header: Record) -> Iterator[Record]:
    return snapshot.iterate(
        "AR_InvoiceHistoryDetail", header.get_text("InvoiceNo"), header.get_text("HeaderSeqNo")
    )


def build_invoice(
    snapshot: Snapshot, first: Record, _: str, receivables: list[Record], headers: list[Record]
) -> Iterator[DocumentRow]:
    """Adjustments and debit memos under the number of `first` are part of its amounts."""
    originals = [header for header in headers if header.get("InvoiceType") == first["InvoiceType"]]
    history_header = originals[-1] if originals else Record()
    amount_records = receivables or [history_header]
    amounts = {
        column: str(sum((get_amount(record, column) for record in amount_records), Decimal(0)))
        for column in AMOUNT_COLUMNS
    }
    header = Record(history_header | first | amounts)
    balance = get_amount(header, "Balance")
    invoice = build_document(
        snapshot,
        header,
        iterate_history_lines(snapshot, history_header),
        get_invoice_kind(header),
        "open" if balance else "paid",
        header.get_date("InvoiceDueDate"),
    )
    invoice.balance = balance
    yield invoice


def map_invoice_number(snapshot: Snapshot, number: str) -> Iterator[ReadResult]:
    """Yield one document for each customer and kind that has `number`."""
    receivables = list(snapshot.iterate("AR_OpenInvoice", number))
    headers = [
        header
        for header in snapshot.iterate("AR_InvoiceHistoryHeader", number)
        if header.get("InvoiceType") in POSTED_INVOICE_TYPES
    ]
    while receivables or headers:
        first = min(
            receivables or headers,
            key=lambda record: record.get("InvoiceType") not in ORIGINAL_INVOICE_TYPES,
        )
        table = "AR_OpenInvoice" if receivables else "AR_InvoiceHistoryHeader"
        own_receivables, receivables = split_records(receivables, first, [get_sold_to_key(first)])
        own_headers, headers = split_records(
            headers, first, [get_sold_to_key(first), get_customer_key(first)]
        )
        build_rows = partial(build_invoice, receivables=own_receivables, headers=own_headers)
        first = Record({"InvoiceType": "IN"} | first)
        yield from map_record(snapshot, table, first, DocumentRow, get_invoice_id, build_rows)


def split_records(
    records: list[Record], first: Record, customer_keys: list[tuple[str, str]]
) -> tuple[list[Record], list[Record]]:
    """Return the records of the same document as `first`, and the others."""
    own_records = [
        record
        for record in records
        if get_invoice_kind(record) == get_invoice_kind(first)
        and get_sold_to_key(record) in customer_keys
    ]
    return own_records, [record for record in records if record not in own_records]


def map_posted_invoices(snapshot: Snapshot, numbers: Iterable[str]) -> Iterator[ReadResult]:
    for number in numbers:
        yield from map_invoice_number(snapshot, number)
