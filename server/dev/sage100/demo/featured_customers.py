"""The customers whose values tests rely on."""

from datetime import date, timedelta

from dev.sage100.company import Company
from dev.sage100.demo.reference import build_customer_key, build_salesperson_key
from dev.sage100.demo.rows import add_contact, add_customer, add_memo, add_price_record, add_ship_to

# Id, name, address, credit limit and owner.
CUSTOMERS = [
    ("01-ALDER", "Alder Grove Market", "915 SE Alder St, Portland, OR 97214", "0", "Hana Sato"),
    ("01-DOCK", "Dockside Bakery", "27 SW Bay Blvd, Newport, OR 97365", "1000", "Greta Olsen"),
    ("01-NSHORE", "North Shore Deli", "640 Broadway St, Seaside, OR 97138", "2500", "Sam Adler"),
    ("01-OLDMILL", "Old Mill Grocery", "450 SW Mill View Way, Bend, OR 97702", "3000", "Walt Kerr"),
    ("01-PENA", "Mercado Peña", "382 N Front St, Woodburn, OR 97071", "8000", "Rosa Peña"),
    ("02-CEDAR", "Cedar Ridge Lodge", "71 Ridge Rd, Stevenson, WA 98648", "12000", "Tom Haskell"),
    ("02-EVER", "Evergreen Foods", "2200 Pacific Ave, Tacoma, WA 98402", "60000", "Joan Whitaker"),
    ("02-EVER12", "Evergreen Foods #12", "118 Capitol Way, Olympia, WA 98501", "0", "Ben Okafor"),
]


def add_bayview(company: Company) -> None:
    address = "1204 Marine Dr, Astoria, OR 97103"
    key = build_customer_key("01-BAYVIEW")
    customer = add_customer(
        company,
        "01-BAYVIEW",
        "Bayview Café",
        address,
        CreditLimit="15000.00",
        PriceLevel="2",
        PrimaryShipToCode="MAIN",
        UDF_DELIVERY_DAY="Tuesday",
        UDF_WEBSITE="https://bayviewcafe.example",
    )
    add_contact(company, customer, "Luis Ortega", "Owner", "Best reached before 10 am.")
    add_ship_to(company, customer, "MAIN", "Marine Drive café", address)
    add_ship_to(company, customer, "PIER", "Pier 39 kiosk", "100 39th St, Astoria, OR 97103")
    text = "Deliver to the side door on 12th Street. The kitchen opens at 6 am."
    add_memo(company, "AR_CustomerMemo", "Deliveries", text, **key)
    add_price_record(company, "D", {0: "10"}, ItemCode="COF-ESP-5", **key)


def add_national_account(company: Company) -> None:
    bill_to = build_customer_key("02-EVER")
    company.upsert_row("AR_Customer", **bill_to, PriceLevel="3")
    add_price_record(company, "O", {0: "42.00"}, ItemCode="COF-ESP-5", **bill_to)
    company.upsert_row(
        "AR_BillToSoldTo",
        SoldToDivisionNo="02",
        SoldToCustomerNo="EVER12",
        BillToDivisionNo="02",
        BillToCustomerNo="EVER",
    )


def add_featured_customers(company: Company, today: date) -> None:
    add_bayview(company)
    for customer_id, name, address, limit, contact_name in CUSTOMERS:
        salesperson = build_salesperson_key("02-0300" if customer_id[:2] == "02" else "01-0100")
        customer = add_customer(
            company, customer_id, name, address, CreditLimit=f"{limit}.00", **salesperson
        )
        add_contact(company, customer, contact_name, "Buyer")
    add_national_account(company)
    company.upsert_row("AR_Customer", **build_customer_key("01-OLDMILL"), CustomerStatus="I")
    company.upsert_row("AR_Customer", **build_customer_key("01-NSHORE"), CreditHold="Y")
    company.upsert_row(
        "SO_PurchaseCtrlByCustByItem", **build_customer_key("01-PENA"), ItemCode="TEA-CHAI-6"
    )
    add_memo(
        company,
        "AR_CustomerMemo",
        "Contract renewal",
        "The coffee contract ends next month. Ask Tom about the new banquet room.",
        **build_customer_key("02-CEDAR"),
        AutoDisplaySetting="D",
        ReminderStartDate=today - timedelta(3),
        ReminderEndDate=today + timedelta(30),
    )
