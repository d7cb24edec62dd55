from datetime import date

import pytest

from dev.sage100.company import Row
from dev.sage100.demo.build import build_demo_company
from dev.sage100.demo.catalog import build_upc
from dev.sage100.demo.reference import build_customer_key
from dev.sage100.documents import Document, price_document


@pytest.fixture(scope="module")
def company():
    return build_demo_company(date(2027, 3, 15))


def preview_line(company, customer_id, item_code, quantity, **header_values):
    header = Row(build_customer_key(customer_id), OrderDate="2027-03-15", **header_values)
    line = Row(ItemCode=item_code, QuantityOrdered=quantity)
    return price_document(company, "SO_SalesOrder", Document(header, [line]))


@pytest.mark.parametrize(
    ("customer_id", "item_code", "quantity", "expected"),
    [
        pytest.param("01-ALDER", "COF-ESP-5", "1", "48.00", id="standard price"),
        pytest.param("01-BAYVIEW", "COF-ESP-5", "1", "43.20", id="customer discount"),
        pytest.param("01-BAYVIEW", "MLK-OAT-12", "1", "31.50", id="price level"),
        pytest.param("02-EVER12", "COF-ESP-5", "1", "42.00", id="bill-to rule"),
        pytest.param("01-ALDER", "SYR-VAN", "11", "8.00", id="at the upper bound"),
        pytest.param("01-ALDER", "SYR-VAN", "11.5", "7.50", id="above the upper bound"),
        pytest.param("01-ALDER", "SYR-CARA-750", "1", "6.25", id="promotion"),
        pytest.param("01-ALDER", "BEV-COLD-CAN", "4", "28.20", id="converted price"),
        pytest.param("01-ALDER", "BEV-COLD-CAN", "5", "26.40", id="converted break"),
    ],
)
def test_a_line_takes_its_sage_price(company, customer_id, item_code, quantity, expected):
    assert preview_line(company, customer_id, item_code, quantity).lines[0]["UnitPrice"] == expected


def test_tax_applies_to_the_discounted_amount(company):
    header = preview_line(company, "02-CEDAR", "CUP-12-M", "2", DiscountRate="10").header

    assert header.pick_columns("TaxableAmt", "DiscountAmt", "SalesTaxAmt") == {
        "TaxableAmt": "116.00",
        "DiscountAmt": "11.60",
        "SalesTaxAmt": "8.35",
    }


def test_dockside_owes_900(company):
    invoices = company.find_rows("AR_OpenInvoice", CustomerNo="DOCK")

    assert sum(invoice.get_decimal("Balance") for invoice in invoices) == 900


def test_period_sales_equal_the_invoice_history(company):
    periods = company.find_rows("AR_CustomerSalespersonHistory")
    lines = company.find_rows("AR_InvoiceHistoryDetail")

    assert sum(period.get_decimal("DollarsSold") for period in periods) == sum(
        line.get_decimal("ExtensionAmt") for line in lines
    )


def test_a_generated_barcode_has_its_check_digit():
    assert build_upc(3) == "614141000036"
