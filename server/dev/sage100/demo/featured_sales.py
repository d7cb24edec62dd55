"""The purchases and open orders whose values tests rely on."""

from datetime import date, timedelta

from dev.sage100.company import Company
from dev.sage100.demo.sales import PurchasePattern, RegularItem, add_open_order

FEATURED_PATTERNS = [
    PurchasePattern(
        "01-BAYVIEW",
        interval_days=14,
        days_since_purchase=15,
        days_to_pay=60,
        items=[
            RegularItem("COF-ESP-5", 10),
            RegularItem("MLK-OAT-12", 6),
            RegularItem("SYR-VAN", 12),
            RegularItem("CUP-12-M", 2),
            RegularItem("TEA-CHAI-6", 2, invoice_interval=2),
        ],
    ),
    PurchasePattern(
        "01-DOCK",
        interval_days=30,
        days_since_purchase=12,
        days_to_pay=30,
        items=[RegularItem("TEA-CHAI-6", 18)],
    ),
]


def add_featured_orders(company: Company, today: date) -> None:
    add_open_order(
        company,
        "01-BAYVIEW",
        today - timedelta(9),
        {"CUP-LID-M": 4},
        OrderType="B",
        ShipToCode="MAIN",
        CustomerPONo="BV-2208",
    )
    add_open_order(
        company,
        "01-BAYVIEW",
        today - timedelta(4),
        {"COF-ESP-5": 20, "EQP-KIT-BAR": 1, "/TRAINING": 3},
        OrderType="Q",
        ShipToCode="PIER",
    )
    add_open_order(
        company,
        "01-BAYVIEW",
        today - timedelta(2),
        {"COF-DEC-5": 4, "TEA-CHAI-6": 2},
        ShipToCode="PIER",
        CustomerPONo="BV-2214",
    )
