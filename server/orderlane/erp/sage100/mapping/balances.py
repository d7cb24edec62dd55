"""Balances and aging from open invoices.

An invoice counts for the customer that owes it, which in a national account is the bill-to, so
the balances of an account's customers add up to its debt.
"""

from bisect import bisect_left
from collections.abc import Iterator
from functools import partial

from orderlane.customers.schemas import CustomerBalanceRow
from orderlane.decimals import ZERO_AMOUNT
from orderlane.erp.datasets import ReadResult
from orderlane.erp.sage100.mapping.common import (
    get_amount,
    get_customer_id,
    get_customer_key,
    map_table,
)
from orderlane.erp.sage100.record import Record
from orderlane.erp.sage100.snapshot import Snapshot

# The greatest age in days of each bucket but the last.
BUCKET_LIMITS = (0, 30, 60, 90)


def build_balance(
    snapshot: Snapshot, customer: Record, row_id: str, is_aged_by_invoice_date: bool
) -> Iterator[CustomerBalanceRow]:
    buckets = [ZERO_AMOUNT] * (len(BUCKET_LIMITS) + 1)
    past_due = ZERO_AMOUNT
    for invoice in snapshot.iterate_for_customer("AR_OpenInvoice", *get_customer_key(customer)):
        amount = get_amount(invoice, "Balance")
        invoice_date = invoice.get_date("InvoiceDate") or snapshot.today
        due_date = invoice.get_date("InvoiceDueDate") or invoice_date
        age = snapshot.today - (invoice_date if is_aged_by_invoice_date else due_date)
        buckets[bisect_left(BUCKET_LIMITS, age.days)] += amount
        if due_date < snapshot.today:
            past_due += amount
    yield CustomerBalanceRow(
        id=row_id,
        credit_limit=get_amount(customer, "CreditLimit"),
        is_on_credit_hold=customer.get_flag("CreditHold"),
        balance=sum(buckets, ZERO_AMOUNT),
        past_due=max(past_due, ZERO_AMOUNT),
        aging_current=buckets[0],
        aging30=buckets[1],
        aging60=buckets[2],
        aging90=buckets[3],
        aging_over=buckets[4],
    )


def map_balances(snapshot: Snapshot) -> Iterator[ReadResult]:
    is_aged_by_invoice_date = snapshot.find("AR_Options").get("AgeInvoicesBy") == "I"
    build_rows = partial(build_balance, is_aged_by_invoice_date=is_aged_by_invoice_date)
    return map_table(snapshot, "AR_Customer", CustomerBalanceRow, get_customer_id, build_rows)
