"""Minimal Sage rows. The default customer is 01-A and the default item is TEA."""

from datetime import date

CUSTOMER = {"ARDivisionNo": "01", "CustomerNo": "A"}
LOCAL_ID = "5f0c7c1e-3b0a-4d55-9a53-0d6f2f6f7a11"
UNBOUNDED = 99999999


def add_customer(company, number="A", **values):
    company.upsert_row("AR_Customer", ARDivisionNo="01", CustomerNo=number, **values)


def add_member(company, number, bill_to_number="A", **values):
    add_customer(company, number, **values)
    company.upsert_row(
        "AR_BillToSoldTo",
        SoldToDivisionNo="01",
        SoldToCustomerNo=number,
        BillToDivisionNo="01",
        BillToCustomerNo=bill_to_number,
    )


def add_item(company, code="TEA", **values):
    defaults = {"ItemType": 1, "StandardUnitPrice": "20.00"}
    company.upsert_row("CI_Item", ItemCode=code, **(defaults | values))


def add_rule(company, record_type, method, *tiers, **key):
    """Each of `tiers` is an upper bound and a value."""
    columns = {}
    for number, (upper_bound, value) in enumerate(tiers, start=1):
        columns |= {f"BreakQuantity{number}": upper_bound, f"DiscountMarkup{number}": value}
    company.upsert_row(
        "IM_PriceCode", PriceCodeRecord=record_type, PricingMethod=method, **key, **columns
    )


def add_order(company, number="0000001", **values):
    """Add an order for 5 TEA at 20.00."""
    defaults = {
        **CUSTOMER,
        "OrderDate": date.today(),
        "OrderType": "S",
        "OrderStatus": "O",
        "NonTaxableAmt": "100.00",
    }
    company.upsert_row("SO_SalesOrderHeader", SalesOrderNo=number, **(defaults | values))
    company.upsert_row(
        "SO_SalesOrderDetail",
        SalesOrderNo=number,
        LineKey="000001",
        ItemCode="TEA",
        QuantityOrdered=5,
        UnitPrice="20.00",
        ExtensionAmt="100.00",
    )


def add_receivable(company, number="0000100", **values):
    defaults = {
        **CUSTOMER,
        "InvoiceType": "IN",
        "InvoiceDate": "2027-03-01",
        "NonTaxableAmt": "100.00",
        "Balance": "100.00",
    }
    company.upsert_row("AR_OpenInvoice", InvoiceNo=number, **(defaults | values))


def add_history(company, number="0000100", qty=5, **values):
    """Add a posted invoice for `qty` TEA at 20.00."""
    key = {"InvoiceNo": number, "HeaderSeqNo": values.pop("HeaderSeqNo", "000000")}
    defaults = {
        **CUSTOMER,
        "InvoiceType": "IN",
        "InvoiceDate": "2027-03-01",
        "NonTaxableSalesAmt": qty * 20,
    }
    company.upsert_row("AR_InvoiceHistoryHeader", **key, **(defaults | values))
    company.upsert_row(
        "AR_InvoiceHistoryDetail",
        **key,
        DetailSeqNo="000001",
        ItemCode="TEA",
        QuantityShipped=qty,
        UnitPrice="20.00",
        ExtensionAmt=qty * 20,
    )
