"""Order and invoice entry: validation, defaults, prices and storage."""

from dataclasses import dataclass, field
from datetime import date

from dev.sage100.cards import require_authorization
from dev.sage100.company import Company, Row
from dev.sage100.pricing import calculate_totals, calculate_unit_price, round_amount
from dev.sage100.validation import SageError, require_row, validate_input

COMMENT_ITEM_CODE = "/C"
NUMBER_COLUMNS = {"SO_SalesOrder": "SalesOrderNo", "SO_Invoice": "InvoiceNo"}


@dataclass
class Document:
    header: Row
    lines: list[Row]
    payments: list[Row] = field(default_factory=list)


def complete_header(company: Company, header: Row) -> Row:
    customer_key = (header["ARDivisionNo"], header["CustomerNo"])
    customer = require_row(company, "AR_Customer", *customer_key)
    if customer["CustomerStatus"] == "I":
        raise SageError("AR_InactiveCustomer", f"Customer {'-'.join(customer_key)} is inactive.")
    ship_to = Row()
    if header["ShipToCode"]:
        ship_to = require_row(company, "SO_ShipToAddress", *customer_key, header["ShipToCode"])
    link = company.get_row("AR_BillToSoldTo", *customer_key)
    defaults = Row(
        **customer.pick_columns("SalespersonDivisionNo", "SalespersonNo", "TermsCode"),
        **link.pick_columns("BillToDivisionNo", "BillToCustomerNo"),
        OrderDate=header["InvoiceDate"] or date.today().isoformat(),
        TaxSchedule=ship_to["TaxSchedule"] or customer["TaxSchedule"],
        WarehouseCode=ship_to["WarehouseCode"],
        DiscountRate=customer["CustomerDiscountRate"] or "0",
        FreightAmt="0.00",
        DepositAmt="0.00",
    )
    return Row(defaults, **header)


def complete_line(company: Company, header: Row, line: Row, quantity_column: str) -> Row:
    if line["ItemCode"] == COMMENT_ITEM_CODE:
        return Row(line, ItemType="4")
    item = require_row(company, "CI_Item", line["ItemCode"])
    if item["InactiveItem"] == "Y":
        raise SageError("IM_InactiveItem", f"Item {line['ItemCode']} is inactive.")
    quantity = line.get_decimal(quantity_column)
    defaults = Row(
        **item.pick_columns("ItemType", "ItemCodeDesc"),
        Discount="N" if item["AllowTradeDiscount"] == "N" else "Y",
        DropShip=item["DropShip"] or "N",
        WarehouseCode=header["WarehouseCode"] or item["DefaultWarehouseCode"],
        UnitOfMeasure=item["SalesUnitOfMeasure"],
        PriceOverridden="Y" if line["UnitPrice"] else "N",
        QuantityOrdered=str(quantity),
        QuantityShipped="0",
        QuantityBackordered="0",
        UnitPrice=str(calculate_unit_price(company, header, item, quantity)),
    )
    completed = Row(defaults, **line)
    return Row(
        completed, ExtensionAmt=str(round_amount(quantity * completed.get_decimal("UnitPrice")))
    )


def price_document(company: Company, table_prefix: str, document: Document) -> Document:
    """Validate a client's `document` and return it with defaults, prices and totals."""
    validate_input(company, document.header, company.tables[f"{table_prefix}Header"].columns)
    for line in document.lines:
        validate_input(company, line, company.tables[f"{table_prefix}Detail"].columns)
    for payment in document.payments:
        require_authorization(company, payment)
    header = complete_header(company, document.header)
    quantity_column = "QuantityShipped" if table_prefix == "SO_Invoice" else "QuantityOrdered"
    lines = [complete_line(company, header, line, quantity_column) for line in document.lines]
    header.update(calculate_totals(company, header, lines))
    return Document(header, lines, document.payments)


def store_document(company: Company, table_prefix: str, document: Document) -> Document:
    number = document.header.pick_columns(NUMBER_COLUMNS[table_prefix])
    company.upsert_row(f"{table_prefix}Header", **document.header)
    for table_suffix, key_column, rows in [
        ("Detail", "LineKey", document.lines),
        ("Payment", "PaymentSeqNo", document.payments),
    ]:
        for row_number, row in enumerate(rows, start=1):
            values = {**row, **number, key_column: f"{row_number:06}"}
            company.upsert_row(table_prefix + table_suffix, **values)
    return load_document(company, table_prefix, *number.values())


def load_document(company: Company, table_prefix: str, number: str) -> Document:
    key = {NUMBER_COLUMNS[table_prefix]: number}
    return Document(
        require_row(company, f"{table_prefix}Header", number, code="CI_NoKey"),
        company.find_rows(f"{table_prefix}Detail", **key),
        company.find_rows(f"{table_prefix}Payment", **key),
    )


def delete_document(company: Company, table_prefix: str, number: str) -> None:
    for table_suffix in ["Header", "Detail", "Payment"]:
        company.delete_rows(table_prefix + table_suffix, **{NUMBER_COLUMNS[table_prefix]: number})


def create_order(company: Company, document: Document) -> Document:
    number = document.header["SalesOrderNo"]
    if not number:
        raise SageError("CI_Required", "The SalesOrderNo is required.")
    if company.get_row("SO_SalesOrderHeader", number) or company.get_row(
        "SO_SalesOrderHistoryHeader", number
    ):
        raise SageError("WS_AlreadyExists", f"Sales order {number} already exists.")
    order = price_document(company, "SO_SalesOrder", document)
    order.header.setdefault("OrderType", "S")
    order.header.setdefault("OrderStatus", "N")
    return store_document(company, "SO_SalesOrder", order)


def update_order(company: Company, document: Document) -> None:
    """Update header columns and append card payments. Lines keep their prices."""
    order = load_document(company, "SO_SalesOrder", document.header["SalesOrderNo"])
    validate_input(company, document.header, company.tables["SO_SalesOrderHeader"].columns)
    for payment in document.payments:
        require_authorization(company, payment)
    header = Row(order.header, **document.header, DateUpdated=date.today().isoformat())
    header.update(calculate_totals(company, header, order.lines))
    payments = order.payments + document.payments
    store_document(company, "SO_SalesOrder", Document(header, order.lines, payments))


def create_invoice(company: Company, document: Document) -> Document:
    """Store an unposted invoice. A credit memo's quantities and amounts are negative."""
    invoice = price_document(company, "SO_Invoice", document)
    header = invoice.header
    header.setdefault("InvoiceType", "IN")
    header.setdefault("InvoiceDate", header["OrderDate"])
    if header["InvoiceType"] == "CM" and any(
        line.get_decimal("QuantityShipped") > 0 for line in invoice.lines
    ):
        raise SageError("SO_InvalidQuantity", "A credit memo's QuantityShipped must be negative.")
    header["InvoiceNo"] = company.consume_number("SO_InvoiceHeader", "InvoiceNo")
    return store_document(company, "SO_Invoice", invoice)
