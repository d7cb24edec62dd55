"""What the office does in Sage: invoicing an order and posting an invoice."""

from datetime import date, timedelta

from dev.sage100.company import Company, Row
from dev.sage100.documents import Document, delete_document, load_document, store_document
from dev.sage100.pricing import calculate_document_total, calculate_net_sales

HEADER_SEQUENCE_NUMBER = "000000"


def pick_user_defined_fields(row: Row) -> dict[str, str]:
    return {column: value for column, value in row.items() if column.startswith("UDF_")}


def complete_order(company: Company, sales_order_no: str) -> str:
    """Ship, invoice and post a whole order, which moves it to history. Return the InvoiceNo."""
    order = load_document(company, "SO_SalesOrder", sales_order_no)
    invoice_no = company.consume_number("SO_InvoiceHeader", "InvoiceNo")
    today = date.today().isoformat()
    header = Row(
        order.header, InvoiceNo=invoice_no, InvoiceType="IN", InvoiceDate=today, DateUpdated=today
    )
    del header["OrderType"], header["OrderStatus"]
    lines = [Row(line, QuantityShipped=line["QuantityOrdered"]) for line in order.lines]
    payments = [Row(payment) for payment in order.payments]
    for row in lines + payments:
        del row["SalesOrderNo"]
    store_document(company, "SO_Invoice", Document(header, lines, payments))
    post_invoice(company, invoice_no)
    company.upsert_row(
        "SO_SalesOrderHistoryHeader",
        **order.header.pick_columns("SalesOrderNo", "ARDivisionNo", "CustomerNo", "Comment"),
        **pick_user_defined_fields(order.header),
        OrderStatus="C",
    )
    delete_document(company, "SO_SalesOrder", sales_order_no)
    return invoice_no


def post_invoice(company: Company, invoice_no: str) -> Row:
    """Move an unposted invoice to history and receivables. Return its AR_OpenInvoice row."""
    invoice = load_document(company, "SO_Invoice", invoice_no)
    add_invoice_history(company, invoice)
    add_period_sales(company, invoice.header)
    delete_document(company, "SO_Invoice", invoice_no)
    return add_open_invoice(company, invoice)


def add_invoice_history(company: Company, invoice: Document) -> None:
    header = invoice.header
    key = {"InvoiceNo": header["InvoiceNo"], "HeaderSeqNo": HEADER_SEQUENCE_NUMBER}
    company.upsert_row(
        "AR_InvoiceHistoryHeader",
        **key,
        **header.pick_columns("InvoiceType", "InvoiceDate", "ARDivisionNo", "CustomerNo"),
        **header.pick_columns("SalesOrderNo", "Comment", "DateUpdated"),
        **header.pick_columns("FreightAmt", "SalesTaxAmt", "DiscountAmt"),
        **pick_user_defined_fields(header),
        TaxableSalesAmt=header["TaxableAmt"],
        NonTaxableSalesAmt=header["NonTaxableAmt"],
    )
    for line in invoice.lines:
        company.upsert_row(
            "AR_InvoiceHistoryDetail",
            **key,
            **line.pick_columns("ItemCode", "ItemType", "ItemCodeDesc", "WarehouseCode"),
            **line.pick_columns("QuantityShipped", "UnitPrice", "ExtensionAmt"),
            DetailSeqNo=line["LineKey"],
        )


def add_period_sales(company: Company, header: Row) -> None:
    key = {
        **header.pick_columns("SalespersonDivisionNo", "SalespersonNo"),
        **header.pick_columns("ARDivisionNo", "CustomerNo"),
        "FiscalYear": header["InvoiceDate"][:4],
        "FiscalPeriod": header["InvoiceDate"][5:7],
    }
    period = company.get_row("AR_CustomerSalespersonHistory", *key.values())
    dollars_sold = period.get_decimal("DollarsSold") + calculate_net_sales(header)
    company.upsert_row("AR_CustomerSalespersonHistory", **key, DollarsSold=dollars_sold)


def add_open_invoice(company: Company, invoice: Document) -> Row:
    """A national account's receivable belongs to the bill-to and names the sold-to."""
    header = invoice.header
    has_bill_to = bool(header["BillToCustomerNo"])
    terms = company.get_row("AR_TermsCode", header["TermsCode"])
    days_before_due = timedelta(int(terms["DaysBeforeDue"] or 0))
    card_amount = sum(payment.get_decimal("TransactionAmt") for payment in invoice.payments)
    return company.upsert_row(
        "AR_OpenInvoice",
        **header.pick_columns("InvoiceNo", "InvoiceType", "InvoiceDate", "CustomerPONo"),
        **header.pick_columns("TaxableAmt", "NonTaxableAmt", "FreightAmt", "SalesTaxAmt"),
        **header.pick_columns("DiscountAmt", "DateUpdated"),
        ARDivisionNo=header["BillToDivisionNo"] or header["ARDivisionNo"],
        CustomerNo=header["BillToCustomerNo"] or header["CustomerNo"],
        SoldToDivisionNo=header["ARDivisionNo"] if has_bill_to else "",
        SoldToCustomerNo=header["CustomerNo"] if has_bill_to else "",
        InvoiceDueDate=date.fromisoformat(header["InvoiceDate"]) + days_before_due,
        InvoiceHistoryHeaderSeqNo=HEADER_SEQUENCE_NUMBER,
        Balance=calculate_document_total(header) - header.get_decimal("DepositAmt") - card_amount,
    )
