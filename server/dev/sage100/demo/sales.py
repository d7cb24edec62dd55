"""Invoices and open orders, entered through the stand-in's own pricing and posting."""

from collections.abc import Iterator
from dataclasses import dataclass
from datetime import date, timedelta
from random import Random
from typing import NamedTuple

from dev.sage100.company import Company, Row
from dev.sage100.demo.reference import build_customer_key
from dev.sage100.documents import Document, create_order, price_document
from dev.sage100.posting import add_invoice_history, add_open_invoice, add_period_sales

PAID_INVOICE_RETENTION_DAYS = 120
EXACT_INVOICE_COUNT = 4

Quantities = dict[str, int]


class RegularItem(NamedTuple):
    item_code: str
    quantity: int
    invoice_interval: int = 1


@dataclass
class PurchasePattern:
    customer_id: str
    interval_days: int
    days_since_purchase: int
    days_to_pay: int
    items: list[RegularItem]


class InvoicePlan(NamedTuple):
    customer_id: str
    age_days: int
    is_paid: bool
    quantities: Quantities


def plan_invoices(pattern: PurchasePattern, history_days: int) -> Iterator[InvoicePlan]:
    """Yield the newest invoices exactly as in `pattern`, and older ones with some variation."""
    random = Random(pattern.customer_id)
    ages = range(pattern.days_since_purchase, history_days, pattern.interval_days)
    for index, age_days in enumerate(ages):
        is_exact = index < EXACT_INVOICE_COUNT
        quantities = {
            item.item_code: max(1, round(item.quantity * random.choice([0.7, 0.8, 1, 1, 1, 1.2])))
            if not is_exact
            else item.quantity
            for item in pattern.items
            if index % item.invoice_interval == 0
        }
        yield InvoicePlan(pattern.customer_id, age_days, age_days > pattern.days_to_pay, quantities)


def build_lines(quantities: Quantities, quantity_column: str) -> list[Row]:
    return [
        Row({"ItemCode": code, quantity_column: str(quantity), "LineKey": f"{line_number:06}"})
        for line_number, (code, quantity) in enumerate(quantities.items(), start=1)
    ]


def add_invoice(company: Company, plan: InvoicePlan, today: date) -> None:
    invoice_date = (today - timedelta(plan.age_days)).isoformat()
    is_credit_memo = min(plan.quantities.values()) < 0
    header = Row(
        build_customer_key(plan.customer_id),
        InvoiceNo=company.consume_number("SO_InvoiceHeader", "InvoiceNo"),
        InvoiceType="CM" if is_credit_memo else "IN",
        InvoiceDate=invoice_date,
        DateUpdated=invoice_date,
    )
    if not is_credit_memo:
        header["SalesOrderNo"] = company.consume_number("SO_SalesOrderHeader", "SalesOrderNo")
    lines = build_lines(plan.quantities, "QuantityShipped")
    invoice = price_document(company, "SO_Invoice", Document(header, lines))
    add_invoice_history(company, invoice)
    add_period_sales(company, invoice.header)
    if not plan.is_paid:
        add_open_invoice(company, invoice)
    elif plan.age_days <= PAID_INVOICE_RETENTION_DAYS:
        company.upsert_row("AR_OpenInvoice", **Row(add_open_invoice(company, invoice), Balance="0"))


def add_invoices(company: Company, plans: list[InvoicePlan], today: date) -> None:
    for plan in sorted(plans, key=lambda plan: -plan.age_days):
        add_invoice(company, plan, today)


def add_open_order(
    company: Company, customer_id: str, order_date: date, quantities: Quantities, **values: str
) -> None:
    """Add an order or quote, and commit an order's quantities in the warehouse."""
    header = Row(
        build_customer_key(customer_id),
        SalesOrderNo=company.consume_number("SO_SalesOrderHeader", "SalesOrderNo"),
        OrderDate=order_date.isoformat(),
        OrderStatus="O",
        WarehouseCode="000",
        ShipExpireDate=str(order_date + timedelta(30 if values.get("OrderType") == "Q" else 7)),
    )
    lines = build_lines(quantities, "QuantityOrdered")
    order = create_order(company, Document(Row(header, **values), lines))
    if order.header["OrderType"] == "Q":
        return
    is_back_order = order.header["OrderType"] == "B"
    stock_column = "QuantityOnBackOrder" if is_back_order else "QuantityOnSalesOrder"
    for line in order.lines:
        quantity = line.get_decimal("QuantityOrdered")
        stock = company.get_row("IM_ItemWarehouse", line["ItemCode"], line["WarehouseCode"])
        committed = {stock_column: str(stock.get_decimal(stock_column) + quantity)}
        company.upsert_row("IM_ItemWarehouse", **(stock | committed))
        if is_back_order:
            company.upsert_row(
                "SO_SalesOrderDetail", **Row(line, QuantityBackordered=str(quantity))
            )
