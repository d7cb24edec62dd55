"""The items whose values tests rely on."""

from dev.sage100.company import Company
from dev.sage100.demo.reference import WAREHOUSES
from dev.sage100.demo.rows import add_item, add_memo, add_price_record, add_stock

# Code, description, price, unit, and the quantity on hand in each warehouse.
ITEMS = [
    ("COF-ESP-5", "Espresso Roast, 5 lb", "48.00", "BAG", [240, 64, 90]),
    ("COF-DEC-5", "Swiss Water Decaf, 5 lb", "54.00", "BAG", [72, 18, 24]),
    ("MLK-OAT-12", "Oat Milk, case of 12", "35.00", "CASE", [180, 45, 60]),
    ("SYR-VAN", "Vanilla Syrup, 750 ml", "8.00", "EACH", [8, 96, 144]),
    ("SYR-HAZ", "Hazelnut Syrup, 750 ml", "8.00", "EACH", [0, 0, 0]),
    ("TEA-CHAI-6", "Chai Concentrate, case of 6", "50.00", "CASE", [120, 30, 42]),
    ("CUP-12-M", "Paper Cup 12 oz, 1,000", "58.00", "CASE", [85, 20, 32]),
    ("CUP-LID-M", "Sip Lid 12-20 oz, 1,000", "36.00", "CASE", [0, 6, 0]),
]
ALIASES = [("COF-ESP-5", "ESP5"), ("COF-ESP-5", "036000291452"), ("SYR-VAN", "614141000036")]


def add_non_stock_items(company: Company) -> None:
    add_item(company, "EQP-KIT-BAR", "Barista Starter Kit", "129.00", "EACH", ProductType="K")
    for code, name, price, item_type in [
        ("/DELIVERY", "Same-day delivery", "25.00", "3"),
        ("/TRAINING", "Barista training, per hour", "65.00", "5"),
    ]:
        add_item(
            company,
            code,
            name,
            price,
            "EACH",
            ItemType=item_type,
            ProductLine="",
            SuggestedRetailPrice=0,
            AllowTradeDiscount="N",
        )


def add_featured_items(company: Company) -> None:
    for code, name, price, unit, quantities in ITEMS:
        add_item(company, code, name, price, unit)
        for warehouse, quantity in zip(WAREHOUSES, quantities, strict=True):
            add_stock(company, code, warehouse, quantity)
    add_non_stock_items(company)
    add_stock(company, "SYR-VAN", "000", on_hand=8, due=240)
    add_stock(company, "CUP-LID-M", "000", on_hand=0, due=60)
    for code, alias in ALIASES:
        company.upsert_row("IM_AliasItem", ItemCode=code, AliasItemNo=alias, Type="G")
    company.upsert_row("CI_Item", ItemCode="SYR-HAZ", InactiveItem="Y")
    company.upsert_row(
        "CI_Item",
        ItemCode="COF-ESP-5",
        UDF_ORIGIN="Brazil, Colombia and Ethiopia",
        UDF_SPEC_SHEET="https://harborsupply.example/specs/cof-esp-5",
    )
    add_memo(
        company,
        "IM_ItemMemo",
        "Roast days",
        "Roasted Mondays and Thursdays. Best from 5 to 30 days after the date on the bag.",
        ItemCode="COF-ESP-5",
    )
    add_price_record(company, "O", {0: "31.50"}, ItemCode="MLK-OAT-12", CustomerPriceLevel="2")
    add_price_record(company, "O", {0: "8.00", 12: "7.50", 48: "7.00"}, ItemCode="SYR-VAN")
