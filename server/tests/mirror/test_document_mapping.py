import pytest

from orderlane.documents.schemas import DocumentRow
from orderlane.erp.datasets import Dataset
from orderlane.erp.reader import open_erp_reader
from orderlane.erp.sage100.idempotency_key import encode_idempotency_key
from tests.mirror.sage_rows import CUSTOMER, LOCAL_ID, add_history, add_order, add_receivable


@pytest.fixture
def read_documents(read_rows):
    return lambda *fields: read_rows(Dataset.ACCOUNTS, DocumentRow, *fields)


def add_unposted(company, invoice_type="IN", sign=1):
    key = {"InvoiceNo": "0000100"}
    company.upsert_row(
        "SO_InvoiceHeader",
        **key,
        **CUSTOMER,
        InvoiceType=invoice_type,
        InvoiceDate="2027-03-01",
        NonTaxableAmt=40 * sign,
    )
    company.upsert_row("SO_InvoiceDetail", **key, QuantityShipped=2 * sign, ExtensionAmt=40 * sign)


@pytest.mark.parametrize(
    ("order_type", "order_status", "expected"),
    [
        ("S", "N", [("01-A:order:0000001", "new")]),
        ("S", "O", [("01-A:order:0000001", "open")]),
        ("B", "O", [("01-A:order:0000001", "backOrder")]),
        ("B", "H", [("01-A:order:0000001", "hold")]),
        ("Q", "O", [("01-A:quote:0000001", "open")]),
        ("S", "C", []),
        ("M", "O", []),
    ],
)
async def test_maps_order_type_and_status(
    company, read_documents, order_type, order_status, expected
):
    add_order(company, OrderType=order_type, OrderStatus=order_status)

    assert await read_documents("id", "status") == expected


async def test_totals_an_order(company, read_documents):
    add_order(company, TaxableAmt=50, DiscountAmt=15, SalesTaxAmt="3.6", FreightAmt=9)

    assert await read_documents("subtotal", "total", "balance") == [("150.00", "147.60", "147.60")]


async def test_the_balance_of_a_partly_shipped_order_is_what_remains(company, read_documents):
    add_order(company, SalesTaxAmt=10)
    company.upsert_row(
        "SO_SalesOrderDetail", SalesOrderNo="0000001", LineKey="000001", QuantityShipped=3
    )

    assert await read_documents("total", "balance") == [("110.00", "44.00")]


async def test_omits_comment_lines(company, read_documents):
    add_order(company)
    company.upsert_row("SO_SalesOrderDetail", SalesOrderNo="0000001", LineKey="2", ItemType=4)

    [(lines,)] = await read_documents("lines")

    assert [(line["item_code"], line["qty"]) for line in lines] == [("TEA", "5")]


@pytest.mark.parametrize("sign", [1, -1])
async def test_a_credit_memo_has_a_negative_total_and_positive_lines(company, read_documents, sign):
    add_unposted(company, "CM", sign)

    [(status, total, [line])] = await read_documents("status", "total", "lines")

    assert (status, total, line["qty"], line["extension"]) == ("unposted", "-40.00", "2", "40.00")


async def test_joins_a_receivable_with_its_history(company, read_documents):
    add_receivable(company, Balance=60, InvoiceDueDate="2027-03-31")
    add_history(company, SalesOrderNo="0000001", Comment=encode_idempotency_key(LOCAL_ID))

    [row] = await read_documents()

    assert (row["total"], row["balance"], row["due_date"]) == ("100.00", "60.00", "2027-03-31")
    assert (row["order_number"], row["local_id"], len(row["lines"])) == ("0000001", LOCAL_ID, 1)


async def test_an_invoice_that_is_being_posted_appears_once(company, read_documents):
    add_unposted(company)
    add_receivable(company)

    assert await read_documents("status") == [("open",)]


async def test_an_adjustment_is_part_of_its_invoice(company, read_documents):
    add_receivable(company)
    add_receivable(company, InvoiceType="AD", NonTaxableAmt=-10, Balance=-10)

    assert await read_documents("kind", "total", "balance") == [("invoice", "90.00", "90.00")]


async def test_a_national_account_invoice_belongs_to_the_sold_to(company, read_documents):
    add_receivable(company, SoldToDivisionNo="01", SoldToCustomerNo="B")
    add_history(company, CustomerNo="B")

    assert await read_documents("id", "bill_to_customer_id") == [("01-B:invoice:0000100", "01-A")]


async def test_a_receivable_never_shows_the_lines_of_another_customer(company, read_documents):
    add_receivable(company)
    add_history(company, CustomerNo="B")

    rows = await read_documents("customer_id", "lines")

    assert [(customer_id, len(lines)) for customer_id, lines in rows] == [("01-A", 0), ("01-B", 1)]


async def test_history_holds_paid_invoices_only(company, read_rows):
    for number in "1234":
        add_history(company, number, InvoiceType="XD" if number == "4" else "IN")
    add_receivable(company, "1")
    add_receivable(company, "2", Balance=0)

    rows = await read_rows(Dataset.HISTORY, DocumentRow, "number", "status", "total")

    assert rows == [("2", "paid", "100.00"), ("3", "paid", "100.00")]


@pytest.mark.parametrize(
    ("kind", "number", "expected"),
    [
        ("quote", "0000001", "01-A:order:0000001"),
        ("creditMemo", "0000100", "01-A:creditMemo:0000100"),
        ("invoice", "0000200", "01-A:invoice:0000200"),
        ("order", "0000002", None),
    ],
)
async def test_reads_one_document(company, config, kind, number, expected):
    add_order(company)
    add_unposted(company, "CM")
    add_receivable(company, "0000200")

    async with open_erp_reader(config) as reader:
        document = await reader.read_document(kind, number)

    assert (document and document.id) == expected
