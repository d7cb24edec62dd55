"""The pulled rows of the ERP's orders, quotes, invoices and credit memos."""

import datetime
from typing import Literal

from orderlane.schemas import ApiModel, DecimalString

DocumentKind = Literal["order", "quote", "invoice", "creditMemo"]
DocumentStatus = Literal["new", "open", "hold", "backOrder", "unposted", "paid"]

ORDER_KINDS: tuple[DocumentKind, ...] = ("order", "quote")
INVOICE_KINDS: tuple[DocumentKind, ...] = ("invoice", "creditMemo")


def build_document_id(customer_id: str, kind: DocumentKind, number: str) -> str:
    return f"{customer_id}:{kind}:{number}"


class DocumentLine(ApiModel):
    item_code: str
    description: str
    unit: str
    warehouse: str
    qty: DecimalString
    shipped_qty: DecimalString
    back_ordered_qty: DecimalString
    unit_price: DecimalString
    extension: DecimalString


class DocumentRow(ApiModel):
    """The id is `{customer_id}:{kind}:{number}`.

    `due_date` is an order's ship date, a quote's expiry date or an invoice's due date. `balance`
    is what remains to invoice on an order, or to pay on an invoice. `order_number` is the order
    that an invoice bills. A credit memo's header amounts are negative; its lines are positive.
    """

    id: str
    kind: DocumentKind
    number: str
    customer_id: str
    bill_to_customer_id: str
    status: DocumentStatus
    date: datetime.date
    due_date: datetime.date | None
    po: str
    ship_to_code: str
    warehouse: str
    salesperson_code: str
    order_number: str | None
    subtotal: DecimalString
    discount: DecimalString
    tax: DecimalString
    freight: DecimalString
    total: DecimalString
    balance: DecimalString
    local_id: str | None
    lines: list[DocumentLine]
