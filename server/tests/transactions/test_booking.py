from decimal import Decimal

import pytest
from sqlalchemy import select

from orderlane.documents.models import Document
from orderlane.erp.connection import save_erp_config
from tests.transactions.records import (
    build_customer,
    build_line,
    build_transaction,
    find_erp_rows,
    get_outcome,
)

pytestmark = pytest.mark.usefixtures("worker")

CHECK_PAYMENT = {"method": "check", "amount": "100.00", "checkNumber": "4417"}


async def test_an_order_reaches_the_erp_with_its_header(rep, sage):
    order = build_transaction(po="PO-7", warehouse="001", discountPct="5", freight="12.50")

    result = await rep.push_transaction(order)

    [header] = find_erp_rows(sage, order)
    expected_columns = {
        "SalesOrderNo": result["erpNumber"],
        "OrderType": "S",
        "CustomerNo": "ALDER",
        "OrderDate": "2027-03-12",
        "ShipExpireDate": "2027-03-15",
        "CustomerPONo": "PO-7",
        "WarehouseCode": "001",
        "SalespersonNo": "0100",
        "DiscountAmt": "2.50",
        "FreightAmt": "12.50",
    }
    assert header.pick_columns(*expected_columns) == expected_columns


async def test_an_order_reaches_the_erp_with_its_lines_and_comment(rep, sage):
    lines = [
        build_line(qty="2.5", dropShip=True, discountable=False, warehouse="002"),
        build_line("SYR-VAN", "12", "7.50"),
    ]

    result = await rep.push_transaction(build_transaction(lines=lines, comment="Back door"))

    columns = ["ItemCode", "ExtensionAmt", "DropShip", "Discount", "WarehouseCode", "CommentText"]
    rows = sage.company.find_rows("SO_SalesOrderDetail", SalesOrderNo=result["erpNumber"])
    assert [[row[column] for column in columns] for row in rows] == [
        ["TEA-CHAI-6", "125.00", "Y", "N", "002", ""],
        ["SYR-VAN", "90.00", "N", "Y", "000", ""],
        ["/C", "", "", "", "", "Back door"],
    ]


@pytest.mark.parametrize("transaction_type", ["order", "quote", "invoice", "creditMemo"])
async def test_the_document_enters_the_mirror_with_the_result(rep, session, transaction_type):
    transaction = build_transaction(type=transaction_type, freight="5", total="55.00")

    result = await rep.push_transaction(transaction)

    document = await session.scalar(select(Document).where(Document.local_id == result["id"]))
    assert (result["state"], result["bookedTotal"]) == ("synced", "55.00")
    assert (document.kind, document.number) == (transaction_type, result["erpNumber"])
    assert document.revision == result["revision"]


async def test_the_booked_total_is_the_erps(rep):
    result = await rep.push_transaction(build_transaction(total="49.00"))

    assert result["bookedTotal"] == "50.00"


async def test_a_credit_memo_is_negative_in_the_erp(rep, sage):
    credit_memo = build_transaction(type="creditMemo", freight="5")

    await rep.push_transaction(credit_memo)

    [header] = find_erp_rows(sage, credit_memo, "SO_InvoiceHeader")
    assert header["InvoiceType"] == "CM"
    assert header.get_decimal("TaxableAmt") + header.get_decimal("NonTaxableAmt") == Decimal(-50)
    assert header["FreightAmt"] == "-5"


async def test_field_scenario_4_an_invoice_pushed_twice_has_one_payment(rep, sage):
    invoice = build_transaction(
        type="invoice", lines=[build_line(qty="3")], total="150.00", payment=CHECK_PAYMENT
    )

    await rep.push_transaction(invoice)
    await rep.push_transaction(invoice, wasSentBefore=True)

    rows = sage.company.find_rows("SO_InvoiceHeader", CheckNoForDeposit="4417")
    assert [(row["PaymentType"], row["DepositAmt"]) for row in rows] == [("CHECK", "100.00")]


async def test_cash_is_the_deposit_of_an_order(rep, sage):
    order = build_transaction(payment={"method": "cash", "amount": "20.00", "checkNumber": ""})

    await rep.push_transaction(order)

    [header] = find_erp_rows(sage, order)
    assert (header["PaymentType"], header["DepositAmt"]) == ("CASH", "20.00")


@pytest.mark.parametrize(
    ("transaction_type", "table_name"),
    [("order", "SO_SalesOrderHeader"), ("invoice", "SO_InvoiceHeader")],
)
async def test_field_scenario_20_markup_stays_text(rep, sage, transaction_type, table_name):
    customer = build_customer(name="Smith & Sons <West>")
    transaction = build_transaction(
        type=transaction_type, customerId=customer["localId"], po='O\'Neil "7"'
    )

    await rep.push(transaction, customers=[customer])

    assert find_erp_rows(sage, customer, "AR_Customer")[0]["CustomerName"] == "Smith & Sons <West>"
    assert find_erp_rows(sage, transaction, table_name)[0]["CustomerPONo"] == 'O\'Neil "7"'


async def test_text_with_control_characters_is_booked_without_them(rep, sage):
    order = build_transaction(po="Caf\u00e9\x00\x1b \U0001f600\ufffe", comment="\x0b\ud800")

    await rep.push_transaction(order)

    assert find_erp_rows(sage, order)[0]["CustomerPONo"] == "Caf\u00e9 \U0001f600"


async def test_the_erps_rejection_fails_the_record_with_its_message(rep):
    result = await rep.push_transaction(build_transaction(warehouse="999"))

    assert get_outcome(result) == ("failed", "erp_rejected")
    assert result["errorParams"]["erpMessage"] == "The 999 record is not on file in IM_Warehouse."


async def test_the_key_goes_in_the_configured_field(rep, sage, session, settings, erp_config):
    erp_config.idempotency_key_field = "UDF_ORDERLANE_KEY"
    await save_erp_config(session, settings, erp_config)
    await session.commit()
    sage.faults.dropped_replies = ["CreateSalesOrder"]
    order = build_transaction(localId="00000000-0000-4000-8000-000000000000")
    await rep.push_transaction(order)

    result = await rep.push_transaction(order)

    header = sage.company.get_row("SO_SalesOrderHeader", result["erpNumber"])
    assert (header["UDF_ORDERLANE_KEY"], header["Comment"]) == ("AAAAAAAAABAABAAAAAAAAAAAAA", "")
