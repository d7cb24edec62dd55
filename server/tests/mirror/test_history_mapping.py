import pytest

from orderlane.customers.schemas import (
    CustomerSalesRow,
    PurchaseHistoryRow,
)
from orderlane.erp.datasets import Dataset
from tests.mirror.sage_rows import CUSTOMER, add_customer, add_history

SUGGESTION_FIELDS = ["usual_qty", "interval_days", "due_date", "last_suggestion_date"]


@pytest.fixture(autouse=True)
def customer(company):
    add_customer(company)


def add_sales(company, year, period, amount, salesperson="0100"):
    company.upsert_row(
        "AR_CustomerSalespersonHistory",
        **CUSTOMER,
        SalespersonNo=salesperson,
        FiscalYear=year,
        FiscalPeriod=f"{period:02}",
        DollarsSold=amount,
    )


async def test_sums_sales_up_to_the_open_period_of_both_years(company, read_rows):
    company.upsert_row("AR_Options", CurrentFiscalYr=2027, CurrentPeriod="02")
    for sales in [(2027, 1, 1), (2027, 2, 10), (2027, 2, 100, "0200"), (2026, 2, 7), (2026, 3, 50)]:
        add_sales(company, *sales)

    rows = await read_rows(
        Dataset.HISTORY, CustomerSalesRow, "sales_period", "sales_ytd", "sales_lytd"
    )

    assert rows == [("110.00", "111.00", "7.00")]


async def test_lists_24_months_with_zero_for_those_without_sales(company, read_rows):
    add_sales(company, 2025, 4, 5)

    [(months,)] = await read_rows(Dataset.HISTORY, CustomerSalesRow, "months")

    assert (len(months), months[0], months[-1]) == (
        24,
        {"month": "2025-04", "amount": "5.00"},
        {"month": "2027-03", "amount": "0.00"},
    )


@pytest.mark.parametrize(
    ("fiscal_year", "first_period_end"),
    [
        (2027, "2026-07-31"),
        (2026, "2026-07-31"),
        (2027, "2026-08-01"),
    ],
    ids=["named for its end", "named for its start", "periods of whole weeks"],
)
async def test_the_fiscal_calendar_gives_a_period_its_month(
    company, read_rows, fiscal_year, first_period_end
):
    company.upsert_row(
        "GL_FiscalYearDetail",
        FiscalYear=fiscal_year,
        FiscalPeriod="01",
        PeriodEndDate=first_period_end,
    )
    add_sales(company, fiscal_year, 2, 5)

    [(months,)] = await read_rows(Dataset.HISTORY, CustomerSalesRow, "months")

    assert [row["month"] for row in months if row["amount"] == "5.00"] == ["2026-08"]


async def test_suggests_the_median_quantity_and_interval(company, read_rows):
    for day, qty in [("01-01", 4), ("01-08", 40), ("01-15", 6), ("03-01", 4), ("03-09", 5)]:
        add_history(company, day, qty, InvoiceDate=f"2027-{day}")

    rows = await read_rows(Dataset.HISTORY, PurchaseHistoryRow, *SUGGESTION_FIELDS)

    assert rows == [("5", 8, "2027-03-17", "2027-04-02")]


async def test_invoices_of_one_date_are_one_purchase(company, read_rows):
    add_history(company, "1", 1, InvoiceDate="2027-02-01")
    add_history(company, "2", 2)
    add_history(company, "3", 3)

    rows = await read_rows(
        Dataset.HISTORY, PurchaseHistoryRow, "purchase_count", "last_qty", "due_date"
    )

    assert rows == [(2, "5", None)]


async def test_returns_and_invoices_before_the_history_period_are_no_purchases(company, read_rows):
    add_history(company, "1", InvoiceDate="2026-01-31")
    add_history(company, "2", InvoiceType="CM")

    assert await read_rows(Dataset.HISTORY, PurchaseHistoryRow) == []
