"""The SalesOrder of the web services: its request members and a preview's result."""

from decimal import Decimal
from uuid import UUID

from orderlane.decimals import round_decimal
from orderlane.erp.client_types import NewDocument, OrderSummary, PricedLine
from orderlane.erp.errors import ErpUnavailableError
from orderlane.erp.sage100 import assumptions
from orderlane.erp.sage100.idempotency_key import encode_idempotency_key
from orderlane.erp.sage100.record import Record
from orderlane.erp.sage100.writer_columns import (
    build_card_columns,
    build_comment_lines,
    build_deposit_columns,
    build_header_columns,
    build_line_columns,
    omit_blank_columns,
)
from orderlane.erp.sage100.xml_parsing import Element, parse_record
from orderlane.transactions.schemas import Recalculation, Totals, TransactionContent

Members = dict[str, object]


def build_key_members(key_field: str, local_id: UUID) -> Members:
    key = encode_idempotency_key(local_id)
    if not key_field.startswith("UDF_"):
        return {key_field: key}
    field = {assumptions.USER_FIELD_NAME_MEMBER: key_field, "Value": key}
    return {assumptions.USER_FIELDS_MEMBER: {assumptions.USER_FIELD_ELEMENT: [field]}}


def build_payment_members(document: NewDocument) -> Members:
    members: Members = {**build_deposit_columns(document)}
    if document.card_charges:
        payments = [build_card_columns(charge) for charge in document.card_charges]
        members["Payments"] = {"SalesOrderPayment": payments}
    return members


def build_preview_order(content: TransactionContent) -> Members:
    lines = [build_line_columns(line, has_price=line.is_price_overridden) for line in content.lines]
    return {**build_header_columns(content), "OrderType": "S", "Lines": {"SalesOrderLine": lines}}


def build_new_order(number: str, document: NewDocument, key_field: str) -> Members:
    """Each line carries its price, so that a change since the preview is not booked unseen."""
    transaction = document.transaction
    lines = [build_line_columns(line, has_price=True) for line in transaction.lines]
    return {
        **build_header_columns(transaction),
        **build_payment_members(document),
        **build_key_members(key_field, transaction.local_id),
        "SalesOrderNo": number,
        "OrderType": "Q" if transaction.type == "quote" else "S",
        "Lines": {"SalesOrderLine": lines + build_comment_lines(transaction.comment)},
    }


def build_quote_conversion(number: str, document: NewDocument) -> Members:
    return {
        **omit_blank_columns(CustomerPONo=document.transaction.po),
        **build_payment_members(document),
        "SalesOrderNo": number,
        "OrderType": "S",
        "ShipExpireDate": document.transaction.ship_date.isoformat(),
    }


def parse_lines(order: Element) -> list[Record]:
    return [parse_record(line) for line in order.iterfind("{*}Lines/{*}SalesOrderLine")]


def parse_order_summary(order: Element) -> OrderSummary:
    lines = [
        PricedLine(line.get_text("ItemCode"), qty, line.get_decimal("UnitPrice"))
        for line in parse_lines(order)
        if (qty := line.get_decimal("QuantityOrdered")) > 0
    ]
    header = parse_record(order)
    has_card_payment = order.find("{*}Payments/{*}SalesOrderPayment") is not None
    has_payment = has_card_payment or header.get_decimal("DepositAmt") > 0
    return OrderSummary(lines, parse_totals(header).total, has_payment)


def parse_preview(order: Element, content: TransactionContent) -> Recalculation:
    lines = parse_lines(order)
    try:
        return Recalculation(
            unit_prices=match_unit_prices(lines, content), totals=parse_totals(parse_record(order))
        )
    except ValueError as error:
        raise ErpUnavailableError(f"The preview is malformed: {error}") from error


def match_unit_prices(lines: list[Record], content: TransactionContent) -> list[Decimal]:
    """Return the price of each requested line, skipping lines that Sage adds, such as a kit's."""
    remaining_lines = iter(lines)
    unit_prices = []
    for item_code in (line.item_code for line in content.lines):
        line = next((line for line in remaining_lines if line.get("ItemCode") == item_code), None)
        if line is None:
            raise ValueError(f"It has no line for item {item_code!r}.")
        line.require_text("UnitPrice")
        unit_prices.append(line.get_decimal("UnitPrice"))
    return unit_prices


def parse_totals(header: Record) -> Totals:
    subtotal = header.get_decimal("TaxableAmt") + header.get_decimal("NonTaxableAmt")
    discount = header.get_decimal("DiscountAmt")
    tax = header.get_decimal("SalesTaxAmt")
    freight = header.get_decimal("FreightAmt")
    return Totals(
        subtotal=round_decimal(subtotal),
        discount=round_decimal(discount),
        tax=round_decimal(tax),
        freight=round_decimal(freight),
        total=round_decimal(subtotal - discount + tax + freight),
    )
