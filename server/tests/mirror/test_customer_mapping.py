import pytest

from orderlane.customers.schemas import (
    CustomerBalanceRow,
    CustomerRow,
    CustomerSalesRow,
    PurchaseHistoryRow,
)
from orderlane.erp.datasets import Dataset
from orderlane.erp.reader import open_erp_reader
from orderlane.erp.sage100.idempotency_key import encode_idempotency_key
from orderlane.memos.schemas import ExtraFieldRow
from tests.mirror.sage_rows import CUSTOMER, add_customer, add_history, add_member, add_receivable

LOCAL_ID = "5f0c7c1e-3b0a-4d55-9a53-0d6f2f6f7a11"
BUCKETS = ["aging_current", "aging30", "aging60", "aging90", "aging_over"]
SUGGESTION = ["usual_qty", "interval_days", "due_date", "last_suggestion_date"]


@pytest.fixture(autouse=True)
def customer(company):
    add_customer(company, PriceLevel=2)


def add_sales(company, year, period, amount, salesperson="0100"):
    company.upsert_row(
        "AR_CustomerSalespersonHistory",
        **CUSTOMER,
        SalespersonNo=salesperson,
        FiscalYear=year,
        FiscalPeriod=f"{period:02}",
        DollarsSold=amount,
    )


async def test_a_member_without_a_price_level_has_its_bill_to_level(company, read_rows):
    add_member(company, "B")
    add_member(company, "C", PriceLevel=1)

    rows = await read_rows(Dataset.ACCOUNTS, CustomerRow, "price_level", "national_account_id")

    assert rows == [("2", None), ("2", "01-A"), ("1", "01-A")]


async def test_a_temporary_customer_is_active(company, read_rows):
    add_customer(company, "A", CustomerStatus="T")
    add_customer(company, "B", CustomerStatus="I")

    assert await read_rows(Dataset.ACCOUNTS, CustomerRow, "status") == [("active",), ("inactive",)]


async def test_the_key_field_gives_the_local_id_and_is_no_extra_field(company, config, read_rows):
    config.idempotency_key_field = "UDF_KEY"
    add_customer(company, UDF_KEY=encode_idempotency_key(LOCAL_ID))

    assert await read_rows(Dataset.ACCOUNTS, CustomerRow, "local_id") == [(LOCAL_ID,)]
    assert await read_rows(Dataset.ACCOUNTS, ExtraFieldRow) == []


async def test_reads_one_customer_with_its_bill_to_level(company, config):
    add_member(company, "B-1")

    async with open_erp_reader(config) as reader:
        member = await reader.read_customer("01-B-1")
        other_division = await reader.read_customer("02-B-1")

    assert (member.number, member.price_level, other_division) == ("B-1", "2", None)


@pytest.mark.parametrize(
    ("due_date", "bucket"),
    [
        ("2027-03-15", "aging_current"),
        ("2027-03-14", "aging30"),
        ("2027-02-13", "aging30"),
        ("2027-02-12", "aging60"),
        ("2026-12-15", "aging90"),
        ("2026-12-14", "aging_over"),
    ],
)
async def test_ages_an_invoice_by_its_due_date(company, read_rows, due_date, bucket):
    add_receivable(company, InvoiceDueDate=due_date)

    [row] = await read_rows(Dataset.ACCOUNTS, CustomerBalanceRow)

    assert {name: row[name] for name in BUCKETS if row[name] != "0.00"} == {bucket: "100.00"}


async def test_aging_by_invoice_date_does_not_make_an_invoice_past_due(company, read_rows):
    company.upsert_row("AR_Options", AgeInvoicesBy="I")
    add_receivable(company, InvoiceDate="2027-02-01", InvoiceDueDate="2027-04-01")

    rows = await read_rows(Dataset.ACCOUNTS, CustomerBalanceRow, "aging60", "past_due")

    assert rows == [("100.00", "0.00")]


async def test_a_credit_memo_lowers_the_balance(company, read_rows):
    add_receivable(company, "1", InvoiceDueDate="2027-03-01")
    add_receivable(company, "2", InvoiceType="CM", Balance="-30.00")

    rows = await read_rows(Dataset.ACCOUNTS, CustomerBalanceRow, "balance", "past_due")

    assert rows == [("70.00", "70.00")]


async def test_a_national_account_invoice_counts_once_for_the_bill_to(company, read_rows):
    add_member(company, "B")
    add_receivable(company, SoldToDivisionNo="01", SoldToCustomerNo="B")

    rows = await read_rows(Dataset.ACCOUNTS, CustomerBalanceRow, "id", "balance")

    assert rows == [("01-A", "100.00"), ("01-B", "0.00")]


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

    rows = await read_rows(Dataset.HISTORY, PurchaseHistoryRow, *SUGGESTION)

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
