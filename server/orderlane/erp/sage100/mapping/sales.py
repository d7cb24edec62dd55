"""Period, year-to-date and monthly sales."""

from collections import defaultdict
from collections.abc import Iterator
from datetime import date, timedelta
from decimal import Decimal

from orderlane.customers.schemas import CustomerSalesRow, MonthlySales
from orderlane.decimals import ZERO_AMOUNT
from orderlane.erp.datasets import ReadResult
from orderlane.erp.sage100.assumptions import PERIOD_END_COLUMN
from orderlane.erp.sage100.mapping.common import (
    get_amount,
    get_customer_id,
    get_customer_key,
    map_table,
)
from orderlane.erp.sage100.record import Record
from orderlane.erp.sage100.snapshot import Snapshot

MONTH_COUNT = 24
HALF_PERIOD = timedelta(days=14)


def get_period_index(record: Record, year_column: str, period_column: str) -> int:
    """Return the count of periods since the year 0. A 13th period belongs to the 12th."""
    period = min(int(record.get_decimal(period_column)), 12)
    return int(record.get_decimal(year_column)) * 12 + period - 1


def get_month_index(day: date) -> int:
    """Return the count of months since the year 0."""
    return day.year * 12 + day.month - 1


def format_month(month_index: int) -> str:
    year, month = divmod(month_index, 12)
    return f"{year:04}-{month + 1:02}"


def find_fiscal_offset(snapshot: Snapshot) -> int:
    """Return a period's month index less its period index, which is 0 without a fiscal calendar."""
    period = next(snapshot.iterate("GL_FiscalYearDetail"), Record())
    end_date = period.get_date(PERIOD_END_COLUMN)
    if end_date is None:
        return 0
    # A period of four or five weeks can end in the first days of the next month.
    month_index = get_month_index(end_date - HALF_PERIOD)
    return month_index - get_period_index(period, "FiscalYear", "FiscalPeriod")


def build_sales(snapshot: Snapshot, customer: Record, row_id: str) -> Iterator[CustomerSalesRow]:
    amounts: dict[int, Decimal] = defaultdict(lambda: ZERO_AMOUNT)
    for sales in snapshot.iterate("AR_CustomerSalespersonHistory", *get_customer_key(customer)):
        index = get_period_index(sales, "FiscalYear", "FiscalPeriod")
        amounts[index] += get_amount(sales, "DollarsSold")
    options = snapshot.find("AR_Options")
    fiscal_offset = find_fiscal_offset(snapshot)
    today_index = current_index = get_month_index(snapshot.today) - fiscal_offset
    if "CurrentFiscalYr" in options and "CurrentPeriod" in options:
        current_index = get_period_index(options, "CurrentFiscalYr", "CurrentPeriod")
    year_to_date = range(current_index - current_index % 12, current_index + 1)
    periods = range(today_index - MONTH_COUNT + 1, today_index + 1) if amounts else []
    yield CustomerSalesRow(
        id=row_id,
        sales_period=amounts[current_index],
        sales_ytd=sum((amounts[index] for index in year_to_date), ZERO_AMOUNT),
        sales_lytd=sum((amounts[index - 12] for index in year_to_date), ZERO_AMOUNT),
        months=[
            MonthlySales(month=format_month(index + fiscal_offset), amount=amounts[index])
            for index in periods
        ],
    )


def map_sales(snapshot: Snapshot) -> Iterator[ReadResult]:
    return map_table(snapshot, "AR_Customer", CustomerSalesRow, get_customer_id, build_sales)
