"""The keys of the rows that a refresh has to read in full."""

from collections.abc import Iterable, Mapping
from decimal import Decimal

from orderlane.erp.datasets import ReadRequest
from orderlane.erp.ids import split_id
from orderlane.erp.sage100.mapping.common import get_amount, get_customer_key
from orderlane.erp.sage100.record import Record
from orderlane.erp.sage100.snapshot import Snapshot

# Above this count of changed rows, reading whole tables takes fewer requests than reading by key.
MAX_CHANGED_KEYS = 2500


def limit_keys(values: Iterable[str]) -> list[str] | None:
    """Return the distinct `values`, or None when there are too many to read by key."""
    keys = set()
    for value in values:
        keys.add(value)
        if len(keys) > MAX_CHANGED_KEYS:
            return None
    return list(keys)


def has_balance(receivables: Iterable[Record], expected: Decimal | None) -> bool:
    try:
        return sum(get_amount(receivable, "Balance") for receivable in receivables) == expected
    except ValueError:
        # The row is reported when it is mapped.
        return False


def find_changed_invoices(snapshot: Snapshot, request: ReadRequest) -> list[str]:
    """Return invoice numbers, given a snapshot of the unpaid and the recent invoices."""
    balances = request.invoice_balances
    return [
        number
        for number in sorted({*snapshot.iterate_invoice_numbers(), *balances})
        if request.updated_since is None
        or not has_balance(snapshot.iterate("AR_OpenInvoice", number), balances.get(number))
    ]


def find_changed_customers(
    snapshot: Snapshot, balances: Mapping[str, Decimal], invoice_numbers: list[str]
) -> list[str] | None:
    """Return customer numbers, given a snapshot of the receivables and the updated customers."""
    numbers = set(snapshot.iterate_column("AR_Customer", "CustomerNo"))
    for invoice_number in invoice_numbers:
        receivables = snapshot.iterate("AR_OpenInvoice", invoice_number)
        numbers.update(receivable.get_text("CustomerNo") for receivable in receivables)
    # Comparing totals also finds a purged invoice, and one that a submission already mirrored.
    debtor_ids = {"-".join(get_customer_key(row)) for row in snapshot.iterate("AR_OpenInvoice")}
    for customer_id in debtor_ids | balances.keys():
        division, number = split_id(customer_id)
        receivables = snapshot.iterate_for_customer("AR_OpenInvoice", division, number)
        if not has_balance(receivables, balances.get(customer_id, Decimal(0))):
            numbers.add(number)
    # A member's price level depends on its bill-to, so either one brings the other.
    links = [
        (link.get_text("SoldToCustomerNo"), link.get_text("BillToCustomerNo"))
        for link in snapshot.iterate("AR_BillToSoldTo")
    ]
    numbers.update([member for member, bill_to in links if bill_to in numbers])
    numbers.update([bill_to for member, bill_to in links if member in numbers])
    return limit_keys(numbers)
