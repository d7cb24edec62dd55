"""The columns that orders, unposted invoices and posted invoices have in common."""

from collections.abc import Iterable
from datetime import date

from orderlane.documents.schemas import (
    ORDER_KINDS,
    DocumentKind,
    DocumentLine,
    DocumentRow,
    DocumentStatus,
    build_document_id,
)
from orderlane.erp.sage100.mapping.common import (
    find_local_id,
    find_related_customer_id,
    get_amount,
    get_customer_id,
    get_salesperson_code,
    normalize_price,
    normalize_quantity,
)
from orderlane.erp.sage100.mapping.items import COMMENT_ITEM_TYPE
from orderlane.erp.sage100.record import Record
from orderlane.erp.sage100.snapshot import Snapshot

# The history table names the first two columns differently from the other header tables.
SUBTOTAL_COLUMNS = ("TaxableSalesAmt", "NonTaxableSalesAmt", "TaxableAmt", "NonTaxableAmt")
CREDIT_INVOICE_TYPES = {"CM", "PP"}


def get_invoice_kind(header: Record) -> DocumentKind:
    return "creditMemo" if header.get("InvoiceType") in CREDIT_INVOICE_TYPES else "invoice"


def get_sold_to_id(header: Record) -> str:
    return find_related_customer_id(header, "SoldTo") or get_customer_id(header)


def get_invoice_id(header: Record) -> str:
    return build_document_id(
        get_sold_to_id(header), get_invoice_kind(header), header.require_text("InvoiceNo")
    )


def build_lines(details: Iterable[Record], kind: DocumentKind) -> list[DocumentLine]:
    records = [detail for detail in details if detail.get("ItemType") != COMMENT_ITEM_TYPE]
    qty_column = "QuantityOrdered" if kind in ORDER_KINDS else "QuantityShipped"
    has_negative_lines = kind == "creditMemo" and (
        sum(get_amount(record, "ExtensionAmt", "QuantityShipped") for record in records) < 0
    )
    sign = -1 if has_negative_lines else 1
    return [
        DocumentLine(
            item_code=record.get_text("ItemCode"),
            description=record.get_text("ItemCodeDesc"),
            unit=record.get_text("UnitOfMeasure"),
            warehouse=record.get_text("WarehouseCode"),
            qty=normalize_quantity(sign * record.get_decimal(qty_column)),
            shipped_qty=normalize_quantity(sign * record.get_decimal("QuantityShipped")),
            back_ordered_qty=normalize_quantity(record.get_decimal("QuantityBackordered")),
            unit_price=normalize_price(record.get_decimal("UnitPrice")),
            extension=normalize_price(sign * get_amount(record, "ExtensionAmt")),
        )
        for record in records
    ]


def build_document(
    snapshot: Snapshot,
    header: Record,
    details: Iterable[Record],
    kind: DocumentKind,
    status: DocumentStatus,
    due_date: date | None,
) -> DocumentRow:
    """Return the document with its whole total as the balance."""
    is_order = kind in ORDER_KINDS
    number = header.require_text("SalesOrderNo" if is_order else "InvoiceNo")
    subtotal = get_amount(header, *SUBTOTAL_COLUMNS)
    discount = get_amount(header, "DiscountAmt")
    tax = get_amount(header, "SalesTaxAmt")
    freight = get_amount(header, "FreightAmt")
    total = subtotal - discount + tax + freight
    if kind == "creditMemo" and total > 0:
        subtotal, discount, tax, freight, total = -subtotal, -discount, -tax, -freight, -total
    return DocumentRow(
        id=build_document_id(get_sold_to_id(header), kind, number),
        kind=kind,
        number=number,
        customer_id=get_sold_to_id(header),
        bill_to_customer_id=find_related_customer_id(header, "BillTo") or get_customer_id(header),
        status=status,
        date=header.require_date("OrderDate" if is_order else "InvoiceDate"),
        due_date=due_date,
        po=header.get_text("CustomerPONo"),
        ship_to_code=header.get_text("ShipToCode"),
        warehouse=header.get_text("WarehouseCode"),
        salesperson_code=get_salesperson_code(header),
        order_number=None if is_order else header.get("SalesOrderNo"),
        subtotal=subtotal,
        discount=discount,
        tax=tax,
        freight=freight,
        total=total,
        balance=total,
        local_id=find_local_id(snapshot, header),
        lines=build_lines(details, kind),
    )
