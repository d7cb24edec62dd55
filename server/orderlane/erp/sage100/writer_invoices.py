"""Invoices and credit memos, which only SData can create."""

import httpx
from lxml import etree

from orderlane.erp.client_types import NewDocument
from orderlane.erp.errors import ErpRejectedError, ErpUnavailableError
from orderlane.erp.sage100.assumptions import (
    INVOICE_LINE_RESOURCE,
    INVOICE_PAYMENT_RESOURCE,
    INVOICE_RESOURCE,
)
from orderlane.erp.sage100.idempotency_key import encode_idempotency_key
from orderlane.erp.sage100.sdata_client import NAMESPACES, SDataError, send_sdata_request
from orderlane.erp.sage100.writer_columns import (
    Columns,
    build_card_columns,
    build_comment_lines,
    build_deposit_columns,
    build_header_columns,
    build_line_columns,
    format_decimal,
)
from orderlane.erp.sage100.xml_parsing import Element, parse_record


def append_row(parent: Element, resource: str, columns: Columns) -> Element:
    row = etree.SubElement(parent, resource)
    for name, value in columns.items():
        etree.SubElement(row, name).text = value
    return row


def build_invoice_entry(document: NewDocument, key_field: str) -> bytes:
    transaction = document.transaction
    is_credit_memo = transaction.type == "creditMemo"
    freight = -transaction.freight if is_credit_memo else transaction.freight
    # Atom has a prefix here, which leaves the payload's elements without a namespace.
    entry = etree.Element(f"{{{NAMESPACES['atom']}}}entry", nsmap=NAMESPACES)
    payload = etree.SubElement(entry, f"{{{NAMESPACES['sdata']}}}payload")
    header = {
        "InvoiceType": "CM" if is_credit_memo else "IN",
        "InvoiceDate": transaction.order_date.isoformat(),
        **build_header_columns(transaction),
        **build_deposit_columns(document),
        "FreightAmt": format_decimal(freight),
        key_field: encode_idempotency_key(transaction.local_id),
    }
    invoice = append_row(payload, INVOICE_RESOURCE, header)
    for line in transaction.lines:
        quantity = format_decimal(-line.qty if is_credit_memo else line.qty)
        columns = build_line_columns(line, has_price=True)
        columns |= {"QuantityOrdered": quantity, "QuantityShipped": quantity}
        append_row(invoice, INVOICE_LINE_RESOURCE, columns)
    for columns in build_comment_lines(transaction.comment):
        append_row(invoice, INVOICE_LINE_RESOURCE, columns)
    for charge in document.card_charges:
        append_row(invoice, INVOICE_PAYMENT_RESOURCE, build_card_columns(charge))
    return etree.tostring(entry, encoding="utf-8", xml_declaration=True)


async def post_invoice(client: httpx.AsyncClient, document: NewDocument, key_field: str) -> str:
    request = client.build_request(
        "POST",
        INVOICE_RESOURCE,
        params={"include": INVOICE_LINE_RESOURCE},
        headers={"Content-Type": "application/atom+xml;type=entry"},
        content=build_invoice_entry(document, key_field),
    )
    try:
        entry = await send_sdata_request(client, request)
    except SDataError as error:
        if error.sdata_code == "ApplicationDiagnosis":
            raise ErpRejectedError(error.application_code, error.diagnosis_message) from error
        raise
    invoice = entry.find("sdata:payload/*", NAMESPACES)
    number = None if invoice is None else parse_record(invoice).get("InvoiceNo")
    if number is None:
        raise ErpUnavailableError(f"The {INVOICE_RESOURCE} response has no InvoiceNo.")
    return number
