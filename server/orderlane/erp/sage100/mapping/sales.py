"""Period, year-to-date and monthly sales."""

from collections import defaultdict
from collections.abc import Iterator
from decimal import Decimal

from orderlane.customers.schemas import CustomerSalesRow, MonthlySales
from orderlane.erp.datasets import ReadResult
from orderlane.erp.sage100.assumptions import FISCAL_YEAR_FIRST_MONTH
from orderlane.erp.sage100.mapping.common import (
    get_amount,
    get_customer_id,
    get_customer_key,
    map_table,
)
from orderlane.erp.sage100.record import Record
from orderlane.erp.sage100.snapshot import Snapshot

MONTH_COUNT = 24
ZERO = Decimal("0.00")


def get_period_index(record: Record, year_column: str, period_column: str) -> int:
    """Return the count of periods since the year 0. A 13th period belongs to the 12th."""
    period = min(int(record.get_decimal(period_column)), 12)
    return int(record.get_decimal(year_column)) * 12 + period - 1


def get_today_index(snapshot: Snapshot) -> int:
    return snapshot.today.year * 12 + snapshot.today.month - FISCAL_YEAR_FIRST_MONTH


def format_month(period_index: int) -> str:
    year, month_index = divmod(period_index + FISCAL_YEAR_FIRST_MONTH - 1, 12)
    return f"{year:04}-{month_index + 1:02}"


def build_sales(snapshot: Snapshot, customer: Record, row_id: str) -> Iterator[CustomerSalesRow]:
    amounts: dict[int, Decimal] = defaultdict(lambda: ZERO)
    for sales in snapshot.iterate("AR_CustomerSalespersonHistory", *get_customer_key(customer)):
        index = get_period_index(sales, "FiscalYear", "FiscalPeriod")
        amounts[index] += get_amount(sales, "DollarsSold")
    options = snapshot.find("AR_Options")
    today_index = current_index = get_today_index(snapshot)
    if "CurrentFiscalYr" in options and "CurrentPeriod" in options:
        current_index = get_period_index(options, "CurrentFiscalYr", "CurrentPeriod")
    year_to_date = range(current_index - current_index % 12, current_index + 1)
    months = range(today_index - MONTH_COUNT + 1, today_index + 1) if amounts else []
    yield CustomerSalesRow(
        id=row_id,
        sales_period=amounts[current_index],
        sales_ytd=sum((amounts[index] for index in year_to_date), ZERO),
        sales_lytd=sum((amounts[index - 12] for index in year_to_date), ZERO),
        months=[MonthlySales(month=format_month(index), amount=amounts[index]) for index in months],
    )


def map_sales(snapshot: Snapshot) -> Iterator[ReadResult]:
    return map_table(snapshot, "AR_Customer", CustomerSalesRow, get_customer_id, build_sales)
