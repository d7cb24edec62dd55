"""Customers and the rows that belong to one."""

from collections.abc import Iterator

from orderlane.customers.schemas import ContactRow, CustomerRow, ShipToRow
from orderlane.erp.datasets import ReadResult
from orderlane.erp.sage100.mapping.common import (
    build_child_id,
    find_local_id,
    find_related_customer_id,
    get_customer_id,
    get_customer_key,
    get_salesperson_code,
    map_table,
    normalize_quantity,
)
from orderlane.erp.sage100.mapping.memos import build_extra_fields, build_memo
from orderlane.erp.sage100.record import Record
from orderlane.erp.sage100.snapshot import Snapshot
from orderlane.memos.schemas import ExtraFieldRow, MemoRow


def join_address_lines(record: Record, *columns: str) -> str:
    return ", ".join(record[column] for column in columns if column in record)


def find_bill_to_link(snapshot: Snapshot, customer: Record) -> Record:
    return snapshot.find("AR_BillToSoldTo", *get_customer_key(customer))


def get_bill_to_key(link: Record) -> tuple[str, str]:
    return link.get_text("BillToDivisionNo"), link.get_text("BillToCustomerNo")


def build_customer(snapshot: Snapshot, customer: Record, row_id: str) -> Iterator[CustomerRow]:
    link = find_bill_to_link(snapshot, customer)
    bill_to_id = find_related_customer_id(link, "BillTo")
    bill_to = snapshot.find("AR_Customer", *get_bill_to_key(link))
    yield CustomerRow(
        id=row_id,
        division=customer.get_text("ARDivisionNo"),
        number=customer.get_text("CustomerNo"),
        name=customer.get_text("CustomerName"),
        address1=customer.get_text("AddressLine1"),
        address2=join_address_lines(customer, "AddressLine2", "AddressLine3"),
        city=customer.get_text("City"),
        state=customer.get_text("State"),
        zip=customer.get_text("ZipCode"),
        country=customer.get_text("CountryCode"),
        phone=customer.get_text("TelephoneNo"),
        email=customer.get_text("EmailAddress"),
        tax_schedule=customer.get_text("TaxSchedule"),
        terms_code=customer.get_text("TermsCode"),
        price_level=customer.get_text("PriceLevel") or bill_to.get_text("PriceLevel"),
        salesperson_code=get_salesperson_code(customer),
        primary_ship_to_code=customer.get_text("PrimaryShipToCode"),
        discount_pct=normalize_quantity(customer.get_decimal("CustomerDiscountRate")),
        status="inactive" if customer.get_text("CustomerStatus") == "I" else "active",
        national_account_id=None if bill_to_id == row_id else bill_to_id,
        local_id=find_local_id(snapshot, customer),
    )


def build_contact(_: Snapshot, contact: Record, row_id: str) -> Iterator[ContactRow]:
    yield ContactRow(
        id=row_id,
        customer_id=get_customer_id(contact),
        name=contact.get_text("ContactName") or contact.get_text("ContactCode"),
        title=contact.get_text("ContactTitle"),
        phone=contact.get_text("TelephoneNo1"),
        email=contact.get_text("EmailAddress"),
        notes=contact.get_text("ContactNotes"),
    )


def build_ship_to(_: Snapshot, ship_to: Record, row_id: str) -> Iterator[ShipToRow]:
    yield ShipToRow(
        id=row_id,
        customer_id=get_customer_id(ship_to),
        code=ship_to.require_text("ShipToCode"),
        name=ship_to.get_text("ShipToName"),
        address1=ship_to.get_text("ShipToAddress1"),
        address2=join_address_lines(ship_to, "ShipToAddress2", "ShipToAddress3"),
        city=ship_to.get_text("ShipToCity"),
        state=ship_to.get_text("ShipToState"),
        zip=ship_to.get_text("ShipToZipCode"),
        country=ship_to.get_text("ShipToCountryCode"),
        phone=ship_to.get_text("TelephoneNo"),
        warehouse=ship_to.get_text("WarehouseCode"),
        tax_schedule=ship_to.get_text("TaxSchedule"),
    )


def map_customers(snapshot: Snapshot) -> Iterator[ReadResult]:
    yield from map_table(snapshot, "AR_Customer", CustomerRow, get_customer_id, build_customer)
    yield from map_table(
        snapshot, "AR_Customer", ExtraFieldRow, get_customer_id, build_extra_fields
    )


def map_customer_details(snapshot: Snapshot) -> Iterator[ReadResult]:
    for table, row_type, key_columns, build_rows in (
        ("AR_CustomerContact", ContactRow, ["ContactCode"], build_contact),
        ("SO_ShipToAddress", ShipToRow, ["ShipToCode"], build_ship_to),
        ("AR_CustomerMemo", MemoRow, ["MemoCode", "SeqNo"], build_memo),
    ):
        get_row_id = build_child_id(get_customer_id, *key_columns)
        yield from map_table(snapshot, table, row_type, get_row_id, build_rows)
