import pytest

from orderlane.customers.schemas import (
    CustomerBalanceRow,
    CustomerRow,
)
from orderlane.erp.datasets import Dataset
from orderlane.erp.reader import open_erp_reader
from orderlane.erp.sage100.idempotency_key import encode_idempotency_key
from orderlane.memos.schemas import ExtraFieldRow
from tests.mirror.sage_rows import (
    LOCAL_ID,
    add_customer,
    add_member,
    add_receivable,
)

BUCKETS = ["aging_current", "aging30", "aging60", "aging90", "aging_over"]


@pytest.fixture(autouse=True)
def customer(company):
    add_customer(company, PriceLevel=2)


async def test_a_member_without_a_price_level_has_its_bill_to_level(company, read_rows):
    add_member(company, "B")
    add_member(company, "C", PriceLevel=1)

    rows = await read_rows(Dataset.ACCOUNTS, CustomerRow, "price_level", "national_account_id")

    assert rows == [("2", None), ("2", "01-A"), ("1", "01-A")]


async def test_a_temporary_customer_is_active(company, read_rows):
    add_customer(company, "A", CustomerStatus="T")
    add_customer(company, "B", CustomerStatus="I")

    assert await read_rows(Dataset.ACCOUNTS, CustomerRow, "status") == [("active",), ("inactive",)]


async def test_the_key_field_gives_the_local_id(company, config, read_rows):
    config.idempotency_key_field = "UDF_KEY"
    add_customer(company, UDF_KEY=encode_idempotency_key(LOCAL_ID))

    assert await read_rows(Dataset.ACCOUNTS, CustomerRow, "local_id") == [(LOCAL_ID,)]


async def test_the_key_field_is_no_extra_field(company, config, read_rows):
    config.idempotency_key_field = "UDF_KEY"
    add_customer(company, UDF_KEY=encode_idempotency_key(LOCAL_ID))

    assert await read_rows(Dataset.ACCOUNTS, ExtraFieldRow) == []


async def test_reads_one_customer_with_its_bill_to_level(company, config):
    add_member(company, "B-1")

    async with open_erp_reader(config) as reader:
        member = await reader.read_customer("01-B-1")

    assert (member.number, member.price_level) == ("B-1", "2")


async def test_reads_no_customer_of_another_division(config):
    async with open_erp_reader(config) as reader:
        assert await reader.read_customer("02-A") is None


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
