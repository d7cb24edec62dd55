"""The rest of the customers, with their purchase patterns and open orders."""

import csv
from datetime import date, timedelta
from pathlib import Path
from random import Random

from dev.sage100.company import Company, Row
from dev.sage100.demo.reference import build_salesperson_key
from dev.sage100.demo.rows import add_contact, add_customer, add_memo, add_ship_to
from dev.sage100.demo.sales import InvoicePlan, PurchasePattern, RegularItem, add_open_order

CUSTOMERS_PATH = Path(__file__).parent / "customers.csv"
FEATURED_DAYS_TO_PAY = {"01-ALDER": 25, "01-PENA": 28, "02-CEDAR": 40, "02-EVER12": 30}
TITLES = ["Owner", "General Manager", "Buyer", "Kitchen Manager", "Head Barista"]
BOOKKEEPERS = ["Alice Tremblay", "Raj Malhotra", "June Park", "Otis Freeman", "Inés Cabrera"]
MEMOS = [
    ("Deliveries", "No deliveries between 11 am and 1 pm. Use the loading zone behind the shop."),
    ("Purchase orders", "Every order needs a PO number, or the invoice is returned unpaid."),
    ("Substitutions", "Call before substituting any coffee or milk."),
    ("Samples", "Interested in single origins. Bring samples on the next visit."),
]
WEEKDAYS = ["Monday", "Tuesday", "Wednesday", "Thursday", "Friday"]


def add_account(company: Company, record: dict[str, str], random: Random) -> Row:
    is_washington = record["id"].startswith("02")
    salesperson = "02-0300" if is_washington else random.choice(["01-0100", "01-0100", "01-0200"])
    customer = add_customer(
        company,
        record["id"],
        record["name"],
        record["address"],
        **build_salesperson_key(salesperson),
        CreditLimit=random.choice(["10000.00", "12500.00", "15000.00", "20000.00"]),
        PriceLevel=random.choice(["", "1", "1", "2", "3"]),
        TermsCode=random.choice(["15", "30", "30"]),
        PrimaryShipToCode="MAIN",
        UDF_DELIVERY_DAY=random.choice(WEEKDAYS),
    )
    key = customer.pick_columns("ARDivisionNo", "CustomerNo")
    add_ship_to(company, customer, "MAIN", record["name"], record["address"])
    add_contact(company, customer, record["contact"], random.choice(TITLES))
    if random.random() < 0.25:
        add_memo(company, "AR_CustomerMemo", *random.choice(MEMOS), **key)
    if customer["CustomerNo"].startswith("EVER"):
        company.upsert_row("AR_Customer", **key, CreditLimit="0.00", PriceLevel="")
        member = {"SoldToCustomerNo": customer["CustomerNo"]}
        company.upsert_row(
            "AR_BillToSoldTo", **(company.get_row("AR_BillToSoldTo", "02", "EVER12") | member)
        )
    return customer


def generate_pattern(
    customer_id: str, days_to_pay: int, item_codes: list[str], random: Random
) -> PurchasePattern:
    interval_days = random.choice([7, 14, 14, 21, 28] if days_to_pay < 50 else [21, 28])
    items = [
        RegularItem(code, random.choice([2, 3, 4, 4, 6, 8, 12]), 1 if index < 4 else index // 2)
        for index, code in enumerate(random.sample(item_codes, random.randint(5, 9)))
    ]
    days_since_purchase = random.randint(1, interval_days + 2)
    return PurchasePattern(customer_id, interval_days, days_since_purchase, days_to_pay, items)


def add_accounts(company: Company, item_codes: list[str], random: Random) -> list[PurchasePattern]:
    with CUSTOMERS_PATH.open(encoding="utf-8", newline="") as file:
        records = list(csv.DictReader(file))
    customers = [add_account(company, record, random) for record in records]
    for customer, name in zip(random.sample(customers, len(BOOKKEEPERS)), BOOKKEEPERS, strict=True):
        add_contact(company, customer, name, "Accounts Payable")
    days_to_pay = FEATURED_DAYS_TO_PAY | {
        record["id"]: random.choices([14, 28, 45, 85, 150], [8, 10, 4, 2, 1])[0]
        for record in records
    }
    return [
        generate_pattern(customer_id, days, item_codes, random)
        for customer_id, days in days_to_pay.items()
    ]


def plan_irregular_invoices(patterns: list[PurchasePattern]) -> list[InvoicePlan]:
    """Return the overdue invoices behind North Shore's credit hold, and a few returns."""
    overdue_plans = [
        InvoicePlan("01-NSHORE", age_days, False, {"COF-HARB-5": 8, "CUP-12-M": 3})
        for age_days in [78, 106, 134, 162]
    ]
    return overdue_plans + [
        InvoicePlan(pattern.customer_id, 6, False, {pattern.items[0].item_code: -1})
        for pattern in patterns[10::12]
    ]


def add_account_orders(
    company: Company, patterns: list[PurchasePattern], today: date, random: Random
) -> None:
    statuses = [("S", "O"), ("S", "N"), ("S", "O"), ("Q", "O"), ("B", "O"), ("S", "H")]
    for index, pattern in enumerate(patterns[len(FEATURED_DAYS_TO_PAY) :: 3]):
        order_type, status = statuses[index % len(statuses)]
        add_open_order(
            company,
            pattern.customer_id,
            today - timedelta(max(0, 6 - index // 3)),
            {item.item_code: item.quantity for item in pattern.items[:5]},
            OrderType=order_type,
            OrderStatus=status,
            ShipToCode="MAIN",
            CustomerPONo=f"PO-{random.randint(1000, 9999)}",
        )
